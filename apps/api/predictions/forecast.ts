import type { Direction, LiveTrain, SegmentPerformance, StopTime } from '@pylon/core';

/** A run that has not begun, with the server's best times in place of the timetable's. */
export interface PendingRun {
  /** Null for a train that is expected to turn back outside the timetable. */
  scheduledTripId: string | null;
  /** WMATA's `TrainId` of the train that is expected to make the run. */
  operatorTrainId: string | null;
  lineId: string;
  direction: Direction;
  isRushHourPlus: boolean;
  /** Every stop of the run. At the first station, the time is the departure. */
  stopTimes: StopTime[];
}

/** Everything that one poll yields. It is plain JSON, so that PostgreSQL can pass it to the other replicas. */
export interface Forecast {
  /** The fetch time of the last positions response that was an observation, or null before the first. */
  observationTime: number | null;
  trains: LiveTrain[];
  /** WMATA's `TrainId` by `LiveTrain.trainId`. */
  operatorTrainIds: Record<string, string>;
  pendingRuns: PendingRun[];
  /** Trips whose timetable times no longer apply, because they are cancelled, pending, running or finished. */
  supersededTripIds: string[];
  segments: SegmentPerformance[];
}

export const EMPTY_FORECAST: Forecast = {
  observationTime: null,
  trains: [],
  operatorTrainIds: {},
  pendingRuns: [],
  supersededTripIds: [],
  segments: [],
};
