const fc = require('fast-check');
const { readTables } = require('../../scripts/tables/store');
const { countryOf } = require('../../scripts/update/countryOf');
const { mergeExport } = require('../../scripts/update/merge');
const { parseExport } = require('../../scripts/update/readExport');
const { edited, exportOf, newRow, placesOf, pointFields } = require('./support/whc001');
const { FIXTURE_DIR } = require('./support/workspace');

const tables = readTables(FIXTURE_DIR);
const locationsOf = ({ locations }, siteId) => locations.filter((row) => row.siteId === siteId);

function merge(edits, { added = [], from = tables, ...edition } = {}) {
  const records = parseExport([...edited(exportOf(tables), edits), ...added]);
  const merged = mergeExport(from, { records, date: '2027-08-02', ...edition });
  return {
    ...merged,
    site: (id) => merged.sites.find((site) => site.id === id),
    notesOn: (id) =>
      merged.notes
        .filter(({ siteId }) => siteId === id)
        .map(({ text }) => text)
        .join(' '),
  };
}
const ours = (id) => tables.sites.find((site) => site.id === id);

test('an unchanged export of the whole List changes no fact and raises no note', () => {
  const real = readTables();
  const { sites, locations, stateParties, meta } = real;
  const merged = mergeExport(real, { records: parseExport(exportOf(real)), date: meta.date });
  expect(merged).toEqual({ sites, locations, stateParties, notes: [] });
});

describe('facts', () => {
  test('follow the export', () => {
    const fields = {
      name_es: 'Ca<U>t</U>edral',
      category: 'Mixed',
      criteria_txt: '(i)(vii)',
      area_hectares: 2,
    };
    expect(merge({ 81: { ...fields, secondary_dates: '1979,2027' } }).site(81)).toMatchObject({
      names: { en: ours(81).names.en, es: 'Catedral' },
      type: 'mixed',
      criteria: ['i', 'vii'],
      areaHa: 2,
      extensionYears: [...ours(81).extensionYears, 2027],
    });
  });

  test('stay where the export has none', () => {
    const fields = 'name_fr name_es criteria_txt justification_en iso_codes secondary_dates'.split(
      ' ',
    );
    const gaps = { ...Object.fromEntries(fields.map((field) => [field, null])), area_hectares: 0 };
    const merged = merge({
      439: { ...gaps, ...pointFields([]), coordinates: { lat: 41.8, lon: 123.4 } },
      86: gaps,
    });
    expect(merged).toMatchObject({ sites: tables.sites, locations: tables.locations, notes: [] });
  });

  test('leave Jerusalem with no state party', () => {
    expect(merge({ 148: { iso_codes: 'JO' } }).site(148).stateParties).toEqual([]);
  });

  test('take only criterion (vi) from the justification, and say so', () => {
    const merged = merge({ 252: { justification_en: 'Under criteria (vi) and criterion (iv).' } });
    expect(merged.site(252).criteria).toEqual(['i', 'vi']);
    expect(merged.notesOn(252)).toContain('inferred');
  });
});

describe('danger', () => {
  const SAFE = { danger: 'False', danger_list: null };

  test.each([
    ['2027-08-02', 2027],
    ['2028-02-01', 2027],
  ])('that is over by %s ends with the session of %i', (date, to) => {
    expect(merge({ 76: SAFE }, { date }).site(76)).toMatchObject({
      inDanger: false,
      dangerYears: [
        { from: 1993, to: 2007 },
        { from: 2010, to },
      ],
    });
  });

  test.each([
    ['Y 2026', 2026],
    ['Y 2007', 2027],
    [null, 2027],
  ])('that returns as %s opens a period in %i', (list, from) => {
    expect(merge({ 1: { danger: 'True', danger_list: list } }).site(1).dangerYears).toEqual([
      { from: 2007, to: 2010 },
      { from, to: null },
    ]);
  });

  test('with another start is reported and kept', () => {
    const merged = merge({ 76: { danger_list: 'Y 2011' } });
    expect(merged.site(76)).toEqual(ours(76));
    expect(merged.notesOn(76)).toContain('since 2011');
  });
});

