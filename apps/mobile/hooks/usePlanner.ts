import { createPlanner, type Network, type Planner, type Schedule } from '@pylon/core';
import { useNetwork, useSchedule } from './useStaticData';

/** Every screen shares one planner, so that a service day is indexed only once. */
const plannersByNetwork = new WeakMap<Network, Planner>();

function ensurePlanner(network: Network, schedule: Schedule): Planner {
  const cachedPlanner = plannersByNetwork.get(network);
  if (cachedPlanner?.schedule === schedule) return cachedPlanner;

  const planner = createPlanner(network, schedule);
  plannersByNetwork.set(network, planner);
  return planner;
}

export function usePlanner(): Planner {
  return ensurePlanner(useNetwork(), useSchedule());
}
