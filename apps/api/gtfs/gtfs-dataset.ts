import type { Line, PlatformTransfer, Station, TripPattern } from '@pylon/core';

export interface GtfsTrip {
  /** GTFS `trip_id`, whose suffix changes between feed versions. */
  tripId: string;
  scheduledTripId: string;
  serviceId: string;
  patternIndex: number;
  /** First departure, in seconds after the start of the service day. */
  startSeconds: number;
  /** WMATA's `train_id` column, shared by the consecutive trips of one train. */
  blockId: string | null;
  isRushHourPlus: boolean;
}

/** The rail part of one GTFS feed. It is plain JSON, so that PostgreSQL can keep the last valid one. */
export interface GtfsDataset {
  /** A hash of the feed's content. */
  version: string;
  stations: Station[];
  lines: Line[];
  patterns: TripPattern[];
  trips: GtfsTrip[];
  /** Keyed by `YYYY-MM-DD`; only the dates for which the feed is valid. */
  serviceIdsByDate: Record<string, string[]>;
  transfers: PlatformTransfer[];
}