describe('a vanished site', () => {
  test('is reported and kept', () => {
    const merged = merge({ 76: null });
    expect(merged.sites).toEqual(tables.sites);
    expect(merged.notesOn(76)).toContain('--delist 76');
  });

  test('is delisted on request', () => {
    expect(merge({ 76: null }, { delistIds: [76] }).site(76)).toMatchObject({
      delisted: true,
      delistedYear: 2027,
      inDanger: false,
      dangerYears: [{ to: 2007 }, { to: 2027 }],
    });
    expect(() => merge({}, { delistIds: [76] })).toThrow('cannot be delisted');
  });

  test('that is back in the export is reported', () => {
    const merged = merge({}, { added: [newRow(1156)] });
    expect(merged.site(1156)).toEqual(ours(1156));
    expect(merged.notesOn(1156)).toContain('delisted in our tables');
  });
});

describe('locations', () => {
  const [giza, memphis] = locationsOf(tables, 86);
  const [atGiza, atMemphis] = [giza, memphis].map(({ lat, lon }) => ({ lat, lon }));
  const after = (...places) => locationsOf(merge({ 86: pointFields(places) }), 86);

  test('take the export’s names, and keep ours where it has none', () => {
    expect(after({ ...atMemphis, name: 'Mit Rahina, <i>Memphis</i> ' }, atGiza)).toEqual([
      giza,
      { ...memphis, name: { en: 'Mit Rahina, Memphis' } },
    ]);
  });

  test('keep their ids when they move a little, or far under the same name', () => {
    const far = { lat: 28, lon: 31 };
    expect(after({ ...far, name: memphis.name.en }, { ...atGiza, lat: 29.98 })).toEqual([
      { ...giza, lat: 29.98 },
      { ...memphis, ...far },
    ]);
  });

  test('keep their ids when a site’s only point moves', () => {
    const merged = merge({ 81: pointFields([{ lat: 47, lon: 1 }]) });
    expect(locationsOf(merged, 81)).toMatchObject([{ id: '81-1', lat: 47, lon: 1, name: null }]);
  });

  test('are not given to a new neighbour', () => {
    const ids = after({ ...atGiza, lat: giza.lat + 0.0001, name: 'Sphinx' }, atGiza, atMemphis);
    expect(ids).toMatchObject([
      giza,
      memphis,
      { id: '86-3', name: { en: 'Sphinx' }, stateParty: 'EG' },
    ]);
  });

  test('that vanish are reported and kept, and their ids not reused', () => {
    const merged = merge({ 86: pointFields([atGiza, { lat: 25.7, lon: 32.6 }]) });
    expect(locationsOf(merged, 86)).toMatchObject([giza, memphis, { id: '86-3' }]);
    expect(merged.notesOn(86)).toContain('86-2');
  });

  test('are not made of repeated, empty or zero points', () => {
    expect(after(atGiza, atGiza, atMemphis, { lat: '', lon: '' }, { lat: 0, lon: 0 })).toEqual([
      giza,
      memphis,
    ]);
  });

  test('keep every id, cover every component and settle in one merge', () => {
    const step = fc.oneof(fc.integer({ min: -30, max: 30 }), fc.integer({ min: -2e5, max: 2e5 }));
    const place = fc
      .tuple(
        fc.constantFrom(...placesOf([giza, memphis])),
        step,
        fc.constantFrom('', 'A', giza.name.en),
      )
      .map(([{ lat, lon }, millionths, name]) => ({ lat: lat + millionths / 1e6, lon, name }));
    fc.assert(
      fc.property(fc.array(place, { maxLength: 6 }), (places) => {
        const edits = { 86: pointFields(places) };
        const once = merge(edits);
        const rows = locationsOf(once, 86);
        expect(rows.map(({ id }) => id)).toEqual(rows.map((_, at) => `86-${at + 1}`));
        expect(rows.length).toBeGreaterThanOrEqual(2);
        const isCovered = ({ lat, lon }) =>
          rows.some((row) => row.lon === lon && Math.abs(row.lat - lat) < 3e-5);
        expect(places.every(isCovered)).toBe(true);
        expect(merge(edits, { from: { ...tables, ...once } }).locations).toEqual(once.locations);
      }),
      { seed: 7, numRuns: 60 },
    );
  });

  test.each([
    ['inland', 47.5, 9.75, ['CH', 'AT', 'DE'], 'AT'],
    ['at sea', 53.5, 5.6, ['DE', 'DK', 'NL'], 'NL'],
    ['in a territory', 67, -50, ['CA', 'DK'], 'DK'],
    ['in a third country', 48.85, 2.35, ['DE', 'BE'], null],
  ])('%s get the state party that can be known', (_, lat, lon, parties, expected) => {
    expect(countryOf({ lat, lon }, parties)).toBe(expected);
  });
});

