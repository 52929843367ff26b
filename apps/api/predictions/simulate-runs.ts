import { getElement, groupBy, SECOND_MS } from '@pylon/core';
import { getPlatformId, type TrackLayout, type TrackSegment } from '../tracking/track-layout';
import { getSmoothMaximum } from './statistics';

/** The shortest time between two trains' arrivals at one platform. */
const MIN_HEADWAY_MS = 85 * SECOND_MS;
const HEADWAY_UNCERTAINTY_MS = 60 * SECOND_MS;

/** The remaining path of a train, or the whole path of a trip that has not begun. */
export interface Run {
  segments: TrackSegment[];
  /** The arrival at the first station that would bring an undelayed train to the second one at the same time. */
  startTime: number;
  /** The train's position in the first segment, or -1 before it departs. */
  circuitIndex: number;
  /** Added to the time of each segment. */
  paceSeconds: number;
}

/** A run in one of its segments. */
interface Approach {
  run: Run;
  segmentIndex: number;
  circuitIndex: number;
  startTime: number;
}

/**
 * Moves all `runs` through the network, one platform at a time, so that no train passes the one ahead of it or follows
 * it too closely. Returns each run's arrival at the end of each of its segments.
 */
export function simulateRuns(
  layout: TrackLayout,
  runs: Run[],
  getSegmentSeconds: (segment: TrackSegment) => number
): Map<Run, number[]> {
  const arrivalTimesByRun = new Map(runs.map((run): [Run, number[]] => [run, []]));
  const lastArrivalTimes = indexLastArrivalTimes(runs);
  const approachesBySegment = groupBy(
    runs.map(run => ({ run, segmentIndex: 0, circuitIndex: run.circuitIndex, startTime: run.startTime })),
    ({ run }) => run.segments[0]
  );

  for (const [platformId, segments] of layout.segmentsByEndPlatformId) {
    const arrivals = segments
      .flatMap(segment => listArrivalsInOrder(approachesBySegment.get(segment) ?? [], getSegmentSeconds(segment)))
      .sort((first, second) => first.earliestTime - second.earliestTime);

    let arrivalTime = lastArrivalTimes.get(platformId) ?? -Infinity;
    for (const { approach, earliestTime } of arrivals) {
      const { run } = approach;
      arrivalTime = getSmoothMaximum(earliestTime, arrivalTime + MIN_HEADWAY_MS, HEADWAY_UNCERTAINTY_MS);
      arrivalTimesByRun.get(run)?.push(arrivalTime);

      const segmentIndex = approach.segmentIndex + 1;
      const nextApproaches = approachesBySegment.get(run.segments[segmentIndex]) ?? [];
      nextApproaches.push({ run, segmentIndex, circuitIndex: -1, startTime: arrivalTime });
      approachesBySegment.set(run.segments[segmentIndex], nextApproaches);
    }
  }
  return arrivalTimesByRun;
}

/** A train that is held at or after a platform keeps the next train from arriving there. */
function indexLastArrivalTimes(runs: Run[]): Map<string, number> {
  const timesByPlatformId = new Map<string, number>();
  for (const {
    segments: [segment],
    circuitIndex,
    startTime,
  } of runs) {
    if (!segment || circuitIndex === -1) continue;
    const platformId = getPlatformId(segment.fromStationId, segment.direction);
    timesByPlatformId.set(platformId, Math.max(startTime, timesByPlatformId.get(platformId) ?? -Infinity));
  }
  return timesByPlatformId;
}

/** Orders the trains of one segment from front to back. None arrives before the one ahead of it. */
function listArrivalsInOrder(
  approaches: Approach[],
  segmentSeconds: number
): { approach: Approach; earliestTime: number }[] {
  let earliestTime = -Infinity;
  return approaches
    .toSorted((first, second) => second.circuitIndex - first.circuitIndex || first.startTime - second.startTime)
    .map(approach => {
      earliestTime = Math.max(
        earliestTime,
        approach.startTime + (segmentSeconds + approach.run.paceSeconds) * SECOND_MS
      );
      return { approach, earliestTime };
    });
}
