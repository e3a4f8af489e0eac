const { geoContains } = require('d3-geo');
const fc = require('fast-check');
const sharp = require('sharp');
const { covers, loadLands, within } = require('../../scripts/pictures/atlas');
const { HEIGHT, WIDTH, frameAround } = require('../../scripts/pictures/frame');
const { countriesToColour } = require('../../scripts/pictures/homeCountries');
const { renderLocatorMap } = require('../../scripts/pictures/locatorMap');
const { mapPalette } = require('../../scripts/pictures/palette');
const { readPixels } = require('./support');

const PARIS = [2.35, 48.85];
const NUUK = [-51.7, 64.2];
const palette = mapPalette('cultural');

const degrees = (most) => fc.integer({ min: -most * 100, max: most * 100 }).map((n) => n / 100);
const anywhere = (mostLat) => fc.tuple(degrees(180), degrees(mostLat));

describe('the countries to colour', () => {
  test.each([
    ['inland', ['FR'], [PARIS]],
    ['on an islet off the coast', ['IE'], [[-10.54, 51.77]]],
    ['beside the date line', ['RU'], [[-179.7, 71.2]]],
    ['in each of two countries', ['BE', 'FR'], [PARIS, [4.35, 50.85]]],
  ])('are the site’s own for points %s', (_, countries, points) => {
    expect(countriesToColour(countries, points)).toEqual(countries);
  });

  test.each([
    ['overseas', ['DK'], [[12.08, 55.64], NUUK]],
    ['just inside a neighbour', ['FR'], [[7.95, 48.47]]],
    ['far out at sea', ['FR'], [[-8, 46]]],
    ['in Kosovo', ['RS'], [[20.27, 42.55]]],
    ['in Crimea, listed for Ukraine', ['UA'], [[34.1, 44.8]]],
    ['in Crimea, listed for Russia', ['RU'], [[34.1, 44.8]]],
  ])('are none for a point %s', (_, countries, points) => {
    expect(countriesToColour(countries, points)).toEqual([]);
  });
});

test('the quick search for the land under a point agrees with d3', () => {
  const lands = loadLands('50m');
  fc.assert(
    fc.property(anywhere(80), (point) => {
      const quick = within(lands, point, 0).find((land) => covers(land, point));
      const slow = lands.find((land) => geoContains(land.geometry, point));
      return quick === slow;
    }),
    { seed: 1, numRuns: 25, examples: [[[-175, 67]], [[178, -17.8]], [[28.2, -29.6]]] },
  );
});

test('any points fall inside the central square, clear of its edge', () => {
  const points = fc.oneof(
    fc.array(anywhere(85), { minLength: 1, maxLength: 5 }),
    fc.tuple(anywhere(90)),
  );
  fc.assert(
    fc.property(points, (sample) => {
      for (const [x, y] of sample.map(frameAround(sample, []).projection)) {
        expect(Math.abs(x - WIDTH / 2)).toBeLessThan(HEIGHT * 0.43);
        expect(Math.abs(y - HEIGHT / 2)).toBeLessThan(HEIGHT * 0.43);
      }
    }),
    {
      seed: 2,
      numRuns: 60,
      examples: [
        [
          [
            [0, 0],
            [180, 0],
          ],
        ],
        [[[0, 90]]],
      ],
    },
  );
});

test('points on both sides of the date line share a close view', () => {
  expect(
    frameAround(
      [
        [179.5, -16.5],
        [-179.9, -16.8],
      ],
      ['FJ'],
    ).spanKm,
  ).toBeLessThan(1500);
});

test.each([
  ['a mainland city', 'FR', PARIS],
  ['a small island state', 'MT', [14.51, 35.9]],
  ['a remote island', 'CL', [-109.35, -27.12]],
  ['the date line', 'FJ', [180, -16.8]],
  ['the high Arctic', 'RU', [58, 81]],
  ['the middle of a continent', 'AU', [131, -25.3]],
])('the thumbnail of %s shows the dot, land and sea', async (_, country, point) => {
  const map = await renderLocatorMap({ points: [point], countries: [country], palette });
  const thumbnail = await readPixels(await sharp(map).resize(76, 76).png().toBuffer());
  expect(thumbnail.hasAt(38, 38, palette.dot)).toBe(true);
  expect(thumbnail.shareOf(palette.dot) * 76 * 76).toBeGreaterThan(12);
  expect(thumbnail.shareOf(palette.land) + thumbnail.shareOf(palette.home)).toBeGreaterThan(0.01);
  expect(thumbnail.shareOf(palette.sea)).toBeGreaterThan(0.05);
  expect(map.length).toBeLessThan(20000);
});

test('a site on overseas land has no coloured country in its picture', async () => {
  const homeShare = async (points) =>
    (await readPixels(await renderLocatorMap({ points, countries: ['FR'], palette }))).shareOf(
      palette.home,
    );
  expect(await homeShare([PARIS])).toBeGreaterThan(0.1);
  expect(await homeShare([PARIS, NUUK])).toBeLessThan(0.0001);
});
