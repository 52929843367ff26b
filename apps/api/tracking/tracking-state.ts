import { directionSchema } from '@pylon/core';
import * as z from 'zod';

/** One run of a passenger train in one direction. */
const trackedTrainSchema = z.object({
  trainId: z.string(),
  operatorTrainId: z.string(),
  trainNumber: z.string(),
  /** 0 when it has never been reported. */
  carCount: z.number(),
  isRushHourPlus: z.boolean(),
  /** When the train last reported carrying passengers, or null once it is offloaded. */
  inServiceTime: z.number().nullable(),
  lineId: z.string(),
  direction: directionSchema,
  scheduledTripId: z.string().nullable(),
  /** The station at which the train turned back to begin this run, or null if that was not observed. */
  originStationId: z.string().nullable(),
  /** When the train finished its previous run, or null if that was not observed. */
  layoverStartTime: z.number().nullable(),
  runStartTime: z.number(),
  /** The station before `stationIds[0]`, or null until the train has reached a second station. */
  previousStationId: z.string().nullable(),
  /** From the station that the train stands at or last departed, to the end of its run. */
  stationIds: z.array(z.string()).min(1),
  /** When the train reached `stationIds[0]`, or null if it has not been timed from there. */
  stationArrivalTime: z.number().nullable(),
  /** See `TrackPosition`. */
  circuitIndex: z.number(),
  isOnOppositeTrack: z.boolean(),
  circuitEntryTime: z.number(),
  /** How long the train is known to have stayed on the circuit. */
  secondsOnCircuit: z.number(),
  observationTime: z.number(),
  /** A moving average of the seconds per segment by which the train is slower than the others. */
  paceSeconds: z.number(),
});
export type TrackedTrain = z.infer<typeof trackedTrainSchema>;

/** One train's time over a segment, from its arrival at one platform to its arrival at the next. */
const traversalSchema = z.object({ seconds: z.number(), endTime: z.number() });

export const trackingStateSchema = z.object({
  observationTime: z.number().nullable(),
  /** A hash of the last observation's rows, which reveals a feed that has stopped changing. */
  reportsHash: z.string(),
  trains: z.array(trackedTrainSchema),
  /** The last few traversals of each segment, oldest first. */
  traversalsBySegmentId: z.record(z.string(), z.array(traversalSchema)),
});
export type TrackingState = z.infer<typeof trackingStateSchema>;

export const EMPTY_TRACKING_STATE: TrackingState = {
  observationTime: null,
  reportsHash: '',
  trains: [],
  traversalsBySegmentId: {},
};
