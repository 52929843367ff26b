import { findServiceChange, type Planner, type ServiceChange, type Trip } from '@pylon/core';
import { useCurrentTime } from './useClock';
import { useOutages } from './useLiveData';
import { useSettings } from './useStores';

/** Re-plans `trip` if the day's service does not run its legs. */
export function useServiceChange(planner: Planner, trip: Trip): ServiceChange | undefined {
  const currentTime = useCurrentTime();
  const { settings } = useSettings();
  const outages = useOutages().data ?? [];
  return findServiceChange(planner, trip, { currentTime, isStepFree: settings.stepFreeOn, outages });
}
