import { createStore, type StoreApi } from 'zustand/vanilla';

export interface DeviceStatus {
  isOnline: boolean;
  isForeground: boolean;
}

/** Reports the current status and each later change to `onChange`, for the life of the process. */
export type WatchDeviceStatus = (onChange: (status: Partial<DeviceStatus>) => void) => void;

export function createDeviceStatusStore(watchDeviceStatus: WatchDeviceStatus): StoreApi<DeviceStatus> {
  const store = createStore<DeviceStatus>(() => ({ isOnline: true, isForeground: true }));
  watchDeviceStatus(status => store.setState(status));
  return store;
}
