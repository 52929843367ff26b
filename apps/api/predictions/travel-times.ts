import { getElement, listSegmentMinutes, type Line } from '@pylon/core';
import type { CircuitRange } from '../tracking/movement';
import { getSegmentId, type TrackLayout, type TrackSegment } from '../tracking/track-layout';
import type { Calibration } from './calibration';
import { clampValue, getSum } from './statistics';

const DEFAULT_SEGMENT_SECONDS = 120;
const DEFAULT_PLATFORM_SECONDS = 45;
const MIN_CIRCUIT_SECONDS = 0.1;

/** A larger error counts as this much, so that the times settle near the median and an incident barely moves them. */
const MAX_ERROR_SECONDS = 10;

/** The typical time that a train spends on each circuit. A platform circuit's time includes the dwell. */
export interface TravelTimes {
  getRangeSeconds(range: CircuitRange): number;
  getSegmentSeconds(segment: TrackSegment): number;
  /** Moves the total of `ranges` toward `observedSeconds` by the fraction `learningRate` of the error. */
  learnMovement(ranges: CircuitRange[], observedSeconds: number, learningRate: number): void;
  exportCalibration(): Calibration;
}

export function createTravelTimes(layout: TrackLayout, lines: Line[], calibration: Calibration): TravelTimes {
  const scheduledSecondsBySegmentId = indexScheduledSeconds(lines);
  const circuitSecondsBySegment = new Map<TrackSegment, number[]>();

  function getCircuitSeconds(segment: TrackSegment): number[] {
    let circuitSeconds = circuitSecondsBySegment.get(segment);
    if (!circuitSeconds) {
      const calibratedSeconds = calibration[getCalibrationKey(segment)];
      circuitSeconds =
        calibratedSeconds?.length === segment.circuitIds.length
          ? [...calibratedSeconds]
          : divideAmongCircuits(segment, scheduledSecondsBySegmentId.get(segment.id) || DEFAULT_SEGMENT_SECONDS);
      circuitSecondsBySegment.set(segment, circuitSeconds);
    }
    return circuitSeconds;
  }

  function getRangeSeconds({ segment, startIndex, endIndex }: CircuitRange): number {
    return getSum(getCircuitSeconds(segment).slice(startIndex, endIndex));
  }

  return {
    getRangeSeconds,
    getSegmentSeconds: segment => getSum(getCircuitSeconds(segment)),

    learnMovement(ranges, observedSeconds, learningRate) {
      const typicalSeconds = getSum(ranges.map(getRangeSeconds));
      const errorSeconds = clampValue(observedSeconds - typicalSeconds, -MAX_ERROR_SECONDS, MAX_ERROR_SECONDS);
      const scale = 1 + (learningRate * errorSeconds) / typicalSeconds;
      for (const { segment, startIndex, endIndex } of ranges) {
        const circuitSeconds = getCircuitSeconds(segment);
        for (let index = startIndex; index < endIndex; index += 1) {
          circuitSeconds[index] = Math.max(MIN_CIRCUIT_SECONDS, getElement(circuitSeconds, index) * scale);
        }
      }
    },

    exportCalibration: () =>
      Object.fromEntries(
        [...layout.segmentsById.values()].map(segment => [
          getCalibrationKey(segment),
          getCircuitSeconds(segment).map(seconds => Number(seconds.toFixed(1))),
        ])
      ),
  };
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
