import type { Network } from '../network/network';
import type { Schedule, ScheduleDay } from '../timetable/schedule';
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
function memoizeByDay(buildIndex: (day: ScheduleDay) => RaptorIndex): (day: ScheduleDay) => RaptorIndex {
  const indexesByDay = new Map<ScheduleDay, RaptorIndex>();
  return day => {
    const index = indexesByDay.get(day) ?? buildIndex(day);
    indexesByDay.set(day, index);
    return index;
  };
}

export function createPlanner(network: Network, schedule: Schedule): Planner {
  const getForwardIndex = memoizeByDay(day => buildRaptorIndex(network, day));
  const getReverseIndex = memoizeByDay(day => reverseRaptorIndex(getForwardIndex(day)));
  return { network, schedule, trackGraph: buildTrackGraph(network), getForwardIndex, getReverseIndex };
}
