/** Adds the settings that come from the environment to app.json. */
module.exports = ({ config }) => {
  const androidGoogleMapsApiKey =
    process.env.GOOGLE_MAPS_ANDROID_KEY || process.env.GOOGLE_MAPS_API_KEY;
  const iosGoogleMapsApiKey = process.env.GOOGLE_MAPS_IOS_KEY || process.env.GOOGLE_MAPS_API_KEY;
  return {
    ...config,
    plugins: [
      ...config.plugins,
      ['react-native-maps', { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
    ],
    extra: {
      hasMapsKey: { android: Boolean(androidGoogleMapsApiKey), ios: Boolean(iosGoogleMapsApiKey) },
      feedbackEmail: process.env.FEEDBACK_EMAIL?.trim() ?? '',
    },
  };
};
