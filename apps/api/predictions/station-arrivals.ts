import {
  getElement,
  HOUR_MS,
  isStale,
  listGroupStationIds,
  listScheduledArrivals,
  memoizeByReference,
  mergeArrivalsByEndStation,
  type Arrival,
  type Network,
  type Schedule,
} from '@pylon/core';
import { EMPTY_FORECAST, type Forecast } from './forecast';

const SCHEDULED_HORIZON_MS = HOUR_MS;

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
  const forecast = isStale(sources.forecast.observationTime ?? 0, currentTime) ? EMPTY_FORECAST : sources.forecast;
  const stationIds = listGroupStationIds(network, stationId);

  function filterByLine(arrivals: Arrival[]): Arrival[] {
    return arrivals.filter(arrival => !lineId || arrival.lineId === lineId);
  }

  const live = filterByLine(listLiveArrivals(forecast, stationIds));
  const scheduled = filterByLine([
    ...listPendingArrivals(forecast, stationIds),
    ...listTimetableArrivals(forecast, schedule, stationIds, currentTime),
  ]).filter(arrival => arrival.arrivalTime < currentTime + SCHEDULED_HORIZON_MS);
  return mergeArrivalsByEndStation(live, scheduled);
}

function listLiveArrivals({ trains }: Forecast, stationIds: string[]): Arrival[] {
  return trains.flatMap(train => {
    const stopTime = train.stopTimes.find(({ stationId }) => stationIds.includes(stationId));
    if (!stopTime) return [];
    const { trainId, scheduledTripId, lineId, direction, endStationId, isRushHourPlus } = train;
    const run = { trainId, scheduledTripId, lineId, direction, endStationId, isRushHourPlus };
    return { ...run, ...stopTime, kind: 'live', isDirect: true, cars: train.cars || null };
  });
}

function listPendingArrivals({ pendingRuns }: Forecast, stationIds: string[]): Arrival[] {
  return pendingRuns.flatMap(({ scheduledTripId, lineId, direction, isRushHourPlus, stopTimes }) => {
    const stopTime = stopTimes.find(({ stationId }) => stationIds.includes(stationId));
    if (!stopTime) return [];
    const endStationId = getElement(stopTimes, -1).stationId;
    const run = { trainId: null, scheduledTripId, lineId, direction, endStationId, isRushHourPlus };
    return { ...run, ...stopTime, kind: 'scheduled', isDirect: true, cars: null };
  });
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
