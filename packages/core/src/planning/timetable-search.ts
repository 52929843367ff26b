import { memoizeByReference } from '../memoize';
import { getStationGroupId } from '../network/network';
import type { Leg } from '../schemas/trip';
import { SECOND_MS } from '../time/instants';
import type { ScheduleDay } from '../timetable/schedule';
import type { Planner } from './planner';
import { findFastestLegs } from './raptor';
import { reverseRaptorIndex } from './raptor-index';
import { reverseLegs } from './reverse-trip';
import type { RouteRequest, TimeConstraint } from './route';

const getReverseIndex = memoizeByReference(reverseRaptorIndex);

/**
 * Finds the best legs in the timetable of `day`, which has short turns and diversions that the network lacks.
 * Undefined if no journey costs `maxCostMinutes` or less.
 */
export function findTimetableLegs(
  planner: Planner,
  { originId, destinationId, isStepFree = false }: RouteRequest,
  day: ScheduleDay,
  { kind, time }: TimeConstraint,
  maxCostMinutes = Infinity
): Leg[] | undefined {
  const isReversed = kind === 'arriveBy';
  const index = planner.getRaptorIndex(day, isStepFree);
  const seconds = (isReversed ? day.startTime - time : time - day.startTime) / SECOND_MS;
  const legs = findFastestLegs(isReversed ? getReverseIndex(index) : index, {
    originGroupId: getStationGroupId(planner.network, isReversed ? destinationId : originId),
    destinationGroupId: getStationGroupId(planner.network, isReversed ? originId : destinationId),
    departureSeconds: Math.ceil(seconds),
    maxArrivalSeconds: Math.round(seconds + maxCostMinutes * 60),
  });
  return legs && isReversed ? reverseLegs(legs) : legs;
}

/** Returns whether the trains of `day` can complete `request` for a rider who departs at or after `time`. */
export function hasJourneyAfter(planner: Planner, request: RouteRequest, day: ScheduleDay, time: number): boolean {
  return findTimetableLegs(planner, request, day, { kind: 'departAt', time }) !== undefined;
}
