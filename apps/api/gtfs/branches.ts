import { getElement, groupBy, type Direction } from '@pylon/core';
import type { ServicePlan } from './trip-patterns';

/**
 * A line that makes a smaller share of a station's stops is there on a diversion or a yard move.
 * The lowest regular share is Silver's 31% on each branch; a diversion for a whole weekend reaches 11%.
 */
const MIN_STATION_STOP_SHARE = 0.15;

/** A branch, with its short turns, carries at least this share of the line's trips in that direction. */
const MIN_BRANCH_TRIP_SHARE = 0.1;

/** The stations at which some trips call, whatever their timing. */
interface StopSequence {
  lineId: string;
  direction: Direction;
  stationIds: string[];
  /** Trips, each counted once per date on which it runs. */
  runCount: number;
}

/** Lists the terminal-to-terminal routes of every line, busiest first: no short turn, skipped stop or diversion. */
export function listBranches(plan: ServicePlan): StopSequence[] {
  const regularSequences = omitDiversions(listStopSequences(plan));
  const sequencesByLineDirection = groupBy(regularSequences, ({ lineId, direction }) => `${lineId} ${direction}`);
  return [...sequencesByLineDirection.values()]
    .flatMap(sequences => sequences.filter(sequence => isBranch(sequence, sequences)))
    .sort((first, second) => second.runCount - first.runCount);
}

function listStopSequences({ patterns, trips, serviceIdsByDate }: ServicePlan): StopSequence[] {
  const occurrencesByServiceId = groupBy(Object.values(serviceIdsByDate).flat(), serviceId => serviceId);
  const sequencesByKey = new Map<string, StopSequence>();
  for (const [patternIndex, patternTrips] of groupBy(trips, trip => trip.patternIndex)) {
    const { lineId, direction, stationIds } = getElement(patterns, patternIndex);
    const key = [lineId, direction, ...stationIds].join();
    const sequence = sequencesByKey.get(key) ?? { lineId, direction, stationIds, runCount: 0 };
    // A service that runs only after the valid dates counts once: it keeps a line whole during a long closure.
    for (const trip of patternTrips) sequence.runCount += occurrencesByServiceId.get(trip.serviceId)?.length ?? 1;
    sequencesByKey.set(key, sequence);
  }
  return [...sequencesByKey.values()];
}

function omitDiversions(sequences: StopSequence[]): StopSequence[] {
  return sequences.filter(({ lineId, stationIds }) =>
    stationIds.every(stationId => getStopShare(sequences, lineId, stationId) >= MIN_STATION_STOP_SHARE)
  );
}

function getStopShare(sequences: StopSequence[], lineId: string, stationId: string): number {
  const stationSequences = sequences.filter(sequence => sequence.stationIds.includes(stationId));
  return countRuns(stationSequences.filter(sequence => sequence.lineId === lineId)) / countRuns(stationSequences);
}

function isBranch(candidate: StopSequence, sequences: StopSequence[]): boolean {
  if (sequences.some(sequence => sequence !== candidate && isSubsequence(candidate, sequence))) return false;
  const coveredSequences = sequences.filter(sequence => isSubsequence(sequence, candidate));
  return countRuns(coveredSequences) / countRuns(sequences) >= MIN_BRANCH_TRIP_SHARE;
}

function isSubsequence(part: StopSequence, whole: StopSequence): boolean {
  let matchCount = 0;
  for (const stationId of whole.stationIds) {
    if (stationId === part.stationIds[matchCount]) matchCount += 1;
  }
  return matchCount === part.stationIds.length;
}

function countRuns(sequences: StopSequence[]): number {
  return sequences.reduce((total, sequence) => total + sequence.runCount, 0);
}
