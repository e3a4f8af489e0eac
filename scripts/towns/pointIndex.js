const { default: KDBush } = require('kdbush');
const { EARTH_RADIUS_KM, RADIANS_PER_DEGREE, distanceKm } = require('../../src/utils/distance');

const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS_PER_DEGREE;

/** Indexes `{ lat, lon }` points. Gives `within(centre, km)` → `{ point, km }`, nearest first. */
function indexPoints(points) {
  const tree = new KDBush(points.length);
  for (const { lat, lon } of points) tree.add(lon, lat);
  tree.finish();

  return function within({ lat, lon }, radiusKm) {
    const latSpan = radiusKm / KM_PER_DEGREE;
    const farthestLat = Math.min(90, Math.abs(lat) + latSpan);
    const lonSpan = Math.min(180, latSpan / Math.cos(farthestLat * RADIANS_PER_DEGREE));
    // The box is repeated a turn each way, for points across the antimeridian.
    const inBox = [lon - 360, lon, lon + 360].flatMap((middle) =>
      tree.range(middle - lonSpan, lat - latSpan, middle + lonSpan, lat + latSpan),
    );
    return [...new Set(inBox)]
      .map((at) => ({ point: points[at], km: distanceKm({ lat, lon }, points[at]) }))
      .filter(({ km }) => km <= radiusKm)
      .sort((a, b) => a.km - b.km);
  };
}

module.exports = { indexPoints };
