import { getElement } from '../collections';
import type { Arrival } from '../live-data/arrival';
import { listGroupStationIds } from '../network/network';
import type { RiderContext } from '../rider-context';
import type { Leg } from '../schemas/trip';
import { DAY_MS } from '../time/instants';
import { findFirstScheduledDeparture } from '../timetable/scheduled-arrivals';
import { buildTripBoard } from './arrival-board';
import type { ArrivalsResponse } from './arrivals-response';
import { isStationAhead } from './toward-destination';

/** Finds the next direct train for `legs`, or else the next one that needs a transfer. */
export function findNextTrain(
  legs: Leg[],
  response: ArrivalsResponse | undefined,
  context: RiderContext
): Arrival | undefined {
  const { live, scheduled } = buildTripBoard(legs, response, context);
  const arrivals = [...live, ...scheduled];
  return arrivals.find(arrival => arrival.isDirect) ?? arrivals[0];
}

/** Finds the train with which service resumes for `legs` within a day, for an empty board. */
export function findFirstTripTrain(legs: Leg[], { network, schedule, currentTime }: RiderContext): Arrival | undefined {
  const { fromStationId, toStationId } = getElement(legs, 0);
  const range = { startTime: currentTime, endTime: currentTime + DAY_MS };
  return findFirstScheduledDeparture(schedule, listGroupStationIds(network, fromStationId), range, stop =>
    isStationAhead(network, stop, toStationId)
  );
}

/** Finds the departure with which service resumes at a station within a day, for an empty board. */
export function findFirstStationTrain(
  stationId: string,
  { network, schedule, currentTime }: RiderContext
): Arrival | undefined {
  const range = { startTime: currentTime, endTime: currentTime + DAY_MS };
  return findFirstScheduledDeparture(schedule, listGroupStationIds(network, stationId), range);
}
