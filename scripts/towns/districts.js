// GeoNames gives a town as a point, so its extent is taken as a disc of this density.
const PEOPLE_PER_KM2 = 5000;
const WIDEST_CITY_KM = 22;
// Only a big city has quarters, and only places this many times smaller are taken for them.
const CITY_PEOPLE = 200000;
const CITY_RATIO = 5;
const HAMLET_KM = 5;

const radiusKm = ({ population }) =>
  Math.min(WIDEST_CITY_KM, Math.sqrt(population / PEOPLE_PER_KM2 / Math.PI));

const isQuarterOf = (place, city, km) =>
  km <= radiusKm(city) && city.population >= Math.max(CITY_PEOPLE, place.population * CITY_RATIO);

const isHamletOf = (place, seat, km) =>
  km <= HAMLET_KM &&
  place.rank === 'plain' &&
  seat.rank !== 'plain' &&
  place.municipality !== null &&
  place.municipality === seat.municipality &&
  seat.population > place.population;

/** Whether a place is part of a neighbour, which GeoNames often does not say. */
const isDistrict = (place, townsWithin) =>
  place.rank !== 'capital' &&
  townsWithin(place, WIDEST_CITY_KM).some(
    ({ point: other, km }) =>
      other.country === place.country &&
      (isQuarterOf(place, other, km) || isHamletOf(place, other, km)),
  );

module.exports = { radiusKm, isDistrict };
