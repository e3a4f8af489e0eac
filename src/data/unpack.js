// The reading side of scripts/content/pack.js.

const unpackNames = ([en, fr, es]) => ({ en, fr: fr || en, es: es || en });

const unpackRanks = ([en, fr, es]) => ({ en, fr, es });

export const unpackStateParty = ([code, names, ranks, region]) => ({
  code,
  names: unpackNames(names),
  nameRanks: unpackRanks(ranks),
  region,
});

export const unpackSite = ([
  id,
  names,
  ranks,
  type,
  stateParties,
  region,
  yearInscribed,
  extensionYears,
  criteria,
  areaHa,
  dangerYears,
  delistedYear,
  mainLocationId,
]) => ({
  id,
  names: unpackNames(names),
  nameRanks: unpackRanks(ranks),
  type,
  stateParties,
  region,
  yearInscribed,
  extensionYears,
  criteria,
  areaHa,
  inDanger: dangerYears.some((period) => period.to === null),
  dangerYears,
  delisted: delistedYear !== null,
  delistedYear,
  thumbnail: `${id}.webp`,
  mainLocationId,
});

export const unpackTown = ([lat, lon, names]) => ({ names: unpackNames(names), lat, lon });

export const unpackLocation = (
  [lat, lon, siteId, id, stateParty, name, town, largeTown, baseTown],
  townAt,
) => ({
  id,
  siteId,
  name: name ? unpackNames(name) : null,
  stateParty,
  lat,
  lon,
  town: townAt(town),
  largeTown: townAt(largeTown),
  baseTown: townAt(baseTown),
});
