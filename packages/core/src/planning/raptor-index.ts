import { getElement } from '../collections';
import { listGroupStationIds, type Network } from '../network/network';
import type { Direction } from '../schemas/primitives';
import type { ScheduleDay } from '../timetable/schedule';
import { reverseDirection } from './reverse-trip';

export interface RaptorStop {
  stationId: string;
  stationIndex: number;
  arrivalOffset: number;
  departureOffset: number;
}

export interface RaptorPattern {
  lineId: string;
  direction: Direction;
  stops: RaptorStop[];
  /** The first departure of each trip, in ascending order. */
  startSeconds: number[];
}

/** The trips of one service day, with stations numbered so that the search can keep its state in arrays. */
export interface RaptorIndex {
  /** The two codes of a two-level station share an index. Every index is less than the size of the map. */
  stationIndexesById: Map<string, number>;
  patterns: RaptorPattern[];
}

export function buildRaptorIndex(network: Network, day: ScheduleDay): RaptorIndex {
  const stationIndexesById = new Map<string, number>();

  function ensureStationIndex(stationId: string): number {
    const knownIndex = stationIndexesById.get(stationId);
    if (knownIndex !== undefined) return knownIndex;

    const newIndex = stationIndexesById.size;
    for (const id of listGroupStationIds(network, stationId)) stationIndexesById.set(id, newIndex);
    return newIndex;
  }

  const patterns = day.journeyTripGroups.map(({ pattern, startSeconds }) => ({
    lineId: pattern.lineId,
    direction: pattern.direction,
    stops: pattern.stationIds.map((stationId, index) => ({
      stationId,
      stationIndex: ensureStationIndex(stationId),
      arrivalOffset: getElement(pattern.arrivalOffsets, index),
      departureOffset: getElement(pattern.departureOffsets, index),
    })),
    startSeconds,
  }));
  return { stationIndexesById, patterns };
}

/**
 * Runs every trip of `index` backward, with negated times. The earliest arrival at the origin in the result is the
 * latest departure from it in `index`, so one search answers both "depart at" and "arrive by".
 */
export function reverseRaptorIndex(index: RaptorIndex): RaptorIndex {
  const patterns = index.patterns.map(({ lineId, direction, stops, startSeconds }) => ({
    lineId,
    direction: reverseDirection(direction),
    stops: stops.map(reverseStop).reverse(),
    startSeconds: startSeconds.map(seconds => -seconds).reverse(),
  }));
  return { ...index, patterns };
}

function reverseStop({ stationId, stationIndex, arrivalOffset, departureOffset }: RaptorStop): RaptorStop {
  return { stationId, stationIndex, arrivalOffset: -departureOffset, departureOffset: -arrivalOffset };
}
