import { useStore } from 'zustand';
import type { SessionStoreState } from '@/stores/session-store';
import { useDependencies } from './useDependencies';

export function useSession(): Pick<SessionStoreState, 'session' | 'pendingAction' | 'requestError'> {
  return useStore(useDependencies().sessionStore);
}
