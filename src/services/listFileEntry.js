// Reads one entry of a list file, as the app wrote it or as someone typed it.
import { isDay } from '../utils/calendarDate';
import { clipNote, makeEntry, visitDateFault } from '../utils/listEntry';
import { readTypedDate } from '../utils/typedDate';

const LIST_NAMES = new Map([
  ['visited', 'visited'],
  ['visitedlist', 'visited'],
  ['wish', 'wish'],
  ['wished', 'wish'],
  ['wishlist', 'wish'],
]);

const TIME = /^(.+?)(?:[T ]\s*(\d\d?)(:\d\d(?::\d\d)?)(\.\d+)?\s*(Z|UTC|[+-]\d\d(?::?\d\d)?)?)?$/i;
const LONGEST_TIME = 80;

const bare = (name) => name.toLowerCase().replace(/[\s_-]/g, '');

const isBlank = (value) =>
  value === undefined || value === null || (typeof value === 'string' && !value.trim());

const asText = (value) => (typeof value === 'string' ? value : JSON.stringify(value));

/** An object's fields under names that ignore case and spacing: "Site ID" is `siteid`. */
export const fieldsOf = (value) =>
  value && typeof value === 'object' && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).map(([name, field]) => [bare(name), field]))
    : {};

export const readListName = (name) =>
  typeof name === 'string' ? LIST_NAMES.get(bare(name)) : undefined;

function isoZone(zone) {
  if (!/^[+-]/.test(zone)) return 'Z';
  const digits = zone.replace(/\D/g, '').padEnd(4, '0');
  return `${zone[0]}${digits.slice(0, 2)}:${digits.slice(2)}`;
}

// Date.parse reads only strict ISO alike on every engine. A time with no zone is taken as UTC.
function readAddedAt(value, report) {
  if (isBlank(value)) return null;
  const text = asText(value).trim();
  const [, date = '', hour = '0', rest = ':00', fraction = '', zone = 'Z'] =
    (text.length <= LONGEST_TIME && text.match(TIME)) || [];
  const days = readTypedDate(date).filter(isDay);
  const millis = fraction && fraction.padEnd(4, '0').slice(0, 4);
  const instant = Date.parse(`${days[0]}T${hour.padStart(2, '0')}${rest}${millis}${isoZone(zone)}`);
  if (days.length === 1 && !Number.isNaN(instant)) return new Date(instant).toISOString();
  report('addedAt', value);
  return null;
}

function readVisitDate(value, report) {
  if (isBlank(value)) return null;
  const dates = readTypedDate(asText(value).trim());
  const fault = dates.length > 1 ? 'ambiguous' : visitDateFault(dates[0]);
  if (!fault) return dates[0];
  report(`${fault}Date`, value);
  return null;
}

function readNote(value, report) {
  const note = asText(value ?? '');
  const clipped = clipNote(note);
  if (clipped !== note) report('longNote', note);
  return clipped;
}

function readStateParties(value, report) {
  if (isBlank(value)) return [];
  const typed = Array.isArray(value) ? value : asText(value).split(/[,;]/);
  const codes = typed.map((code) => asText(code).trim().toUpperCase());
  const usable = codes.filter((code) => /^[A-Z]{2}$/.test(code));
  if (usable.length < codes.length) report('countries', value);
  return [...new Set(usable)];
}

/** A field that cannot be used never costs the entry: it is left out or shortened, and reported. */
export function readEntry({ siteId, list }, fields) {
  const problems = [];
  const report = (kind, value) =>
    problems.push({ kind, siteId, list, value: asText(value).slice(0, 40) });
  const entry = makeEntry({
    siteId,
    list,
    addedAt: readAddedAt(fields.addedat, report),
    visitDate: readVisitDate(fields.visitdate ?? fields.date, report),
    note: readNote(fields.note ?? fields.notes, report),
    stateParties: readStateParties(fields.stateparties, report),
  });
  return { entry, problems };
}
