import { groupBy, SECOND_MS, type StopTime } from '@pylon/core';
import { getPlatformId, type TrackSegment } from '../tracking/track-layout';
import { estimateFreeArrivalTime, type Run, type RunContext } from './runs';
import { getSmoothMaximum } from './statistics';

/** The shortest time between two trains' arrivals at one platform. */
const MIN_HEADWAY_MS = 85 * SECOND_MS;
const HEADWAY_UNCERTAINTY_MS = 60 * SECOND_MS;

export interface SimulatedRun {
  run: Run;
  /** The arrival at the end of each segment that has been simulated. */
  stopTimes: StopTime[];
}

/** Moves `runs` through the network, one platform at a time, so that no train passes another or follows too closely. */
export function simulateRuns(context: RunContext, runs: Run[]): SimulatedRun[] {
  const simulatedRuns = runs.map((run): SimulatedRun => ({ run, stopTimes: [] }));
  const queuesBySegment = groupBy(simulatedRuns, findCurrentSegment);
  const lastArrivalTimes = indexLastArrivalTimes(runs);

  for (const [platformId, segments] of context.layout.segmentsByEndPlatformId) {
    const arrivals = segments
      .flatMap(segment => listQueuedArrivals(context, segment, queuesBySegment.get(segment) ?? []))
      .sort((first, second) => first.earliestTime - second.earliestTime);

    let arrivalTime = lastArrivalTimes.get(platformId) ?? -Infinity;
    for (const { simulatedRun, stationId, earliestTime } of arrivals) {
      arrivalTime = getSmoothMaximum(earliestTime, arrivalTime + MIN_HEADWAY_MS, HEADWAY_UNCERTAINTY_MS);
      simulatedRun.stopTimes.push({ stationId, arrivalTime });

      const nextSegment = findCurrentSegment(simulatedRun);
      const nextQueue = queuesBySegment.get(nextSegment);
      if (nextQueue) nextQueue.push(simulatedRun);
      else queuesBySegment.set(nextSegment, [simulatedRun]);
    }
  }
  return simulatedRuns;
}

function findCurrentSegment({ run, stopTimes }: SimulatedRun): TrackSegment | undefined {
  return run.segments[stopTimes.length];
}

function getEntryTime({ run, stopTimes }: SimulatedRun): number {
  return stopTimes.at(-1)?.arrivalTime ?? run.startTime;
}

/** Returns -1 for a run that has yet to enter its current segment. */
function getCircuitIndex({ run, stopTimes }: SimulatedRun): number {
  return stopTimes.length === 0 && run.circuitIndex !== null ? run.circuitIndex : -1;
}

/** A train that is held at or after a platform keeps the next train from arriving there. */
function indexLastArrivalTimes(runs: Run[]): Map<string, number> {
  const timesByPlatformId = new Map<string, number>();
  for (const { segments, circuitIndex, startTime } of runs) {
    if (!segments[0] || circuitIndex === null) continue;
    const platformId = getPlatformId(segments[0].fromStationId, segments[0].direction);
    timesByPlatformId.set(platformId, Math.max(startTime, timesByPlatformId.get(platformId) ?? -Infinity));
  }
  return timesByPlatformId;
}

interface QueuedArrival {
  simulatedRun: SimulatedRun;
  stationId: string;
  earliestTime: number;
}

/** Orders the trains of one segment from front to back. None arrives before the one ahead of it. */
function listQueuedArrivals(context: RunContext, segment: TrackSegment, queue: SimulatedRun[]): QueuedArrival[] {
  let earliestTime = -Infinity;
  return queue
    .sort(
      (first, second) => getCircuitIndex(second) - getCircuitIndex(first) || getEntryTime(first) - getEntryTime(second)
    )
    .map(simulatedRun => {
      const freeTime = estimateFreeArrivalTime(context, simulatedRun.run, segment, getEntryTime(simulatedRun));
      earliestTime = Math.max(earliestTime, freeTime);
      return { simulatedRun, stationId: segment.toStationId, earliestTime };
    });
}
