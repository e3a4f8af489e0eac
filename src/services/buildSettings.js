import Constants from 'expo-constants';

/** What app.config.js built into this copy of the app. */
export function getBuildSettings() {
  const { version, extra } = Constants.expoConfig ?? {};
  return {
    appVersion: version,
    feedbackEmail: extra?.feedbackEmail ?? '',
    hasMapsKey: extra?.hasMapsKey ?? {},
  };
}
