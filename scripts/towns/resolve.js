const { keyBy } = require('es-toolkit');
const { distanceKm } = require('../../src/utils/distance');
const { REACH_KM, townChooser } = require('./choose');
const { placesFromGeoNames } = require('./geonames');
const { naturalEarthCoasts } = require('./land');
const { namesOf, readTownNames } = require('./names');

/** Site id → the place that the corrections table pins as its base. */
function pinnedBases({ sites, corrections }, placesById) {
  const siteIds = new Set(sites.map((site) => site.id));
  const pins = corrections.filter((row) => row.hotelBaseTownId && siteIds.has(row.siteId));
  return new Map(
    pins.map(({ siteId, hotelBaseTownId }) => {
      const base = placesById[hotelBaseTownId];
      if (!base) throw new Error(`Site ${siteId} pins ${hotelBaseTownId}, which is no known town`);
      return [siteId, base];
    }),
  );
}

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
  const bases = pinnedBases(tables, placesById);
  const choose = townChooser(places, coasts);

  const locationTowns = tables.locations.map((location) => {
    const { town, largeTown } = choose(location);
    const base = bases.get(location.siteId);
    return {
      locationId: location.id,
      townId: town?.id ?? null,
      largeTownId: largeTown?.id ?? null,
      baseTownId: base && distanceKm(location, base) <= REACH_KM ? base.id : null,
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
