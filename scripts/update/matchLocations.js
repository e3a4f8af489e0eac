const { countBy } = require('es-toolkit');
const { distanceKm } = require('../../src/utils/distance');

// Sources round the fifth decimal differently.
const SAME_POINT_KM = 0.002;
const NEARBY_KM = 10;

/**
 * Place of the export → the location of ours that it is. The surest signs go first: the same
 * point, a name that only the two share, then the nearest point that is left.
 */
function matchLocations(locations, places) {
  const matches = new Map();
  const taken = new Set();

  function pairUp(fits) {
    const open = locations.filter((location) => !taken.has(location));
    const pairs = places
      .filter((place) => !matches.has(place))
      .flatMap((place) =>
        open.map((location) => ({ place, location, km: distanceKm(place, location) })).filter(fits),
      );
    for (const { place, location } of pairs.sort((a, b) => a.km - b.km)) {
      if (matches.has(place) || taken.has(location)) continue;
      matches.set(place, location);
      taken.add(location);
    }
  }

  const ourNames = countBy(locations, (location) => location.name?.en);
  const theirNames = countBy(places, (place) => place.name);
  const isUnique = (name) => ourNames[name] === 1 && theirNames[name] === 1;
  const isOnlyPoint = locations.length === 1 && places.length === 1;

  pairUp(({ km }) => km <= SAME_POINT_KM);
  pairUp(({ place, location }) => place.name === location.name?.en && isUnique(place.name));
  pairUp(({ km }) => km <= NEARBY_KM || isOnlyPoint);
  return matches;
}

module.exports = { NEARBY_KM, SAME_POINT_KM, matchLocations };
