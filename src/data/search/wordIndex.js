import SearchableMap from 'minisearch/SearchableMap';

// A slice of building takes a few milliseconds on an interpreter.
const LABELS_A_SLICE = 200;
const WORDS_A_SLICE = 400;

/** The length of the word openings that `hasOpening` knows. */
export const OPENING_LENGTH = 4;

/**
 * An index from each word to the entries that hold it. `describe(row)` gives a row's `labels` and,
 * for a site, the labels of its `countries` and its `fame`.
 */
export function createWordIndex(rows, language, describe) {
  const entries = [];
  const holdersOfWord = new Map();
  const openings = new Set();
  const tree = new SearchableMap();

  function addEntry(row) {
    const { labels: own, countries = [], fame = 0 } = describe(row);
    const labels = own.concat(...countries);
    const shownLabels = labels.filter((label) => !label.source.via);
    let end = 0;
    // All labels in one string, so that a word is looked for in one call.
    const entry = {
      row,
      fame,
      order: row.nameRanks[language],
      labels,
      shownLabels,
      shown: shownLabels.map((label) => label.spaced).join(''),
      spaced: labels.map((label) => label.spaced).join(''),
      labelEnds: labels.map((label) => (end += label.spaced.length)),
      joined: labels.map((label) => label.words.join('')).join('|'),
    };
    for (const { words } of labels) {
      for (let at = 0; at < words.length; at += 1) {
        const holders = holdersOfWord.get(words[at]);
        if (!holders) holdersOfWord.set(words[at], [entry]);
        else if (holders[holders.length - 1] !== entry) holders.push(entry);
      }
    }
    entries.push(entry);
    return own.length;
  }

  function* build() {
    let labelCount = 0;
    for (const row of rows) {
      labelCount += addEntry(row);
      if (labelCount < LABELS_A_SLICE) continue;
      labelCount = 0;
      yield;
    }
    let wordCount = 0;
    for (const word of holdersOfWord.keys()) {
      tree.set(word, word);
      openings.add(word.slice(0, OPENING_LENGTH));
      wordCount += 1;
      if (wordCount % WORDS_A_SLICE === 0) yield;
    }
  }

  const building = build();
  const buildSlice = () => building.next().done;

  return {
    entries,
    buildSlice,
    finish() {
      while (!buildSlice());
    },
    has: (word) => holdersOfWord.has(word),
    hasOpening: (letters) => openings.has(letters),
    hasWordFrom: (start) => !tree.atPrefix(start).values().next().done,
    wordsFrom: (start) => Array.from(tree.atPrefix(start).values()),
    holdersOf: (word) => holdersOfWord.get(word) ?? [],
  };
}
