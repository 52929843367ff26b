import type { Direction } from '@pylon/core';
import * as z from 'zod';
import { readRows, streamRows, type GtfsArchive } from './gtfs-archive';
import { GtfsError } from './gtfs-error';
import type { LineIdentity } from './lines';
import type { PlatformStop } from './stops';
import { findRouteLineId, getDirection, LINE_IDS } from './wmata-ids';

const ROUTE_TYPE_METRO = 1;

/** The `pickup_type` and `drop_off_type` of a stop at which riders cannot board or alight. */
const NOT_AVAILABLE = '1';

const ROUTES_TABLE = {
  fileName: 'routes.txt',
  isRequired: true,
  rowSchema: z.object({
    route_id: z.string(),
    route_type: z.coerce.number(),
    route_color: z
      .string()
      .regex(/^[\da-f]{6}$/i)
      .default('FFFFFF'),
  }),
};

const TRIPS_TABLE = {
  fileName: 'trips.txt',
  isRequired: true,
  rowSchema: z.object({
    route_id: z.string(),
    service_id: z.string(),
    trip_id: z.string(),
    direction_id: z.coerce.number().pipe(z.literal([0, 1])),
    train_id: z.string().optional(),
  }),
};

const timeSchema = z.string().regex(/^\d{1,2}:[0-5]\d:[0-5]\d$/, 'expected HH:MM:SS');

const STOP_TIMES_TABLE = {
  fileName: 'stop_times.txt',
  isRequired: true,
  rowSchema: z.object({
    trip_id: z.string(),
    arrival_time: timeSchema,
    departure_time: timeSchema,
    stop_id: z.string(),
    stop_sequence: z.coerce.number(),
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

/** Reads the rail routes. Replacement buses call at rail platforms too, so only `route_type` tells them apart. */
export async function readLineIdentities(archive: GtfsArchive): Promise<LineIdentity[]> {
  const routes = await readRows(archive, ROUTES_TABLE);
  return routes
    .filter(route => route.route_type === ROUTE_TYPE_METRO)
    .flatMap(({ route_id: routeId, route_color: color }) => {
      const id = findRouteLineId(routeId);
      // The name comes from `route_id` because WMATA restyles the name columns between feed versions.
      const name = routeId.charAt(0).toUpperCase() + routeId.slice(1).toLowerCase();
      return id ? [{ id, name, color: `#${color.toUpperCase()}` }] : [];
    })
    .sort((first, second) => LINE_IDS.indexOf(first.id) - LINE_IDS.indexOf(second.id));
}

/** Reads the trips of `lines` that riders can use: those with at least two stops. */
export async function readRailTrips(
  archive: GtfsArchive,
  lines: LineIdentity[],
  platformStops: Map<string, PlatformStop>
): Promise<RailTrip[]> {
  const tripsById = new Map<string, RailTrip>();
  await streamRows(archive, TRIPS_TABLE, row => {
    const lineId = findRouteLineId(row.route_id);
    if (!lineId || !lines.some(line => line.id === lineId)) return;
    tripsById.set(row.trip_id, {
      tripId: row.trip_id,
      serviceId: row.service_id,
      blockId: row.train_id ?? null,
      lineId,
      direction: getDirection(row.direction_id),
      stopTimes: [],
    });
  });

  await streamRows(archive, STOP_TIMES_TABLE, row => {
    const trip = tripsById.get(row.trip_id);
    if (!trip || (row.pickup_type === NOT_AVAILABLE && row.drop_off_type === NOT_AVAILABLE)) return;
    const stop = platformStops.get(row.stop_id);
    if (!stop) throw new GtfsError(`stop_id ${row.stop_id} is not a platform in stops.txt`);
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
