import { trackingSessionSchema, type TrackingSession } from '@pylon/core';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { openRecord } from '@/services/storage/collection';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';

/** Screens read this store. Only the tracker writes to it. */
export interface SessionStoreState {
  session: TrackingSession | null;
  /** The rider's action that is waiting for the server. During a 'start', `session` is still the previous one. */
  pendingAction: 'start' | 'update' | null;
  /** Why a request of the latest update failed, or `null` if all succeeded. */
  requestError: Error | null;
  /** Keeps a session that is already in memory, which is newer than the stored one. */
  loadSession: () => Promise<void>;
  saveSession: (session: TrackingSession) => Promise<void>;
  removeSession: () => Promise<void>;
}

export function createSessionStore(storage: KeyValueStorage): StoreApi<SessionStoreState> {
  const record = openRecord(storage, { name: 'session', version: 1, schema: trackingSessionSchema });

  return createStore<SessionStoreState>(set => ({
    session: null,
    pendingAction: null,
    requestError: null,

    loadSession: async () => {
      const storedSession = await record.load();
      set(({ session }) => ({ session: session ?? storedSession ?? null }));
    },

    saveSession: session => {
      set({ session });
      return record.save(session);
    },

    removeSession: () => {
      set({ session: null });
      return record.remove();
    },
  }));
}
