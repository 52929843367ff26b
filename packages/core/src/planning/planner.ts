import type { Network } from '../network/network';
import type { Schedule, ScheduleDay } from '../timetable/schedule';
import { memoizeByReference } from '../memoize';
import { buildRaptorIndex, reverseRaptorIndex, type RaptorIndex } from './raptor-index';
import { buildTrackGraph, type TrackGraph } from './track-graph';

/** The indexes that planning needs. Create one for a network and schedule, and reuse it for every request. */
export interface Planner {
  network: Network;
  schedule: Schedule;
  trackGraph: TrackGraph;
  getForwardIndex: (day: ScheduleDay) => RaptorIndex;
  getReverseIndex: (day: ScheduleDay) => RaptorIndex;
}

/** A day is indexed on first use, since most of the timetable's days are never searched. */
export function createPlanner(network: Network, schedule: Schedule): Planner {
  const getForwardIndex = memoizeByReference((day: ScheduleDay) => buildRaptorIndex(network, day));
  const getReverseIndex = memoizeByReference((day: ScheduleDay) => reverseRaptorIndex(getForwardIndex(day)));
  return { network, schedule, trackGraph: buildTrackGraph(network), getForwardIndex, getReverseIndex };
}
