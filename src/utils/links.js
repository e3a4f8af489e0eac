const encodeLines = (text) => encodeURIComponent(text.replace(/\r?\n/g, '\r\n'));

export const mailtoUrl = ({ to, subject, body }) =>
  `mailto:${encodeURIComponent(to).replace('%40', '@')}?subject=${encodeURIComponent(subject)}&body=${encodeLines(body)}`;

/** UNESCO's site has pages in English and French; its Spanish ones are incomplete. */
export const unescoPageUrl = (siteId, language) =>
  `https://whc.unesco.org/${language === 'fr' ? 'fr' : 'en'}/list/${siteId}/`;
