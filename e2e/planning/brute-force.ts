import { findStationGroup, SECOND_MS, type Network, type ScheduleDay } from '@pylon/core';

// Exhaustive searches that share no code with the planner. Each repeats every possible ride until nothing improves.

const WALK_SECONDS = 120;
const TYPICAL_WAIT_SECONDS = 240;

function getGroupId(network: Network, stationId: string) {
  return findStationGroup(network, stationId)!.id;
}

/** Returns the least typical minutes from `originId` to every other station group, by group id. */
export function computeFastestMinutes(network: Network, originId: string): Record<string, number> {
  const secondsByGroupId = new Map([[originId, 0]]);
  for (let hasImproved = true; hasImproved;) {
    hasImproved = false;
    for (const { stationIds, segmentMinutes } of network.lines.flatMap(line => line.stationOrder)) {
      const groupIds = stationIds.map(stationId => getGroupId(network, stationId));
      for (const [fromIndex, fromId] of groupIds.entries()) {
        const transferSeconds = fromId === originId ? 0 : WALK_SECONDS + TYPICAL_WAIT_SECONDS;
        let seconds = (secondsByGroupId.get(fromId) ?? Infinity) + transferSeconds;
        for (let toIndex = fromIndex + 1; toIndex < groupIds.length; toIndex++) {
          seconds += Math.round(segmentMinutes![toIndex - 1]! * 60);
          if (seconds >= (secondsByGroupId.get(groupIds[toIndex]!) ?? Infinity)) continue;
          secondsByGroupId.set(groupIds[toIndex]!, seconds);
          hasImproved = true;
        }
      }
    }
  }
  secondsByGroupId.delete(originId);
  return Object.fromEntries([...secondsByGroupId].map(([groupId, seconds]) => [groupId, Math.round(seconds / 60)]));
}

type TripStops = { groupId: string; arrivalTime: number; departureTime: number }[];

export function listTrips(network: Network, day: ScheduleDay): TripStops[] {
  return day.tripGroups.flatMap(({ pattern, startSeconds }) =>
    startSeconds.map(seconds =>
      pattern.stationIds.map((stationId, index) => ({
        groupId: getGroupId(network, stationId),
        arrivalTime: day.startTime + (seconds + pattern.arrivalOffsets[index]!) * SECOND_MS,
        departureTime: day.startTime + (seconds + pattern.departureOffsets[index]!) * SECOND_MS,
      }))
    )
  );
}

/** Runs `trips` backward with negated times, which turns a latest departure into an earliest arrival. */
export function reverseTrips(trips: TripStops[]): TripStops[] {
  return trips.map(stops =>
    stops
      .map(({ groupId, arrivalTime, departureTime }) => ({
        groupId,
        arrivalTime: -departureTime,
        departureTime: -arrivalTime,
      }))
      .reverse()
  );
}

/** Returns the earliest arrival time at every station group that `trips` reach from `originId`, by group id. */
export function computeEarliestArrivals(
  trips: TripStops[],
  originId: string,
  startTime: number
): Record<string, number> {
  const arrivalTimes = new Map([[originId, startTime]]);
  for (let hasImproved = true; hasImproved;) {
    hasImproved = false;
    for (const stops of trips) {
      let isAboard = false;
      for (const { groupId, arrivalTime, departureTime } of stops) {
        const knownTime = arrivalTimes.get(groupId) ?? Infinity;
        if (isAboard && arrivalTime < knownTime) {
          arrivalTimes.set(groupId, arrivalTime);
          hasImproved = true;
        }
        isAboard ||= knownTime + (groupId === originId ? 0 : WALK_SECONDS * SECOND_MS) <= departureTime;
      }
    }
  }
  arrivalTimes.delete(originId);
  return Object.fromEntries(arrivalTimes);
}
