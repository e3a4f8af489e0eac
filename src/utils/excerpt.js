const LENGTH = 40;

/** The start of a user's text, short enough to quote in a message. */
export function excerpt(text) {
  const characters = [...text.trim().slice(0, 2 * LENGTH + 1)];
  return characters.slice(0, LENGTH).join('') + (characters.length > LENGTH ? '…' : '');
}
