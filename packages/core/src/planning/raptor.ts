import { findLowerBound, getElement } from '../collections';
import type { Leg } from '../schemas/trip';
import type { RaptorIndex, RaptorPattern, RaptorStop } from './raptor-index';
import { DEFAULT_TRANSFER_SECONDS } from './transfer-time';

// RAPTOR, the round-based public transit router: round k finds the earliest arrival at every station with k trains.
// Times are seconds after the start of the service day.

/** How the search reached a station. */
interface Label {
  /** From when the rider can board a train here. */
  boardingSeconds: number;
  /** Null at the origin. */
  ride: { pattern: RaptorPattern; boarding: Boarding; toStop: RaptorStop } | null;
}

interface Boarding {
  label: Label;
  stop: RaptorStop;
  tripIndex: number;
  tripStartSeconds: number;
}

/** Arrays are indexed by station. */
interface SearchState {
  destinationIndex: number;
  earliestArrivalSeconds: number[];
  /** The stations whose arrival the previous round improved: the only ones where boarding can improve another. */
  previousLabels: (Label | undefined)[];
  labels: (Label | undefined)[];
}

/** Rides `pattern` from end to end, always on the earliest trip that the previous round lets the rider board. */
function scanPattern(pattern: RaptorPattern, state: SearchState): void {
  const { destinationIndex, earliestArrivalSeconds, previousLabels, labels } = state;
  const deadlineSeconds = getElement(earliestArrivalSeconds, destinationIndex);
  let boarding: Boarding | undefined;
  for (const stop of pattern.stops) {
    const { stationIndex } = stop;
    if (boarding) {
      const arrivalSeconds = boarding.tripStartSeconds + stop.arrivalOffset;
      if (arrivalSeconds < deadlineSeconds && arrivalSeconds < getElement(earliestArrivalSeconds, stationIndex)) {
        earliestArrivalSeconds[stationIndex] = arrivalSeconds;
        labels[stationIndex] = {
          boardingSeconds: arrivalSeconds + DEFAULT_TRANSFER_SECONDS,
          ride: { pattern, boarding, toStop: stop },
        };
      }
    }
    const label = previousLabels[stationIndex];
    if (label && label.boardingSeconds < deadlineSeconds) boarding = chooseBoarding(pattern, stop, label, boarding);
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

function listLegs({ ride }: Label): Leg[] {
  if (!ride) return [];
  const { pattern, boarding, toStop } = ride;
  const leg = {
    lineId: pattern.lineId,
    direction: pattern.direction,
    fromStationId: boarding.stop.stationId,
    toStationId: toStop.stationId,
    stopCount: pattern.stops.indexOf(toStop) - pattern.stops.indexOf(boarding.stop),
    scheduledMinutes: (toStop.arrivalOffset - boarding.stop.departureOffset) / 60,
  };
  return [...listLegs(boarding.label), leg];
}

interface SearchWindow {
  departureSeconds: number;
  /** The arrival of a journey that is already known, which bounds the search, or `Infinity`. */
  maxArrivalSeconds: number;
}

/** Finds the legs of the earliest arrival at `destinationId`, with the fewest transfers among equally early ones. */
export function findFastestLegs(
  { stationIndexesById, patterns }: RaptorIndex,
  originId: string,
  destinationId: string,
  { departureSeconds, maxArrivalSeconds }: SearchWindow
): Leg[] | undefined {
  const originIndex = stationIndexesById.get(originId);
  const destinationIndex = stationIndexesById.get(destinationId);
  if (originIndex === undefined || destinationIndex === undefined) return undefined;

  const earliestArrivalSeconds = new Array<number>(stationIndexesById.size).fill(maxArrivalSeconds + 1);
  earliestArrivalSeconds[originIndex] = departureSeconds;
  let labels = new Array<Label | undefined>(stationIndexesById.size);
  labels[originIndex] = { boardingSeconds: departureSeconds, ride: null };

  const runningPatterns = patterns.filter(pattern => hasTripBetween(pattern, departureSeconds, maxArrivalSeconds));
  let destinationLabel: Label | undefined;
  while (labels.some(label => label !== undefined)) {
    const previousLabels = labels;
    labels = new Array<Label | undefined>(stationIndexesById.size);
    const state = { destinationIndex, earliestArrivalSeconds, previousLabels, labels };
    for (const pattern of runningPatterns) scanPattern(pattern, state);
    destinationLabel = labels[destinationIndex] ?? destinationLabel;
  }
  return destinationLabel && listLegs(destinationLabel);
}
