import { Linking, Platform } from 'react-native';

/** Opens the app's permissions or, on Android, the switch for location itself. Rejects when it cannot. */
export const openSystemSettings = async ({ forLocationSwitch }) =>
  forLocationSwitch && Platform.OS === 'android'
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
