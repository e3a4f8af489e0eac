// Writes our tables as whc001 would export them, with that dataset's known defects.
const { groupBy, upperFirst } = require('es-toolkit');

const REGION_NAMES = {
  africa: 'Africa',
  arab_states: 'Arab States',
  asia_pacific: 'Asia and the Pacific',
  europe_north_america: 'Europe and North America',
  latin_america_caribbean: 'Latin America and the Caribbean',
};
const WITHOUT_POINTS = 1567;

const componentsList = (places) =>
  places
    .map(
      ({ name, lat, lon }, at) =>
        `{name: ${name ?? ''}, ref: 1bis-${at} , latitude: ${lat}, longitude: ${lon}}`,
    )
    .join(', ') || null;

/** The fields that tell where a site is. Only a site of one component has `coordinates`. */
const pointFields = (places) => ({
  coordinates: places.length === 1 ? { lon: places[0].lon, lat: places[0].lat } : null,
  components_count: places.length,
  components_list: componentsList(places),
});

const withMarkup = (name) =>
  name
    ?.replaceAll('&', '&amp;')
    .replace(/^(\p{L})(\p{L})/u, '$1<U>$2</U>')
    .replace(/ (\S+)$/, '<br /><i>$1</i> ') ?? null;

/** A site's components, in another order than ours and with a sixth decimal. */
const placesOf = (locations) =>
  locations
    .map(({ name, lat, lon }) => ({
      name: name ? withMarkup(name.en) : locations.length === 1 ? 'The whole site' : '',
      lat: Number((lat + 0.000006).toFixed(6)),
      lon,
    }))
    .reverse();

function rowOf(site, locations, correction = {}) {
  const nameIn = (language) =>
    language in (correction.names ?? {}) ? 'A wrong name' : withMarkup(site.names[language]);
  const criteria = site.criteria.filter((code) => code !== 'vi');
  const open = site.dangerYears.find(({ to }) => to === null);
  const parties = [...site.stateParties].reverse();
  return {
    id_no: String(site.id),
    name_en: nameIn('en'),
    name_fr: nameIn('fr'),
    name_es: nameIn('es'),
    short_description_en: `<p>About site ${site.id} &amp; its setting.</p>`,
    short_description_fr: `Le site ${site.id}.`,
    short_description_es: null,
    justification_en:
      site.id % 7 ? site.criteria.map((code) => `Criterion (${code}): So.`).join(' ') : null,
    category: upperFirst(site.type),
    criteria_txt: criteria.map((code) => `(${code})`).join('') || null,
    states_names: parties.map((code) => `State of ${code}`),
    iso_codes: parties.join(', ') || null,
    region: REGION_NAMES[correction.region ? 'latin_america_caribbean' : site.region],
    date_inscribed: String(site.yearInscribed),
    secondary_dates: [site.yearInscribed, ...site.extensionYears].join(site.id % 2 ? ', ' : ','),
    danger: open ? 'True' : 'False',
    danger_list: open ? `Y ${open.from}` : null,
    date_end: null,
    area_hectares: site.areaHa ?? (site.id % 2 ? 0 : null),
    ...pointFields(site.id === WITHOUT_POINTS ? [] : placesOf(locations)),
  };
}

function exportOf({ sites, locations, corrections }) {
  const locationsBySite = groupBy(locations, (location) => location.siteId);
  return sites
    .filter((site) => !site.delisted)
    .map((site) =>
      rowOf(
        site,
        locationsBySite[site.id],
        corrections.find((row) => row.siteId === site.id),
      ),
    )
    .reverse();
}

const newRow = (id, fields = {}) => ({
  id_no: String(id),
  name_en: 'Sacred Valleys of the <em>Dzongs</em>',
  name_fr: 'Vallées sacrées des dzongs',
  name_es: null,
  short_description_en: 'Fortresses.',
  short_description_fr: null,
  short_description_es: null,
  justification_en: 'Criterion (iii): So. CRITERION(vi): So. Unlike criterion (v).',
  category: 'Cultural',
  criteria_txt: '(iii)',
  states_names: ['Kingdom of Bhutan'],
  iso_codes: 'BT',
  region: 'Asia and the Pacific',
  date_inscribed: '2027',
  secondary_dates: '2027',
  danger: 'False',
  danger_list: null,
  date_end: null,
  area_hectares: 12.5,
  ...pointFields([{ name: 'Punakha', lat: 27.582226, lon: 89.863 }]),
  ...fields,
});

/** The rows, with `edits` (site id → fields) laid over them. An edit of null removes the row. */
const edited = (rows, edits) =>
  rows.filter((row) => edits[row.id_no] !== null).map((row) => ({ ...row, ...edits[row.id_no] }));

module.exports = { componentsList, edited, exportOf, newRow, placesOf, pointFields };
