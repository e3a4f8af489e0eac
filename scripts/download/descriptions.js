const path = require('node:path');
const v = require('valibot');
const { LANGUAGES } = require('../../src/utils/vocabulary');
const { readDescriptions } = require('../content/siteTexts');
const { writeWhole } = require('../files');
const { fetchExport } = require('../upstream/dataHub');
const { plainText } = require('../upstream/plainText');
const { entryPerLine } = require('./layout');

const fieldOf = (language) => `short_description_${language}`;
const FIELDS = v.entriesFromList(LANGUAGES.map(fieldOf), v.nullable(v.string()));

/** Writes descriptions.json, and returns how many sites whc001 describes. */
async function downloadDescriptions({ services, contentDir }) {
  const { rows } = await fetchExport(services, FIELDS);
  // A site that has left whc001 keeps the text of an earlier download.
  const descriptions = { ...readDescriptions(contentDir) };
  for (const row of rows) {
    descriptions[row.id_no] = Object.fromEntries(
      LANGUAGES.map((language) => [language, plainText(row[fieldOf(language)])]),
    );
  }
  const count = rows.filter((row) => Object.values(descriptions[row.id_no]).some(Boolean)).length;
  if (!count) throw new Error('The export holds no description.');
  writeWhole(
    path.join(contentDir, 'descriptions.json'),
    entryPerLine(Object.entries(descriptions)),
  );
  return count;
}

module.exports = { downloadDescriptions };
