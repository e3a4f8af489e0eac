import { isCalendarDate, joinDate } from './calendarDate';
import { fold } from './text';

const MONTH_NAMES = [
  'january janvier enero',
  'february fevrier febrero',
  'march mars marzo',
  'april avril abril',
  'may mai mayo',
  'june juin junio',
  'july juillet julio',
  'august aout agosto',
  'september septembre septiembre setiembre',
  'october octobre octubre',
  'november novembre noviembre',
  'december decembre diciembre',
].map((names) => names.split(' '));

const WEEKDAY =
  /^((mon|tues|wednes|thurs|fri|satur|sun)day|(lun|mar|mercre|jeu|vendre|same)di|dimanche|lunes|martes|miercoles|jueves|viernes|sabado|domingo) /;
const FILLER = /^(st|nd|rd|th|er|of|the|le|de|del|el|º)$/;
const TIME_OF_DAY = /[T\s]\s*\d{1,2}:\d\d.*$/i;
const LONGEST = 60;

const monthsStartingWith = (word) =>
  MONTH_NAMES.flatMap((names, at) =>
    word.length >= 3 && names.some((name) => name.startsWith(word)) ? [at + 1] : [],
  );

/** Each [year, month, day] that the parts could mean. */
function readingsOf(parts) {
  const words = parts.filter((part) => !/^\d/.test(part));
  const years = parts.filter((part) => /^\d{4}$/.test(part));
  const numbers = parts.filter((part) => /^\d\d?$/.test(part));
  if (years.length !== 1 || words.length + numbers.length + 1 !== parts.length || parts.length > 3)
    return [];
  const [year] = years;
  if (words.length) {
    return words.length === 1
      ? monthsStartingWith(words[0]).map((month) => [year, month, ...numbers])
      : [];
  }
  if (parts[0] === year) return [[year, ...numbers]];
  return [
    [year, ...numbers],
    [year, ...[...numbers].reverse()],
  ];
}

/**
 * The calendar dates that typed text can mean: one for "14 May 2019" or "14/05/2019", two for
 * "03/04/2019", and none for text that is no date.
 */
export function readTypedDate(typed) {
  if (typed.length > LONGEST) return [];
  const text = fold(typed.replace(TIME_OF_DAY, ''))
    .replace(WEEKDAY, '')
    .replace(/^(\d{4})(\d\d)(\d\d)$/, '$1 $2 $3');
  const parts = (text.match(/\d+|[^\d\s]+/g) ?? []).filter((part) => !FILLER.test(part));
  const dates = readingsOf(parts).map((reading) => joinDate(...reading));
  return [...new Set(dates.filter(isCalendarDate))];
}
