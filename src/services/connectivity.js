import NetInfo from '@react-native-community/netinfo';

// The default reachability check would send requests to a third-party host.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Resolves to true only when the system reports no connection. An unknown state counts as online. */
export async function checkIsOffline() {
  const { isConnected } = await NetInfo.fetch();
  return isConnected === false;
}

/** Calls `listener(isOnline)` on each change and returns the unsubscribe function. */
export function subscribeToConnectivity(listener) {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
}

/** iOS reports no change while the app is in the background, so the cached state can be outdated. */
export function refreshConnectivity() {
  NetInfo.refresh();
}
