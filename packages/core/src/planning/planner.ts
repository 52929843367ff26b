import { memoizeByReference } from '../memoize';
import type { Network } from '../network/network';
import type { Schedule, ScheduleDay } from '../timetable/schedule';
import { buildRaptorIndex, type RaptorIndex } from './raptor-index';
import { buildTrackGraph, type TrackGraph } from './track-graph';

/** The indexes that planning needs. Create one for a network and schedule, and reuse it for every request. */
export interface Planner {
  network: Network;
  schedule: Schedule;
  trackGraph: TrackGraph;
  getRaptorIndex: (day: ScheduleDay, isStepFree: boolean) => RaptorIndex;
}

/** A day is indexed on first use, since most of the timetable's days are never searched. */
export function createPlanner(network: Network, schedule: Schedule): Planner {
  function createIndexCache(isStepFree: boolean): (day: ScheduleDay) => RaptorIndex {
    return memoizeByReference(day => buildRaptorIndex(network, { schedule, day, isStepFree }));
  }

  const getDefaultIndex = createIndexCache(false);
  const getStepFreeIndex = createIndexCache(true);
  return {
    network,
    schedule,
    trackGraph: buildTrackGraph(network),
    getRaptorIndex: (day, isStepFree) => (isStepFree ? getStepFreeIndex(day) : getDefaultIndex(day)),
  };
}
