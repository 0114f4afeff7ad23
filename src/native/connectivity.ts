import NetInfo from '@react-native-community/netinfo';

import type {Connectivity} from '../app/services';

export const createConnectivity = (): Connectivity => {
  // By default NetInfo polls a Google address to test reachability.
  NetInfo.configure({reachabilityShouldRun: () => false});
  return {
    subscribe: listener =>
      // `isConnected` is null while unknown, when a request is still worth trying.
      NetInfo.addEventListener(({isConnected}) =>
        listener(isConnected !== false),
      ),
  };
};
