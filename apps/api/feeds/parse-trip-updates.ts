import { SECOND_MS } from '@pylon/core';
import gtfsRealtime, { type transit_realtime } from 'gtfs-realtime-bindings';
import * as z from 'zod';
import {
  findPlatformStationId,
  findRouteLineId,
  getDirection,
  getScheduledTripId,
  NON_REVENUE_ROUTE_ID,
} from '../gtfs/wmata-ids';
import { parseRows, type ParsedRows } from './feed-rows';
import type { StopTimeUpdate, TripUpdate } from './operator-feed';

const { FeedMessage, TripUpdate: TripUpdateMessage } = gtfsRealtime.transit_realtime;

/** WMATA regenerates the feed at least every 30 s, so an older message means that the feed has stopped. */
const MAX_MESSAGE_AGE_SECONDS = 300;

/** A real vehicle id is a `TrainId`. A trip with no train yet has a placeholder such as `A1553100`. */
const TRAIN_ID_PATTERN = /^\d+$/;

// Enum values of gtfs-realtime.proto. The bindings that run on Node.js 20 predate DELETED.
const TRIP_RELATIONSHIP = { ADDED: 1, CANCELED: 3, DUPLICATED: 6, DELETED: 7 };
const STOP_RELATIONSHIP = { SKIPPED: 1, NO_DATA: 2 };

const stopTimeEventSchema = z.object({ time: z.int().nonnegative().optional() }).optional();

const stopTimeUpdateSchema = z.object({
  stopId: z.string().transform(findPlatformStationId).pipe(z.string()),
  arrival: stopTimeEventSchema,
  departure: stopTimeEventSchema,
  scheduleRelationship: z.int().optional(),
});

// The reference lets a feed omit `route_id` and `stop_id`, and give a `delay` for a `time`. WMATA's does not.
const tripUpdateSchema = z
  .object({
    trip: z.object({
      tripId: z.string().min(1),
      routeId: z.string().transform(findRouteLineId).pipe(z.string()),
      directionId: z.literal([0, 1]).optional(),
      startTime: z.string().default(''),
      scheduleRelationship: z.int().default(0),
    }),
    tripProperties: z.object({ startTime: z.string().optional() }).optional(),
    vehicle: z.object({ id: z.string().default('') }).default({ id: '' }),
    stopTimeUpdate: z.array(stopTimeUpdateSchema).default([]),
  })
  .transform(({ trip, tripProperties, vehicle, stopTimeUpdate }): TripUpdate => {
    // An extra train borrows the `trip_id` of a timetable trip, which still runs and must not be mistaken for it.
    const isExtra = [TRIP_RELATIONSHIP.ADDED, TRIP_RELATIONSHIP.DUPLICATED].includes(trip.scheduleRelationship);
    const idSuffix = isExtra ? `+${tripProperties?.startTime ?? trip.startTime}` : '';
    return {
      tripId: trip.tripId + idSuffix,
      scheduledTripId: getScheduledTripId(trip.tripId) + idSuffix,
      lineId: trip.routeId,
      direction: trip.directionId === undefined ? null : getDirection(trip.directionId),
      operatorTrainId: TRAIN_ID_PATTERN.test(vehicle.id) ? vehicle.id : null,
      isCancelled: [TRIP_RELATIONSHIP.CANCELED, TRIP_RELATIONSHIP.DELETED].includes(trip.scheduleRelationship),
      stopTimeUpdates: stopTimeUpdate.map(buildStopTimeUpdate),
    };
  });

/** Parses a GTFS-Realtime message into one update per revenue trip. Throws if it was stale at `fetchTime`. */
export function parseTripUpdates(body: Buffer, fetchTime: number): ParsedRows<TripUpdate> {
  const { header, entity } = decodeMessage(body);
  // An absent `timestamp` reads as 0.
  const timestamp = Number(header.timestamp);
  const ageSeconds = timestamp && Math.round(fetchTime / SECOND_MS - timestamp);
  if (ageSeconds > MAX_MESSAGE_AGE_SECONDS) throw new Error(`Trip updates were generated ${ageSeconds} s ago`);

  const { rows, droppedRowCount } = parseRows(listRevenueTrips(entity), tripUpdateSchema);
  return { rows: removeRepeatedTrips(rows), droppedRowCount };
}

function decodeMessage(body: Buffer): transit_realtime.FeedMessage {
  try {
    return FeedMessage.decode(body);
  } catch (cause) {
    throw new Error(`Trip updates response of ${body.length} bytes is not valid GTFS-Realtime`, { cause });
  }
}

/** Returns plain objects, because a decoded message reads an absent field as 0 and a time as a `Long`. */
function listRevenueTrips(entities: transit_realtime.IFeedEntity[]): unknown[] {
  return entities.flatMap(({ tripUpdate }) =>
    tripUpdate && tripUpdate.trip.routeId !== NON_REVENUE_ROUTE_ID
      ? [TripUpdateMessage.toObject(new TripUpdateMessage(tripUpdate), { longs: Number })]
      : []
  );
}

function buildStopTimeUpdate(update: z.output<typeof stopTimeUpdateSchema>, index: number): StopTimeUpdate {
  const { stopId: stationId, arrival, departure, scheduleRelationship } = update;
  const isSkipped = scheduleRelationship === STOP_RELATIONSHIP.SKIPPED;
  // WMATA writes 0 for a time that it does not know.
  const seconds = index === 0 ? departure?.time || arrival?.time : arrival?.time || departure?.time;
  const hasTime = seconds && !isSkipped && scheduleRelationship !== STOP_RELATIONSHIP.NO_DATA;
  return { stationId, time: hasTime ? seconds * SECOND_MS : null, isSkipped };
}

/** Keeps the first update of each trip that names a train, or else its last. */
function removeRepeatedTrips(updates: TripUpdate[]): TripUpdate[] {
  const updatesByTripId = new Map<string, TripUpdate>();
  for (const update of updates) {
    if (!updatesByTripId.get(update.tripId)?.operatorTrainId) updatesByTripId.set(update.tripId, update);
  }
  return [...updatesByTripId.values()];
}
