const v = require('valibot');
const { CRITERIA, LANGUAGES, REGIONS, SITE_TYPES } = require('../../src/utils/vocabulary');

const text = v.pipe(
  v.string(),
  v.regex(/^[^\s<>](?:[^<>]*[^\s<>])?$/, 'Expected trimmed plain text'),
);
const id = v.pipe(v.number(), v.integer(), v.minValue(1));
const year = v.pipe(v.number(), v.integer(), v.minValue(1978), v.maxValue(2200));
const country = v.pipe(v.string(), v.regex(/^[A-Z]{2}$/));
const locationId = v.pipe(v.string(), v.regex(/^\d+-\d+$/));
const within = (limit) => v.pipe(v.number(), v.minValue(-limit), v.maxValue(limit));
const point = { lat: within(90), lon: within(180) };
const region = v.picklist(REGIONS);
const perLanguage = (schema) => v.strictObject(v.entriesFromList(LANGUAGES, schema));
const names = v.strictObject({ en: text, fr: v.nullish(text), es: v.nullish(text) });
const table = (fields) => v.array(v.strictObject(fields));

const TABLES = v.strictObject({
  meta: v.strictObject({
    version: text,
    date: v.pipe(v.string(), v.isoDate()),
    siteCount: id,
    source: v.picklist(['compiled', 'whc001']),
  }),
  sites: table({
    id,
    names,
    type: v.picklist(SITE_TYPES),
    stateParties: v.array(country),
    region,
    yearInscribed: year,
    extensionYears: v.array(year),
    criteria: v.pipe(v.array(v.picklist(CRITERIA)), v.nonEmpty()),
    areaHa: v.nullable(v.pipe(v.number(), v.gtValue(0))),
    inDanger: v.boolean(),
    dangerYears: table({ from: year, to: v.nullable(year) }),
    delisted: v.boolean(),
    delistedYear: v.nullable(year),
    mainLocationId: locationId,
  }),
  locations: table({
    id: locationId,
    siteId: id,
    name: v.nullable(names),
    stateParty: v.nullable(country),
    ...point,
  }),
  stateParties: table({
    code: country,
    names: perLanguage(text),
    region,
    otherNames: perLanguage(v.array(text)),
  }),
  criteria: table({
    code: v.picklist(CRITERIA),
    label: perLanguage(text),
    group: v.picklist(['cultural', 'natural']),
  }),
  corrections: table({
    siteId: id,
    why: text,
    mainLocationId: v.optional(locationId),
    hotelBaseTownId: v.optional(id),
    region: v.optional(region),
    names: v.optional(perLanguage(v.nullish(text))),
    skipDescriptions: v.optional(v.array(v.picklist(LANGUAGES))),
  }),
  towns: table({ id, names, country, ...point }),
  locationTowns: table({
    locationId,
    townId: v.nullable(id),
    largeTownId: v.nullable(id),
    baseTownId: v.nullable(id),
  }),
});

function repeats(label, keys) {
  const seen = new Set();
  return keys
    .filter((key) => seen.has(key) || !seen.add(key))
    .map((key) => `${label} ${key} stands twice`);
}

function siteFaults(site, { countries, siteOfLocation }) {
  return [
    ...site.stateParties
      .filter((code) => !countries.has(code))
      .map((code) => `has the unknown state party ${code}`),
    siteOfLocation.get(site.mainLocationId) !== site.id &&
      'has a main location that is not its own',
    site.delisted !== (site.delistedYear !== null) && 'disagrees with its delisting year',
    site.inDanger !== site.dangerYears.some(({ to }) => to === null) &&
      'disagrees with its danger periods',
  ]
    .filter(Boolean)
    .map((fault) => `site ${site.id} ${fault}`);
}

function referenceFaults({
  meta,
  sites,
  locations,
  stateParties,
  corrections,
  towns,
  locationTowns,
}) {
  const siteIds = new Set(sites.map((site) => site.id));
  const townIds = new Set([null, ...towns.map((town) => town.id)]);
  const countries = new Set(stateParties.map((party) => party.code));
  const siteOfLocation = new Map(locations.map((location) => [location.id, location.siteId]));
  const listed = sites.filter((site) => !site.delisted).length;
  return [
    ...(meta.siteCount === listed ? [] : [`meta counts ${meta.siteCount} sites, not ${listed}`]),
    ...repeats(
      'site',
      sites.map((site) => site.id),
    ),
    ...repeats(
      'location',
      locations.map((location) => location.id),
    ),
    ...repeats(
      'state party',
      stateParties.map((party) => party.code),
    ),
    ...repeats(
      'correction',
      corrections.map((row) => row.siteId),
    ),
    ...sites.flatMap((site) => siteFaults(site, { countries, siteOfLocation })),
    ...locations
      .filter((row) => !siteIds.has(row.siteId))
      .map((row) => `location ${row.id} has no site`),
    ...corrections
      .filter(
        (row) =>
          !siteIds.has(row.siteId) ||
          (row.mainLocationId && siteOfLocation.get(row.mainLocationId) !== row.siteId),
      )
      .map((row) => `correction ${row.siteId} names an unknown site or location`),
    ...locationTowns
      .filter(
        (row) =>
          !siteOfLocation.has(row.locationId) ||
          ![row.townId, row.largeTownId, row.baseTownId].every((town) => townIds.has(town)),
      )
      .map((row) => `the towns of ${row.locationId} name an unknown location or town`),
  ];
}

/** Everything that is wrong with the tables' shapes and with the links between them. */
function findTableFaults(tables) {
  const { issues } = v.safeParse(TABLES, tables);
  return (
    issues?.map((issue) => `${v.getDotPath(issue)}: ${issue.message}`) ?? referenceFaults(tables)
  );
}

module.exports = { findTableFaults };
