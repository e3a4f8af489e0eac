/** Lower case, with accents and punctuation removed. */
export const fold = (text) =>
  text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();

/** A test for filter fields: does a text hold every word of the query? */
export function textFilter(query) {
  const words = fold(query).split(' ');
  return (text) => words.every((word) => fold(text).includes(word));
}
