const { renderPhoto } = require('../../scripts/pictures/photo');
const { plainImage, readPixels } = require('./support');

const GREY = '#808080';
const RED = '#d03020';

const withRedSquare = async (image, left, top, side) =>
  image.composite([{ input: await plainImage(RED, side, side).png().toBuffer(), left, top }]);

test.each([
  [1200, 900, 600, 400],
  [2000, 500, 600, 400],
  [90, 160, 90, 60],
])('a %i×%i photo becomes %i×%i', async (width, height, ...size) => {
  const picture = await readPixels(
    await renderPhoto(await plainImage(GREY, width, height).jpeg().toBuffer()),
  );
  expect([picture.width, picture.height]).toEqual(size);
});

test.each([
  ['high in a portrait', 300, 450, 120, 50],
  ['low in a portrait', 300, 450, 120, 300],
  ['to the right of a panorama', 600, 200, 460, 70],
])('keeps a subject %s', async (_, width, height, left, top) => {
  const photo = await withRedSquare(plainImage(GREY, width, height), left, top, 60);
  const picture = await readPixels(await renderPhoto(await photo.jpeg().toBuffer()));
  expect(picture.shareOf(RED) * 300 * 200).toBeGreaterThan(0.7 * 60 * 60);
});

test('turns a photo upright by its EXIF orientation', async () => {
  const onItsSide = await withRedSquare(plainImage(GREY, 60, 90), 0, 0, 30);
  const bytes = await onItsSide.withMetadata({ orientation: 6 }).jpeg().toBuffer();
  const picture = await readPixels(await renderPhoto(bytes));
  expect([picture.width, picture.height]).toEqual([90, 60]);
  expect(picture.hasAt(78, 12, RED)).toBe(true);
});
