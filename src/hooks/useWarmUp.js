import { useEffect } from 'react';
import { prepareSearch } from '../data';
import { loadLongText } from '../data/longText';
import { runInSteps } from '../services/idle';
import { useLocale } from './useLocale';

const AFTER_FIRST_SCREEN_MS = 300;

/** Once the first screen shows, readies the site texts, the search index and each of `loaders`, between frames. */
export function useWarmUp(loaders) {
  const { language } = useLocale();
  useEffect(() => {
    const inOneStep = (work) => () => {
      work();
      return true;
    };
    // A screen that needs a text loads it again if this fails.
    const texts = [language, 'credits'].map((name) => () => loadLongText(name).catch(() => {}));
    const waiting = [
      ...texts.map(inOneStep),
      () => prepareSearch(language),
      ...loaders.map(inOneStep),
    ];
    return runInSteps(AFTER_FIRST_SCREEN_MS, () => {
      if (waiting[0]()) waiting.shift();
      return waiting.length === 0;
    });
  }, [language, loaders]);
}
