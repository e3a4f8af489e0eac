// Turns the readable tables into the compact rows that src/data unpacks.
const { LANGUAGES } = require('../../src/utils/vocabulary');
const { correctedSites } = require('../tables/corrections');
const { rankNames } = require('./nameOrder');
const { packAliases } = require('./packAliases');

/** [en, fr, es], without the trailing names that English stands in for. */
function packNames({ en, fr, es }) {
  const packed = [en, ...[fr, es].map((name) => (name && name !== en ? name : 0))];
  return packed.slice(0, packed.findLastIndex(Boolean) + 1);
}

function ranksOf(rows) {
  const ranks = LANGUAGES.map((language) =>
    rankNames(
      rows.map(({ names }) => names[language] ?? names.en),
      language,
    ),
  );
  return (at) => ranks.map((inLanguage) => inLanguage[at]);
}

function packCore({ meta, sites, stateParties, criteria }) {
  const siteRanks = ranksOf(sites);
  const partyRanks = ranksOf(stateParties);
  return {
    meta: { version: meta.version, date: meta.date, siteCount: meta.siteCount },
    criteria,
    stateParties: stateParties.map(({ code, names, region }, at) => [
      code,
      packNames(names),
      partyRanks(at),
      region,
    ]),
    sites: sites.map((site, at) => [
      site.id,
      packNames(site.names),
      siteRanks(at),
      site.type,
      site.stateParties,
      site.region,
      site.yearInscribed,
      site.extensionYears,
      site.criteria,
      site.areaHa,
      site.dangerYears,
      site.delistedYear,
      site.mainLocationId,
    ]),
  };
}

function packPlaces({ sites, locations, towns, locationTowns }) {
  const townNumbers = new Map(towns.map((town, at) => [town.id, at]));
  const townsOf = new Map(locationTowns.map((row) => [row.locationId, row]));
  // Sorted south to north, so that `nearby` needs no index of its own.
  const sorted = [...locations].sort((a, b) => a.lat - b.lat);
  const rowNumbers = new Map(sorted.map((location, at) => [location.id, at]));
  const rowsOfSite = Object.fromEntries(
    sites.map((site) => [site.id, [rowNumbers.get(site.mainLocationId)]]),
  );
  for (const { id, siteId } of locations) {
    if (rowsOfSite[siteId][0] !== rowNumbers.get(id)) rowsOfSite[siteId].push(rowNumbers.get(id));
  }
  return {
    rowsOfSite,
    towns: towns.map(({ lat, lon, names }) => [lat, lon, packNames(names)]),
    locations: sorted.map(({ id, siteId, lat, lon, stateParty, name }) => {
      const { townId, largeTownId, baseTownId } = townsOf.get(id) ?? {};
      const nearTowns = [townId, largeTownId, baseTownId].map(
        (town) => townNumbers.get(town) ?? -1,
      );
      return [lat, lon, siteId, id, stateParty, name ? packNames(name) : 0, ...nearTowns];
    }),
  };
}

function packTables(tables, words) {
  const corrected = { ...tables, sites: correctedSites(tables) };
  return {
    core: packCore(corrected),
    places: packPlaces(corrected),
    aliases: packAliases(corrected, words),
  };
}

module.exports = { packTables };
