import { groupBy, type Direction, type PlatformTransfer } from '@pylon/core';
import * as z from 'zod';
import { readRows, type GtfsArchive } from './gtfs-archive';
import type { RailTrip } from './rail-trips';
import type { PlatformStop } from './stops';

const PATHWAY_MODE_STAIRS = 2;
const PATHWAY_MODE_ESCALATOR = 4;

const PATHWAYS_TABLE = {
  fileName: 'pathways.txt',
  isRequired: false,
  rowSchema: z.object({
    from_stop_id: z.string(),
    to_stop_id: z.string(),
    pathway_mode: z.coerce.number(),
    is_bidirectional: z.stringbool(),
    traversal_time: z.coerce.number().nonnegative().optional(),
  }),
};

interface Pathway {
  fromStopId: string;
  toStopId: string;
  seconds: number;
}

interface Platform extends PlatformStop {
  direction: Direction;
}

/** Reads the time between every two platforms of a station. A pair with no timed step-free path is left out. */
export async function readStepFreeTransfers(archive: GtfsArchive, trips: RailTrip[]): Promise<PlatformTransfer[]> {
  const pathwaysByStopId = groupBy(await readStepFreePathways(archive), pathway => pathway.fromStopId);
  const platforms = [...listUsualPlatforms(trips, 1), ...listUsualPlatforms(trips, 2)];
  platforms.sort((first, second) => first.station.id.localeCompare(second.station.id));
  return platforms.flatMap(from => {
    const secondsByStopId = computeShortestSeconds(pathwaysByStopId, from.stopId);
    return platforms
      .filter(to => to !== from && to.station.platformGroup === from.station.platformGroup)
      .flatMap(to => {
        const stepFreeSeconds = secondsByStopId.get(to.stopId);
        if (stepFreeSeconds === undefined) return [];
        return {
          fromStationId: from.station.id,
          fromDirection: from.direction,
          toStationId: to.station.id,
          toDirection: to.direction,
          stepFreeSeconds,
        };
      });
  });
}

async function readStepFreePathways(archive: GtfsArchive): Promise<Pathway[]> {
  const pathways: Pathway[] = [];
  for (const row of await readRows(archive, PATHWAYS_TABLE)) {
    const { from_stop_id: fromStopId, to_stop_id: toStopId, pathway_mode: mode, traversal_time: seconds } = row;
    if (mode === PATHWAY_MODE_STAIRS || mode === PATHWAY_MODE_ESCALATOR || seconds === undefined) continue;
    pathways.push({ fromStopId, toStopId, seconds });
    if (row.is_bidirectional) pathways.push({ fromStopId: toStopId, toStopId: fromStopId, seconds });
  }
  return pathways;
}

/** Lists the stop that most trips in `direction` use at each station. Single tracking sends the rest to the other. */
function listUsualPlatforms(trips: RailTrip[], direction: Direction): Platform[] {
  const tripCountsByStop = new Map<PlatformStop, number>();
  for (const trip of trips) {
    if (trip.direction !== direction) continue;
    for (const { stop } of trip.stopTimes) tripCountsByStop.set(stop, (tripCountsByStop.get(stop) ?? 0) + 1);
  }
  const stopsByUse = [...tripCountsByStop].sort(([, first], [, second]) => second - first).map(([stop]) => stop);
  return [...groupBy(stopsByUse, stop => stop.station.id).values()]
    .flatMap(stationStops => stationStops.slice(0, 1))
    .map(stop => ({ ...stop, direction }));
}

/** A station has a few dozen nodes, so relaxing edges from a plain queue is fast enough. */
function computeShortestSeconds(pathwaysByStopId: Map<string, Pathway[]>, startStopId: string): Map<string, number> {
  const secondsByStopId = new Map<string, number>();
  const queue = [{ stopId: startStopId, seconds: 0 }];
  for (const { stopId, seconds } of queue) {
    if (seconds >= (secondsByStopId.get(stopId) ?? Infinity)) continue;
    secondsByStopId.set(stopId, seconds);
    for (const pathway of pathwaysByStopId.get(stopId) ?? []) {
      queue.push({ stopId: pathway.toStopId, seconds: seconds + pathway.seconds });
    }
  }
  return secondsByStopId;
}
