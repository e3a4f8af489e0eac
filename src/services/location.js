import * as Location from 'expo-location';

export const POSITION_TIMEOUT_MS = 20000;
const RECENT_MS = 60000;

// High accuracy uses satellites, which work with no network. The browser would otherwise reuse any old fix.
const FIX_OPTIONS = {
  accuracy: Location.Accuracy.High,
  mayShowUserSettingsDialog: false,
  maximumAge: 0,
};

// expo-location has no time-out of its own.
function withinTimeLimit(work) {
  let timer;
  const limit = new Promise((resolve) => {
    timer = setTimeout(resolve, POSITION_TIMEOUT_MS);
  });
  return Promise.race([work, limit]).finally(() => clearTimeout(timer));
}

async function readFix() {
  const fix = await withinTimeLimit(Location.getCurrentPositionAsync(FIX_OPTIONS)).catch(
    () => null,
  );
  return fix ?? Location.getLastKnownPositionAsync({ maxAge: RECENT_MS });
}

/**
 * Resolves to `{ status, position, canAskAgain }` and never rejects. The status is 'found', 'unasked',
 * 'denied', 'switchedOff' or 'notFound'. The permission prompt shows only with `mayAsk`.
 */
export async function locate({ mayAsk, onLocating }) {
  try {
    // With location off, iOS also reports the permission as denied.
    if (!(await Location.hasServicesEnabledAsync())) return { status: 'switchedOff' };
    const { status, canAskAgain } = await (mayAsk
      ? Location.requestForegroundPermissionsAsync()
      : Location.getForegroundPermissionsAsync());
    if (status !== 'granted')
      return { status: status === 'denied' ? 'denied' : 'unasked', canAskAgain };
    onLocating();
    const fix = await readFix();
    return fix
      ? { status: 'found', position: { lat: fix.coords.latitude, lon: fix.coords.longitude } }
      : { status: 'notFound' };
  } catch {
    return { status: 'notFound' };
  }
}
