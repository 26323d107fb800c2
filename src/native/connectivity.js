import NetInfo from '@react-native-community/netinfo';

const ONLINE_PROBE_INTERVAL_MS = 2 * 60 * 1000;

/** "Online" means that our API is reachable, which a phone with signal but no data bundle is not. */
export function createConnectivity(apiUrl) {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/ping`,
    reachabilityLongTimeout: ONLINE_PROBE_INTERVAL_MS,
    useNativeReachability: false,
  });
  return {
    // Null means that the probe has not finished, which counts as online.
    subscribe: listener =>
      NetInfo.addEventListener(state =>
        listener(
          state.isConnected !== false && state.isInternetReachable !== false,
        ),
      ),
  };
}
