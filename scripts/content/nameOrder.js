const { deburr } = require('es-toolkit/string');

/**
 * Readers look for ‘Uruq under U, ǂKhomani under K and Þingvellir under T. Accents stay, for the
 * language's own rules to place (Ñ follows N in Spanish).
 */
const sortingForm = (name) =>
  name
    .replace(/[\p{Lm}ǀǁǂǃ]|[^\p{L}\p{N}\s'’-]/gu, '')
    .replace(/^[^\p{L}\p{N}]+/u, '')
    .replace(/-/g, ' ')
    .replace(/[ÞþĦħ]/g, deburr);

/** The place of each name in its language's alphabetical order. Ranked here, as phones collate slowly. */
function rankNames(names, language) {
  const { compare } = new Intl.Collator(language, { numeric: true });
  const forms = names.map(sortingForm);
  const ranks = [];
  [...forms.keys()]
    .sort((a, b) => compare(forms[a], forms[b]))
    .forEach((at, rank) => {
      ranks[at] = rank;
    });
  return ranks;
}

module.exports = { rankNames };
