const { keyBy } = require('es-toolkit');
const { distanceKm } = require('../../src/utils/distance');
const { correctedSites } = require('../tables/corrections');
const { REACH_KM, townChooser } = require('./choose');
const { placesFromGeoNames } = require('./geonames');
const { naturalEarthCoasts } = require('./land');
const { namesOf, readTownNames } = require('./names');

// A base is pinned for the main location. Other components share it only if they are this close.
const COMPONENT_BASE_KM = 50;

function pinnedBase(correction, placesById) {
  const id = correction?.hotelBaseTownId;
  if (id && !placesById[id]) {
    throw new Error(`Site ${correction.siteId} pins ${id} as its base, which is no known town`);
  }
  return placesById[id];
}

/** The text that may name a location's town. A site's name speaks only for its main location. */
const titleOf = (location, site) =>
  Object.values({ ...location.name })
    .concat(location.id === site.mainLocationId ? site.names.en : [])
    .join(' / ');

/**
 * The towns of every location, and the rows of the towns in use. The second argument replaces the
 * sources: GeoNames, Natural Earth's coasts and our table of names.
 */
function resolveTowns(
  tables,
  {
    places = placesFromGeoNames(),
    coasts = naturalEarthCoasts(),
    townNames = readTownNames(),
  } = {},
) {
  const placesById = keyBy(places, (place) => place.id);
  const sitesById = keyBy(correctedSites(tables), (site) => site.id);
  const correctionsBySite = keyBy(tables.corrections, (row) => row.siteId);
  const choose = townChooser(places, coasts);

  const locationTowns = tables.locations.map((location) => {
    const site = sitesById[location.siteId];
    const { town, largeTown } = choose(location, titleOf(location, site));
    const base = pinnedBase(correctionsBySite[site.id], placesById);
    const baseReachKm = location.id === site.mainLocationId ? REACH_KM : COMPONENT_BASE_KM;
    return {
      locationId: location.id,
      townId: town?.id ?? null,
      largeTownId: largeTown?.id ?? null,
      baseTownId: base && distanceKm(location, base) <= baseReachKm ? base.id : null,
    };
  });

  const idsInUse = new Set(
    locationTowns.flatMap((row) => [row.townId, row.largeTownId, row.baseTownId]),
  );
  const usualNames = keyBy(townNames, (row) => row.id);
  const towns = places
    .filter((place) => idsInUse.has(place.id))
    .sort((a, b) => a.id - b.id)
    .map((place) => ({
      id: place.id,
      names: namesOf(place, usualNames[place.id]),
      country: place.country,
      lat: place.lat,
      lon: place.lon,
    }));

  return { towns, locationTowns };
}

module.exports = { resolveTowns };
