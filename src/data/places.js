import { distanceKm, EARTH_RADIUS_KM, RADIANS_PER_DEGREE } from '../utils/distance';
import { unpackLocation, unpackTown } from './unpack';

const LAT = 0;
const LON = 1;
const SITE_ID = 2;
const ROUNDING_DEGREES = 1e-5;

/** How far north or south, and east or west, a circle reaches, in degrees. */
function reachOf(lat, radiusKm) {
  const angle = radiusKm / EARTH_RADIUS_KM;
  const latReach = angle / RADIANS_PER_DEGREE + ROUNDING_DEGREES;
  if (Math.abs(lat) + latReach >= 90) return { latReach, lonReach: 180 };
  const lonAngle = Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS_PER_DEGREE));
  return { latReach, lonReach: lonAngle / RADIANS_PER_DEGREE + ROUNDING_DEGREES };
}

function firstRowFrom(rows, lat) {
  let low = 0;
  let high = rows.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (rows[middle][LAT] < lat) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Locations and their towns, each unpacked when first asked for. Rows run south to north. */
export function createPlaces({ locations: rows, rowsOfSite, towns: townRows }, getSite) {
  const towns = new Array(townRows.length);
  const locations = new Array(rows.length);
  const locationsOfSite = new Map();
  const townAt = (at) => (at < 0 ? null : (towns[at] ??= unpackTown(townRows[at])));
  const locationAt = (at) => (locations[at] ??= unpackLocation(rows[at], townAt));

  function locationsOf(siteId) {
    if (!locationsOfSite.has(siteId)) locationsOfSite.set(siteId, rowsOfSite[siteId].map(locationAt));
    return locationsOfSite.get(siteId);
  }

  function nearby(lat, lon, radiusKm) {
    const origin = { lat, lon };
    const { latReach, lonReach } = reachOf(lat, radiusKm);
    const north = lat + latReach;
    const nearest = new Map();
    for (let at = firstRowFrom(rows, lat - latReach); at < rows.length; at += 1) {
      const row = rows[at];
      if (!(row[LAT] <= north)) break;
      const lonGap = (row[LON] > lon ? row[LON] - lon : lon - row[LON]) % 360;
      if (lonGap > lonReach && 360 - lonGap > lonReach) continue;
      const location = locationAt(at);
      const distance = distanceKm(origin, location);
      if (!(distance <= radiusKm)) continue;
      const best = nearest.get(row[SITE_ID]);
      if (best && best.distanceKm <= distance) continue;
      const site = getSite(row[SITE_ID]);
      if (!site.delisted) nearest.set(site.id, { site, location, distanceKm: distance });
    }
    return [...nearest.values()].sort((a, b) => a.distanceKm - b.distanceKm || a.site.id - b.site.id);
  }

  return { locationsOf, nearby };
}
