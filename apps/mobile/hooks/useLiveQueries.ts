import { useIsFocused } from '@react-navigation/native';
import { useQueries, type QueryObserverResult } from '@tanstack/react-query';
import type { Snapshot } from '@/services/api/api-client';
import { findRequestFailure, hasRequestFailed, type DataStatus, type RequestFailure } from '@/services/api/data-status';
import type { ApiQuery } from '@/services/api/queries';
import { useClockValue } from './useClock';
import { useDependencies } from './useDependencies';
import { useDeviceStatus } from './useStores';

export interface PollingPolicy {
  intervalMs: number;
  isStale: (observationTime: number, currentTime: number) => boolean;
}

/** The last successful response of a query. It is kept after a failed refresh. */
type LastResponse<Item> = Snapshot<Item> & { hasRefreshFailed: boolean };

export interface LiveData<Item> {
  /** The items of all responses; `undefined` until there is one, from now or from an earlier launch. */
  data: Item[] | undefined;
  /** One for each query, in order. */
  responses: (LastResponse<Item> | undefined)[];
  status: DataStatus;
  refresh: () => Promise<void>;
}

interface CombinedResult<Item> extends Pick<LiveData<Item>, 'data' | 'responses'> {
  failure: RequestFailure | undefined;
  observationTime: number | null;
}

export function getLastResponse<Item>(result: QueryObserverResult<Snapshot<Item>>): LastResponse<Item> | undefined {
  return result.data && { ...result.data, hasRefreshFailed: hasRequestFailed(result) };
}

function combineResults<Item>(
  results: QueryObserverResult<Snapshot<Item>>[],
  policy: PollingPolicy,
  isOnline: boolean
): CombinedResult<Item> {
  const snapshots = results.flatMap(result => result.data ?? []);
  const isFeedStale = snapshots.some(snapshot => policy.isStale(snapshot.observationTime, snapshot.responseTime));
  // The server reports the Unix epoch for a feed that it has never observed.
  const observationTimes = snapshots.map(snapshot => snapshot.observationTime).filter(time => time > 0);
  return {
    data: snapshots.length > 0 || results.length === 0 ? snapshots.flatMap(snapshot => snapshot.items) : undefined,
    responses: results.map(getLastResponse),
    failure: findRequestFailure(results, isOnline) ?? (isFeedStale ? { kind: 'unavailable' } : undefined),
    observationTime: observationTimes.length > 0 ? Math.min(...observationTimes) : null,
  };
}

function getStatus({ responses, failure, observationTime }: CombinedResult<unknown>, isStale: boolean): DataStatus {
  if (failure) return { ...failure, observationTime };
  if (isStale) return { kind: 'stale', observationTime };
  return { kind: responses.includes(undefined) ? 'loading' : 'live', observationTime };
}

function getQueryId(query: ApiQuery<unknown>): string {
  return query.queryKey.join();
}

/** Polls each distinct one of `queries` while the screen is focused and the app is in the foreground. */
export function useLiveQueries<Item>(queries: ApiQuery<Snapshot<Item>>[], policy: PollingPolicy): LiveData<Item> {
  const { queryClient } = useDependencies();
  const { isForeground, isOnline } = useDeviceStatus();
  const isFocused = useIsFocused();
  const distinctQueries = [...new Map(queries.map(query => [getQueryId(query), query])).values()];
  const distinctIds = distinctQueries.map(getQueryId);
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

  return {
    data: result.data,
    responses: queries.map(query => result.responses[distinctIds.indexOf(getQueryId(query))]),
    status: getStatus(result, isStale),
    refresh: async () => {
      await Promise.all(distinctQueries.map(({ queryKey }) => queryClient.refetchQueries({ queryKey })));
    },
  };
}
