const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { writeWhole } = require('../../scripts/files');
const { buildPictures } = require('../../scripts/pictures');
const { typeColors } = require('../../src/theme/colors');
const { CREDIT, plainImage, readPixels, tempFolderPerTest } = require('./support');

const BLUE = '#2040c0';
const RED = '#d03020';
const SITES = [
  { id: 1, type: 'cultural', stateParties: ['FR'], mainLocationId: '1-1' },
  { id: 2, type: 'natural', stateParties: ['ES'], mainLocationId: '2-1' },
];
const LOCATIONS = [
  { id: '1-1', siteId: 1, lat: 48.85, lon: 2.35 },
  { id: '2-1', siteId: 2, lat: 40.4, lon: -3.7 },
  { id: '2-2', siteId: 2, lat: 42.3, lon: -3.7 },
];

const inTemp = tempFolderPerTest();
const options = (changes) => ({
  sites: SITES,
  locations: LOCATIONS,
  contentDir: inTemp('content'),
  outDir: inTemp('out'),
  ...changes,
});
const build = (changes) => buildPictures(options(changes));
const jpeg = (colour) => plainImage(colour, 300, 200).jpeg().toBuffer();
const putPhoto = (id, bytes) => writeWhole(inTemp('content', 'photos', `${id}.jpg`), bytes);
const putCredits = (credits) =>
  writeWhole(inTemp('content', 'photos.json'), JSON.stringify(credits));
const pictureFile = (id) => inTemp('out', `${id}.webp`);
const shareOf = async (id, colour) =>
  (await readPixels(fs.readFileSync(pictureFile(id)))).shareOf(colour);

async function countRedrawn(changes) {
  const onProgress = jest.fn();
  await build({ ...changes, onProgress });
  const [upToDate, total] = onProgress.mock.calls[0];
  expect(onProgress).toHaveBeenLastCalledWith(total, total);
  return total - upToDate;
}

beforeEach(async () => {
  putPhoto(1, await jpeg(BLUE));
  putCredits({ 1: CREDIT });
});

test('a site gets its credited photo, or else a map in its type’s colour', async () => {
  expect(await build()).toEqual({
    credits: { 1: CREDIT },
    photoCount: 1,
    mapCount: 1,
    problems: [],
  });
  expect(await shareOf(1, BLUE)).toBe(1);
  expect(await shareOf(2, typeColors.natural.land)).toBeGreaterThan(0.1);
});

test('no photo outlives its content folder', async () => {
  await build();
  expect(await build({ contentDir: null })).toEqual({
    credits: {},
    photoCount: 0,
    mapCount: 2,
    problems: [],
  });
  expect(await shareOf(1, BLUE)).toBe(0);
});

test.each([
  ['a file that is no image', () => putPhoto(1, '<html>'), /Site 1: .* cannot be read/],
  ['an empty file', () => putPhoto(1, ''), /Site 1: .* cannot be read/],
  [
    'a truncated file',
    async () => putPhoto(1, (await jpeg(BLUE)).subarray(0, -100)),
    /Site 1: .* cannot be read/,
  ],
  ['a photo with no credit', () => putCredits({}), /Site 1: the credit .* is missing/],
  [
    'a credit with no photo',
    () => fs.rmSync(inTemp('content', 'photos'), { recursive: true }),
    /Site 1 .*1\.jpg is missing/,
  ],
  [
    'an incomplete credit',
    () => putCredits({ 1: { ...CREDIT, licence: null } }),
    /Site 1: .* no licence/,
  ],
  [
    'unparsable credits',
    () => writeWhole(inTemp('content', 'photos.json'), '{"1":'),
    /photos\.json is not valid JSON/,
  ],
  ['credits that are no table', () => putCredits(null), /photos\.json is not a table/],
])('%s is named on every run, and the site gets its map', async (_, spoil, problem) => {
  await spoil();
  const expected = {
    credits: {},
    photoCount: 0,
    mapCount: 2,
    problems: [expect.stringMatching(problem)],
  };
  expect(await build()).toEqual(expected);
  expect(await build()).toEqual(expected);
  expect(await shareOf(1, typeColors.cultural.land)).toBeGreaterThan(0.1);
});

test('a photo of no site is named', async () => {
  putPhoto(99, await jpeg(RED));
  expect((await build()).problems).toEqual([expect.stringContaining('99')]);
});

test('a site with no location is named', async () => {
  await expect(build({ locations: LOCATIONS.slice(0, 1) })).rejects.toThrow('Site 2');
});

test('only pictures whose inputs changed are drawn again', async () => {
  expect(await countRedrawn()).toBe(2);
  expect(await countRedrawn()).toBe(0);

  putCredits({ 1: { ...CREDIT, author: 'Someone else' } });
  expect(await countRedrawn()).toBe(0);
  expect((await build()).credits[1].author).toBe('Someone else');

  putPhoto(1, await jpeg(RED));
  expect(await countRedrawn()).toBe(1);
  expect(await shareOf(1, RED)).toBe(1);

  expect(await countRedrawn({ sites: [SITES[0], { ...SITES[1], mainLocationId: '2-2' }] })).toBe(1);
});

test('a lost or cut picture and a damaged manifest are made good', async () => {
  await build();
  fs.rmSync(pictureFile(1));
  fs.truncateSync(pictureFile(2), 10);
  expect(await countRedrawn()).toBe(2);
  fs.writeFileSync(inTemp('out', 'manifest.json'), '{');
  expect(await countRedrawn()).toBe(2);
});

test('stale pictures and half-written files are removed', async () => {
  await build();
  fs.writeFileSync(inTemp('out', '1.webp.123.part'), '');
  await build({ sites: SITES.slice(0, 1) });
  expect(fs.readdirSync(inTemp('out')).sort()).toEqual(['1.webp', 'manifest.json']);
});

test('a picture from an interrupted run is not taken for the earlier one', async () => {
  await build();
  putPhoto(1, await jpeg(RED));
  const sites = [SITES[0], { ...SITES[1], type: 'mixed' }];
  const onProgress = (done) => {
    if (done > 0) throw new Error('Interrupted');
  };
  await expect(build({ sites, onProgress })).rejects.toThrow('Interrupted');

  putPhoto(1, await jpeg(BLUE));
  await build();
  expect(await shareOf(1, BLUE)).toBe(1);
  expect(await shareOf(2, typeColors.natural.land)).toBeGreaterThan(0.1);
});

test('plain Node reads no atlas when nothing has changed', async () => {
  const script = `
    const fs = require('node:fs');
    const read = fs.readFileSync;
    fs.readFileSync = (file, ...rest) => (console.log(String(file)), read(file, ...rest));
    require(process.argv[1]).buildPictures(JSON.parse(process.argv[2]));`;
  const args = [
    '--no-warnings',
    '-e',
    script,
    require.resolve('../../scripts/pictures'),
    JSON.stringify(options()),
  ];
  const filesRead = () => execFileSync(process.execPath, args, { encoding: 'utf8' });
  expect(filesRead()).toMatch(/countries-\d+m\.json/);
  expect(filesRead()).not.toMatch(/countries-\d+m\.json/);
});
