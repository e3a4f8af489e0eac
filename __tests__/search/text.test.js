import * as fc from 'fast-check';
import { fold, MAX_QUERY_LENGTH, textFilter, wordsOf } from '../../src/utils/text';

const SEEDED = { seed: 5, numRuns: 500 };
const anyText = fc.oneof(fc.string({ unit: 'binary' }), fc.string({ unit: 'grapheme' }));

describe('fold', () => {
  test.each([
    ['  Mont-Saint-Michel, (Baie) ', 'mont saint michel baie'],
    ['Wrocław Røros Diyarbakır İzmir', 'wroclaw roros diyarbakir izmir'],
    ['Þingvellir Straße Œuvre Ħal', 'thingvellir strasse oeuvre hal'],
    ['Mỹ Sơn Scho\u0308nbrunn', 'my son schonbrunn'],
    ['ǂKhomani Şəki', 'khomani saki'],
    ['🗿 .*', ''],
  ])('%s', (text, folded) => expect(fold(text)).toBe(folded));

  test('gives single-spaced words that fold to themselves', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(fold(text)).toMatch(/^([\p{L}\p{N}]+( [\p{L}\p{N}]+)*)?$/u);
        expect(fold(fold(text))).toBe(fold(text));
      }),
      SEEDED,
    );
  });
});

test.each([
  ['L’Anse aux Meadows', ['l', 'anse', 'aux', 'meadows']],
  ["Val d'Orcia", ['val', 'd', 'orcia']],
  ['K’gari', ['kgari']],
  ['Hawaiʻi', ['hawaii']],
  ['U.S.A.', ['usa']],
])('the words of %s', (text, words) => expect(wordsOf(text)).toEqual(words));

describe('textFilter', () => {
  test.each([
    ['', 'Petra'],
    ['krak hist', 'Historic Centre of Kraków'],
    ['kgari', 'K’gari'],
    ['k gari', 'K’gari'],
    ['val dorcia', "Val d'Orcia"],
    ['tajmahal', 'Taj Mahal'],
    ['stone henge', 'Stonehenge'],
    ['st michel', 'Mont-Saint-Michel'],
    ['saint kilda', 'St Kilda'],
    ['wuerzburg', 'Würzburg Residence'],
    ['the tower london', 'Tower of London'],
    ['la', 'Lake Baikal'],
  ])('"%s" keeps %s', (query, text) => expect(textFilter(query)(text)).toBe(true));

  test.each([
    ['oman', 'Roman Walls of Lugo'],
    ['petra peru', 'Petra'],
    ['la', 'Petra'],
    ['a'.repeat(MAX_QUERY_LENGTH + 1), 'a'.repeat(MAX_QUERY_LENGTH + 1)],
  ])('"%s" drops %s', (query, text) => expect(textFilter(query)(text)).toBe(false));

  test('keeps any text for itself', () => {
    fc.assert(
      fc.property(anyText, (text) => textFilter(text)(text)),
      SEEDED,
    );
  });
});
