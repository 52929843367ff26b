import { listRelevantOutages, type Outage } from '@pylon/core';
import { useOutages } from './useLiveData';
import type { LiveData } from './useLiveQueries';
import { useSettings } from './useStores';

/** Polls the outages that matter to the rider: in step-free mode, only those of station elevators. */
export function useRelevantOutages(): Omit<LiveData<Outage>, 'responses'> {
  const { data, status, refresh } = useOutages();
  const { stepFreeOn } = useSettings().settings;
  return { data: data && listRelevantOutages(data, stepFreeOn), status, refresh };
}
