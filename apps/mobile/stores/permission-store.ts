import { createStore, type StoreApi } from 'zustand/vanilla';
import type { PermissionStatus, PushGateway } from '@/services/notifications/push-gateway';

/** Neither function rejects: if the system gives no answer, the status stays as it was. */
export interface PermissionState {
  /** The system's permission to show notifications. */
  permissionStatus: PermissionStatus;
  loadPermissionStatus: () => Promise<void>;
  requestPermission: () => Promise<void>;
}

export function createPermissionStore(pushGateway: PushGateway): StoreApi<PermissionState> {
  return createStore<PermissionState>((set, get) => {
    async function applyStatus(request: Promise<PermissionStatus>): Promise<void> {
      set({ permissionStatus: await request.catch(() => get().permissionStatus) });
    }

    return {
      permissionStatus: 'undetermined',
      loadPermissionStatus: () => applyStatus(pushGateway.getPermissionStatus()),
      requestPermission: () => applyStatus(pushGateway.requestPermission()),
    };
  });
}
