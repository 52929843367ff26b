import { buildNetwork, buildSchedule, SECOND_MS, type StopTime } from '@pylon/core';
import type { TrainReport, TripUpdate } from '../feeds/operator-feed';
import { buildTimetable } from '../gtfs/timetable';
import { createPredictionEngine, type PredictionEngineOptions } from '../predictions/prediction-engine';
import { listStationArrivals } from '../predictions/station-arrivals';
import { buildGtfs, buildReport, getTime, listPositions, standardRoutes, type TestTrip } from './minimal-network';

export const OFFLOADED = {
  serviceType: 'noPassengers',
  trainNumber: '701',
  lineId: null,
  destinationStationId: null,
} as const;

/** Returns a run's time at a station, in whole seconds after 08:00. */
export function findStopSeconds({ stopTimes }: { stopTimes: StopTime[] }, stationId: string) {
  const stopTime = stopTimes.find(stop => stop.stationId === stationId);
  return stopTime && Math.round((stopTime.arrivalTime - getTime(0)) / SECOND_MS);
}

export function formatStops({ stopTimes }: { stopTimes: StopTime[] }) {
  return stopTimes.map(stop => stop.stationId).join('');
}

/** A prediction engine on the minimal network. */
export function createTestEngine({
  trips,
  ...options
}: { trips?: TestTrip[] } & Partial<PredictionEngineOptions> = {}) {
  const gtfs = buildGtfs(trips);
  const engine = createPredictionEngine({ gtfs, standardRoutes, ...options });

  function applyReports(seconds: number, ...rows: TrainReport[]) {
    const result = engine.applyTrainPositions({ rows, droppedRowCount: 0, fetchTime: getTime(seconds) });
    return { ...result, ...engine.buildForecast(getTime(seconds)) };
  }

  function applyTripUpdate(overrides: Partial<TripUpdate>) {
    const update = { tripId: 'trip_1', scheduledTripId: 'trip', lineId: 'OR', direction: 1 as const };
    const rows = [{ ...update, operatorTrainId: null, isCancelled: false, stopTimeUpdates: [], ...overrides }];
    engine.applyTripUpdates({ rows, droppedRowCount: 0, fetchTime: getTime(0) });
  }

  /** Runs a new train that reaches B at `seconds` and ends at C, with a poll on each circuit. */
  function runTrainOverSegment(seconds: number, segmentSeconds: number) {
    const train = { operatorTrainId: `run ${seconds}`, destinationStationId: 'C' };
    applyReports(seconds - 15, buildReport('AB5', train));
    listPositions(['B', 'C']).forEach((position, index) => {
      applyReports(index === 0 ? seconds : seconds + segmentSeconds - 15 * (6 - index), buildReport(position, train));
    });
  }

  function listArrivals(seconds: number, query: Parameters<typeof listStationArrivals>[1]) {
    const time = getTime(seconds);
    const network = buildNetwork(gtfs.stations, gtfs.lines);
    const schedule = buildSchedule(buildTimetable(gtfs, time));
    return listStationArrivals({ forecast: engine.buildForecast(time), network, schedule }, query, time);
  }

  function findSegment(seconds: number, stops = 'BC', lineId = 'OR') {
    const { segments } = engine.buildForecast(getTime(seconds));
    return segments.find(segment => segment.lineId === lineId && segment.fromStationId + segment.toStationId === stops);
  }

  return { ...engine, applyReports, applyTripUpdate, runTrainOverSegment, listArrivals, findSegment };
}
