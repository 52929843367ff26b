import type { QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand/vanilla';
import type { FavoritesState } from '@/stores/favorites-store';
import type { SettingsState } from '@/stores/settings-store';
import type { ApiClient } from './api/api-client';
import type { Queries } from './api/queries';
import type { ServerClock } from './api/server-clock';
import type { ErrorReporter } from './monitoring/error-reporter';
import type { PushGateway } from './notifications/push-gateway';
import type { MonitoredStorage } from './storage/monitored-storage';

/** The services on which tracking depends. */
export interface BaseServices {
  api: ApiClient;
  clock: ServerClock;
  errorReporter: ErrorReporter;
  pushGateway: PushGateway;
  queries: Queries;
  queryClient: QueryClient;
  riderStorage: MonitoredStorage;
  favoritesStore: StoreApi<FavoritesState>;
  settingsStore: StoreApi<SettingsState>;
}
