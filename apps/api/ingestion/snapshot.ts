import {
  buildNetwork,
  buildSchedule,
  createPlanner,
  MINUTE_MS,
  SECOND_MS,
  type Alert,
  type Network,
  type Outage,
  type Planner,
  type Schedule,
  type Timetable,
} from '@pylon/core';
import type { Clock } from '../clock';
import type { GtfsDataset } from '../gtfs/gtfs-dataset';
import { getServiceDate } from '../gtfs/service-day';
import { buildTimetable } from '../gtfs/timetable';
import { EMPTY_FORECAST, isForecastLive, type Forecast } from '../predictions/forecast';
import type { FetchedRows, SharedState, StateStore } from './state-store';

/** Minutes count down and scheduled trains depart even when no poll succeeds. */
const MAX_SNAPSHOT_AGE_MS = 10 * SECOND_MS;

/** Alerts and outages last for hours, so a few failed polls do not make the last list wrong. */
const MAX_INCIDENTS_AGE_MS = 10 * MINUTE_MS;

/** The same object until GTFS or the service date changes. */
interface StaticData {
  gtfsVersion: string;
  serviceDate: string;
  network: Network;
  timetable: Timetable;
  schedule: Schedule;
  planner: Planner;
}

/** Everything that a request may read, as of `time`. It is immutable, so a response never mixes two polls. */
export interface Snapshot {
  time: number;
  staticData: StaticData;
  forecast: Forecast;
  isForecastLive: boolean;
  /** Undefined when unknown or stale. */
  alerts: FetchedRows<Alert> | undefined;
  /** Undefined when unknown or stale. */
  outages: FetchedRows<Outage> | undefined;
}

/** Returns undefined until GTFS is loaded. */
export type SnapshotReader = () => Snapshot | undefined;

function getStaticData(gtfs: GtfsDataset, time: number, previousData: StaticData | undefined): StaticData {
  const serviceDate = getServiceDate(time);
  if (previousData?.gtfsVersion === gtfs.version && previousData.serviceDate === serviceDate) return previousData;

  const network = buildNetwork(gtfs.stations, gtfs.lines);
  const timetable = buildTimetable(gtfs, time);
  const schedule = buildSchedule(timetable);
  const planner = createPlanner(network, schedule);
  return { gtfsVersion: gtfs.version, serviceDate, network, timetable, schedule, planner };
}

function omitIfStale<Row>(fetchedRows: FetchedRows<Row> | undefined, time: number): FetchedRows<Row> | undefined {
  return fetchedRows && time - fetchedRows.fetchTime <= MAX_INCIDENTS_AGE_MS ? fetchedRows : undefined;
}

function buildSnapshot(state: SharedState, time: number, previousSnapshot?: Snapshot): Snapshot | undefined {
  const { gtfs, forecast = EMPTY_FORECAST, alerts, outages } = state;
  if (!gtfs) return undefined;
  return {
    time,
    staticData: getStaticData(gtfs, time, previousSnapshot?.staticData),
    forecast,
    isForecastLive: isForecastLive(forecast, time),
    alerts: omitIfStale(alerts, time),
    outages: omitIfStale(outages, time),
  };
}

function hasExpired(snapshot: Snapshot, time: number): boolean {
  const hasLivenessChanged = snapshot.isForecastLive !== isForecastLive(snapshot.forecast, time);
  return hasLivenessChanged || Math.abs(time - snapshot.time) >= MAX_SNAPSHOT_AGE_MS;
}

/** The reader returns the same snapshot until the store changes or the snapshot expires. */
export function createSnapshotReader(store: StateStore, clock: Clock): SnapshotReader {
  let state: SharedState | undefined;
  let snapshot: Snapshot | undefined;

  return () => {
    const time = clock();
    if (state !== store.getState() || (snapshot && hasExpired(snapshot, time))) {
      state = store.getState();
      snapshot = buildSnapshot(state, time, snapshot);
    }
    return snapshot;
  };
}
