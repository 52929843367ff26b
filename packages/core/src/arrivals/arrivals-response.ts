import type { Arrival } from '../live-data/arrival';
import { isStale } from '../live-data/staleness';
import { listGroupStationIds } from '../network/network';
import type { RiderContext } from '../rider-context';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../time/instants';
import { listScheduledArrivals, type TimeRange } from '../timetable/scheduled-arrivals';
import { mergeArrivalsByEndStation } from './merge-arrivals';

/** A train has normally left this long after it reached the platform. */
export const DWELL_MS = 45 * SECOND_MS;

/** A response lists every train at least this far ahead, so a timetable trip that it omits does not run. */
const RESPONSE_HORIZON_MS = 45 * MINUTE_MS;

/** Longer than any headway, so that an empty board means that there is no service. */
const BOARD_HORIZON_MS = HOUR_MS;

/** The last successful response of `/predictions` for one station. */
export interface ArrivalsResponse {
  items: Arrival[];
  observationTime: number;
  /** Whether a later request has failed. */
  hasRefreshFailed: boolean;
}

export function isFreshResponse(response: ArrivalsResponse | undefined, currentTime: number): boolean {
  return response !== undefined && !response.hasRefreshFailed && !isStale(response.observationTime, currentTime);
}

/** A train held at the platform has an `arrivalTime` in the past, but was still there at `observationTime`. */
function hasDeparted(arrival: Arrival, observationTime: number, currentTime: number): boolean {
  return Math.max(arrival.arrivalTime, observationTime) + DWELL_MS < currentTime;
}

/** Lists the trains of `response` that have not departed, then the timetable's trains in `range` beyond it. */
export function extendWithTimetable(
  stationId: string,
  response: ArrivalsResponse | undefined,
  range: TimeRange,
  { network, schedule, currentTime }: RiderContext
): Arrival[] {
  const stationIds = listGroupStationIds(network, stationId);
  if (!response) return listScheduledArrivals(schedule, stationIds, range);

  const { items, observationTime } = response;
  const lastListedTime = Math.max(...items.map(arrival => arrival.arrivalTime));
  const startTime = Math.max(range.startTime, Math.min(lastListedTime, observationTime + RESPONSE_HORIZON_MS));
  const scheduled = listScheduledArrivals(schedule, stationIds, { startTime, endTime: range.endTime });
  return mergeArrivalsByEndStation(items, scheduled).filter(
    arrival => !hasDeparted(arrival, observationTime, currentTime)
  );
}

/** Lists the next trains at a station. A fresh response needs no timetable, and knows of cancellations too. */
export function listUpcomingArrivals(
  stationId: string,
  response: ArrivalsResponse | undefined,
  context: RiderContext
): Arrival[] {
  const { currentTime } = context;
  if (response?.items.length && isFreshResponse(response, currentTime)) {
    return response.items.filter(arrival => !hasDeparted(arrival, response.observationTime, currentTime));
  }
  const range = { startTime: currentTime, endTime: currentTime + BOARD_HORIZON_MS };
  return extendWithTimetable(stationId, response, range, context);
}
