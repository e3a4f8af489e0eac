const fc = require('fast-check');
const { parseComponents } = require('../../scripts/update/components');
const { fetchFileInfo } = require('../../scripts/upstream/commons');
const { plainLine, plainText } = require('../../scripts/upstream/plainText');
const { readSettings } = require('../../scripts/upstream/settings');
const { json, startUpstream } = require('./support/upstream');
const { componentsList } = require('./support/whc001');

let world;
beforeEach(async () => {
  world = await startUpstream();
});
afterEach(() => world.stop());

describe('the client', () => {
  const get = (...mishaps) => {
    world.mishaps = mishaps.map((mishap) => ({ route: '/sparql', ...mishap }));
    return world.services().client.get(world.env.WIKIDATA_SPARQL_URL);
  };

  test('names the app, the operator and the library', async () => {
    await get();
    expect(world.requests[0].headers['user-agent']).toMatch(
      /^[\w-]+\/[\d.]+ \(keeper@example\.org\) node\/[\d.]+$/,
    );
  });

  test('waits as long as a 429 says, and a minute when it does not say', async () => {
    await get({ status: 429, headers: { 'Retry-After': '16' }, body: '<html>' }, { status: 429 });
    expect(world.waits).toEqual([16000, 60000]);
  });

  test('reads Retry-After as a date', async () => {
    const inTenMinutes = new Date(Date.now() + 600000).toUTCString();
    await get({ status: 429, headers: { 'Retry-After': inTenMinutes } });
    expect(Math.round(world.waits[0] / 300000)).toBe(2);
  });

  test('stops at once when the day’s quota is spent', async () => {
    const spent = json({ errorcode: 10002, reset_time: '2199-08-22T00:00:00Z' }, 429);
    await expect(get(spent)).rejects.toThrow('until 2199-08-22');
    expect(world.requests).toHaveLength(1);
  });

  test('backs off after server faults and cut answers, and then gives up', async () => {
    await get({ status: 503 }, { cut: true, body: '{"head"' });
    expect(world.waits).toEqual([2000, 4000]);
    await expect(get({ status: 502, always: true })).rejects.toThrow('answered 502');
    expect(world.requests).toHaveLength(3 + 5);
  });

  test('passes on a refusal with the service’s reason, and does not insist', async () => {
    const refusal = json({ error_code: 'ODSQLError', message: 'Unknown field' }, 400);
    await expect(get(refusal)).rejects.toThrow('answered 400 (Unknown field)');
    expect(world.requests).toHaveLength(1);
  });

  test('follows a redirect within the service', async () => {
    await get({ status: 302, headers: { Location: '/sparql?moved=1' } });
    expect(world.requests[1].query.get('moved')).toBe('1');
  });
});

describe('the settings', () => {
  test.each([
    ['WHC001_URL', ''],
    ['COMMONS_MEDIA_ORIGINS', 'a folder'],
    ['WIKIMEDIA_CONTACT', 'me'],
  ])('refuse %s=“%s”', (setting, value) => {
    expect(() => readSettings({ ...world.env, [setting]: value })).toThrow(setting);
  });
});

describe('Commons', () => {
  test.each([
    ['short', 'View'],
    ['long', 'Спасо-Преображенский собор Соловецкого монастыря'],
  ])('is asked in batches that it accepts, for %s names', async (_, stem) => {
    const names = Array.from({ length: 120 }, (_, at) => `${stem} ${at}.jpg`);
    world.files = Object.fromEntries(names.map((name) => [name, {}]));
    const found = await fetchFileInfo(world.services(), names);
    expect(names.map((name) => found.get(name).title)).toEqual(names.map((name) => `File:${name}`));
    expect(world.waits).toHaveLength(world.requests.length);
    expect(Math.min(...world.waits)).toBeGreaterThanOrEqual(60000 / 200);
  });

  test('is followed through normalised and renamed titles', async () => {
    world.files = { 'New & old + more.jpg': {} };
    world.renamed = { 'File:Old name.jpg': 'File:New & old + more.jpg' };
    const names = ['old_name.jpg', 'Gone.jpg', 'New & old + more.jpg'];
    const found = await fetchFileInfo(world.services(), names);
    expect([...found.keys()]).toEqual(['old_name.jpg', 'New & old + more.jpg']);
    expect(found.get('old_name.jpg').title).toBe('File:New & old + more.jpg');
  });

  test('is waited for when a 200 reports lag, and believed when it reports an error', async () => {
    const lag = json({ error: { code: 'maxlag' } });
    world.mishaps = [
      { route: '/api', ...lag, headers: { ...lag.headers, 'Retry-After': '5' } },
      { route: '/api', ...json({ error: { code: 'badvalue', info: 'Bad value' } }) },
    ];
    await expect(fetchFileInfo(world.services(), ['A.jpg'])).rejects.toThrow('Bad value');
    expect(world.waits[0]).toBe(5000);
  });
});

describe('HTML', () => {
  test.each([
    ['Park - the <i>Puszta</i>', 'Park - the Puszta'],
    ['Ulu<U>r</U>u', 'Uluru'],
    ['Old Town<br />of Bern', 'Old Town of Bern'],
    ['<table><tr><th>Photo</th><td>Ann&nbsp;Lee</td></tr></table>', 'Photo Ann Lee'],
    ['<ul><li><a href="//x">Ann</a></li><li>Bo</li></ul><style>p{}</style>', 'Ann Bo'],
    ['Unknown<span style="display: none;">Unknown</span>', 'Unknown'],
    ['&amp;amp; &lt;i&gt;', '&amp; <i>'],
    ['Old\tTown\0', 'Old Town'],
    ['<p> </p>', null],
    [null, null],
  ])('%s reads %s', (html, text) => expect(plainLine(html)).toBe(text));

  test('keeps the paragraphs and signs of prose', () => {
    expect(plainText('<p>Under < 5 m & dry.</p><p>Two.\nThree.</p>')).toBe(
      'Under < 5 m & dry.\n\nTwo.\nThree.',
    );
  });
});

test('a components list gives back any names and points', () => {
  const degrees = fc.integer({ min: -9e7, max: 9e7 }).map((millionths) => millionths / 1e6);
  const name = fc.string({ unit: fc.constantFrom('a', 'É', ' ', ',', ', ', ':', '<i>', '7') });
  const places = fc.array(fc.record({ name, lat: degrees, lon: degrees }));
  fc.assert(
    fc.property(places, (list) => {
      expect(parseComponents(componentsList(list))).toEqual(list);
    }),
    { seed: 7 },
  );
});
