import { today } from '../utils/calendarDate';
import { entryKey, isAddedLater, makeEntry } from '../utils/listEntry';
import { fieldsOf, readEntry, readListName } from './listFileEntry';

const VERSION = 1;
const MAX_FILE_MB = 10;

/** A file that cannot be imported. `reason` and `details` let the app name the cause in any language. */
export class ListFileError extends Error {
  constructor(reason, details = {}) {
    super(`File not recognised: ${reason} ${JSON.stringify(details)}`);
    this.name = 'ListFileError';
    this.reason = reason;
    this.details = details;
  }
}

export function refuseOversized(byteCount) {
  if (byteCount > MAX_FILE_MB * 1024 * 1024)
    throw new ListFileError('tooLarge', { limit: MAX_FILE_MB });
}

const shown = (value) => (JSON.stringify(value) ?? '—').slice(0, 40);

function orRefuse(reason, read) {
  try {
    return read();
  } catch (error) {
    throw new ListFileError(reason, { value: error.message.slice(0, 120) });
  }
}

function parseRows(bytes) {
  refuseOversized(bytes.length);
  const text = orRefuse('notUtf8', () => new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  if (!text.trim()) throw new ListFileError('empty');
  const { version, entries } = fieldsOf(orRefuse('notJson', () => JSON.parse(text)));
  if (!Array.isArray(entries)) throw new ListFileError('noEntries');
  if (version !== VERSION) throw new ListFileError('version', { value: shown(version) });
  return entries;
}

function readRow(row, at) {
  const fields = fieldsOf(row);
  const list = readListName(fields.list);
  if (!Number.isSafeInteger(fields.siteid))
    throw new ListFileError('siteId', { position: at + 1, value: shown(fields.siteid) });
  if (!list) throw new ListFileError('list', { position: at + 1, value: shown(fields.list) });
  return readEntry({ siteId: fields.siteid, list }, fields);
}

/** One entry for each site and list. The later `addedAt` wins; a tie or a missing one keeps the first. */
function latestOf(entries) {
  const latest = new Map();
  for (const entry of entries) {
    const known = latest.get(entryKey(entry));
    if (!known || isAddedLater(entry, known)) latest.set(entryKey(entry), entry);
  }
  return [...latest.values()];
}

/** The entries of a list file, and what had to be left out of them. Throws a ListFileError. */
export function readListFile(bytes) {
  const rows = parseRows(bytes).map(readRow);
  const entries = latestOf(rows.map((row) => row.entry));
  const kept = new Set(entries);
  return { entries, problems: rows.flatMap((row) => (kept.has(row.entry) ? row.problems : [])) };
}

/** Entries that stay are returned as the same objects. A new one with no `addedAt` gets the present time. */
export function mergeEntries(current, incoming) {
  const now = new Date().toISOString();
  return latestOf([...current, ...incoming]).map((entry) =>
    entry.addedAt ? entry : { ...entry, addedAt: now },
  );
}

export const writeListFile = (entries) => ({
  name: `heritage-lists-${today()}.json`,
  text: `${JSON.stringify({ version: VERSION, entries: entries.map(makeEntry) }, null, 2)}\n`,
});
