/**
 * MIGRATIONS[0] turns a value of format 1 into one of format 2, and so on. Each row carries its
 * own version and is migrated as it is read, so an interruption can never leave one half done.
 */
const MIGRATIONS = { entry: [], pref: [] };

export function createRowFormat(migrations) {
  const current = migrations.length + 1;
  return {
    encode: (value) => JSON.stringify({ version: current, value }),

    /** Undefined for a damaged row, and for one written by a newer release. */
    decode(text, key) {
      try {
        const { version, value } = JSON.parse(text);
        if (version === current) return value;
        if (!migrations[version - 1]) return undefined;
        return migrations.slice(version - 1).reduce((older, migrate) => migrate(older, key), value);
      } catch {
        return undefined;
      }
    },
  };
}

export const entryFormat = createRowFormat(MIGRATIONS.entry);
export const prefFormat = createRowFormat(MIGRATIONS.pref);
