import { useEffect } from 'react';
import { prepareSearch } from '../data';
import { loadLongText } from '../data/longText';
import { runInSteps } from '../services/idle';
import { useLocale } from './useLocale';

const AFTER_FIRST_SCREEN_MS = 300;

/** Once the first screen shows, readies the search index, the site texts and each of `loaders`, between frames. */
export function useWarmUp(loaders) {
  const { language } = useLocale();
  useEffect(() => {
    // A screen that needs a text loads it again if this fails.
    const texts = [language, 'credits'].map((name) => () => loadLongText(name).catch(() => {}));
    const waiting = [...texts, ...loaders];
    return runInSteps(AFTER_FIRST_SCREEN_MS, () => {
      if (!prepareSearch(language)) return false;
      waiting.shift()();
      return waiting.length === 0;
    });
  }, [language, loaders]);
}
