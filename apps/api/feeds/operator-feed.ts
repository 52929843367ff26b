import type { Direction, Outage } from '@pylon/core';
import type { GtfsDataset } from '../gtfs/gtfs-dataset';

export interface FeedResponse<Row> {
  rows: Row[];
  /** Malformed rows, which `rows` omits. */
  droppedRowCount: number;
  fetchTime: number;
}

/** One row of the train positions feed, as reported and before any repair. */
export interface TrainReport {
  /** WMATA's `TrainId`: unique within one response, but reused later and sometimes changed mid-trip. */
  operatorTrainId: string;
  trainNumber: string;
  /** 0 when unknown. */
  carCount: number;
  direction: Direction;
  circuitId: number;
  destinationStationId: string | null;
  lineId: string | null;
  /** Whether the line code was `YLRP`, for which `lineId` is `YL`. */
  isRushHourPlus: boolean;
  secondsAtLocation: number;
  serviceType: 'normal' | 'special' | 'noPassengers' | 'unknown';
}

export interface StopTimeUpdate {
  stationId: string;
  /** WMATA's own prediction: the departure at a trip's first stop, otherwise the arrival. */
  time: number | null;
  isSkipped: boolean;
}

/** One revenue trip of the GTFS-Realtime trip updates feed. */
export interface TripUpdate {
  tripId: string;
  scheduledTripId: string;
  lineId: string;
  direction: Direction | null;
  /** Null for a trip that has no vehicle yet, or only a placeholder id. */
  operatorTrainId: string | null;
  isCancelled: boolean;
  /** Includes the stops already passed. */
  stopTimeUpdates: StopTimeUpdate[];
}

export interface Incident {
  id: string;
  description: string;
  incidentType: string;
  lineIds: string[];
  updateTime: number;
}

/** The circuits of one track of one line, in direction 1 and without repeats. */
export interface StandardRoute {
  lineId: string;
  trackNumber: 1 | 2;
  circuits: { circuitId: number; stationId: string | null }[];
}

/** The operator's data in the project's own types. A method rejects when its whole response is unusable. */
export interface OperatorFeed {
  fetchTrainPositions(): Promise<FeedResponse<TrainReport>>;
  fetchTripUpdates(): Promise<FeedResponse<TripUpdate>>;
  fetchIncidents(): Promise<FeedResponse<Incident>>;
  fetchOutages(): Promise<FeedResponse<Outage>>;
  fetchStandardRoutes(): Promise<FeedResponse<StandardRoute>>;
  fetchGtfs(): Promise<GtfsDataset>;
}
