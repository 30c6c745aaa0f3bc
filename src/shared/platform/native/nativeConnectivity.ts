import NetInfo from '@react-native-community/netinfo';
import type {ConnectivityAdapter} from '../adapters';

export function createNativeConnectivity(): ConnectivityAdapter {
  // By default NetInfo polls a Google host. The app tests reachability with its own listeners.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
