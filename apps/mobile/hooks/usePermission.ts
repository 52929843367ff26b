import { useStore } from 'zustand';
import type { PermissionState } from '@/stores/permission-store';
import { useDependencies } from './useDependencies';

export function usePermission(): PermissionState {
  return useStore(useDependencies().permissionStore);
}
