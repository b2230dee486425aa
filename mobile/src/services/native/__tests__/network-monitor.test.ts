import NetInfo from '@react-native-community/netinfo';

import { createNativeNetworkMonitor } from '../network-monitor';

jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  ['wifi', true, { isConnectionExpensive: false }, { isConnected: true, isMetered: false }],
  ['wifi', true, { isConnectionExpensive: true }, { isConnected: true, isMetered: true }],
  ['cellular', true, { isConnectionExpensive: false }, { isConnected: true, isMetered: true }],
  ['none', false, null, { isConnected: false, isMetered: false }],
  ['unknown', null, null, { isConnected: true, isMetered: false }],
])('maps type %s, isConnected %s and details %j', (type, isConnected, details, expected) => {
  NetInfo.addEventListener.mockImplementation((report) => report({ type, isConnected, details }));
  const listener = jest.fn();

  createNativeNetworkMonitor().subscribe(listener);

  expect(listener).toHaveBeenCalledWith(expected);
});

test('turns off the reachability requests', () => {
  createNativeNetworkMonitor();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});
