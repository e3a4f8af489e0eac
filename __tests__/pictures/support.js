const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const sharp = require('sharp');

/** Gives each test of the calling file an empty folder. */
function tempFolderPerTest() {
  const folder = {};
  beforeEach(() => {
    folder.path = fs.mkdtempSync(path.join(os.tmpdir(), 'pictures-'));
  });
  afterEach(() => fs.rmSync(folder.path, { recursive: true }));
  return (...names) => path.join(folder.path, ...names);
}

/** Decodes an image, to ask where a `#rrggbb` colour shows, give or take lossy compression. */
async function readPixels(image) {
  const { data, info } = await sharp(image).raw().toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  const matches = (pixel, rgb) =>
    rgb.every((value, channel) => Math.abs(data[pixel * channels + channel] - value) <= 10);
  const toRgb = (colour) => [...Buffer.from(colour.slice(1), 'hex')];
  return {
    width,
    height,
    hasAt: (x, y, colour) => matches(Math.floor(y) * width + Math.floor(x), toRgb(colour)),
    shareOf(colour) {
      const rgb = toRgb(colour);
      let count = 0;
      for (let pixel = 0; pixel < width * height; pixel += 1) count += matches(pixel, rgb) ? 1 : 0;
      return count / (width * height);
    },
  };
}

const plainImage = (background, width = 90, height = 60) =>
  sharp({ create: { width, height, channels: 3, background } });

const CREDIT = {
  author: 'A. Photographer',
  licence: 'CC BY-SA 4.0',
  sourceUrl: 'https://example.org/photo',
  creditInferred: false,
};

module.exports = { CREDIT, plainImage, readPixels, tempFolderPerTest };
