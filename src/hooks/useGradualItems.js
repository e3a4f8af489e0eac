import { useEffect, useMemo, useState } from 'react';

const FIRST_COUNTS = [0, 2, 5];

/**
 * A new list fills over its first few frames, so that the screen answers a tap at once and no frame
 * is long. Timers and not transitions: FlashList cannot survive a render that React abandons.
 */
export function useGradualItems(items) {
  const [step, setStep] = useState(0);
  const count = FIRST_COUNTS[step];
  useEffect(() => {
    if (count === undefined) return undefined;
    const timer = setTimeout(() => setStep((last) => last + 1), 0);
    return () => clearTimeout(timer);
  }, [count]);
  return useMemo(() => (count === undefined ? items : items.slice(0, count)), [items, count]);
}
