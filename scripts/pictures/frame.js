const { geoAzimuthalEqualArea, geoCentroid, geoMercator, geoPath } = require('d3-geo');
const { EARTH_RADIUS_KM } = require('../../src/utils/distance');
const { kmBetween, loadLands, within } = require('./atlas');

const WIDTH = 720;
const HEIGHT = 480;
const CENTRE = [WIDTH / 2, HEIGHT / 2];
const square = (side) => [CENTRE.map((at) => at - side / 2), CENTRE.map((at) => at + side / 2)];
const THUMBNAIL = square(HEIGHT);
// The margin clears a dot's radius and the buttons over the detail screen's header.
// A world map gets less margin, so that it reaches both edges of the picture.
const ROOM_FOR_POINTS = { regional: HEIGHT * 0.66, worldwide: HEIGHT * 0.85 };

// A span is the distance across the thumbnail.
const SPAN_KM = { closest: 90, usual: 1300, widest: 14000 };
const SPANS_PER_HOME_RADIUS = 4.5;
const WIDENING = 1.35;
const WORLDWIDE_KM = 5000;
// An island is known by its own shape from close by, and from afar only by a continent beside it.
const CLOSE_UP_KM = 700;
const LEAST_LAND = { closeUp: 0.03, wide: 0.1 };
const MOST_OF_ONE_COUNTRY = 0.78;

const isCloseUp = ({ spanKm }) => spanKm < CLOSE_UP_KM;

/** The lands that may show in the picture. */
function inSight(lands, { centre, spanKm }) {
  // On wide views the projection squeezes more than its scale suggests into the corners.
  return spanKm > WORLDWIDE_KM ? lands : within(lands, centre, spanKm);
}

/** Centres the points' bounding box, and gives the closest scale at which the box fits. */
function fitPoints(projection, points, room) {
  const [[left, top], [right, bottom]] = geoPath(projection).bounds({
    type: 'MultiPoint',
    coordinates: points,
  });
  return {
    centre: projection.invert([(left + right) / 2, (top + bottom) / 2]),
    closestScale: (projection.scale() * room) / Math.max(right - left, bottom - top),
  };
}

/** A small country or island is shown from close by, or the dot would hide it. */
function startingSpanKm(mainPoint, countries) {
  const radii = within(loadLands('50m'), mainPoint, SPAN_KM.closest / 2)
    .filter((land) => countries.length === 0 || countries.includes(land.country))
    .map((land) => land.radiusKm);
  const wanted = Math.max(0, ...radii) * SPANS_PER_HOME_RADIUS;
  return Math.min(SPAN_KM.usual, Math.max(SPAN_KM.closest, wanted));
}

/** Open sea, or the blank middle of a large country, could be anywhere. */
function isRecognisable(frame, countries) {
  const path = geoPath(frame.projection.clipExtent(THUMBNAIL));
  // The coarse atlas is enough for wide views, but it has no small islands.
  const lands = loadLands(isCloseUp(frame) ? '50m' : '110m');
  const shares = new Map();
  for (const { country, geometry } of inSight(lands, frame)) {
    // A site's countries share one colour, so they count as one.
    const patch = countries.includes(country) ? countries[0] : country;
    shares.set(patch, (shares.get(patch) ?? 0) + path.area(geometry) / HEIGHT ** 2);
  }
  const landShare = [...shares.values()].reduce((sum, share) => sum + share, 0);
  const leastLand = isCloseUp(frame) ? LEAST_LAND.closeUp : LEAST_LAND.wide;
  return landShare >= leastLand && Math.max(...shares.values()) <= MOST_OF_ONE_COUNTRY;
}

/** The meridian midway along the shortest run of longitudes that holds all the points. */
function middleMeridian(points) {
  const lons = points.map(([lon]) => lon).sort((a, b) => a - b);
  const gaps = lons.map((lon, index) => (lons[index + 1] ?? lons[0] + 360) - lon);
  const widest = Math.max(...gaps);
  return lons[gaps.indexOf(widest)] + widest / 2 - 180;
}

/**
 * The view of some `[lon, lat]` points, the main one first: `{ projection, centre, spanKm }`.
 * Every point lands inside the picture's central square.
 */
function frameAround(points, countries) {
  const middle = geoCentroid({ type: 'MultiPoint', coordinates: points });
  const isRegional = points.every((point) => kmBetween(middle, point) < WORLDWIDE_KM);
  // An azimuthal view has no seam at the date line and no stretch at the poles.
  const projection = isRegional
    ? geoAzimuthalEqualArea().rotate([-middle[0], -middle[1]])
    : geoMercator().rotate([-middleMeridian(points), 0]);
  const room = isRegional ? ROOM_FOR_POINTS.regional : ROOM_FOR_POINTS.worldwide;
  const { centre, closestScale } = fitPoints(projection.precision(0), points, room);

  const frameAt = (spanKm) => {
    projection.clipExtent(null).scale((HEIGHT * EARTH_RADIUS_KM) / spanKm);
    const [x, y] = projection.translate([0, 0])(centre);
    projection.translate([CENTRE[0] - x, CENTRE[1] - y]);
    return { projection, centre, spanKm };
  };

  const fittedSpanKm = (HEIGHT * EARTH_RADIUS_KM) / closestScale;
  let frame = frameAt(Math.max(fittedSpanKm, startingSpanKm(points[0], countries)));
  while (frame.spanKm * WIDENING <= SPAN_KM.widest && !isRecognisable(frame, countries)) {
    frame = frameAt(frame.spanKm * WIDENING);
  }
  projection.clipExtent([
    [-2, -2],
    [WIDTH + 2, HEIGHT + 2],
  ]);
  return frame;
}

module.exports = { WIDTH, HEIGHT, frameAround, inSight, isCloseUp };
