const fs = require('node:fs');
const { writeWhole } = require('../../scripts/files');
const { readAppSettings } = require('../../scripts/release/appSettings');
const { readTables, writeTables } = require('../../scripts/tables/store');
const { CREDIT, plainImage, tempFolderPerTest } = require('../pictures/support');
const { FIXTURE_DIR, copyTables, runScript } = require('./support/workspace');

const { meta, sites } = readTables(FIXTURE_DIR);
const listedIds = sites.filter((site) => !site.delisted).map((site) => site.id);
const justEnough = listedIds.slice(0, Math.ceil(listedIds.length * 0.9));
const SETTINGS = { GOOGLE_MAPS_API_KEY: 'key', FEEDBACK_EMAIL: 'hello@example.org' };
const inTemp = tempFolderPerTest();

beforeEach(() => copyTables(inTemp('data')));

async function makeReady(creditOf = () => CREDIT) {
  writeTables({ meta: { ...meta, source: 'whc001' } }, inTemp('data'));
  const jpeg = await plainImage('teal').jpeg().toBuffer();
  justEnough.forEach((id) => writeWhole(inTemp('content', 'photos', `${id}.jpg`), jpeg));
  const credits = Object.fromEntries(justEnough.map((id) => [id, creditOf(id)]));
  writeWhole(inTemp('content', 'photos.json'), JSON.stringify(credits));
}

async function check(settings) {
  const folders = { DATA_DIR: inTemp('data'), CONTENT_DIR: inTemp('content') };
  const { code, output } = await runScript('check-release.js', [], { ...folders, ...settings });
  return {
    code,
    output,
    lacks: [...output.matchAll(/^LACKING +([^:]+)/gm)].map(([, name]) => name),
  };
}

test('a bare clone is told each lack and its cure', async () => {
  const { code, output, lacks } = await check({});
  expect([code, lacks.length]).toEqual([1, 5]);
  expect(output).toMatch(
    /ANDROID_KEY[^]*IOS_KEY[^]*FEEDBACK_EMAIL[^]*content:download[^]*data:update/,
  );
});

test('a finished project passes', async () => {
  await makeReady();
  expect(await check(SETTINGS)).toMatchObject({ code: 0, lacks: [] });
});

test('one platform’s key and a broken address do not pass', async () => {
  await makeReady();
  expect(await check({ GOOGLE_MAPS_IOS_KEY: 'key', FEEDBACK_EMAIL: 'hello' })).toMatchObject({
    code: 1,
    lacks: ['Maps key for Android', 'Feedback address'],
  });
});

test('a damaged photo does not count, and one inferred credit fails', async () => {
  await makeReady((id) => ({ ...CREDIT, creditInferred: id === 81 }));
  fs.truncateSync(inTemp('content', 'photos', '1.jpg'), 100);
  const { output, lacks } = await check(SETTINGS);
  expect(lacks).toEqual(['Photos for 90% of sites', 'Photo credits']);
  expect(output).toContain('1 inferred (81)');
});

test('settings come from the .env files of a release build', () => {
  jest.replaceProperty(process, 'env', {});
  fs.writeFileSync(inTemp('.env'), 'FEEDBACK_EMAIL="hello@example.org"\n');
  fs.writeFileSync(inTemp('.env.production'), 'GOOGLE_MAPS_IOS_KEY=key\n');
  fs.writeFileSync(inTemp('.env.development'), 'GOOGLE_MAPS_ANDROID_KEY=key\n');
  const settings = readAppSettings(inTemp());
  jest.restoreAllMocks();
  expect(settings).toMatchObject({
    hasMapsKey: { android: false, ios: true },
    feedbackEmail: 'hello@example.org',
  });
});
