const sharp = require('sharp');

const WIDTH = 600;
const HEIGHT = 400;
const ENCODING = { quality: 43, effort: 4 };

// Left alone, sharp's attention crop runs to an edge after a bright lawn or a crowd, and cuts the
// top off a tower. So it is pulled towards where photographers put a subject: centred, a bit high.
const USUAL_PLACE = { left: 0.5, top: 0.3 };
const TRUST_IN_ATTENTION = 0.55;

async function cropAroundSubject(image, { width, height }) {
  const cropWidth = Math.min(width, Math.round((height * WIDTH) / HEIGHT));
  const cropHeight = Math.min(height, Math.round((width * HEIGHT) / WIDTH));
  const { info } = await image
    .clone()
    .resize(cropWidth, cropHeight, { position: sharp.strategy.attention })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const place = (offset = 0, slack, usual) =>
    Math.round(TRUST_IN_ATTENTION * Math.abs(offset) + (1 - TRUST_IN_ATTENTION) * slack * usual);
  return image.extract({
    left: place(info.cropOffsetLeft, width - cropWidth, USUAL_PLACE.left),
    top: place(info.cropOffsetTop, height - cropHeight, USUAL_PLACE.top),
    width: cropWidth,
    height: cropHeight,
  });
}

/** An upright 3:2 WebP of a photo, never enlarged. Rejects when the bytes are damaged. */
async function renderPhoto(bytes) {
  const { data, info } = await sharp(bytes, { autoOrient: true })
    .resize(WIDTH, HEIGHT, { fit: 'outside', withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const cropped = await cropAroundSubject(sharp(data, { raw: { width, height, channels } }), info);
  return cropped.webp(ENCODING).toBuffer();
}

module.exports = { renderPhoto };
