// Nothing in the list is quoted. The name is greedy, so the markers are found from the end.
const ENTRY = /^name: ?(.*), ref: ?[^,]*, latitude: ?([^,]*), longitude: ?([^,]*)$/s;

const degrees = (text) => (text.trim() ? Number(text) : null);

/**
 * whc001's `components_list` as `{ name, lat, lon }`, with null for an empty coordinate and the
 * name still in HTML. Null when the text does not follow the grammar.
 */
function parseComponents(list) {
  const text = list?.trim();
  if (!text) return [];
  if (!text.startsWith('{') || !text.endsWith('}')) return null;
  const entries = text
    .slice(1, -1)
    .split('}, {')
    .map((entry) => ENTRY.exec(entry));
  if (entries.includes(null)) return null;
  return entries.map(([, name, lat, lon]) => ({ name, lat: degrees(lat), lon: degrees(lon) }));
}

module.exports = { parseComponents };
