import { createPlanner, memoizeByReference, type Network, type Planner, type Schedule } from '@pylon/core';
import { useNetwork, useSchedule } from './useStaticData';

/** Every screen shares one planner, so that a service day is indexed only once. */
const getPlannerCache = memoizeByReference((network: Network) =>
  memoizeByReference((schedule: Schedule) => createPlanner(network, schedule))
);

export function usePlanner(): Planner {
  const getPlanner = getPlannerCache(useNetwork());
  return getPlanner(useSchedule());
}
