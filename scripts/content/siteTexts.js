const path = require('node:path');
const { readJsonIfPresent } = require('../files');

/** UNESCO's descriptions in a content folder: site id → language → text. */
const readDescriptions = (contentDir) =>
  contentDir ? readJsonIfPresent(path.join(contentDir, 'descriptions.json'), null) : null;

/** The long text of every site in one language. English stands in for what is missing. */
function packSiteTexts({ sites, corrections }, words, descriptions, language) {
  const skipped = new Map(corrections.map((row) => [row.siteId, row.skipDescriptions]));
  return Object.fromEntries(
    sites.map(({ id }) => {
      const official = (wanted) =>
        (!skipped.get(id)?.includes(wanted) && descriptions?.[id]?.[wanted]) || undefined;
      const { summary = words[id]?.en?.summary, names, landmarks } = words[id]?.[language] ?? {};
      return [id, { summary, names, landmarks, description: official(language) ?? official('en') }];
    }),
  );
}

module.exports = { packSiteTexts, readDescriptions };
