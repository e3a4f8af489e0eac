import NetInfo from '@react-native-community/netinfo';

// Without this, NetInfo asks a Google address every minute.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether the device is offline, now and at each change. Unknown is not offline. */
export const watchOffline = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected === false));
