import { combineEntries, entryKey, isAddedLater, isEntry } from '../../utils/listEntry';
import { readRows } from './readRows';
import { entryFormat } from './rowFormat';

const PREFIX = 'entry/';

/** The stored list entries, one row each. An unreadable row is never written over. */
export function createEntryRows(storage) {
  const unreadable = new Set();
  // An entry has a second row only if it was marked while its first was unreadable.
  const rowKeys = new Map();

  function rowKeysOf(target) {
    let free = PREFIX + entryKey(target);
    while (unreadable.has(free)) free += '+';
    if (!rowKeys.has(entryKey(target))) rowKeys.set(entryKey(target), [free]);
    return rowKeys.get(entryKey(target));
  }

  async function load() {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    const entries = new Map();
    for (const [rowKey, text] of keys.length ? await readRows(storage, keys) : []) {
      const entry = entryFormat.decode(text, rowKey);
      if (!isEntry(entry)) {
        unreadable.add(rowKey);
        continue;
      }
      const key = entryKey(entry);
      const twin = entries.get(key);
      rowKeys.set(key, twin ? [...rowKeys.get(key), rowKey] : [rowKey]);
      if (!twin) entries.set(key, entry);
      else
        entries.set(
          key,
          isAddedLater(twin, entry) ? combineEntries(entry, twin) : combineEntries(twin, entry),
        );
    }
    return { entries: [...entries.values()], unreadableCount: unreadable.size };
  }

  /** Writes before it removes, so that a stop between the two never leaves a moved site on neither list. */
  async function save(present, absent) {
    const rows = present.flatMap((entry) =>
      rowKeysOf(entry).map((key) => [key, entryFormat.encode(entry)]),
    );
    if (rows.length) await storage.multiSet(rows);
    if (absent.length) await storage.multiRemove(absent.flatMap(rowKeysOf));
  }

  return { load, save };
}
