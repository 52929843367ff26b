import { extendWithTimetable, type ArrivalsResponse } from '../arrivals/arrivals-response';
import { sortByArrivalTime } from '../arrivals/merge-arrivals';
import { getStopCounts } from '../arrivals/toward-destination';
import type { Arrival } from '../live-data/arrival';
import { listLegStationIds } from '../network/line-path';
import type { RiderContext } from '../rider-context';
import type { TrackedLeg } from '../schemas/tracking-session';
import type { Leg } from '../schemas/trip';
import { DAY_MS } from '../time/instants';
import type { TimeRange } from '../timetable/scheduled-arrivals';
import { MAX_HEADWAY_MS } from '../timetable/service-status';
import { applyTimedStop } from '../timetable/timed-stops';
import { getLegDepartureTime } from './tracked-leg';
import { findSameDeparture } from './train-identity';

/**
 * Lists the trains for `leg` that a rider who is at the station at `readyTime` might take, in order of time.
 * A train that reaches the same station over another track is left out: the rider did not choose that route.
 */
export function listLegDepartures(
  leg: Leg,
  response: ArrivalsResponse | undefined,
  readyTime: number,
  context: RiderContext
): Arrival[] {
  return listDeparturesInRange(leg, response, { startTime: readyTime, endTime: readyTime + MAX_HEADWAY_MS }, context);
}

/** Finds the first train for `leg` from `readyTime`, which after closing is the first of the next morning. */
export function findNextDeparture(
  leg: Leg,
  response: ArrivalsResponse | undefined,
  readyTime: number,
  context: RiderContext
): Arrival | undefined {
  return (
    listLegDepartures(leg, response, readyTime, context)[0] ??
    listDeparturesInRange(leg, response, { startTime: readyTime, endTime: readyTime + DAY_MS }, context)[0]
  );
}

function listDeparturesInRange(
  leg: Leg,
  response: ArrivalsResponse | undefined,
  range: TimeRange,
  context: RiderContext
): Arrival[] {
  const { network, schedule, currentTime } = context;
  const onwardStationIds = listLegStationIds(network, leg).slice(1);
  const departures = extendWithTimetable(leg.fromStationId, response, range, context)
    .filter(departure => {
      const stopCounts = getStopCounts(network, departure);
      return onwardStationIds.every((id, index) => stopCounts.get(id) === index + 1);
    })
    .map(departure => applyTimedStop(schedule, departure))
    // A listed train whose time has passed is standing at the platform.
    .filter(departure => Math.max(departure.arrivalTime, currentTime) >= range.startTime);
  return sortByArrivalTime(departures);
}

/** Finds the first train that is still to come after the expected train of `leg`. */
export function findReplacementDeparture(
  leg: TrackedLeg,
  response: ArrivalsResponse | undefined,
  context: RiderContext
): Arrival | undefined {
  const readyTime = Math.max(context.currentTime, getLegDepartureTime(leg));
  const departures = listLegDepartures(leg, response, readyTime, context);
  const expected = leg.departure && findSameDeparture(departures, leg.departure);
  return departures.find(departure => departure !== expected);
}
