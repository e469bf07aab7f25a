import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from './connectivity';

export function createDeviceConnectivity(): Connectivity {
  // The reachability probe calls an outside host, which says nothing about a server on the LAN.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the state is unknown.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
