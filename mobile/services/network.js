import NetInfo from '@react-native-community/netinfo';

/** `subscribe(listener)` reports whether the device has a network, and returns its unsubscribe. */
export function createNetworkService(serverUrl) {
  // NetInfo would otherwise probe a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health/live`,
    reachabilityTest: async (response) => response.ok,
  });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
