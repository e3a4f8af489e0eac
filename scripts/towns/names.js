const path = require('node:path');
const { readJson } = require('../files');
const { DATA_DIR } = require('../paths');

/** Rows of `{ id, en?, fr?, es? }`: the usual names, where GeoNames spells a town otherwise. */
const readTownNames = () => readJson(path.join(DATA_DIR, 'townNames.json'));

/** A town's names, with French and Spanish only where they differ from the English one. */
function namesOf(place, usual = {}) {
  const names = { en: usual.en ?? place.name };
  for (const language of ['fr', 'es']) {
    if (usual[language] && usual[language] !== names.en) names[language] = usual[language];
  }
  return names;
}

module.exports = { readTownNames, namesOf };
