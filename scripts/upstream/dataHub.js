const v = require('valibot');
const { parseJson } = require('./json');
const { checkShape } = require('./shape');

const DATASET = v.object({
  fields: v.array(v.object({ name: v.string() })),
  metas: v.object({
    default: v.object({
      records_count: v.number(),
      data_processed: v.pipe(v.string(), v.regex(/^\d{4}-\d\d-\d\d/)),
    }),
  }),
});

const SITE_ID = v.pipe(
  v.union([v.string(), v.number()]),
  v.transform(Number),
  v.integer(),
  v.minValue(1),
);

function placeOfFault({ path: [row, field] = [] }) {
  if (!row) return null;
  const place = row.value?.id_no ? `site ${row.value.id_no}` : `row ${row.key + 1}`;
  return field ? `${place}, ${field.key}` : place;
}

/** The rows of an export, read by `fields`: a schema for each wanted field besides `id_no`. */
function checkExport(json, fields) {
  const schema = v.pipe(
    v.array(
      v.object({ id_no: SITE_ID, ...fields }),
      'Expected the list of rows that exports/json gives',
    ),
    v.nonEmpty('It has no rows'),
    v.checkItems(
      (row, at, rows) => rows.findIndex((other) => other.id_no === row.id_no) === at,
      'It stands twice',
    ),
  );
  return checkShape(schema, json, 'The export', placeOfFault);
}

/** Every row of whc001, as `checkExport` reads it, and the date of that edition. */
async function fetchExport({ client, dataHubUrl }, fields) {
  const about = 'The description of whc001';
  const dataset = checkShape(
    DATASET,
    parseJson((await client.get(dataHubUrl)).bytes, about),
    about,
  );
  const { records_count: count, data_processed: processed } = dataset.metas.default;

  const wanted = ['id_no', ...Object.keys(fields)];
  const absent = wanted.filter((field) => !dataset.fields.some(({ name }) => name === field));
  if (absent.length) {
    throw new Error(
      `whc001 has no field ${absent.join(', ')} now. Fields can vanish for a while, so try again later.`,
    );
  }

  const query = { select: wanted.join(',') };
  const { bytes } = await client.get(`${dataHubUrl}/exports/json`, { query });
  const rows = checkExport(parseJson(bytes, 'The export'), fields);
  if (rows.length !== count) {
    throw new Error(`The export has ${rows.length} rows, but whc001 counts ${count}.`);
  }
  return { rows, date: processed.slice(0, 10) };
}

module.exports = { checkExport, fetchExport };
