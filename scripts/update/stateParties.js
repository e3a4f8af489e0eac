const { sortBy, uniq } = require('es-toolkit');
const countries = require('i18n-iso-countries');
const { LANGUAGES } = require('../../src/utils/vocabulary');

const byLanguage = (valueIn) =>
  Object.fromEntries(LANGUAGES.map((language) => [language, valueIn(language)]));

/** CLDR has the everyday names, but abbreviates some ("St. Vincent & Grenadines"). */
function everydayName(code, language) {
  const short = new Intl.DisplayNames(language, { type: 'region' }).of(code);
  const name = /[&(.]/.test(short) ? countries.getName(code, language) : short;
  return name.replaceAll("'", '’');
}

function newStateParty(code, site, record) {
  const names = byLanguage((language) => everydayName(code, language));
  const official = record.stateNames[record.stateParties.indexOf(code)];
  const otherNames = byLanguage((language) =>
    uniq([
      language === 'en' && official,
      ...countries.getName(code, language, { select: 'all' }),
    ]).filter((name) => name && name !== names[language]),
  );
  return { code, names, region: site.region, otherNames };
}

/** The state parties, with a row for each that the sites name for the first time. */
function withNewStateParties(stateParties, sites, recordsById) {
  const rows = new Map(stateParties.map((party) => [party.code, party]));
  // A site in one country tells that country's region best.
  for (const site of sortBy(sites, [(row) => row.stateParties.length])) {
    for (const code of site.stateParties) {
      if (!rows.has(code) && recordsById.has(site.id)) {
        rows.set(code, newStateParty(code, site, recordsById.get(site.id)));
      }
    }
  }
  return sortBy([...rows.values()], ['code']);
}

module.exports = { withNewStateParties };
