export const EARTH_RADIUS_KM = 6371;
export const MILES_PER_KM = 0.621371;
export const RADIANS_PER_DEGREE = Math.PI / 180;

/** The great-circle (haversine) distance between two `{ lat, lon }` points. */
export function distanceKm(from, to) {
  const halfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLon = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const shrink = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const chord = halfLat * halfLat + shrink * halfLon * halfLon;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, chord)));
}
