import { directionSchema } from '@pylon/core';
import * as z from 'zod';

const trackedTrainSchema = z.object({
  /** Our id of the train's current run in one direction. */
  trainId: z.string(),
  operatorTrainId: z.string(),
  trainNumber: z.string(),
  /** 0 when it has never been reported. */
  carCount: z.number(),
  isRushHourPlus: z.boolean(),
  isInService: z.boolean(),
  /** Whether the train has carried passengers on this run. It stays true after an offload. */
  hasBeenInService: z.boolean(),
  lineId: z.string(),
  direction: directionSchema,
  /** From the station that the train stands at or last departed, to the end of its run. */
  stationIds: z.array(z.string()).min(1),
  /** The station before `stationIds[0]`, or null if the train has not been seen there on this run. */
  previousStationId: z.string().nullable(),
  /** When the train reached `stationIds[0]`, or null if the run began there or that was not observed. */
  stationArrivalTime: z.number().nullable(),
  /** See `TrackPosition`. */
  circuitIndex: z.number(),
  isOnOppositeTrack: z.boolean(),
  circuitEntryTime: z.number(),
  observationTime: z.number(),
});
export type TrackedTrain = z.infer<typeof trackedTrainSchema>;

/** One train's time over a segment, from its arrival at one platform to its arrival at the next. */
const traversalSchema = z.object({
  segmentId: z.string(),
  trainId: z.string(),
  seconds: z.number(),
  endTime: z.number(),
});
export type Traversal = z.infer<typeof traversalSchema>;

export const trackingStateSchema = z.object({
  observationTime: z.number().nullable(),
  /** A hash of the last observation's rows, which reveals a feed that has stopped changing. */
  reportsHash: z.string(),
  trains: z.array(trackedTrainSchema),
  /** Oldest first. */
  traversals: z.array(traversalSchema),
});
export type TrackingState = z.infer<typeof trackingStateSchema>;

export const EMPTY_TRACKING_STATE: TrackingState = {
  observationTime: null,
  reportsHash: '',
  trains: [],
  traversals: [],
};
