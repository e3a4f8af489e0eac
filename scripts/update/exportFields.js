const { isValid: isCountryCode } = require('i18n-iso-countries');
const v = require('valibot');
const { CRITERIA, SITE_TYPES } = require('../../src/utils/vocabulary');
const { plainLine } = require('../upstream/plainText');
const { parseComponents } = require('./components');

const REGION_BY_NAME = {
  Africa: 'africa',
  'Arab States': 'arab_states',
  'Asia and the Pacific': 'asia_pacific',
  'Europe and North America': 'europe_north_america',
  'Latin America and the Caribbean': 'latin_america_caribbean',
};

const trimmed = v.pipe(v.string(), v.trim());
const orEmpty = v.nullable(trimmed, '');
const splitAt = (separator) => v.transform((text) => text.split(separator).filter(Boolean));
// The service writes years and flags as text. A number or a boolean means the same.
const asText = v.pipe(v.union([trimmed, v.number(), v.boolean()]), v.transform(String));
const year = v.pipe(asText, v.regex(/^\d{4}$/, 'Expected a year'), v.transform(Number));
const degrees = (limit) => v.nullable(v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit)));
const point = { lat: degrees(90), lon: degrees(180) };

// The tables keep angle brackets out, so that no markup can slip in.
const plainName = (html) => plainLine(html)?.replaceAll('<', '‹').replaceAll('>', '›') ?? null;
const name = v.pipe(orEmpty, v.transform(plainName));

/** The fields of whc001 that a refresh reads, each with the schema that turns it into our terms. */
const EXPORT_FIELDS = {
  name_en: name,
  name_fr: name,
  name_es: name,
  category: v.pipe(trimmed, v.toLowerCase(), v.picklist(SITE_TYPES)),
  criteria_txt: v.pipe(orEmpty, splitAt(/[(),\s]+/), v.array(v.picklist(CRITERIA))),
  justification_en: orEmpty,
  iso_codes: v.pipe(
    orEmpty,
    v.toUpperCase(),
    splitAt(/[,\s]+/),
    v.array(v.pipe(v.string(), v.length(2), v.check(isCountryCode, 'Expected a country code'))),
  ),
  states_names: v.nullable(v.array(name), []),
  region: v.pipe(
    trimmed,
    v.picklist(Object.keys(REGION_BY_NAME)),
    v.transform((region) => REGION_BY_NAME[region]),
  ),
  date_inscribed: year,
  secondary_dates: v.pipe(v.nullable(asText, ''), splitAt(/[,\s]+/), v.array(year)),
  danger: v.pipe(
    asText,
    v.toLowerCase(),
    v.picklist(['true', 'false']),
    v.transform((flag) => flag === 'true'),
  ),
  danger_list: v.pipe(
    orEmpty,
    v.transform((text) => Number(/Y\s*(\d{4})/.exec(text)?.[1]) || null),
  ),
  area_hectares: v.nullable(v.pipe(v.number(), v.minValue(0))),
  coordinates: v.nullable(v.object(point)),
  components_count: v.number(),
  components_list: v.pipe(
    orEmpty,
    v.transform(parseComponents),
    v.array(v.object({ name, ...point }), 'Expected {name: …, ref: …, latitude: …, longitude: …}'),
  ),
};

module.exports = { EXPORT_FIELDS };
