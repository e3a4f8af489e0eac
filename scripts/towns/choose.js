const { memoize } = require('es-toolkit');
const { belongsTo, isClosedBorder } = require('./borders');
const { isDistrict, radiusKm } = require('./districts');
const { indexLand } = require('./land');
const { indexPoints } = require('./pointIndex');

const REACH_KM = 150;
const TOWN_PEOPLE = 1000;
const LARGE_TOWN_PEOPLE = 50000;
// Water narrower than this is a harbour or a sound, with a bridge or a short ferry.
const OPEN_SEA_KM = 10;

const isLarge = (town) => town.population >= LARGE_TOWN_PEOPLE;
const kmToEdge = ({ point, km }) => km - radiusKm(point);

/** Gives `choose(location)` → `{ town, largeTown }`, each a place or undefined. */
function townChooser(places, coasts) {
  const townsWithin = indexPoints(places.filter((place) => place.population >= TOWN_PEOPLE));
  const isRealTown = memoize((place) => !isDistrict(place, townsWithin));
  const landOf = memoize(indexLand(coasts));

  /** The GeoNames country of a location: its state party, or the territory that it lies in. */
  function homeOf({ stateParty }, inReach) {
    const nearest = inReach.find(
      ({ point }) => !stateParty || belongsTo(point.country, stateParty),
    );
    return nearest?.point.country ?? stateParty;
  }

  /** The kinds of town that may be offered, best first. Abroad and overseas is never one. */
  function preferencesOf(location, home) {
    const land = landOf(location);
    const isAtHome = ({ point }) => point.country === home;
    const isOverland = ({ point, km }) =>
      km <= OPEN_SEA_KM || (land !== null && landOf(point) === land);
    return [
      (option) => isAtHome(option) && isOverland(option),
      isAtHome,
      (option) => !isClosedBorder(home, option.point.country) && isOverland(option),
    ];
  }

  function best(ranked, preferences) {
    for (const isPreferred of preferences) {
      const found = ranked.find((option) => isPreferred(option) && isRealTown(option.point));
      if (found) return found.point;
    }
    return undefined;
  }

  return function choose(location) {
    const inReach = townsWithin(location, REACH_KM);
    const preferences = preferencesOf(location, homeOf(location, inReach));
    // Measured to its edge, a city wins over a suburb whose centre is nearer.
    const town = best(
      inReach.toSorted((a, b) => kmToEdge(a) - kmToEdge(b)),
      preferences,
    );
    if (town && isLarge(town)) return { town, largeTown: town };
    const largeInReach = inReach.filter(({ point }) => isLarge(point));
    return { town, largeTown: best(largeInReach, preferences) };
  };
}

module.exports = { REACH_KM, TOWN_PEOPLE, LARGE_TOWN_PEOPLE, townChooser };
