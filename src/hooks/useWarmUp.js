import { useEffect } from 'react';
import { prepareSearch } from '../data';
import { loadLongText } from '../data/longText';
import { runInSteps } from '../services/idle';
import { useLocale } from './useLocale';

const AFTER_FIRST_SCREEN_MS = 300;

/** Readies the search index and the site texts once the first screen shows. */
export function useWarmUp() {
  const { language } = useLocale();
  useEffect(() => {
    let stop;
    const timer = setTimeout(() => {
      stop = runInSteps(() => prepareSearch(language));
      // A screen that needs them loads them again if this fails.
      [language, 'credits'].forEach((name) => loadLongText(name).catch(() => {}));
    }, AFTER_FIRST_SCREEN_MS);
    return () => {
      clearTimeout(timer);
      stop?.();
    };
  }, [language]);
}
