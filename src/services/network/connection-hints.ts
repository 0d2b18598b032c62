import NetInfo from '@react-native-community/netinfo';
import type { Unsubscribe } from '../data-layer/primitives/emitter';
import { HEALTH_PATH } from './create-network';

/** The system's view of the network is often wrong, so it only prompts a check. */
export function watchConnection(
  serverUrl: string,
  onChange: () => void,
): Unsubscribe {
  // Configuring drops netinfo's listeners, and its default address is Google's.
  NetInfo.configure({
    reachabilityUrl: serverUrl + HEALTH_PATH,
    reachabilityMethod: 'GET',
    reachabilityTest: async response => response.status === 200,
    shouldFetchWiFiSSID: false,
  });
  let last: string | undefined;
  return NetInfo.addEventListener(
    ({ type, isConnected, isInternetReachable }) => {
      const now = `${type} ${isConnected} ${isInternetReachable}`;
      if (now !== last) {
        last = now;
        onChange();
      }
    },
  );
}
