import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState, type AppStateStatus } from 'react-native';
import type { DeviceStatus } from '@/stores/device-status-store';

export function watchDeviceStatus(onChange: (status: Partial<DeviceStatus>) => void): void {
  function reportNetworkState({ isConnected }: NetworkState): void {
    onChange({ isOnline: isConnected !== false });
  }

  // An 'inactive' iOS app is still visible, for example behind a permission dialog.
  function reportAppState(state: AppStateStatus): void {
    onChange({ isForeground: state !== 'background' });
  }

  addNetworkStateListener(reportNetworkState);
  void getNetworkStateAsync().then(reportNetworkState);
  AppState.addEventListener('change', reportAppState);
  reportAppState(AppState.currentState);
}
