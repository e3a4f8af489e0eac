const path = require('node:path');
const sharp = require('sharp');
const { colors } = require('../src/theme/colors');
const { writeWhole } = require('./files');
const { ROOT } = require('./paths');

const CANVAS = 1024;

// The mark is a map pin with an old gateway cut into it: a place to go and see.
// It is drawn around the origin, and reaches 500 units up and down.
const MARK_HEIGHT = 1000;
const PIN = `M-28 487 C-150 345 -385 115 -385 -115 A385 385 0 0 1 385 -115
  C385 115 150 345 28 487 Q0 513 -28 487 Z`;
const ARCHWAY = `M-204 56 V-150 A204 204 0 0 1 -66 -343 L-57 -284 A146 146 0 0 0 -146 -150 V56 Z
  M204 56 V-150 A204 204 0 0 0 66 -343 L57 -284 A146 146 0 0 1 146 -150 V56 Z`;
const DOOR = 'M-104 56 V-150 A104 104 0 0 1 104 -150 V56 Z';
const STEP = 'M-204 94 H204 V140 H-204 Z';
const KEYSTONE = 'M-46 -392 H46 L30 -288 H-30 Z';

/** `share` is the part of the canvas's height that the mark takes. */
const mark = (share, drop = 0) => `<path fill="${colors.onBrand}" fill-rule="evenodd"
  transform="translate(${CANVAS / 2} ${CANVAS / 2 + drop}) scale(${(share * CANVAS) / MARK_HEIGHT})"
  d="${PIN} ${ARCHWAY} ${KEYSTONE} ${DOOR} ${STEP}"/>`;

const ground = (cornerRadius = 0) => `
  <linearGradient id="ground" x2="0" y2="1.8">
    <stop offset="0.15" stop-color="${colors.brand}"/>
    <stop offset="1" stop-color="${colors.brandDark}"/>
  </linearGradient>
  <rect width="${CANVAS}" height="${CANVAS}" rx="${cornerRadius}" fill="url(#ground)"/>`;

const ICONS = [
  // A pin is top-heavy, so it looks centred when it sits a little low.
  { name: 'icon.png', size: 1024, drawing: ground() + mark(0.7, 16), opaque: true },
  // Android's launchers may mask all but a central circle, 61% of the canvas across.
  { name: 'adaptive-icon.png', size: 1024, drawing: mark(0.48, 10) },
  { name: 'splash-icon.png', size: 1024, drawing: mark(0.9) },
  { name: 'favicon.png', size: 96, drawing: ground(220) + mark(0.82, 10) },
];

async function writeIcons(outDir) {
  for (const { name, size, drawing, opaque } of ICONS) {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}"
      viewBox="0 0 ${CANVAS} ${CANVAS}">${drawing}</svg>`;
    const image = sharp(Buffer.from(svg));
    // The App Store refuses an icon that has an alpha channel.
    if (opaque) image.removeAlpha();
    writeWhole(path.join(outDir, name), await image.png({ compressionLevel: 9 }).toBuffer());
  }
}

if (require.main === module) writeIcons(path.join(ROOT, 'assets'));

module.exports = { writeIcons };
