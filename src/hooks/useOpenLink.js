import { useRef } from 'react';
import { openInBrowser } from '../services/browser';
import { useNotice } from './useNotice';

const DOUBLE_TAP_MS = 1000;

/** Opens a link within the tap, once for a double tap, and says so when no browser opens. */
export function useOpenLink() {
  const notify = useNotice();
  const last = useRef(null);
  return async (url) => {
    if (last.current?.url === url && Date.now() - last.current.at < DOUBLE_TAP_MS) return;
    last.current = { url, at: Date.now() };
    try {
      await openInBrowser(url);
    } catch {
      last.current = null;
      notify('notice.browserFailed');
    }
  };
}
