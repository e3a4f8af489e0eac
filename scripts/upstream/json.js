/** Parses JSON from outside. Bytes that are not UTF-8 are refused, as they would garble names. */
function parseJson(bytes, source) {
  try {
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes));
  } catch (error) {
    throw new Error(`${source} is not whole, valid JSON in UTF-8: ${error.message}`);
  }
}

module.exports = { parseJson };
