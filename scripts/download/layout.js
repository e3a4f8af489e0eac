/** `[site id, value]` pairs as a JSON object with a line for each site, in order. */
function entryPerLine(entries) {
  const lines = [...entries]
    .sort(([a], [b]) => a - b)
    .map(([id, value]) => `${JSON.stringify(id)}:${JSON.stringify(value)}`);
  return `{\n${lines.join(',\n')}\n}\n`;
}

module.exports = { entryPerLine };
