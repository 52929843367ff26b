import {
  createPlanner,
  EMPTY_SCHEDULE,
  findScheduleDay,
  findStationGroup,
  HOUR_MS,
  listRouteStationIds,
  planTrip,
  type Planner,
  type Route,
  type RouteRequest,
  type ScheduleDay,
} from '@pylon/core';
import { unsafeUniformIntDistribution, xoroshiro128plus } from 'pure-rand';
import { beforeAll, describe, expect, test } from 'vitest';
import {
  computeEarliestArrivals,
  computeFastestMinutes,
  listTrips,
  mapStepFreeWalks,
  reverseTrips,
} from './brute-force';
import { loadPlanner, MARCH, OCTOBER, SIMULATED } from './datasets';

// Every test plans all 9,506 ordered pairs of the 98 stations.

for (const dataset of [SIMULATED, MARCH, OCTOBER]) {
  describe.skipIf(!dataset.isAvailable)(dataset.name, () => {
    let planner: Planner;
    let day: ScheduleDay;
    let stationIds: string[];

    beforeAll(async () => {
      const { network, schedule } = await loadPlanner(dataset);
      const noonDay = findScheduleDay(schedule, dataset.noonTime)!;
      // The planner gets the same single day of trips as the brute-force searches.
      day = { ...noonDay, journeyTripGroups: noonDay.tripGroups };
      planner = createPlanner(network, { ...schedule, days: [day] });
      stationIds = network.stationGroups.map(group => group.id);
    });

    /** Pairs each station with a seeded random time, from before the day's first train to its last. */
    function listStationTimes() {
      const generator = xoroshiro128plus(7);
      return stationIds.map(stationId => ({
        stationId,
        time: unsafeUniformIntDistribution(day.startTime + 4 * HOUR_MS, day.endTime, generator),
      }));
    }

    /** Maps each station to the least of its values, omitting the stations that have none. */
    function mapToMinimum(listValues: (stationId: string) => number[]) {
      const entries = stationIds.map(stationId => [stationId, Math.min(...listValues(stationId))] as const);
      return Object.fromEntries(entries.filter(([, minimum]) => minimum < Infinity));
    }

    function listJourneys(request: RouteRequest) {
      return planTrip(planner, request, 0).routes.flatMap(route => route.journey ?? []);
    }

    test('without the timetable, every pair has a route and its fastest equals a brute-force search', () => {
      const networkPlanner = createPlanner(planner.network, EMPTY_SCHEDULE);
      let routedPairCount = 0;

      for (const originId of stationIds) {
        const fastestMinutes = mapToMinimum(destinationId =>
          planTrip(networkPlanner, { originId, destinationId }, 0).routes.map(route => route.totalMinutes)
        );
        routedPairCount += Object.keys(fastestMinutes).length;

        expect(fastestMinutes, `from ${originId}`).toEqual(computeFastestMinutes(planner.network, originId));
      }
      expect(routedPairCount).toBe(9506);
    });

    test.each([false, true])('depart-at equals a brute-force earliest arrival (isStepFree: %s)', isStepFree => {
      const trips = listTrips(planner.network, day);
      const walks = isStepFree ? mapStepFreeWalks(planner.schedule) : undefined;

      for (const { stationId: originId, time } of listStationTimes()) {
        const timeConstraint = { kind: 'departAt', time } as const;
        const arrivalTimes = mapToMinimum(destinationId =>
          listJourneys({ originId, destinationId, timeConstraint, isStepFree }).map(journey => journey.arrivalTime)
        );

        expect(arrivalTimes, `from ${originId} at ${time}`).toEqual(
          computeEarliestArrivals(trips, originId, time, walks)
        );
      }
    });

    test('arrive-by equals a brute-force latest departure', () => {
      const reversedTrips = reverseTrips(listTrips(planner.network, day));

      for (const { stationId: destinationId, time } of listStationTimes()) {
        const timeConstraint = { kind: 'arriveBy', time } as const;
        const negatedDepartureTimes = mapToMinimum(originId =>
          listJourneys({ originId, destinationId, timeConstraint }).map(journey => -journey.departureTime)
        );

        expect(negatedDepartureTimes, `to ${destinationId} by ${time}`).toEqual(
          computeEarliestArrivals(reversedTrips, destinationId, -time)
        );
      }
    });

    test('no route at noon visits a station twice', () => {
      function hasRepeatedStation({ legs }: Route) {
        const groups = listRouteStationIds(planner.network, legs).map(id => findStationGroup(planner.network, id));
        return new Set(groups).size < groups.length;
      }

      const routes = stationIds.flatMap(originId =>
        stationIds.flatMap(destinationId => planTrip(planner, { originId, destinationId }, dataset.noonTime).routes)
      );

      expect(routes.filter(hasRepeatedStation)).toEqual([]);
    });
  });
}
