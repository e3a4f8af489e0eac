import { hasDateShape, isCalendarDate, today } from './calendarDate';
import { LISTS } from './vocabulary';

export const NOTE_LIMIT = 500;
export const EARLIEST_VISIT = '1900-01-01';

export const entryKey = ({ list, siteId }) => `${list}/${siteId}`;

/** In characters, of which an emoji is one and not two. */
export const noteLength = (note) => [...note].length;

export const clipNote = (note) => [...note.slice(0, 2 * NOTE_LIMIT)].slice(0, NOTE_LIMIT).join('');

/** Why a visit date is refused: 'invalid', 'tooEarly' or 'future'. Null when it is fine. */
export function visitDateFault(date) {
  if (!isCalendarDate(date)) return 'invalid';
  if (date < EARLIEST_VISIT.slice(0, 4)) return 'tooEarly';
  return date > today() ? 'future' : null;
}

/** An entry with every field, in the order in which it is stored and exported. */
export const makeEntry = ({
  siteId,
  list,
  addedAt,
  visitDate = null,
  note = '',
  stateParties,
}) => ({
  siteId,
  list,
  addedAt,
  visitDate,
  note,
  ...(stateParties?.length ? { stateParties } : null),
});

export const isEntry = (value) =>
  Number.isSafeInteger(value?.siteId) &&
  LISTS.includes(value.list) &&
  typeof value.addedAt === 'string' &&
  typeof value.note === 'string' &&
  (value.visitDate === null || hasDateShape(value.visitDate)) &&
  (value.stateParties === undefined || Array.isArray(value.stateParties));

/** False too when either time is missing. */
export const isAddedLater = (entry, other) => Date.parse(entry.addedAt) > Date.parse(other.addedAt);

/** One entry from two records of it, where the later was made without sight of the earlier. */
export const combineEntries = (earlier, later) =>
  makeEntry({
    ...earlier,
    visitDate: later.visitDate ?? earlier.visitDate,
    note: later.note || earlier.note,
    stateParties: [...new Set([...(earlier.stateParties ?? []), ...(later.stateParties ?? [])])],
  });

/** The countries that a visit counts for: of a transboundary site, only those that the user named. */
export const countriesSeen = (site, entry) =>
  site.stateParties.length > 1
    ? site.stateParties.filter((code) => entry.stateParties?.includes(code))
    : site.stateParties;
