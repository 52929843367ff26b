import type { Direction } from '@pylon/core';
import * as z from 'zod';
import { streamRows, type GtfsArchive } from './gtfs-archive';
import { GtfsError } from './gtfs-error';
import type { LinesByRouteId } from './routes';
import type { PlatformStop } from './stops';
import { getDirection } from './wmata-ids';

/** The `pickup_type` and `drop_off_type` of a stop at which riders cannot board or alight. */
const NOT_AVAILABLE = '1';

const TRIPS_TABLE = {
  fileName: 'trips.txt',
  isRequired: true,
  rowSchema: z.object({
    route_id: z.string(),
    service_id: z.string(),
    trip_id: z.string(),
    direction_id: z.coerce
      .number()
      .pipe(z.literal([0, 1]))
      .optional(),
    train_id: z.string().optional(),
  }),
};

const timeSchema = z.string().regex(/^\d{1,2}:[0-5]\d:[0-5]\d$/, 'expected HH:MM:SS');

const STOP_TIMES_TABLE = {
  fileName: 'stop_times.txt',
  isRequired: true,
  rowSchema: z.object({
    trip_id: z.string(),
    arrival_time: timeSchema.optional(),
    departure_time: timeSchema.optional(),
    stop_id: z.string(),
    stop_sequence: z.coerce.number().int().nonnegative(),
    pickup_type: z.string().optional(),
    drop_off_type: z.string().optional(),
  }),
};

/** Times are seconds after the start of the service day. */
interface StopTime {
  stop: PlatformStop;
  sequence: number;
  arrivalSeconds: number;
  departureSeconds: number;
}

export interface RailTrip {
  tripId: string;
  serviceId: string;
  blockId: string | null;
  lineId: string;
  direction: Direction;
  /** In the order of the file, which GTFS does not require to be that of `sequence`. */
  stopTimes: StopTime[];
}

/** Reads the rail trips that riders can use: those with at least two stops. */
export async function readRailTrips(
  archive: GtfsArchive,
  linesByRouteId: LinesByRouteId,
  platformStops: Map<string, PlatformStop>
): Promise<RailTrip[]> {
  const tripsById = new Map<string, RailTrip>();
  await streamRows(archive, TRIPS_TABLE, row => {
    const line = linesByRouteId.get(row.route_id);
    if (line === undefined) throw new GtfsError(`route_id ${row.route_id} is not in routes.txt`);
    if (line === null) return;
    if (tripsById.has(row.trip_id)) throw new GtfsError(`trip_id ${row.trip_id} is repeated`);
    if (row.direction_id === undefined) throw new GtfsError('a rail trip needs direction_id');
    tripsById.set(row.trip_id, {
      tripId: row.trip_id,
      serviceId: row.service_id,
      blockId: row.train_id ?? null,
      lineId: line.id,
      direction: getDirection(row.direction_id),
      stopTimes: [],
    });
  });

  await streamRows(archive, STOP_TIMES_TABLE, row => {
    const trip = tripsById.get(row.trip_id);
    if (!trip || (row.pickup_type === NOT_AVAILABLE && row.drop_off_type === NOT_AVAILABLE)) return;
    const stop = platformStops.get(row.stop_id);
    if (!stop) throw new GtfsError(`stop_id ${row.stop_id} is not a platform in stops.txt`);
    if (!row.arrival_time || !row.departure_time)
      throw new GtfsError('a rail stop needs arrival_time and departure_time');
    trip.stopTimes.push({
      stop,
      sequence: row.stop_sequence,
      arrivalSeconds: parseSeconds(row.arrival_time),
      departureSeconds: parseSeconds(row.departure_time),
    });
  });

  const trips = [...tripsById.values()].filter(trip => trip.stopTimes.length >= 2);
  if (trips.length === 0) throw new GtfsError('GTFS feed has no rail trips');
  return trips;
}

function parseSeconds(time: string): number {
  return Number(time.slice(0, -6)) * 3600 + Number(time.slice(-5, -3)) * 60 + Number(time.slice(-2));
}
