import { PREF_NAMES } from '../prefsSlice';
import { readRows } from './readRows';
import { prefFormat } from './rowFormat';

const PREFIX = 'pref/';

export async function loadPrefs(storage) {
  const rows = await readRows(
    storage,
    PREF_NAMES.map((name) => PREFIX + name),
  );
  return Object.fromEntries(
    rows.map(([key, text]) => [key.slice(PREFIX.length), prefFormat.decode(text, key)]),
  );
}

/** One row a pref, written only when the user sets it: a default never replaces a stored choice. */
export const savePrefs = (storage, prefs, names) =>
  storage.multiSet(names.map((name) => [PREFIX + name, prefFormat.encode(prefs[name])]));
