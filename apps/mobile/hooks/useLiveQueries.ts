import { useIsFocused } from '@react-navigation/native';
import { useQueries, type QueryObserverResult } from '@tanstack/react-query';
import type { Snapshot } from '@/services/api/api-client';
import { findRequestFailure, type DataStatus, type RequestFailure } from '@/services/api/data-status';
import type { ApiQuery } from '@/services/api/queries';
import { useClockValue } from './useClock';
import { useDependencies } from './useDependencies';
import { useDeviceStatus } from './useStores';

export interface PollingPolicy {
  intervalMs: number;
  isStale: (observationTime: number, currentTime: number) => boolean;
}

export interface LiveData<Item> {
  /** `undefined` until there is a response, now or from an earlier launch. It outlasts a failed refresh. */
  data: Item[] | undefined;
  status: DataStatus;
  refresh: () => Promise<void>;
}

interface CombinedResult<Item> {
  data: Item[] | undefined;
  isComplete: boolean;
  failure: RequestFailure | undefined;
  observationTime: number | null;
}

function combineResults<Item>(
  results: QueryObserverResult<Snapshot<Item>>[],
  policy: PollingPolicy,
  isOnline: boolean
): CombinedResult<Item> {
  const snapshots = results.flatMap(result => result.data ?? []);
  const isComplete = snapshots.length === results.length;
  const isFeedStale = snapshots.some(snapshot => policy.isStale(snapshot.observationTime, snapshot.responseTime));
  // The server reports the Unix epoch for a feed that it has never observed.
  const observationTimes = snapshots.map(snapshot => snapshot.observationTime).filter(time => time > 0);
  return {
    data: snapshots.length > 0 || isComplete ? snapshots.flatMap(snapshot => snapshot.items) : undefined,
    isComplete,
    failure: findRequestFailure(results, isOnline) ?? (isFeedStale ? { kind: 'unavailable' } : undefined),
    observationTime: observationTimes.length > 0 ? Math.min(...observationTimes) : null,
  };
}

function getStatus({ isComplete, failure, observationTime }: CombinedResult<unknown>, isStale: boolean): DataStatus {
  if (failure) return { ...failure, observationTime };
  if (isStale) return { kind: 'stale', observationTime };
  return { kind: isComplete ? 'live' : 'loading', observationTime };
}

/** Polls the distinct `queries` while the screen is focused and the app is in the foreground, and joins their items. */
export function useLiveQueries<Item>(queries: ApiQuery<Snapshot<Item>>[], policy: PollingPolicy): LiveData<Item> {
  const { queryClient } = useDependencies();
  const { isForeground, isOnline } = useDeviceStatus();
  const isFocused = useIsFocused();
  const distinctQueries = [...new Map(queries.map(query => [query.queryKey.join(), query])).values()];
  const result = useQueries({
    queries: distinctQueries.map(query => ({
      ...query,
      enabled: isFocused && isForeground,
      refetchInterval: policy.intervalMs,
    })),
    combine: results => combineResults(results, policy, isOnline),
  });
  const { observationTime } = result;
  const isStale = useClockValue(
    currentTime => observationTime !== null && policy.isStale(observationTime, currentTime)
  );

  async function refresh(): Promise<void> {
    await Promise.all(distinctQueries.map(({ queryKey }) => queryClient.refetchQueries({ queryKey })));
  }

  return { data: result.data, status: getStatus(result, isStale), refresh };
}
