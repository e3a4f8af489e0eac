const { compile } = require('html-to-text');

const BLOCKS = 'h1 h2 h3 h4 h5 h6 hr blockquote ul ol li dl dt dd table tr th td'.split(' ');
// Commons' templates hide machine-readable copies of their text.
const UNSEEN = ['img', '[style*="display:none" i]', '[style*="display: none" i]'];

const htmlToText = compile({
  wordwrap: false,
  preserveNewlines: true,
  selectors: [
    { selector: 'a', format: 'inline' },
    ...BLOCKS.map((selector) => ({ selector, format: 'block' })),
    ...UNSEEN.map((selector) => ({ selector, format: 'skip' })),
  ],
});

/** HTML as plain text with its line breaks, or null when it holds no text. */
const plainText = (html) =>
  htmlToText(html ?? '')
    .normalize('NFC')
    .trim() || null;

const plainLine = (html) =>
  plainText(html)
    ?.replace(/[\s\p{Cc}]+/gu, ' ')
    .trim() || null;

module.exports = { plainLine, plainText };
