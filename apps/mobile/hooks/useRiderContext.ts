import type { RiderContext } from '@pylon/core';
import { useCurrentTime } from './useClock';
import { useNetwork, useSchedule } from './useStaticData';
import { useSettings } from './useStores';

export function useRiderContext(): RiderContext {
  return {
    network: useNetwork(),
    schedule: useSchedule(),
    settings: useSettings().settings,
    currentTime: useCurrentTime(),
  };
}
