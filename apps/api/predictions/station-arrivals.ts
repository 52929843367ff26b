import {
  getElement,
  groupBy,
  HOUR_MS,
  listGroupStationIds,
  listScheduledArrivals,
  memoizeByReference,
  mergeArrivalsByEndStation,
  type Arrival,
  type LiveTrain,
  type Network,
  type Schedule,
} from '@pylon/core';
import { EMPTY_FORECAST, isForecastLive, type Forecast, type PendingRun } from './forecast';

const SCHEDULED_HORIZON_MS = HOUR_MS;

const getArrivalsByStationId = memoizeByReference(({ trains, pendingRuns }: Forecast) =>
  groupBy([...trains, ...pendingRuns].flatMap(listRunArrivals), arrival => arrival.stationId)
);

const getSupersededTripIds = memoizeByReference(
  (forecast: Forecast) => new Set<string | null>(forecast.supersededTripIds)
);

interface ArrivalSources {
  forecast: Forecast;
  network: Network;
  schedule: Schedule;
}

interface ArrivalsQuery {
  stationId: string;
  lineId?: string;
}

/** Lists the live and then the scheduled trains at both levels of a station. A stale forecast leaves the timetable. */
export function listStationArrivals(sources: ArrivalSources, query: ArrivalsQuery, currentTime: number): Arrival[] {
  const { network, schedule } = sources;
  const { stationId, lineId } = query;
  const forecast = isForecastLive(sources.forecast, currentTime) ? sources.forecast : EMPTY_FORECAST;
  const stationIds = listGroupStationIds(network, stationId);

  const arrivals = [
    ...stationIds.flatMap(id => getArrivalsByStationId(forecast).get(id) ?? []),
    ...listTimetableArrivals(forecast, schedule, stationIds, currentTime),
  ].filter(arrival => !lineId || arrival.lineId === lineId);
  const endTime = currentTime + SCHEDULED_HORIZON_MS;
  return mergeArrivalsByEndStation(
    arrivals.filter(arrival => arrival.kind === 'live'),
    arrivals.filter(arrival => arrival.kind === 'scheduled' && arrival.arrivalTime < endTime)
  );
}

function listRunArrivals(run: LiveTrain | PendingRun): Arrival[] {
  const train = 'trainId' in run ? run : undefined;
  return run.stopTimes.map(({ stationId, arrivalTime }) => ({
    kind: train ? 'live' : 'scheduled',
    trainId: train?.trainId ?? null,
    scheduledTripId: run.scheduledTripId,
    stationId,
    lineId: run.lineId,
    direction: run.direction,
    endStationId: getElement(run.stopTimes, -1).stationId,
    arrivalTime,
    isDirect: true,
    isRushHourPlus: run.isRushHourPlus,
    cars: train?.cars || null,
  }));
}

function listTimetableArrivals(
  forecast: Forecast,
  schedule: Schedule,
  stationIds: string[],
  startTime: number
): Arrival[] {
  const supersededTripIds = getSupersededTripIds(forecast);
  const arrivals = listScheduledArrivals(schedule, stationIds, {
    startTime,
    endTime: startTime + SCHEDULED_HORIZON_MS,
  });
  return arrivals.filter(arrival => !supersededTripIds.has(arrival.scheduledTripId));
}
