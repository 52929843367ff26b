import {
  formatIsoTime,
  getDelayBand,
  serializeLiveTrain,
  type Prediction,
  type SegmentPerformance,
  type TrainPosition,
  type Trip,
} from '@pylon/core';
import { buildLiveTrain, buildTrip, TEST_TIME } from '@pylon/core/test/builders';

// The response builders set the API's required fields only.

/** By default, a live Red Line train toward Glenmont that reaches Metro Center in 4 minutes. */
export function buildPrediction(overrides: Partial<Prediction> = {}): Prediction {
  return {
    trainId: 'T1',
    stationId: 'A01',
    lineId: 'RD',
    endStationId: 'B11',
    minutes: 4,
    kind: 'live',
    isDirect: true,
    isRushHourPlus: false,
    cars: 8,
    ...overrides,
  };
}

export function buildScheduledPrediction(overrides: Partial<Prediction> = {}): Prediction {
  return buildPrediction({ kind: 'scheduled', trainId: null, cars: null, ...overrides });
}

/** By default, a Red Line train toward Glenmont that is 1 minute from Metro Center. */
export function buildTrainPosition(overrides: Partial<TrainPosition> = {}): TrainPosition {
  return { ...serializeLiveTrain(buildLiveTrain()), stopTimes: undefined, scheduledTripId: undefined, ...overrides };
}

/** By default, the Red Line from Metro Center to Gallery Place at its typical time. */
export function buildSegment(overrides: Partial<SegmentPerformance> = {}): SegmentPerformance {
  const { typicalSeconds = 120, currentSeconds = typicalSeconds } = overrides;
  const ratio = currentSeconds / typicalSeconds;
  return {
    lineId: 'RD',
    direction: 1,
    fromStationId: 'A01',
    toStationId: 'B01',
    typicalSeconds,
    currentSeconds,
    ratio,
    band: getDelayBand(ratio),
    updatedAt: formatIsoTime(TEST_TIME),
    ...overrides,
  };
}

/** Builds a favorite from leg descriptions such as ['OR K08 C01', 'RD A01 B03']. */
export function buildFavorite(name: string, legDescriptions: string[], overrides: Partial<Trip> = {}): Trip {
  return buildTrip(legDescriptions, { name, isFavorite: true, ...overrides });
}
