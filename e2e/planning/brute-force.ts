import { findStationGroup, SECOND_MS, type Network, type Schedule, type ScheduleDay } from '@pylon/core';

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

type TripStops = { groupId: string; platformId: string; arrivalTime: number; departureTime: number }[];

export function listTrips(network: Network, day: ScheduleDay): TripStops[] {
  return day.tripGroups.flatMap(({ pattern, startSeconds }) =>
    startSeconds.map(seconds =>
      pattern.stationIds.map((stationId, index) => ({
        groupId: getGroupId(network, stationId),
        platformId: `${stationId}/${pattern.direction}`,
        arrivalTime: day.startTime + (seconds + pattern.arrivalOffsets[index]!) * SECOND_MS,
        departureTime: day.startTime + (seconds + pattern.departureOffsets[index]!) * SECOND_MS,
      }))
    )
  );
}

/** Runs `trips` backward with negated times, which turns a latest departure into an earliest arrival. */
export function reverseTrips(trips: TripStops[]): TripStops[] {
  return trips
    .toReversed()
    .map(stops =>
      stops.map(stop => ({ ...stop, arrivalTime: -stop.departureTime, departureTime: -stop.arrivalTime })).reverse()
    );
}

/** Returns the step-free walks of `schedule` in seconds, by the two platform ids. */
export function mapStepFreeWalks(schedule: Schedule): Map<string, number> {
  return new Map(
    schedule.transfers.map(({ fromStationId, fromDirection, toStationId, toDirection, stepFreeSeconds }) => [
      `${fromStationId}/${fromDirection} ${toStationId}/${toDirection}`,
      Math.max(stepFreeSeconds, WALK_SECONDS),
    ])
  );
}

/** Returns the earliest arrival time at every station group that `trips` reach from `originId`, by group id. */
export function computeEarliestArrivals(
  trips: TripStops[],
  originId: string,
  startTime: number,
  walks = new Map<string, number>()
): Record<string, number> {
  const groupIdsByPlatformId = new Map(trips.flat().map(stop => [stop.platformId, stop.groupId]));
  const groupArrivalTimes: Record<string, number> = {};
  const arrivalTimes = new Map<string, number>();
  const boardingTimes = new Map<string, number>();

  function recordArrival({ groupId, platformId, arrivalTime }: TripStops[number]) {
    groupArrivalTimes[groupId] = Math.min(arrivalTime, groupArrivalTimes[groupId] ?? Infinity);
    arrivalTimes.set(platformId, arrivalTime);
    for (const [toPlatformId, toGroupId] of groupIdsByPlatformId) {
      if (toGroupId !== groupId) continue;
      const boardingTime = arrivalTime + (walks.get(`${platformId} ${toPlatformId}`) ?? WALK_SECONDS) * SECOND_MS;
      boardingTimes.set(toPlatformId, Math.min(boardingTime, boardingTimes.get(toPlatformId) ?? Infinity));
    }
  }

  for (let hasImproved = true; hasImproved;) {
    hasImproved = false;
    for (const stops of trips) {
      let isAboard = false;
      for (const stop of stops) {
        const isOrigin = stop.groupId === originId;
        if (isAboard && !isOrigin && stop.arrivalTime < (arrivalTimes.get(stop.platformId) ?? Infinity)) {
          recordArrival(stop);
          hasImproved = true;
        }
        isAboard ||= (isOrigin ? startTime : (boardingTimes.get(stop.platformId) ?? Infinity)) <= stop.departureTime;
      }
    }
  }
  return groupArrivalTimes;
}
