const { groupBy, mapValues, sortBy, uniq } = require('es-toolkit');
const { isNamedLikeDrawing } = require('./suitability');

const MOST_CANDIDATES = 8;

function rankFiles(statements) {
  // Buildings often carry their site's id beside their own, and are better known than the site.
  const components = new Set(statements.filter((row) => row.isComponent).map((row) => row.item));
  const ranked = sortBy(statements, [
    (row) => Number(row.isComponent),
    (row) => Number(components.has(row.item)),
    (row) => -row.links,
    (row) => row.item,
    (row) => row.file,
  ]);
  return uniq(ranked.map((row) => row.file))
    .filter((file) => !isNamedLikeDrawing(file))
    .slice(0, MOST_CANDIDATES);
}

/** Site id → the Commons files to try, best first: the whole site's before its components'. */
const candidatesBySite = (statements) =>
  mapValues(
    groupBy(statements, (row) => row.siteId),
    rankFiles,
  );

module.exports = { candidatesBySite };
