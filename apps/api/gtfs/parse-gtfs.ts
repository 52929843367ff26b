import { createHash } from 'node:crypto';
import { readServiceIdsByDate } from './calendar';
import { openGtfsArchive } from './gtfs-archive';
import type { GtfsDataset } from './gtfs-dataset';
import { buildLines } from './lines';
import { readRailTrips } from './rail-trips';
import { listLineIdentities, readLinesByRouteId } from './routes';
import { markRushHourPlusTrips } from './rush-hour-plus';
import { buildStations } from './stations';
import { readStepFreeTransfers } from './step-free-transfers';
import { readPlatformStops } from './stops';
import { extractPatterns } from './trip-patterns';

/**
 * Imports the rail part of WMATA's GTFS zip. Unlike a live feed, it is rejected whole for one invalid row,
 * with a `GtfsError` that names the row: the previous timetable serves riders better than one with gaps.
 */
export async function parseGtfs(zip: Buffer): Promise<GtfsDataset> {
  const version = createHash('sha256').update(zip).digest('hex');
  const archive = await openGtfsArchive(zip);
  const linesByRouteId = await readLinesByRouteId(archive);
  const platformStops = await readPlatformStops(archive);
  const serviceIdsByDate = await readServiceIdsByDate(archive);
  const railTrips = await readRailTrips(archive, linesByRouteId, platformStops);
  const transfers = await readStepFreeTransfers(archive, railTrips);
  const plan = { ...(await extractPatterns(railTrips)), serviceIdsByDate };

  const lines = buildLines(listLineIdentities(linesByRouteId), plan);
  const locationsById = new Map([...platformStops.values()].map(({ station }) => [station.id, station]));
  const stations = buildStations([...locationsById.values()], lines);
  return { ...plan, trips: markRushHourPlusTrips(plan), version, stations, lines, transfers };
}
