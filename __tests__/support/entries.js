import { entryKey, makeEntry } from '../../src/utils/listEntry';

export const anEntry = (siteId, fields) =>
  makeEntry({ siteId, list: 'visited', addedAt: '2025-03-01T10:00:00.000Z', ...fields });

/** Rows of stored format 1, written out here so that a change of format cannot go unnoticed. */
export function fillStorage(storage, { entries = [], prefs = {} }) {
  const put = (key, value) => storage.rows.set(key, JSON.stringify({ version: 1, value }));
  entries.forEach((entry) => put(`entry/${entryKey(entry)}`, entry));
  Object.entries(prefs).forEach(([name, value]) => put(`pref/${name}`, value));
}
