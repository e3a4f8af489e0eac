import { addDays, daysBetween, isDay, today } from './calendarDate';

// The limits of the booking partner's search.
export const MAX_NIGHTS = 90;
const MAX_DAYS_AHEAD = 500;
export const MAX_ADULTS = 30;
export const MAX_CHILDREN = 10;
export const MAX_CHILD_AGE = 17;

export const DEFAULT_PARTY = { adults: 2, childAges: [], rooms: 1 };
export const NO_DATES = { checkIn: null, checkOut: null };

export const lastBookableDay = () => addDays(today(), MAX_DAYS_AHEAD);

/** The latest day that can end a stay. */
const lastCheckOut = (checkIn) => [addDays(checkIn, MAX_NIGHTS), lastBookableDay()].sort()[0];

export const nightsOf = ({ checkIn, checkOut }) => daysBetween(checkIn, checkOut);

/** Whether the dates can be searched today. */
export const isBookable = ({ checkIn, checkOut }) =>
  isDay(checkIn) &&
  isDay(checkOut) &&
  checkIn >= today() &&
  checkOut > checkIn &&
  checkOut <= lastCheckOut(checkIn);

/** The dates after a tap on the calendar: it ends the stay if it can, else starts a new one. */
export function withDayPicked({ checkIn, checkOut }, day) {
  const ended = { checkIn, checkOut: day };
  return !checkOut && isBookable(ended) ? ended : { checkIn: day, checkOut: null };
}

const clamp = (count, least, most) => Math.min(Math.max(Math.trunc(count) || least, least), most);

/** The nearest party that can be booked, with never more rooms than adults. */
export function bookableParty({ adults = DEFAULT_PARTY.adults, childAges, rooms }) {
  const adultCount = clamp(adults, 1, MAX_ADULTS);
  return {
    adults: adultCount,
    childAges: (childAges ?? []).slice(0, MAX_CHILDREN).map((age) => clamp(age, 0, MAX_CHILD_AGE)),
    rooms: clamp(rooms, 1, adultCount),
  };
}

/** Whether a day can be tapped: while a stay awaits its end, no day past the longest stay can. */
export function isPickable({ checkIn, checkOut }, day) {
  const last = checkIn && !checkOut ? lastCheckOut(checkIn) : addDays(lastBookableDay(), -1);
  return day >= today() && day <= last;
}
