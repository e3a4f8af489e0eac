import { useState } from 'react';
import { joinDate, splitDate } from '../utils/calendarDate';
import { visitDateFault } from '../utils/listEntry';

export const PRECISIONS = ['year', 'month', 'day'];

/** The visit date as it is being entered. Each usable state is saved; a refused one leaves the saved date alone. */
export function useVisitDateDraft(saved, onSave) {
  const parts = saved ? splitDate(saved) : [];
  const [precision, setPrecision] = useState(PRECISIONS[parts.length - 1] ?? 'year');
  const [year, setYear] = useState(saved?.slice(0, 4) ?? '');
  const [month, setMonth] = useState(parts[1]);
  const [fault, setFault] = useState(null);

  function offer(date) {
    const found = visitDateFault(date);
    setFault(found);
    if (found) return;
    onSave(date);
    setYear(date.slice(0, 4));
    setMonth(splitDate(date)[1]);
  }

  const offerParts = (typedYear, pickedMonth) =>
    offer(
      typedYear.length === 4
        ? joinDate(typedYear, precision === 'month' ? pickedMonth : undefined)
        : typedYear,
    );

  return {
    precision,
    year,
    month,
    fault,
    pickDay: offer,
    // A look at another precision changes nothing, so a slip here never costs the day.
    choosePrecision(next) {
      setPrecision(next);
      setFault(null);
    },
    typeYear(typed) {
      const digits = typed.replace(/\D/g, '').slice(0, 4);
      setYear(digits);
      if (digits.length === 4) offerParts(digits, month);
      else setFault(null);
    },
    leaveYear: () => year.length > 0 && year.length < 4 && setFault('invalid'),
    pickMonth(picked) {
      setMonth(picked);
      offerParts(year, picked);
    },
    clear() {
      onSave(null);
      setYear('');
      setMonth(undefined);
      setFault(null);
    },
  };
}
