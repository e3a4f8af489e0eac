const path = require('node:path');
const v = require('valibot');
const { readJsonIfPresent } = require('../files');
const { checkShape } = require('../upstream/shape');

/** People paste a file's name, its title or the address of its page. */
function bareFileName(text) {
  const title = /^https?:/.test(text) ? decodeURIComponent(new URL(text).pathname) : text;
  return title.replace(/^(\/wiki\/)?File:/i, '').replaceAll('_', ' ');
}

/** Site id → the Commons file pinned for it, or null where it is to have no photo. */
function readPhotoChoices(dataDir, sites) {
  const file = path.join(dataDir, 'photoChoices.json');
  const filled = v.pipe(v.string(), v.trim(), v.nonEmpty());
  const schema = v.pipe(
    v.array(
      v.strictObject({
        siteId: v.pipe(
          v.number(),
          v.check((id) => sites.some((site) => site.id === id), 'No site has this id'),
        ),
        file: v.nullable(v.pipe(filled, v.transform(bareFileName))),
        why: filled,
      }),
    ),
    v.checkItems(
      (row, at, rows) => rows.findIndex((other) => other.siteId === row.siteId) === at,
      'This site has a row already',
    ),
  );
  const rows = checkShape(schema, readJsonIfPresent(file, []), file);
  return new Map(rows.map((row) => [row.siteId, row.file]));
}

module.exports = { readPhotoChoices };
