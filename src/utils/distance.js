export const EARTH_RADIUS_KM = 6371;
export const MILES_PER_KM = 0.621371;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The haversine of the angle between two points. It grows with their distance, and is cheaper to compare. */
export function haversine(fromLat, fromLon, toLat, toLon) {
  const halfLat = Math.sin(((toLat - fromLat) * RADIANS_PER_DEGREE) / 2);
  const halfLon = Math.sin(((toLon - fromLon) * RADIANS_PER_DEGREE) / 2);
  const shrink = Math.cos(fromLat * RADIANS_PER_DEGREE) * Math.cos(toLat * RADIANS_PER_DEGREE);
  return halfLat * halfLat + shrink * halfLon * halfLon;
}

/** The great-circle distance between two `{ lat, lon }` points. */
export const distanceKm = (from, to) =>
  2 *
  EARTH_RADIUS_KM *
  Math.asin(Math.sqrt(Math.min(1, haversine(from.lat, from.lon, to.lat, to.lon))));
