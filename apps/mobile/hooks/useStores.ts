import { useStore } from 'zustand';
import type { StorageStatus } from '@/services/storage/monitored-storage';
import type { DeviceStatus } from '@/stores/device-status-store';
import type { FavoritesState } from '@/stores/favorites-store';
import type { PermissionState } from '@/stores/permission-store';
import type { SessionStoreState } from '@/stores/session-store';
import type { SettingsState } from '@/stores/settings-store';
import { useDependencies } from './useDependencies';

export function useFavorites(): FavoritesState {
  return useStore(useDependencies().favoritesStore);
}

export function useSettings(): SettingsState {
  return useStore(useDependencies().settingsStore);
}

export function useDeviceStatus(): DeviceStatus {
  return useStore(useDependencies().deviceStatusStore);
}

export function useStorageStatus(): StorageStatus {
  return useStore(useDependencies().riderStorage.statusStore);
}

export function useSession(): SessionStoreState {
  return useStore(useDependencies().sessionStore);
}

export function usePermission(): PermissionState {
  return useStore(useDependencies().permissionStore);
}
