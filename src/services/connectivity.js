import NetInfo from '@react-native-community/netinfo';

// The default reachability check would send requests to a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Resolves to true only when the system reports no connection. An unknown state counts as online. */
export async function checkIsOffline() {
  // fetch() returns a cached state, which can be outdated after time in the background.
  const { isConnected } = await NetInfo.refresh();
  return isConnected === false;
}

/** Calls `listener(isOnline)` on each change and returns the unsubscribe function. */
export function subscribeToConnectivity(listener) {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}
