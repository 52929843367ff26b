import { HOUR_MS } from '@pylon/core';
import type { Logger } from 'pino';
import type { GtfsDataset } from '../gtfs/gtfs-dataset';
import { getServiceDate } from '../gtfs/service-day';
import { LINE_IDS } from '../gtfs/wmata-ids';
import type { PollOutcome } from './poll-loop';
import type { StateStore } from './state-store';

/** WMATA publishes GTFS overnight and without the previous day, whose last trips end at about 03:15. */
const MAX_SERVICE_PAST_MIDNIGHT_MS = 4 * HOUR_MS;

function coversDate(gtfs: GtfsDataset, date: string): boolean {
  return date in gtfs.serviceIdsByDate;
}

/** Finds a service day in progress at `time` that `currentGtfs` covers and `gtfs` does not. */
function findDroppedDate(currentGtfs: GtfsDataset, gtfs: GtfsDataset, time: number): string | undefined {
  const dates = [getServiceDate(time), getServiceDate(time - MAX_SERVICE_PAST_MIDNIGHT_MS)];
  return dates.find(date => coversDate(currentGtfs, date) && !coversDate(gtfs, date));
}

function logImport({ version, trips, patterns }: GtfsDataset, logger: Logger): void {
  logger.info({ version, tripCount: trips.length }, 'Imported GTFS');
  for (const lineId of new Set(patterns.map(pattern => pattern.lineId))) {
    if (!LINE_IDS.includes(lineId)) logger.error({ routeId: lineId }, 'Unknown rail route_id will have no live trains');
  }
}

/** Stores `gtfs` unless that would drop a service day in progress. Throws if it has expired. */
export function applyGtfs(gtfs: GtfsDataset, store: StateStore, currentTime: number, logger: Logger): PollOutcome {
  const { version, serviceIdsByDate } = gtfs;
  const currentGtfs = store.getState().gtfs;
  const droppedDate = currentGtfs && findDroppedDate(currentGtfs, gtfs, currentTime);
  if (droppedDate) {
    const hasExpired = Object.keys(serviceIdsByDate).every(date => date < droppedDate);
    if (hasExpired) throw new Error(`GTFS version ${version} is not valid on ${droppedDate}`);
    logger.info({ version, serviceDate: droppedDate }, 'Postponed GTFS that begins after the service day in progress');
    return 'postponed';
  }

  if (version !== currentGtfs?.version) {
    store.updateState({ gtfs });
    logImport(gtfs, logger);
  }
  // An expired feed still provides stations and lines. The error makes the poller retry until there is a valid one.
  if (!coversDate(gtfs, getServiceDate(currentTime))) throw new Error(`GTFS version ${version} is not valid today`);
  return 'applied';
}
