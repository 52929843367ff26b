import { directionSchema, isStale, segmentPerformanceSchema, stopTimeSchema, trainPositionSchema } from '@pylon/core';
import * as z from 'zod';

const liveTrainSchema = trainPositionSchema.omit({ observedAt: true }).extend({
  observationTime: z.number(),
  stopTimes: z.array(stopTimeSchema),
  scheduledTripId: z.string().nullable(),
});

/** A run that has not begun, with the server's best times in place of the timetable's. */
const pendingRunSchema = z.object({
  scheduledTripId: z.string(),
  /** WMATA's `TrainId` of the train that is expected to make the run. */
  operatorTrainId: z.string().nullable(),
  lineId: z.string(),
  direction: directionSchema,
  isRushHourPlus: z.boolean(),
  /** Every stop of the run. At the first station, the time is the departure. */
  stopTimes: z.array(stopTimeSchema),
});
export type PendingRun = z.infer<typeof pendingRunSchema>;

/** Everything that one poll yields. It is plain JSON, so that PostgreSQL can pass it to the other replicas. */
export const forecastSchema = z.object({
  /** The fetch time of the last positions response that was an observation, or null before the first. */
  observationTime: z.number().nullable(),
  trains: z.array(liveTrainSchema),
  /** WMATA's `TrainId` by `LiveTrain.trainId`. */
  operatorTrainIds: z.record(z.string(), z.string()),
  pendingRuns: z.array(pendingRunSchema),
  /** Trips whose timetable times no longer apply, because they are cancelled, pending, running or finished. */
  supersededTripIds: z.array(z.string()),
  segments: z.array(segmentPerformanceSchema),
});
export type Forecast = z.infer<typeof forecastSchema>;

export const EMPTY_FORECAST: Forecast = {
  observationTime: null,
  trains: [],
  operatorTrainIds: {},
  pendingRuns: [],
  supersededTripIds: [],
  segments: [],
};

export function isForecastLive({ observationTime }: Forecast, time: number): boolean {
  return observationTime !== null && !isStale(observationTime, time);
}
