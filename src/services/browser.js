import { openBrowserAsync } from 'expo-web-browser';
import { colors } from '../theme';

/** Rejects when no browser opens. */
export const openInBrowser = (url) => openBrowserAsync(url, { controlsColor: colors.brand });
