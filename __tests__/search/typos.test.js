import * as fc from 'fast-check';
import { correctionsOf } from '../../src/data/search/typos';
import { createWordIndex } from '../../src/data/search/wordIndex';

// Three letters make near misses common.
const LETTERS = ['a', 'b', 'c'];
const wordOf = (minLength) =>
  fc.string({ unit: fc.constantFrom(...LETTERS), minLength, maxLength: 7 });

function everyTypoOf(word) {
  return [...word, ''].flatMap((letter, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)];
    return [
      before + after,
      before + after.slice(0, 1) + letter + after.slice(1),
      ...LETTERS.flatMap((other) => [before + other + after, before + other + letter + after]),
    ];
  });
}

function indexOf(words) {
  const index = createWordIndex([{ nameRanks: {} }], 'en', () => ({
    labels: [{ source: {}, spaced: '', words }],
  }));
  index.finish();
  return index;
}

test('the corrections are the words that trying every typo finds', () => {
  fc.assert(
    fc.property(fc.uniqueArray(wordOf(3), { size: 'medium' }), wordOf(4), (words, typed) => {
      const meant = everyTypoOf(typed);
      const others = words.filter((word) => !word.startsWith(typed));
      const found = correctionsOf(typed, indexOf(words));
      const wordsIn = (corrections) => corrections.map(({ word }) => word).sort();

      expect(wordsIn(found.filter(({ isWhole }) => isWhole))).toEqual(
        others.filter((word) => meant.includes(word)).sort(),
      );
      if (typed.length < 5) return;
      expect(wordsIn(found)).toEqual(
        others.filter((word) => meant.some((start) => word.startsWith(start))).sort(),
      );
    }),
    { seed: 5, numRuns: 500 },
  );
});
