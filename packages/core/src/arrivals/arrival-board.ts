import { getElement } from '../collections';
import type { Arrival } from '../live-data/arrival';
import { isSameStation } from '../network/network';
import type { RiderContext } from '../rider-context';
import type { Leg } from '../schemas/trip';
import { isFreshResponse, listUpcomingArrivals, type ArrivalsResponse } from './arrivals-response';
import { mergeArrivals, sortByArrivalTime } from './merge-arrivals';
import { filterTowardDestination } from './toward-destination';

/** The rows above and below the "Scheduled" divider, each in order of time. */
export interface ArrivalBoard {
  live: Arrival[];
  scheduled: Arrival[];
}

export interface StationBoards {
  departures: ArrivalBoard;
  /** Trains that end their run at the station and cannot be boarded. */
  terminating: ArrivalBoard;
}

/** Builds the board of the first station of `legs`. For a transfer station, pass the legs from that station on. */
export function buildTripBoard(
  legs: Leg[],
  response: ArrivalsResponse | undefined,
  context: RiderContext
): ArrivalBoard {
  const { fromStationId, toStationId } = getElement(legs, 0);
  const target = { toStationId, destinationId: getElement(legs, -1).toStationId };
  const arrivals = listUpcomingArrivals(fromStationId, response, context);
  const { live, scheduled } = splitByKind(filterTowardDestination(context.network, arrivals, target));
  return buildBoard(mergeArrivals(live, scheduled), response, context);
}

export function buildStationBoards(
  stationId: string,
  response: ArrivalsResponse | undefined,
  context: RiderContext
): StationBoards {
  const arrivals = listUpcomingArrivals(stationId, response, context);
  const isTerminating = (arrival: Arrival): boolean => isSameStation(context.network, stationId, arrival.endStationId);
  const departures = arrivals.filter(arrival => !isTerminating(arrival));
  return {
    departures: buildBoard(departures, response, context),
    terminating: buildBoard(arrivals.filter(isTerminating), response, context),
  };
}

/** Without fresh live trains, scheduled ones are listed whatever `showScheduled` says. */
export function buildBoard(
  arrivals: Arrival[],
  response: ArrivalsResponse | undefined,
  context: RiderContext
): ArrivalBoard {
  const { live, scheduled } = splitByKind(sortByArrivalTime(arrivals));
  const hasLiveData = live.length > 0 && isFreshResponse(response, context.currentTime);
  return { live, scheduled: context.settings.showScheduled || !hasLiveData ? scheduled : [] };
}

function splitByKind(arrivals: Arrival[]): ArrivalBoard {
  return {
    live: arrivals.filter(arrival => arrival.kind === 'live'),
    scheduled: arrivals.filter(arrival => arrival.kind === 'scheduled'),
  };
}
