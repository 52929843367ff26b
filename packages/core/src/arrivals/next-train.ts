import { getElement } from '../collections';
import type { Arrival } from '../live-data/arrival';
import { isSameStation, listGroupStationIds } from '../network/network';
import type { RiderContext } from '../rider-context';
import type { Leg } from '../schemas/trip';
import { DAY_MS } from '../time/instants';
import { listScheduledArrivals } from '../timetable/scheduled-arrivals';
import { buildTripBoard } from './arrival-board';
import type { ArrivalsResponse } from './arrivals-response';
import { filterTowardDestination } from './toward-destination';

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

/** Finds the train with which service resumes for `legs`, for an empty board. */
export function findFirstTripTrain(legs: Leg[], context: RiderContext): Arrival | undefined {
  const { fromStationId, toStationId } = getElement(legs, 0);
  const target = { toStationId, destinationId: getElement(legs, -1).toStationId };
  return filterTowardDestination(context.network, listNextDayArrivals(fromStationId, context), target)[0];
}

/** Finds the departure with which service resumes at a station, for an empty board. */
export function findFirstStationTrain(stationId: string, context: RiderContext): Arrival | undefined {
  return listNextDayArrivals(stationId, context).find(
    arrival => !isSameStation(context.network, stationId, arrival.endStationId)
  );
}

function listNextDayArrivals(stationId: string, { network, schedule, currentTime }: RiderContext): Arrival[] {
  const range = { startTime: currentTime, endTime: currentTime + DAY_MS };
  return listScheduledArrivals(schedule, listGroupStationIds(network, stationId), range);
}