describe('a new site', () => {
  const add = (fields, options) => merge({}, { added: [newRow(1900, fields)], ...options });

  test('gets a row, a location and its country’s names', () => {
    const merged = add();
    expect(merged.site(1900)).toEqual({
      id: 1900,
      names: { en: 'Sacred Valleys of the Dzongs', fr: 'Vallées sacrées des dzongs', es: null },
      type: 'cultural',
      stateParties: ['BT'],
      region: 'asia_pacific',
      yearInscribed: 2027,
      extensionYears: [],
      criteria: ['iii', 'vi'],
      areaHa: 12.5,
      inDanger: false,
      dangerYears: [],
      delisted: false,
      delistedYear: null,
      mainLocationId: '1900-1',
    });
    expect(locationsOf(merged, 1900)).toEqual([
      { id: '1900-1', siteId: 1900, name: null, stateParty: 'BT', lat: 27.58223, lon: 89.863 },
    ]);
    expect(merged.stateParties).toContainEqual({
      code: 'BT',
      names: { en: 'Bhutan', fr: 'Bhoutan', es: 'Bután' },
      region: 'asia_pacific',
      otherNames: { en: ['Kingdom of Bhutan'], fr: [], es: [] },
    });
  });

  test('in a country with an abbreviated name gets it written out', () => {
    const { stateParties } = add({ iso_codes: 'TT' });
    expect(stateParties.find(({ code }) => code === 'TT').names.en).toBe('Trinidad and Tobago');
  });

  test('has as its main location the component nearest to its point, or else the first', () => {
    const serial = {
      iso_codes: 'IN, BT',
      ...pointFields([
        { lat: 26.1, lon: 91.7 },
        { lat: 27.5, lon: 89.9 },
      ]),
    };
    const countries = (fields) => locationsOf(add(fields), 1900).map((row) => row.stateParty);
    expect(countries(serial)).toEqual(['IN', 'BT']);
    expect(add(serial).notesOn(1900)).toContain('1900-1 IN, 1900-2 BT');
    expect(countries({ ...serial, coordinates: { lat: 27, lon: 90 } })).toEqual(['BT', 'IN']);
  });

  test('with no criteria has (vi), and with no text asks for a look', () => {
    expect(add({ criteria_txt: null, justification_en: null }).site(1900).criteria).toEqual(['vi']);
    expect(add({ justification_en: '' }).notesOn(1900)).toContain('Look it up');
  });

  test('with no point waits until a person gives it one', () => {
    const waiting = add(pointFields([]));
    expect(waiting.sites).toEqual(tables.sites);
    expect(waiting.notesOn(1900)).toContain('Add 1900-1');
    const locations = [...tables.locations, ...locationsOf(add(), 1900)];
    expect(add(pointFields([]), { from: { ...tables, locations } }).site(1900)).toEqual(
      add().site(1900),
    );
  });

  test('with no state party is not filed with Jerusalem', () => {
    expect(add({ iso_codes: null }).site(1900)).toBeUndefined();
  });
});
