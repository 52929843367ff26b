import { EMPTY_SCHEDULE, type Network, type Schedule } from '@pylon/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';
import type { ApiQuery } from '@/services/api/queries';
import { useDependencies } from './useDependencies';
import { useDeviceStatus } from './useStores';

export const NetworkContext = createContext<Network | null>(null);

/** Outdated data is refetched when a screen opens and when the app returns to the foreground. */
export function useStaticQuery<Data>(query: ApiQuery<Data>): UseQueryResult<Data> {
  const { isForeground } = useDeviceStatus();
  return useQuery({ ...query, enabled: isForeground });
}

export function useNetwork(): Network {
  const network = use(NetworkContext);
  if (!network) throw new Error('useNetwork must be called below a NetworkGate');
  return network;
}

/** For a screen's header, which is above its NetworkGate. */
export function useOptionalNetwork(): Network | undefined {
  return useStaticQuery(useDependencies().queries.network).data;
}

/** Returns `EMPTY_SCHEDULE` until a timetable has been downloaded: no screen depends on having one. */
export function useSchedule(): Schedule {
  return useStaticQuery(useDependencies().queries.schedule).data ?? EMPTY_SCHEDULE;
}
