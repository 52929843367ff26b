import { getElement } from '../collections';
import { listLegStationIds } from '../network/line-path';
import type { Network } from '../network/network';
import type { SegmentPerformance } from '../schemas/live-data';
import type { Leg } from '../schemas/trip';

/** The delayed segments of one leg, taken together. */
export interface DelayAhead {
  leg: Leg;
  /** Where the first delayed segment begins. */
  fromStationId: string;
  /** Where the last delayed segment ends. */
  toStationId: string;
  /** Whole minutes above the typical time, at least 1. */
  extraMinutes: number;
  /** The worst band among the segments. */
  band: 'delayed' | 'severe';
}

/** Lists the delay on each of `legs` that has one. `segments` are those of each leg's line and direction. */
export function listDelaysAhead(network: Network, legs: Leg[], segments: SegmentPerformance[]): DelayAhead[] {
  const delayedSegments = segments.filter(({ band }) => band === 'delayed' || band === 'severe');
  return legs.flatMap(leg => {
    const legSegments = listLegSegments(network, leg, delayedSegments);
    return legSegments.length > 0 ? [summarizeDelay(leg, legSegments)] : [];
  });
}

function listLegSegments(network: Network, leg: Leg, segments: SegmentPerformance[]): SegmentPerformance[] {
  return listLegStationIds(network, leg).flatMap(
    (stationId, index, stationIds) =>
      segments.find(segment => segment.fromStationId === stationId && segment.toStationId === stationIds[index + 1]) ??
      []
  );
}

function summarizeDelay(leg: Leg, segments: SegmentPerformance[]): DelayAhead {
  const extraSeconds = segments.reduce((sum, segment) => sum + segment.currentSeconds - segment.typicalSeconds, 0);
  return {
    leg,
    fromStationId: getElement(segments, 0).fromStationId,
    toStationId: getElement(segments, -1).toStationId,
    extraMinutes: Math.max(1, Math.round(extraSeconds / 60)),
    band: segments.some(segment => segment.band === 'severe') ? 'severe' : 'delayed',
  };
}
