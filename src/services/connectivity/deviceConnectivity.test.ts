import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import { createDeviceConnectivity } from './deviceConnectivity';

test.each([
  ['a LAN without internet access', true, { isConnected: true, isInternetReachable: false }],
  ['an unknown state', true, { isConnected: null }],
  ['airplane mode', false, { isConnected: false }],
])('reports %s as isConnected %s', (_name, expected, state) => {
  const listener = jest.fn();
  createDeviceConnectivity().subscribe(listener);
  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0](state as NetInfoState);

  expect(listener).toHaveBeenLastCalledWith(expected);
});
