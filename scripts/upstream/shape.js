const v = require('valibot');

const FAULTS_SHOWN = 10;

/** The first few faults, a line each. */
function listFaults(faults) {
  const more = faults.length - FAULTS_SHOWN;
  return [...faults.slice(0, FAULTS_SHOWN), ...(more > 0 ? [`and ${more} more`] : [])]
    .map((fault) => `\n  ${fault}`)
    .join('');
}

/** The value as the schema reads it. Throws with `source` and the place of each fault. */
function checkShape(schema, value, source, placeOf = v.getDotPath) {
  const { success, output, issues } = v.safeParse(schema, value);
  if (success) return output;
  const faults = issues.map((issue) => [placeOf(issue), issue.message].filter(Boolean).join(': '));
  throw new Error(`${source} is malformed:${listFaults(faults)}`);
}

module.exports = { checkShape, listFaults };
