import { createHash } from 'node:crypto';
import type { Direction, PlatformTransfer } from '@pylon/core';
import type { GtfsDataset } from '../../gtfs/gtfs-dataset';
import { buildLines } from '../../gtfs/lines';
import { addDays, getServiceDate, listDates } from '../../gtfs/service-day';
import { buildStations } from '../../gtfs/stations';
import { LINE_IDENTITIES } from './route-table';
import { SIMULATED_PATTERNS } from './simulated-patterns';
import { getServiceDay, listSimulatedTrips } from './simulated-trips';
import { STATION_LOCATIONS } from './station-table';

const FUTURE_DAY_COUNT = 10;

type Platform = [stationId: string, ...directions: Direction[]];

/** Each transfer takes as long in reverse. */
const STEP_FREE_TRANSFERS: [from: Platform, to: Platform, seconds: number][] = [
  [['A01', 1], ['C01', 1, 2], 233],
  [['A01', 2], ['C01', 1, 2], 259],
  [['B01', 1], ['F01', 1, 2], 324],
  [['B01', 2], ['F01', 1, 2], 282],
  [['B06', 1, 2], ['E06', 1, 2], 251],
  [['D03', 1, 2], ['F03', 1], 812],
  [['D03', 1, 2], ['F03', 2], 266],
  [['C05', 1], ['C05', 2], 198],
  [['C07', 1], ['C07', 2], 320],
];

/** Builds a feed that is valid from the day before `currentTime`. */
export function buildSimulatedGtfs(currentTime: number): GtfsDataset {
  const today = getServiceDate(currentTime);
  const dates = listDates(addDays(today, -1), addDays(today, FUTURE_DAY_COUNT));
  const daysByServiceId = new Map(dates.map(getServiceDay).map(day => [day.serviceId, day]));
  const plan = {
    patterns: SIMULATED_PATTERNS.map(({ pattern }) => pattern),
    trips: [...daysByServiceId.values()].flatMap(listSimulatedTrips),
    serviceIdsByDate: Object.fromEntries(dates.map(date => [date, [getServiceDay(date).serviceId]])),
  };

  const lines = buildLines(LINE_IDENTITIES, plan);
  const transfers = STEP_FREE_TRANSFERS.flatMap(([from, to, seconds]) => [
    ...listTransfers(from, to, seconds),
    ...listTransfers(to, from, seconds),
  ]);
  const content = { ...plan, lines, stations: buildStations(STATION_LOCATIONS, lines), transfers };
  return { ...content, version: createHash('sha256').update(JSON.stringify(content)).digest('hex') };
}

function listTransfers(from: Platform, to: Platform, stepFreeSeconds: number): PlatformTransfer[] {
  const [fromStationId, ...fromDirections] = from;
  const [toStationId, ...toDirections] = to;
  return fromDirections.flatMap(fromDirection =>
    toDirections.map(toDirection => ({ fromStationId, fromDirection, toStationId, toDirection, stepFreeSeconds }))
  );
}
