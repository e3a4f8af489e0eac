import { useState } from 'react';
import { joinDate, splitDate } from '../utils/calendarDate';
import { visitDateFault } from '../utils/listEntry';

const LENGTHS = { year: 4, month: 7, day: 10 };
export const PRECISIONS = Object.keys(LENGTHS);

/** The visit date as it is being entered. Each usable state is saved; a refused one leaves the saved date alone. */
export function useVisitDateDraft(saved, onSave) {
  const parts = saved ? splitDate(saved) : [];
  const [precision, setPrecision] = useState(PRECISIONS[parts.length - 1] ?? 'year');
  const [year, setYear] = useState(saved?.slice(0, LENGTHS.year) ?? '');
  const [month, setMonth] = useState(parts[1]);
  const [fault, setFault] = useState(null);
  // Kept whole, so that going from Day to Year and back does not cost the day.
  const [entered, setEntered] = useState(saved);

  function save(date) {
    setEntered(date);
    setFault(null);
    onSave(date);
  }

  function offer(date) {
    const found = visitDateFault(date);
    if (found) {
      setFault(found);
      return;
    }
    save(date);
    setYear(date.slice(0, LENGTHS.year));
    setMonth(splitDate(date)[1]);
  }

  function offerParts(typedYear, pickedMonth) {
    if (typedYear.length < LENGTHS.year) setFault('invalid');
    else offer(joinDate(typedYear, precision === 'month' ? pickedMonth : undefined));
  }

  return {
    precision,
    year,
    month,
    fault,
    pickDay: offer,
    choosePrecision(next) {
      setPrecision(next);
      setFault(null);
      if (entered) onSave(entered.slice(0, LENGTHS[next]));
    },
    typeYear(typed) {
      const digits = typed.replace(/\D/g, '').slice(0, LENGTHS.year);
      setYear(digits);
      if (digits.length === LENGTHS.year) offerParts(digits, month);
      else if (digits === '') save(null);
      else setFault(null);
    },
    leaveYear() {
      if (year !== '' && year.length < LENGTHS.year) setFault('invalid');
    },
    pickMonth(picked) {
      setMonth(picked);
      offerParts(year, picked);
    },
    clear() {
      save(null);
      setYear('');
      setMonth(undefined);
    },
  };
}
