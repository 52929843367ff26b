import { getElement } from '../collections';
import type { Arrival } from '../live-data/arrival';
import { isSameStation, listGroupStationIds } from '../network/network';
import type { RiderContext } from '../rider-context';
import type { Leg } from '../schemas/trip';
import { DAY_MS, HOUR_MS } from '../time/instants';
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
  return findFirstTrain(
    fromStationId,
    context,
    arrivals => filterTowardDestination(context.network, arrivals, target)[0]
  );
}

/** Finds the departure with which service resumes at a station, for an empty board. */
export function findFirstStationTrain(stationId: string, context: RiderContext): Arrival | undefined {
  return findFirstTrain(stationId, context, arrivals =>
    arrivals.find(arrival => !isSameStation(context.network, stationId, arrival.endStationId))
  );
}

/** Searches the timetable for the next day an hour at a time, because a whole day has up to a thousand arrivals. */
function findFirstTrain(
  stationId: string,
  { network, schedule, currentTime }: RiderContext,
  findTrain: (arrivals: Arrival[]) => Arrival | undefined
): Arrival | undefined {
  const stationIds = listGroupStationIds(network, stationId);
  for (let startTime = currentTime; startTime < currentTime + DAY_MS; startTime += HOUR_MS) {
    const train = findTrain(listScheduledArrivals(schedule, stationIds, { startTime, endTime: startTime + HOUR_MS }));
    if (train) return train;
  }
  return undefined;
}
