import NetInfo from '@react-native-community/netinfo';
import type { Connectivity } from '../deviceServices';

export function createConnectivity(): Connectivity {
  // The default reachability probe polls a Google address, and only `isConnected` is read.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribe(listener) {
      // `isConnected` is null while the state is unknown.
      return NetInfo.addEventListener(state =>
        listener(state.isConnected ?? true),
      );
    },
  };
}
