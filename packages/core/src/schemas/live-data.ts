import * as z from 'zod';
import { directionSchema, idSchema, isoTimeSchema } from './primitives';

export const trainPositionSchema = z.object({
  /** Identifies one run in one direction. A train gets a new id when it turns back. */
  trainId: idSchema,
  lineId: idSchema,
  direction: directionSchema,
  endStationId: idSchema,
  /** 0 when unknown. */
  cars: z.number().int().nonnegative(),
  isRushHourPlus: z.boolean(),
  /** The station that the train last departed. Equals `nextStationId` until it leaves the first station of its run. */
  lastStationId: idSchema,
  /** The station that the train is approaching or standing at. */
  nextStationId: idSchema,
  /** 0 while the train stands at `nextStationId`, and only then. */
  secondsToNext: z.number().nonnegative(),
  observedAt: isoTimeSchema,
  /** Each stop from `nextStationId` to `endStationId`. At the first station of a run, the time is the departure. */
  stopTimes: z.array(z.object({ stationId: idSchema, arrivesAt: isoTimeSchema })).optional(),
  scheduledTripId: idSchema.nullable().optional(),
});
export type TrainPosition = z.infer<typeof trainPositionSchema>;

export const predictionSchema = z.object({
  trainId: idSchema.nullable(),
  stationId: idSchema,
  lineId: idSchema,
  /** Equals `stationId` for a train that terminates here. */
  endStationId: idSchema,
  minutes: z.number(),
  kind: z.enum(['live', 'scheduled']),
  isDirect: z.boolean(),
  isRushHourPlus: z.boolean(),
  cars: z.number().int().nullable(),
  direction: directionSchema.optional(),
  /** At the first station of a run, the time is the departure. */
  arrivesAt: isoTimeSchema.optional(),
  scheduledTripId: idSchema.nullable().optional(),
});
export type Prediction = z.infer<typeof predictionSchema>;

/** A stored `Arrival`. */
export const arrivalSchema = predictionSchema
  .omit({ minutes: true, arrivesAt: true })
  .extend({ direction: directionSchema, arrivalTime: z.number(), scheduledTripId: idSchema.nullable() });

/** A stored `StopTime`. */
export const stopTimeSchema = z.object({ stationId: idSchema, arrivalTime: z.number() });

export const segmentPerformanceSchema = z.object({
  lineId: idSchema,
  direction: directionSchema,
  fromStationId: idSchema,
  toStationId: idSchema,
  typicalSeconds: z.number().nonnegative(),
  currentSeconds: z.number().nonnegative(),
  ratio: z.number().nonnegative(),
  band: z.enum(['normal', 'slow', 'delayed', 'severe', 'nodata']),
  updatedAt: isoTimeSchema,
});
export type SegmentPerformance = z.infer<typeof segmentPerformanceSchema>;
export type DelayBand = SegmentPerformance['band'];
