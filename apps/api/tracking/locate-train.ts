import { getElement, type Line } from '@pylon/core';
import type { TrainReport, TripUpdate } from '../feeds/operator-feed';
import type { TrackLayout } from './track-layout';
import type { TrackedTrain } from './tracking-state';

export interface TrackingContext {
  layout: TrackLayout;
  lines: Line[];
  /** The platforms at which a line or a current trip begins. */
  firstPlatformIds: Set<string>;
  tripUpdatesByOperatorTrainId: Map<string | null, TripUpdate[]>;
}

/** Where a train is and where it is going. */
export type TrainLocation = Pick<
  TrackedTrain,
  'lineId' | 'direction' | 'stationIds' | 'circuitIndex' | 'isOnOppositeTrack'
>;

/** A train's position, with one of the paths that lead from it to an end of the track. */
type Candidate = Omit<TrainLocation, 'lineId'>;

interface Destination {
  lineId: string | null;
  stationId: string | null | undefined;
}

/**
 * Places `report` on the track. A missing or unreachable destination is replaced by that of the train's trip update,
 * that of its `run` so far, or the terminal of its line. Returns undefined on a circuit outside the main line.
 */
export function locateTrain(
  context: TrackingContext,
  report: TrainReport,
  run?: TrackedTrain
): TrainLocation | undefined {
  const candidates = filterOwnBranch(context.lines, listCandidates(context.layout, report), report.lineId, run);
  for (const destination of listDestinations(context, report, run)) {
    const candidate = endAtStation(candidates, destination.stationId);
    const line = candidate && findServingLine(context.lines, destination.lineId, candidate.stationIds);
    if (line) return { ...candidate, lineId: line.id };
  }
  return undefined;
}

/** Lists the train's possible destinations, the most reliable first. */
function listDestinations(context: TrackingContext, report: TrainReport, run?: TrackedTrain): Destination[] {
  const lineId = report.lineId ?? run?.lineId ?? null;
  const tripDestinations = (context.tripUpdatesByOperatorTrainId.get(report.operatorTrainId) ?? [])
    .filter(update => update.direction === report.direction)
    .map(update => ({
      lineId: update.lineId,
      stationId: update.stopTimeUpdates.findLast(stop => !stop.isSkipped)?.stationId,
    }));
  const terminals = context.lines.flatMap(line =>
    line.stationOrder
      .filter(order => order.direction === report.direction)
      .map(order => ({ lineId: line.id, stationId: order.stationIds.at(-1) }))
  );
  return [
    { lineId, stationId: report.destinationStationId },
    ...tripDestinations,
    { lineId, stationId: run?.stationIds.at(-1) },
    ...terminals.filter(terminal => terminal.lineId === lineId),
    ...terminals.map(({ stationId }) => ({ lineId: null, stationId })),
  ];
}

function listCandidates(layout: TrackLayout, { circuitId, direction }: TrainReport): Candidate[] {
  const { positionsByCircuitId, pathsByStationId } = layout.graphs[direction];
  return (positionsByCircuitId.get(circuitId) ?? []).flatMap(
    ({ stationId, nextStationId, circuitIndex, isOnOppositeTrack }) =>
      (pathsByStationId.get(stationId) ?? [])
        .filter(stationIds => nextStationId === null || stationIds[1] === nextStationId)
        .map(stationIds => ({ direction, stationIds, circuitIndex, isOnOppositeTrack }))
  );
}

/** Past a merge, a circuit does not tell which branch the train came from, but its run or its line does. */
function filterOwnBranch(
  lines: Line[],
  candidates: Candidate[],
  lineId: string | null,
  run?: TrackedTrain
): Candidate[] {
  const ownStationIds =
    run?.stationIds ?? lines.find(line => line.id === lineId)?.stationOrder.flatMap(order => order.stationIds);
  const ownCandidates = candidates.filter(candidate => ownStationIds?.includes(getElement(candidate.stationIds, 0)));
  return ownCandidates.length > 0 ? ownCandidates : candidates;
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

/** Keeps `lineId` if that line serves either end of the path, as it does for a diverted train. */
function findServingLine(lines: Line[], lineId: string | null, stationIds: string[]): Line | undefined {
  const endIds = [getElement(stationIds, 0), getElement(stationIds, -1)];
  return (
    lines.find(line => line.id === lineId && endIds.some(id => servesStation(line, id))) ??
    lines.find(line => endIds.every(id => servesStation(line, id)))
  );
}

function servesStation(line: Line, stationId: string): boolean {
  return line.stationOrder.some(order => order.stationIds.includes(stationId));
}
