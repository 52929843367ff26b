import type { Arrival } from '../live-data/arrival';
import type { LiveTrain } from '../live-data/live-train';
import type { TrackedLeg } from '../schemas/tracking-session';
import { MINUTE_MS } from '../time/instants';
import { getLegArrivalTime, hasBoarded } from './tracked-leg';

/** Half the shortest headway of one line: a train closer than this to a timetable trip runs that trip. */
const TIME_MATCH_TOLERANCE_MS = 2 * MINUTE_MS;

type RunIdentity = Pick<Arrival, 'trainId' | 'scheduledTripId'>;

/** Finds the newest prediction of `expected`: the same train, or the one that now runs its timetable trip. */
export function findSameDeparture(departures: Arrival[], expected: Arrival): Arrival | undefined {
  return (
    findSameRun(departures, expected) ??
    departures.find(
      departure =>
        departure.lineId === expected.lineId &&
        isIdentityUnknown(departure, expected) &&
        isNearTime(departure.arrivalTime, expected.arrivalTime)
    )
  );
}

/** Finds the position of the train that runs `departure`. A train in the other direction is on another run. */
export function findLegTrain(trains: LiveTrain[], leg: TrackedLeg, departure: Arrival): LiveTrain | undefined {
  const candidates = trains.filter(train => train.direction === leg.direction);
  // Two trains at a terminal can exchange their trips, and a rider on the platform boards the one that leaves.
  const tripTrain = hasBoarded(leg) ? undefined : findSameRun(candidates, { ...departure, trainId: null });
  return (
    tripTrain ?? findSameRun(candidates, departure) ?? candidates.find(train => isSubstitute(train, departure, leg))
  );
}

/** Returns whether `train` ran in place of a scheduled `departure` whose time has passed. */
function isSubstitute(train: LiveTrain, departure: Arrival, leg: TrackedLeg): boolean {
  if (departure.trainId !== null || train.observationTime < departure.arrivalTime) return false;
  return train.stopTimes.some(
    stop => stop.stationId === leg.toStationId && isNearTime(stop.arrivalTime, getLegArrivalTime(leg))
  );
}

export function findSameRun<Run extends RunIdentity>(
  runs: Run[],
  { trainId, scheduledTripId }: RunIdentity
): Run | undefined {
  return (
    runs.find(run => trainId !== null && run.trainId === trainId) ??
    runs.find(run => scheduledTripId !== null && run.scheduledTripId === scheduledTripId)
  );
}

/** Returns whether no id can tell if `run` is the scheduled train `expected`. */
function isIdentityUnknown(run: RunIdentity, expected: RunIdentity): boolean {
  return expected.trainId === null && (expected.scheduledTripId === null || run.scheduledTripId === null);
}

function isNearTime(time: number, expectedTime: number): boolean {
  return Math.abs(time - expectedTime) <= TIME_MATCH_TOLERANCE_MS;
}
