import { getElement } from '@pylon/core';
import { findPath, type TrackLayout, type TrackSegment } from './track-layout';
import type { TrackedTrain } from './tracking-state';

type Position = Pick<TrackedTrain, 'direction' | 'stationIds' | 'circuitIndex'>;

/** Consecutive circuits of one segment. `endIndex` is exclusive. */
export interface CircuitRange {
  segment: TrackSegment;
  startIndex: number;
  endIndex: number;
}

export function listPathSegments(layout: TrackLayout, stationIds: string[]): TrackSegment[] {
  return stationIds
    .map((stationId, index) =>
      layout.segmentsByFromStationId.get(stationId)?.find(segment => segment.toStationId === stationIds[index + 1])
    )
    .filter(segment => segment !== undefined);
}

/** Finds the circuits that a train clears between two positions. Undefined unless `end` is at or ahead of `start`. */
export function findRangesBetween(layout: TrackLayout, start: Position, end: Position): CircuitRange[] | undefined {
  if (start.direction !== end.direction) return undefined;
  const endStationId = getElement(end.stationIds, 0);
  const path = findPath(layout.graphs[start.direction], getElement(start.stationIds, 0), endStationId);
  if (!path) return undefined;

  const passedStationIds = path.slice(0, -1);
  if (passedStationIds.length === 0 && end.circuitIndex < start.circuitIndex) return undefined;
  return listPathSegments(layout, [...passedStationIds, ...end.stationIds.slice(0, 2)])
    .map((segment, index) => ({
      segment,
      startIndex: index === 0 ? start.circuitIndex : 0,
      endIndex: segment.fromStationId === endStationId ? end.circuitIndex : segment.circuitIds.length,
    }))
    .filter(range => range.endIndex > range.startIndex);
}

/** Counts the circuits from `start` to `end`: negative if `end` is behind, and infinite if it is on other track. */
export function countCircuitsMoved(layout: TrackLayout, start: Position, end: Position): number {
  const forwardRanges = findRangesBetween(layout, start, end);
  if (forwardRanges) return countCircuits(forwardRanges);
  const backwardRanges = findRangesBetween(layout, end, start);
  return backwardRanges ? -countCircuits(backwardRanges) : Infinity;
}

function countCircuits(ranges: CircuitRange[]): number {
  return ranges.reduce((count, range) => count + range.endIndex - range.startIndex, 0);
}
