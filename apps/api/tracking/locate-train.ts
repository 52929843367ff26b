import { getElement, type Direction, type Line } from '@pylon/core';
import type { TrainReport } from '../feeds/operator-feed';
import type { TrackLayout } from './track-layout';
import type { TrackedTrain } from './tracking-state';

export interface RailNetwork {
  layout: TrackLayout;
  lines: Line[];
}

/** Where a train is and where it is going. */
export type TrainLocation = Pick<
  TrackedTrain,
  'lineId' | 'direction' | 'stationIds' | 'circuitIndex' | 'isOnOppositeTrack'
>;

/** A train's position, with one of the paths that lead from it to an end of the track. */
type Candidate = Omit<TrainLocation, 'lineId'>;

/**
 * Places `report` on the track, heading in `direction`, and repairs a missing or impossible line or destination.
 * Returns undefined on a circuit outside the main line.
 */
export function locateTrain(
  { layout, lines }: RailNetwork,
  report: TrainReport,
  direction: Direction,
  previous: TrackedTrain | undefined
): TrainLocation | undefined {
  const candidates = listCandidates(layout, report.circuitId, direction);
  const knownLine = lines.find(line => line.id === (report.lineId ?? previous?.lineId));
  const previousEndStationId = previous?.direction === direction ? previous.stationIds.at(-1) : undefined;
  const location =
    endAtStation(candidates, report.destinationStationId) ??
    endAtStation(candidates, previousEndStationId) ??
    endAtTerminal(candidates, knownLine ? [knownLine, ...lines] : lines);
  if (!location) return undefined;

  const line = knownLine ?? lines.find(line => servesStations(line, location.stationIds));
  return line && { ...location, lineId: line.id };
}

function listCandidates(layout: TrackLayout, circuitId: number, direction: Direction): Candidate[] {
  const { positionsByCircuitId, pathsByStationId } = layout.graphs[direction];
  return (positionsByCircuitId.get(circuitId) ?? []).flatMap(
    ({ stationId, nextStationId, circuitIndex, isOnOppositeTrack }) =>
      (pathsByStationId.get(stationId) ?? [])
        .filter(stationIds => nextStationId === null || stationIds[1] === nextStationId)
        .map(stationIds => ({ direction, stationIds, circuitIndex, isOnOppositeTrack }))
  );
}

/** Finds the candidate that reaches `endStationId`, and cuts its path there. */
function endAtStation(candidates: Candidate[], endStationId: string | null | undefined): Candidate | undefined {
  if (!endStationId) return undefined;
  for (const candidate of candidates) {
    const endIndex = candidate.stationIds.indexOf(endStationId, candidate.circuitIndex === 0 ? 0 : 1);
    if (endIndex !== -1) return { ...candidate, stationIds: candidate.stationIds.slice(0, endIndex + 1) };
  }
  return undefined;
}

function endAtTerminal(candidates: Candidate[], lines: Line[]): Candidate | undefined {
  for (const { direction, stationIds } of lines.flatMap(line => line.stationOrder)) {
    const candidatesOnBranch = candidates.filter(
      candidate => candidate.direction === direction && stationIds.includes(getElement(candidate.stationIds, 0))
    );
    const location = endAtStation(candidatesOnBranch, stationIds.at(-1));
    if (location) return location;
  }
  return undefined;
}

function servesStations(line: Line, stationIds: string[]): boolean {
  return line.stationOrder.some(order => stationIds.every(stationId => order.stationIds.includes(stationId)));
}
