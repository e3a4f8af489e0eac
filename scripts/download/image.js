const fs = require('node:fs');
const sharp = require('sharp');
const { renderPhoto } = require('../pictures/photo');
const { UnavailableError } = require('../upstream/http');

const CONVERTIBLE_TYPES = ['image/png', 'image/webp', 'image/gif', 'image/tiff'];

/** A download as a JPEG that the content build is known to accept. */
async function toJpeg({ bytes, type }) {
  if (type !== 'image/jpeg' && !CONVERTIBLE_TYPES.includes(type)) {
    throw new UnavailableError(`it came as ${type}`);
  }
  try {
    const jpeg =
      type === 'image/jpeg'
        ? bytes
        : await sharp(bytes, { autoOrient: true })
            .flatten({ background: 'white' })
            .jpeg({ quality: 90 })
            .toBuffer();
    await renderPhoto(jpeg);
    return jpeg;
  } catch {
    throw new UnavailableError('it is damaged');
  }
}

/** Decodes a stored photo at a small size, which finds damage far sooner than rendering it. */
async function isIntact(file) {
  try {
    await sharp(fs.readFileSync(file)).resize({ width: 32 }).raw().toBuffer();
    return true;
  } catch {
    return false;
  }
}

module.exports = { isIntact, toJpeg };
