import NetInfo from '@react-native-community/netinfo';

import { createNetworkMonitor } from './network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('turns the reachability polling off', () => {
  createNetworkMonitor();

  const [configuration] = jest.mocked(NetInfo.configure).mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

test.each([
  [{ type: 'wifi', isConnected: true, isInternetReachable: false }, true],
  [{ type: 'unknown', isConnected: null, isInternetReachable: null }, true],
  [{ type: 'none', isConnected: false, isInternetReachable: false }, false],
])('reports %j as connected: %s', (state, expected) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall[0](state);

  expect(listener).toHaveBeenCalledWith(expected);
});
