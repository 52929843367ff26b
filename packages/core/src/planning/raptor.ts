import { findLowerBound, getElement } from '../collections';
import type { Leg } from '../schemas/trip';
import type { RaptorIndex, RaptorPattern, RaptorStop } from './raptor-index';

// RAPTOR, the round-based public transit router: round k finds the earliest arrival at every node with k trains.
// Times are seconds after the start of the service day.

/** How the search reached a node. */
interface Label {
  /** From when the rider can board a train here. */
  boardingSeconds: number;
  /** Undefined at the origin. */
  alighting: Alighting | undefined;
}

interface Boarding {
  label: Label;
  stop: RaptorStop;
  tripIndex: number;
  tripStartSeconds: number;
}

interface Alighting {
  pattern: RaptorPattern;
  boarding: Boarding;
  stop: RaptorStop;
}

/** Arrays are indexed by node. */
interface SearchState {
  index: RaptorIndex;
  destinationGroupId: string;
  destinationAlighting: Alighting | undefined;
  /** An arrival at or after this time cannot improve the result. */
  deadlineSeconds: number;
  earliestArrivalSeconds: number[];
  earliestBoardingSeconds: number[];
  /** The nodes that the previous round reached earlier than before: the only ones where boarding can improve another. */
  previousLabels: (Label | undefined)[];
  labels: (Label | undefined)[];
  hasNewLabels: boolean;
}

/** Rides `pattern` from end to end, always on the earliest trip that the previous round lets the rider board. */
function scanPattern(pattern: RaptorPattern, state: SearchState): void {
  const { deadlineSeconds, earliestArrivalSeconds, previousLabels } = state;
  let boarding: Boarding | undefined;
  for (const stop of pattern.stops) {
    if (boarding) {
      const arrivalSeconds = boarding.tripStartSeconds + stop.arrivalOffset;
      if (arrivalSeconds < deadlineSeconds && arrivalSeconds < getElement(earliestArrivalSeconds, stop.nodeIndex)) {
        recordArrival({ pattern, boarding, stop }, arrivalSeconds, state);
      }
    }
    const label = previousLabels[stop.nodeIndex];
    if (label && label.boardingSeconds < deadlineSeconds) boarding = chooseBoarding(pattern, stop, label, boarding);
  }
}

function recordArrival(alighting: Alighting, arrivalSeconds: number, state: SearchState): void {
  const { groupId, nodeIndex } = alighting.stop;
  state.earliestArrivalSeconds[nodeIndex] = arrivalSeconds;
  if (groupId === state.destinationGroupId) {
    state.destinationAlighting = alighting;
    state.deadlineSeconds = arrivalSeconds;
    return;
  }

  for (const { toNodeIndex, seconds } of state.index.transfersByNodeIndex.get(nodeIndex) ?? []) {
    const boardingSeconds = arrivalSeconds + seconds;
    if (boardingSeconds >= getElement(state.earliestBoardingSeconds, toNodeIndex)) continue;
    state.earliestBoardingSeconds[toNodeIndex] = boardingSeconds;
    state.labels[toNodeIndex] = { boardingSeconds, alighting };
    state.hasNewLabels = true;
  }
}

/** Prefers `stop` to an earlier stop of the same trip, so that the rider never passes a junction and comes back. */
function chooseBoarding(
  { startSeconds }: RaptorPattern,
  stop: RaptorStop,
  label: Label,
  currentBoarding: Boarding | undefined
): Boarding | undefined {
  const minStartSeconds = label.boardingSeconds - stop.departureOffset;
  if (currentBoarding && currentBoarding.tripStartSeconds < minStartSeconds) return currentBoarding;

  // Once aboard, a better trip is at most a few earlier, so stepping back beats another binary search.
  let tripIndex = currentBoarding?.tripIndex ?? findLowerBound(startSeconds, minStartSeconds);
  while (tripIndex > 0 && getElement(startSeconds, tripIndex - 1) >= minStartSeconds) tripIndex--;
  const tripStartSeconds = startSeconds[tripIndex];
  return tripStartSeconds === undefined ? undefined : { label, stop, tripIndex, tripStartSeconds };
}

/** Most patterns run only a few trips, at opening, at closing or in the peaks. */
function hasTripBetween({ stops, startSeconds }: RaptorPattern, fromSeconds: number, toSeconds: number): boolean {
  const tripIndex = findLowerBound(startSeconds, fromSeconds - getElement(stops, -1).arrivalOffset);
  return (startSeconds[tripIndex] ?? Infinity) + getElement(stops, 0).departureOffset < toSeconds;
}

function listLegs({ pattern, boarding, stop }: Alighting): Leg[] {
  const leg = {
    lineId: pattern.lineId,
    direction: pattern.direction,
    fromStationId: boarding.stop.stationId,
    toStationId: stop.stationId,
    stopCount: pattern.stops.indexOf(stop) - pattern.stops.indexOf(boarding.stop),
    scheduledMinutes: (stop.arrivalOffset - boarding.stop.departureOffset) / 60,
  };
  const previousAlighting = boarding.label.alighting;
  return previousAlighting ? [...listLegs(previousAlighting), leg] : [leg];
}

interface RaptorQuery {
  originGroupId: string;
  destinationGroupId: string;
  departureSeconds: number;
  /** The arrival of a journey that is already known, which bounds the search, or `Infinity`. */
  maxArrivalSeconds: number;
}

/** Finds the legs of the earliest arrival at the destination, with the fewest transfers among equally early ones. */
export function findFastestLegs(index: RaptorIndex, query: RaptorQuery): Leg[] | undefined {
  const { originGroupId, destinationGroupId, departureSeconds, maxArrivalSeconds } = query;
  const state: SearchState = {
    index,
    destinationGroupId,
    destinationAlighting: undefined,
    deadlineSeconds: maxArrivalSeconds + 1,
    earliestArrivalSeconds: new Array<number>(index.nodeCount).fill(maxArrivalSeconds + 1),
    earliestBoardingSeconds: new Array<number>(index.nodeCount).fill(maxArrivalSeconds + 1),
    previousLabels: [],
    labels: new Array<Label | undefined>(index.nodeCount),
    hasNewLabels: true,
  };
  for (const node of index.nodesByGroupId.get(originGroupId) ?? []) {
    state.earliestArrivalSeconds[node.index] = departureSeconds;
    state.earliestBoardingSeconds[node.index] = departureSeconds;
    state.labels[node.index] = { boardingSeconds: departureSeconds, alighting: undefined };
  }

  const patterns = index.patterns.filter(pattern => hasTripBetween(pattern, departureSeconds, maxArrivalSeconds));
  while (state.hasNewLabels) {
    state.previousLabels = state.labels;
    state.labels = new Array<Label | undefined>(index.nodeCount);
    state.hasNewLabels = false;
    for (const pattern of patterns) scanPattern(pattern, state);
  }
  return state.destinationAlighting && listLegs(state.destinationAlighting);
}
