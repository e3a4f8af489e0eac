const fs = require('node:fs');
const { round, uniqBy, sortBy } = require('es-toolkit');
const { checkExport, fetchExport } = require('../upstream/dataHub');
const { parseJson } = require('../upstream/json');
const { listFaults } = require('../upstream/shape');
const { EXPORT_FIELDS } = require('./exportFields');

const DECIMALS = 5;
const MENTIONS_VI = /criteri(?:on|a)\s*\(vi\)/i;

// Zero by zero is how a form says "unknown".
const isPoint = (point) =>
  Boolean(point && point.lat !== null && point.lon !== null && (point.lat || point.lon));
// Adding zero turns -0, which JSON cannot hold, into 0.
const rounded = ({ lat, lon }) => ({
  lat: round(lat, DECIMALS) + 0,
  lon: round(lon, DECIMALS) + 0,
});

/** Components that share a point are one location. A site's only component needs no name. */
function placesOf({ components_list: components }) {
  const places = components
    .filter(isPoint)
    .map((place) => ({ ...rounded(place), name: components.length > 1 ? place.name : null }));
  const namedFirst = sortBy(places, [(place) => Number(!place.name)]);
  const kept = new Set(uniqBy(namedFirst, ({ lat, lon }) => `${lat} ${lon}`));
  return places.filter((place) => kept.has(place));
}

const recordOf = (row) => ({
  id: row.id_no,
  names: { en: row.name_en, fr: row.name_fr, es: row.name_es },
  type: row.category,
  stateParties: row.iso_codes,
  stateNames: row.states_names,
  region: row.region,
  yearInscribed: row.date_inscribed,
  laterYears: row.secondary_dates.filter((year) => year > row.date_inscribed),
  criteria: row.criteria_txt,
  // whc001 drops criterion (vi). Null where there is no text to tell from.
  mentionsVi: row.justification_en ? MENTIONS_VI.test(row.justification_en) : null,
  areaHa: row.area_hectares || null,
  inDanger: row.danger,
  dangerSince: row.danger_list,
  point: isPoint(row.coordinates) ? rounded(row.coordinates) : null,
  places: placesOf(row),
});

/** Checked rows as records: what whc001 says of each site, in our terms. */
function recordsOf(rows) {
  const faults = rows
    .filter((row) => row.components_list.length !== row.components_count)
    .map(
      (row) =>
        `site ${row.id_no} counts ${row.components_count} components and lists ${row.components_list.length}`,
    );
  if (faults.length) throw new Error(`The export is malformed:${listFaults(faults)}`);
  return rows.map(recordOf);
}

const parseExport = (json) => recordsOf(checkExport(json, EXPORT_FIELDS));

const readExportFile = (file) => parseExport(parseJson(fs.readFileSync(file), file));

async function downloadExport(services) {
  const { rows, date } = await fetchExport(services, EXPORT_FIELDS);
  return { records: recordsOf(rows), date };
}

module.exports = { downloadExport, parseExport, readExportFile };
