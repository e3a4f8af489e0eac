const { creditFaults } = require('../../scripts/pictures/credits');
const { CREDIT } = require('./support');

test.each([
  {},
  { author: null, licence: 'Public domain' },
  { author: null, licence: 'CC0' },
  { author: null, licence: 'CC0 1.0' },
])('a credit with %j is complete', (change) => {
  expect(creditFaults({ ...CREDIT, ...change })).toEqual([]);
});

test.each([
  [{ author: null }, /no author/],
  [{ author: ' ', licence: 'FAL' }, /no author/],
  [{ author: null, licence: 'Not public domain' }, /no author/],
  [{ licence: '' }, /no licence/],
  [{ licence: 4 }, /no licence/],
  [{ sourceUrl: 'http://example.org/photo' }, /no https source/],
  [{ sourceUrl: 'https://' }, /no https source/],
  [{ sourceUrl: undefined }, /no https source/],
])('a credit with %j is faulty', (change, fault) => {
  expect(creditFaults({ ...CREDIT, ...change })).toEqual([expect.stringMatching(fault)]);
});

test.each([[undefined], [null], ['CC0'], [[]]])('%j is no credit', (credit) => {
  expect(creditFaults(credit)).toEqual(['is missing']);
});
