import fs from 'node:fs';
import path from 'node:path';
import * as fc from 'fast-check';
import { mergeEntries, readListFile, writeListFile } from '../../src/services/listFile';
import { entryKey } from '../../src/utils/listEntry';
import { anEntry } from '../support/entries';
import results from './files/results.json';

const bytesOf = (text) => new TextEncoder().encode(text);
const read = (...entries) => readListFile(bytesOf(JSON.stringify({ version: 1, entries })));
const readOne = (fields) => {
  const { entries, problems } = read({ siteId: 252, list: 'visited', ...fields });
  return { ...entries[0], problems: problems.map((problem) => problem.kind) };
};

function reasonFor(bytes) {
  try {
    return readListFile(bytes);
  } catch (error) {
    return error.reason;
  }
}

const anyEntry = fc
  .record({
    siteId: fc.integer({ min: 1, max: 8 }),
    list: fc.constantFrom('visited', 'wish'),
    addedAt: fc.integer({ min: 1, max: 4 }).map((day) => `2025-03-0${day}T10:00:00.000Z`),
    visitDate: fc.constantFrom(null, '1965', '2019-05', '2019-05-14', '2019-03-04'),
    note: fc.string({ unit: 'binary', maxLength: 500 }),
    stateParties: fc.subarray(['FI', 'NO']),
  })
  .map((fields) => anEntry(fields.siteId, fields));
const anyList = fc.uniqueArray(anyEntry, { selector: entryKey });

test.each(Object.entries(results))('%s', (name, expected) => {
  const bytes = new Uint8Array(fs.readFileSync(path.join(__dirname, 'files', name)));
  if (expected === 'rejected') {
    expect(() => readListFile(bytes)).toThrow('File not recognised');
    return;
  }
  const { entries, problems } = readListFile(bytes);
  expect(mergeEntries([], entries)).toMatchObject(expected.entries);
  expect(problems.length > 0).toBe(expected.problems);
});

test.each([
  ['empty', bytesOf(' \n')],
  ['notUtf8', new Uint8Array(Buffer.from('\ufeff{"version":1,"entries":[]}', 'utf16le'))],
  ['notUtf8', new Uint8Array(Buffer.from('{"version":1,"entries":[],"x":"é"}', 'latin1'))],
  ['notJson', bytesOf('siteId,list\n252,visited')],
  ['noEntries', bytesOf('null')],
  ['noEntries', bytesOf('[{"siteId":252}]')],
  ['version', bytesOf('{"entries":[]}')],
  ['siteId', bytesOf('{"version":1,"entries":[null]}')],
  ['siteId', bytesOf('{"version":1,"entries":[{"siteId":2.5,"list":"wish"}]}')],
  ['list', bytesOf('{"version":1,"entries":[{"siteId":2,"list":"constructor"}]}')],
  ['tooLarge', new Uint8Array(10 * 1024 * 1024 + 1)],
])('a refusal names its cause: %s', (reason, bytes) => {
  expect(reasonFor(bytes)).toBe(reason);
});

test('fields as people type them read like clean ones', () => {
  const typed = {
    'Site ID': 1187,
    List: ' Wish list',
    added_at: '2025-03-01 12:00+02',
    visitdate: 2019,
    Notes: 42,
    stateParties: 'fi, no',
  };
  expect(read(typed)).toEqual({
    entries: [
      anEntry(1187, { list: 'wish', visitDate: '2019', note: '42', stateParties: ['FI', 'NO'] }),
    ],
    problems: [],
  });
});

test('an unusable field is reported and never costs the entry', () => {
  expect(readOne({ visitDate: '1850' })).toMatchObject({
    visitDate: null,
    problems: ['tooEarlyDate'],
  });
  expect(readOne({ visitDate: { year: 2019 } })).toMatchObject({
    visitDate: null,
    problems: ['invalidDate'],
  });
  expect(readOne({ addedAt: '03/04/2025' })).toMatchObject({
    addedAt: null,
    problems: ['addedAt'],
  });
  expect(readOne({ stateParties: ['Finland', 'NO'] })).toMatchObject({
    stateParties: ['NO'],
    problems: ['countries'],
  });
  expect(readOne({ note: `a${'🏛'.repeat(500)}` })).toMatchObject({
    note: `a${'🏛'.repeat(499)}`,
    problems: ['longNote'],
  });
});

test('the later addedAt wins as an instant, and a tie or a missing one keeps what is on the device', () => {
  const mine = anEntry(1, { addedAt: '2025-03-01T10:00:00.000Z', note: 'mine' });
  const winnerAgainst = (addedAt) =>
    mergeEntries([mine], [anEntry(1, { addedAt, note: 'theirs' })]).map((entry) => entry.note);
  expect(
    [
      '2025-03-01T09:00:00-02:00',
      '2025-03-01T11:00:00+02:00',
      '2025-03-01T11:00:00+01:00',
      null,
    ].flatMap(winnerAgainst),
  ).toEqual(['theirs', 'mine', 'mine', 'mine']);
});

test('a new entry with no addedAt gets the time of import', () => {
  jest.useFakeTimers({ now: new Date('2027-01-06T09:00:00Z') });
  expect(mergeEntries([], read({ siteId: 1, list: 'wish' }).entries)[0].addedAt).toBe(
    '2027-01-06T09:00:00.000Z',
  );
  jest.useRealTimers();
});

test('export then import restores every field', () => {
  fc.assert(
    fc.property(anyList, (entries) => {
      expect(readListFile(bytesOf(writeListFile(entries).text))).toEqual({ entries, problems: [] });
    }),
    { seed: 6 },
  );
});

test('a merge loses no key, and merging twice changes nothing', () => {
  fc.assert(
    fc.property(anyList, fc.array(anyEntry), (current, incoming) => {
      const merged = mergeEntries(current, incoming);
      expect(merged.map(entryKey).sort()).toEqual(
        [...new Set([...current, ...incoming].map(entryKey))].sort(),
      );
      expect(mergeEntries(merged, incoming)).toEqual(merged);
    }),
    { seed: 7 },
  );
});

test('any JSON in any field either imports or is refused with a cause', () => {
  const row = fc.record({
    siteId: fc.nat(),
    list: fc.constant('wish'),
    addedAt: fc.jsonValue(),
    visitDate: fc.jsonValue(),
    note: fc.jsonValue(),
    stateParties: fc.jsonValue(),
  });
  fc.assert(
    fc.property(fc.oneof(row, fc.jsonValue()), (entry) => {
      expect(reasonFor(bytesOf(JSON.stringify({ version: 1, entries: [entry] })))).toBeDefined();
    }),
    { seed: 8, numRuns: 300 },
  );
});
