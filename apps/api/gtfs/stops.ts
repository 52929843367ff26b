import * as z from 'zod';
import { readRows, type GtfsArchive } from './gtfs-archive';
import { GtfsError } from './gtfs-error';
import type { StationLocation } from './stations';
import { findPlatformStationId } from './wmata-ids';

const STOPS_TABLE = {
  fileName: 'stops.txt',
  isRequired: true,
  // GTFS lets a pathway node omit everything but its id and its parent.
  rowSchema: z.object({
    stop_id: z.string(),
    stop_name: z.string().optional(),
    stop_lat: z.coerce.number().min(-90).max(90).optional(),
    stop_lon: z.coerce.number().min(-180).max(180).optional(),
    parent_station: z.string().optional(),
  }),
};

/** A GTFS stop at which trains call: one side platform, or a center platform for both directions. */
export interface PlatformStop {
  stopId: string;
  station: StationLocation;
}

/** Reads the rail platforms, keyed by `stop_id`. */
export async function readPlatformStops(archive: GtfsArchive): Promise<Map<string, PlatformStop>> {
  const rows = await readRows(archive, STOPS_TABLE);
  const rowsByStopId = new Map(rows.map(row => [row.stop_id, row]));
  const platformStops = new Map<string, PlatformStop>();
  for (const { stop_id: stopId, parent_station: parentId = '' } of rows) {
    const stationId = findPlatformStationId(stopId);
    if (!stationId) continue;
    const { stop_name: name, stop_lat: lat, stop_lon: lon } = rowsByStopId.get(parentId) ?? {};
    if (name === undefined || lat === undefined || lon === undefined) {
      throw new GtfsError(`GTFS stops.txt gives ${stopId} no parent_station with stop_name, stop_lat and stop_lon`);
    }
    const platformGroup = parentId.toUpperCase().replace(/^STN_/, '');
    platformStops.set(stopId, { stopId, station: { id: stationId, name, lat, lon, platformGroup } });
  }
  return platformStops;
}
