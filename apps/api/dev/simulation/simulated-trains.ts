import { getElement, MINUTE_MS, SECOND_MS } from '@pylon/core';
import type { TrainReport, TripUpdate } from '../../feeds/operator-feed';
import { listCircuitEntries, type CircuitEntry } from './run-profile';
import { DWELL_SECONDS, listStartTimes, SIMULATED_PATTERNS, type SimulatedPattern } from './simulated-patterns';
import { buildTrip, listAdjacentServiceDays } from './simulated-trips';

/** WMATA's trip updates include the trips that start within about this time. */
const TRIP_UPDATE_HORIZON_MS = 30 * MINUTE_MS;

/** More than the trains that one pattern has on the track at once. */
const TRAIN_IDS_PER_PATTERN = 50;

const RUN_PROFILES = SIMULATED_PATTERNS.map(simulatedPattern => ({
  ...simulatedPattern,
  entries: listCircuitEntries(simulatedPattern.pattern),
}));

interface Run extends SimulatedPattern {
  entries: CircuitEntry[];
  startTime: number;
}

export function listTrainReports(currentTime: number): TrainReport[] {
  return listRuns(currentTime).flatMap(run => findTrainReport(run, currentTime) ?? []);
}

export function listTripUpdates(currentTime: number): TripUpdate[] {
  const serviceDays = listAdjacentServiceDays(currentTime);
  return listRuns(currentTime).map(run => {
    const dayIndex = serviceDays.findIndex(day => run.startTime < day.endTime);
    const { tripId, scheduledTripId } = buildTrip(run, run.startTime, getElement(serviceDays, dayIndex));
    return {
      tripId,
      scheduledTripId,
      lineId: run.pattern.lineId,
      direction: run.pattern.direction,
      operatorTrainId: findTrainReport(run, currentTime)?.operatorTrainId ?? null,
      isCancelled: false,
      stopTimeUpdates: run.entries.flatMap(({ stationId, entrySeconds }) =>
        stationId ? { stationId, time: run.startTime + Math.max(0, entrySeconds) * SECOND_MS, isSkipped: false } : []
      ),
    };
  });
}

/** Lists the runs that are in progress or start soon. */
function listRuns(currentTime: number): Run[] {
  return RUN_PROFILES.flatMap(profile => {
    const durationMs = (getElement(profile.entries, -1).entrySeconds + DWELL_SECONDS) * SECOND_MS;
    const startTimes = listStartTimes(profile, currentTime - durationMs, currentTime + TRIP_UPDATE_HORIZON_MS);
    return startTimes.map(startTime => ({ ...profile, startTime }));
  });
}

/** Returns undefined until the train has reached its first station. */
function findTrainReport(run: Run, currentTime: number): TrainReport | undefined {
  const elapsedSeconds = (currentTime - run.startTime) / SECOND_MS;
  const entry = run.entries.findLast(({ entrySeconds }) => entrySeconds <= elapsedSeconds);
  if (!entry) return undefined;

  const runIndex = Math.floor(run.startTime / run.headwayMs);
  const trainId = String(run.index * TRAIN_IDS_PER_PATTERN + (runIndex % TRAIN_IDS_PER_PATTERN) + 1).padStart(3, '0');
  return {
    operatorTrainId: trainId,
    trainNumber: trainId,
    carCount: runIndex % 3 === 0 ? 6 : 8,
    direction: run.pattern.direction,
    circuitId: entry.circuitId,
    destinationStationId: getElement(run.pattern.stationIds, -1),
    lineId: run.pattern.lineId,
    // As in WMATA's feed since 2017, only the timetable identifies a Rush Hour Plus train.
    isRushHourPlus: false,
    secondsAtLocation: Math.floor(elapsedSeconds - entry.entrySeconds),
    serviceType: 'normal',
  };
}
