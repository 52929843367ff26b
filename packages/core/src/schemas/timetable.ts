import * as z from 'zod';
import { directionSchema, idSchema, isoTimeSchema } from './primitives';

/** A stop sequence with its timing, shared by many trips. Offsets are seconds after the first departure. */
const tripPatternSchema = z.object({
  lineId: idSchema,
  direction: directionSchema,
  stationIds: z.array(z.string()),
  arrivalOffsets: z.array(z.number()),
  departureOffsets: z.array(z.number()),
});
export type TripPattern = z.infer<typeof tripPatternSchema>;

/** The trips of one service that follow one pattern, as parallel arrays in order of departure. */
const tripGroupSchema = z.object({
  patternIndex: z.number().int().nonnegative(),
  isRushHourPlus: z.boolean(),
  /** First departure of each trip, in seconds after the service day's `startsAt`. May exceed 24 hours. */
  startSeconds: z.array(z.number()),
  /** WMATA's `scheduled_trip_id`, which is stable across GTFS versions. */
  tripIds: z.array(z.string()),
});
export type TripGroup = z.infer<typeof tripGroupSchema>;

const serviceSchema = z.object({ id: idSchema, tripGroups: z.array(tripGroupSchema) });

const serviceDaySchema = z.object({
  date: z.iso.date(),
  /** The instant from which GTFS counts this day's times: noon minus 12 hours. */
  startsAt: isoTimeSchema,
  serviceIds: z.array(idSchema),
});

/** The walk between two platforms of one station. A platform is a station code and a direction. */
const platformTransferSchema = z.object({
  fromStationId: idSchema,
  fromDirection: directionSchema,
  toStationId: idSchema,
  toDirection: directionSchema,
  /** Shortest path without stairs or escalators. */
  stepFreeSeconds: z.number().nonnegative(),
});
export type PlatformTransfer = z.infer<typeof platformTransferSchema>;

/** The compact timetable that the phone caches. Reading it needs no time-zone arithmetic. */
export const timetableSchema = z.object({
  patterns: z.array(tripPatternSchema),
  services: z.array(serviceSchema),
  /** Consecutive days in ascending order. */
  serviceDays: z.array(serviceDaySchema),
  transfers: z.array(platformTransferSchema),
});
export type Timetable = z.infer<typeof timetableSchema>;
