const { geoPath } = require('d3-geo');
const { partition } = require('es-toolkit');
const sharp = require('sharp');
const { loadLands } = require('./atlas');
const { HEIGHT, WIDTH, frameAround, inSight, isCloseUp } = require('./frame');
const { countriesToColour } = require('./homeCountries');

const ENCODING = { quality: 56, effort: 2 };
const COARSE_ABOVE_KM = 15000;

// Sized for the thumbnail, where the picture's height is 76 pt.
const POINT = HEIGHT / 76;
const MAIN_DOT = { radius: 3.8 * POINT, ring: 1.3 * POINT };
const OTHER_DOT = { radius: 2 * POINT, ring: 0.6 * POINT };

function resolutionFor(frame) {
  if (isCloseUp(frame)) return '10m';
  return frame.spanKm > COARSE_ABOVE_KM ? '110m' : '50m';
}

/** Points that would pile up share one dot, so that hundreds of them do not become a smear. */
function placeDots(positions) {
  const dots = [];
  for (const [x, y] of positions) {
    const isCovered = dots.some(
      (dot) => Math.hypot(dot.x - x, dot.y - y) < dot.radius + dot.ring + OTHER_DOT.radius,
    );
    if (!isCovered) dots.push({ x, y, ...(dots.length === 0 ? MAIN_DOT : OTHER_DOT) });
  }
  return dots;
}

const drawDot = ({ x, y, radius, ring }, palette) =>
  `<circle cx="${x}" cy="${y}" r="${radius + ring / 2}" fill="${palette.dot}"
    stroke="${palette.ring}" stroke-width="${ring}"/>`;

/** A WebP map of `[lon, lat]` points, the main one first, with `countries` (ISO codes) coloured. */
function renderLocatorMap({ points, countries, palette }) {
  const coloured = countriesToColour(countries, points);
  const frame = frameAround(points, coloured);
  const lands = loadLands(resolutionFor(frame));
  const [home, abroad] = partition(inSight(lands, frame), (land) =>
    coloured.includes(land.country),
  );
  const path = geoPath(frame.projection).digits(1);
  const trace = (shapes) => shapes.map((shape) => path(shape.geometry)).join('');
  const mainDotLast = placeDots(points.map(frame.projection)).reverse();

  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">
    <rect width="100%" height="100%" fill="${palette.sea}"/>
    <g stroke-width="1.4" stroke-linejoin="bevel">
      <path d="${trace(abroad)}" fill="${palette.land}" stroke="${palette.border}"/>
      <path d="${trace(home)}" fill="${palette.home}" stroke="${palette.dot}" stroke-opacity="0.4"/>
    </g>
    ${mainDotLast.map((dot) => drawDot(dot, palette)).join('')}
  </svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().webp(ENCODING).toBuffer();
}

module.exports = { renderLocatorMap };
