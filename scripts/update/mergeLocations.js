const { minBy } = require('es-toolkit');
const { distanceKm } = require('../../src/utils/distance');
const { countryOf } = require('./countryOf');
const { NEARBY_KM, SAME_POINT_KM, matchLocations } = require('./matchLocations');
const { mergeName } = require('./mergeFacts');

const numberOf = (location) => Number(location.id.split('-')[1]);

/** The export's places. A site's own point stands in for them only where we have no better. */
function placesOf({ places, point }, locations) {
  if (!places.length) return point && locations.length < 2 ? [{ ...point, name: null }] : [];
  if (locations.length || !point) return places;
  // A new site's first location is its main one.
  const main = minBy(places, (place) => distanceKm(place, point));
  return [main, ...places.filter((place) => place !== main)];
}

function updated(location, place, stateParties) {
  const km = distanceKm(location, place);
  const hasMoved = km > SAME_POINT_KM;
  const { lat, lon } = hasMoved ? place : location;
  const name = mergeName(location.name?.en, place.name);
  // The atlas is coarse at borders, so it overrules a known country only after a long move.
  const staysHome = location.stateParty
    ? stateParties.includes(location.stateParty) && km <= NEARBY_KM
    : !hasMoved;
  return {
    ...location,
    name: name && { ...location.name, en: name },
    stateParty: staysHome ? location.stateParty : countryOf({ lat, lon }, stateParties),
    lat,
    lon,
  };
}

/**
 * A site's `locations` after the export, and those of them that are `absent` from it. None is ever
 * dropped, so a new number is one that the site has never used.
 */
function mergeLocations(locations, record, stateParties) {
  const places = placesOf(record, locations);
  const matches = matchLocations(locations, places);
  const placeOf = new Map([...matches].map(([place, location]) => [location, place]));
  const lastNumber = Math.max(0, ...locations.map(numberOf));

  const kept = locations.map((location) =>
    placeOf.has(location) ? updated(location, placeOf.get(location), stateParties) : location,
  );
  const added = places
    .filter((place) => !matches.has(place))
    .map((place, at) => ({
      id: `${record.id}-${lastNumber + at + 1}`,
      siteId: record.id,
      name: place.name && { en: place.name },
      stateParty: countryOf(place, stateParties),
      lat: place.lat,
      lon: place.lon,
    }));
  const absent = places.length ? locations.filter((location) => !placeOf.has(location)) : [];
  return { locations: [...kept, ...added], absent };
}

module.exports = { mergeLocations };
