import { getElement, groupBy, type Line } from '@pylon/core';
import { listBranches } from './branches';
import type { ServicePlan } from './trip-patterns';

export type LineIdentity = Omit<Line, 'stationOrder'>;

interface SegmentSample {
  segmentKey: string;
  minutes: number;
  tripCount: number;
}

/** Gives each line its branches. A line without trips is left out. */
export function buildLines(identities: LineIdentity[], plan: ServicePlan): Line[] {
  const branches = listBranches(plan);
  const samplesBySegmentKey = groupBy(listSegmentSamples(plan), sample => sample.segmentKey);
  return identities
    .map(identity => ({
      ...identity,
      stationOrder: branches
        .filter(branch => branch.lineId === identity.id)
        .sort((first, second) => first.direction - second.direction)
        .map(({ direction, stationIds }) => ({
          direction,
          stationIds,
          segmentMinutes: listSegmentKeys(stationIds).map(key => getMedianMinutes(samplesBySegmentKey.get(key) ?? [])),
        })),
    }))
    .filter(line => line.stationOrder.length > 0);
}

/** The key has no line, so lines that share track get the same minutes and none is planned as faster. */
function listSegmentKeys(stationIds: string[]): string[] {
  return stationIds.slice(1).map((toId, fromIndex) => `${getElement(stationIds, fromIndex)} ${toId}`);
}

/** A segment lasts from one departure to the next, so that the sum along a route includes dwell. */
function listSegmentSamples({ patterns, trips }: ServicePlan): SegmentSample[] {
  return [...groupBy(trips, trip => trip.patternIndex)].flatMap(([patternIndex, patternTrips]) => {
    const { stationIds, departureOffsets } = getElement(patterns, patternIndex);
    return listSegmentKeys(stationIds).map((segmentKey, index) => ({
      segmentKey,
      minutes: (getElement(departureOffsets, index + 1) - getElement(departureOffsets, index)) / 60,
      tripCount: patternTrips.length,
    }));
  });
}

function getMedianMinutes(samples: SegmentSample[]): number {
  const sortedSamples = samples.toSorted((first, second) => first.minutes - second.minutes);
  let remainingTripCount = samples.reduce((total, sample) => total + sample.tripCount, 0) / 2;
  for (const { minutes, tripCount } of sortedSamples) {
    remainingTripCount -= tripCount;
    if (remainingTripCount <= 0) return minutes;
  }
  throw new RangeError('samples is empty');
}
