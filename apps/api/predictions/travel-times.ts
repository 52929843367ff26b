import { getElement, listSegmentMinutes, type Line } from '@pylon/core';
import type { CircuitRange } from '../tracking/movement';
import { getSegmentId, type TrackLayout, type TrackSegment } from '../tracking/track-layout';
import type { Calibration } from './calibration';
import { clampValue, getSum } from './statistics';

const DEFAULT_SEGMENT_SECONDS = 120;
export const DEFAULT_PLATFORM_SECONDS = 45;
const MIN_CIRCUIT_SECONDS = 0.1;

/** A larger error counts as this much, so that the times settle near the median and an incident barely moves them. */
const MAX_ERROR_SECONDS = 10;
const MAX_DEPARTURE_ERROR_SECONDS = 45;

/** The typical time that a train spends on each circuit. A platform circuit's time includes the dwell. */
export interface TravelTimes {
  getRangeSeconds(range: CircuitRange): number;
  getSegmentSeconds(segment: TrackSegment): number;
  getCircuitSeconds(segment: TrackSegment, circuitIndex: number): number;
  getDepartureDelaySeconds(segment: TrackSegment): number;
  /** Moves the total of `ranges` toward `observedSeconds` by the fraction `learningRate` of the error. */
  learnMovement(ranges: CircuitRange[], observedSeconds: number, learningRate: number): void;
  learnDepartureDelay(segment: TrackSegment, observedSeconds: number, learningRate: number): void;
  exportCalibration(): Calibration;
}

export function createTravelTimes(layout: TrackLayout, lines: Line[], calibration: Calibration): TravelTimes {
  const scheduledSecondsBySegmentId = indexScheduledSeconds(lines);
  const departureDelaySeconds = { ...calibration.departureDelaySeconds };
  const circuitSecondsBySegment = new Map<TrackSegment, number[]>();

  function listCircuitSeconds(segment: TrackSegment): number[] {
    let circuitSeconds = circuitSecondsBySegment.get(segment);
    if (!circuitSeconds) {
      const calibratedSeconds = calibration.circuitSeconds[getCalibrationKey(segment)];
      circuitSeconds =
        calibratedSeconds?.length === segment.circuitIds.length
          ? [...calibratedSeconds]
          : divideAmongCircuits(segment, scheduledSecondsBySegmentId.get(segment.id) || DEFAULT_SEGMENT_SECONDS);
      circuitSecondsBySegment.set(segment, circuitSeconds);
    }
    return circuitSeconds;
  }

  function getRangeSeconds({ segment, startIndex, endIndex }: CircuitRange): number {
    return getSum(listCircuitSeconds(segment).slice(startIndex, endIndex));
  }

  function getDepartureDelaySeconds(segment: TrackSegment): number {
    return departureDelaySeconds[getCalibrationKey(segment)] ?? 0;
  }

  return {
    getRangeSeconds,
    getDepartureDelaySeconds,
    getCircuitSeconds: (segment, circuitIndex) => getElement(listCircuitSeconds(segment), circuitIndex),
    getSegmentSeconds: segment => getSum(listCircuitSeconds(segment)),

    learnMovement(ranges, observedSeconds, learningRate) {
      const typicalSeconds = getSum(ranges.map(getRangeSeconds));
      const errorSeconds = clampValue(observedSeconds - typicalSeconds, -MAX_ERROR_SECONDS, MAX_ERROR_SECONDS);
      const scale = 1 + (learningRate * errorSeconds) / typicalSeconds;
      for (const { segment, startIndex, endIndex } of ranges) {
        const circuitSeconds = listCircuitSeconds(segment);
        for (let index = startIndex; index < endIndex; index += 1) {
          circuitSeconds[index] = Math.max(MIN_CIRCUIT_SECONDS, getElement(circuitSeconds, index) * scale);
        }
      }
    },

    learnDepartureDelay(segment, observedSeconds, learningRate) {
      const typicalSeconds = getDepartureDelaySeconds(segment);
      const errorSeconds = clampValue(
        observedSeconds - typicalSeconds,
        -MAX_DEPARTURE_ERROR_SECONDS,
        MAX_DEPARTURE_ERROR_SECONDS
      );
      departureDelaySeconds[getCalibrationKey(segment)] = roundToTenth(typicalSeconds + learningRate * errorSeconds);
    },

    exportCalibration: () => ({
      circuitSeconds: Object.fromEntries(
        layout.segments.map(segment => [getCalibrationKey(segment), listCircuitSeconds(segment).map(roundToTenth)])
      ),
      departureDelaySeconds: { ...departureDelaySeconds },
    }),
  };
}

function roundToTenth(seconds: number): number {
  return Math.round(seconds * 10) / 10;
}

function getCalibrationKey({ circuitIds }: TrackSegment): string {
  return `${getElement(circuitIds, 0)}-${getElement(circuitIds, -1)}`;
}

function indexScheduledSeconds(lines: Line[]): Map<string, number> {
  return new Map(
    lines
      .flatMap(line => line.stationOrder)
      .flatMap(order =>
        listSegmentMinutes(order).map((minutes, index) => [
          getSegmentId(getElement(order.stationIds, index), getElement(order.stationIds, index + 1)),
          minutes * 60,
        ])
      )
  );
}

function divideAmongCircuits({ circuitIds }: TrackSegment, segmentSeconds: number): number[] {
  const platformSeconds = Math.min(DEFAULT_PLATFORM_SECONDS, segmentSeconds / 2);
  const runningSeconds = (segmentSeconds - platformSeconds) / (circuitIds.length - 1);
  return circuitIds.map((_circuitId, index) => (index === 0 ? platformSeconds : runningSeconds));
}
