import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { watchDeviceStatus } from '@/services/platform/device-status';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: async () => ({ isConnected: true }),
}));

test.each([
  ['active', true],
  ['inactive', true],
  ['background', false],
] as const)('app state %s gives isForeground %s', (appState, isForeground) => {
  const onChange = jest.fn();
  watchDeviceStatus(onChange);
  const [, listener] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  listener(appState);

  expect(onChange).toHaveBeenLastCalledWith({ isForeground });
});

test.each([
  [{ isConnected: false, isInternetReachable: false }, false],
  [{ isConnected: true, isInternetReachable: true }, true],
  [{}, true],
])('network state %j gives isOnline %s', (networkState, isOnline) => {
  const onChange = jest.fn();
  watchDeviceStatus(onChange);
  const [listener] = jest.mocked(addNetworkStateListener).mock.lastCall!;

  listener(networkState);

  expect(onChange).toHaveBeenLastCalledWith({ isOnline });
});
