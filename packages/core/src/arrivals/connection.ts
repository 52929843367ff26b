import type { Arrival } from '../live-data/arrival';
import { MINUTE_MS, SECOND_MS } from '../time/instants';

const MIN_WALK_WAIT_MINUTES = 4;
const MIN_HURRY_WAIT_MINUTES = 2;

export type ConnectionLabel = 'walk' | 'hurry' | 'may miss';

export interface TransferTiming {
  /** When the previous leg's train reaches the transfer station. */
  arrivalTime: number;
  /** The walk to the next leg's platform. */
  transferSeconds: number;
}

export interface Connection {
  /** Its `kind` says whether the wait comes from a live train or from the timetable. */
  departure: Arrival;
  /** Whole minutes on the platform after the walk. */
  waitMinutes: number;
  label: ConnectionLabel;
  /** The train after `departure`, given only when the label is 'may miss'. */
  nextDeparture: Arrival | undefined;
  /** The last train that leaves during the walk, which a fast rider may catch. */
  earlierDeparture: Arrival | undefined;
}

/** Returns when the rider reaches the next leg's platform. */
export function getPlatformTime({ arrivalTime, transferSeconds }: TransferTiming): number {
  return arrivalTime + transferSeconds * SECOND_MS;
}

/** Finds the first of `departures`, which are in order of time, that leaves at or after the end of the walk. */
export function findConnectingDeparture(departures: Arrival[], timing: TransferTiming): Arrival | undefined {
  return departures.find(departure => departure.arrivalTime >= getPlatformTime(timing));
}

/** Describes the connection to `departure`. `alternatives` are the leg's other trains, in order of time. */
export function buildConnection(departure: Arrival, alternatives: Arrival[], timing: TransferTiming): Connection {
  const platformTime = getPlatformTime(timing);
  const waitMinutes = Math.max(0, Math.floor((departure.arrivalTime - platformTime) / MINUTE_MS));
  const label = getConnectionLabel(waitMinutes);
  const laterDepartures = alternatives.filter(({ arrivalTime }) => arrivalTime > departure.arrivalTime);
  const departuresDuringWalk = alternatives.filter(
    ({ arrivalTime }) =>
      arrivalTime >= timing.arrivalTime && arrivalTime < Math.min(platformTime, departure.arrivalTime)
  );
  return {
    departure,
    waitMinutes,
    label,
    nextDeparture: label === 'may miss' ? laterDepartures[0] : undefined,
    earlierDeparture: departuresDuringWalk.at(-1),
  };
}

function getConnectionLabel(waitMinutes: number): ConnectionLabel {
  if (waitMinutes >= MIN_WALK_WAIT_MINUTES) return 'walk';
  return waitMinutes >= MIN_HURRY_WAIT_MINUTES ? 'hurry' : 'may miss';
}

/** Formats the wait as riders read it, such as "Wait 3 min – hurry". */
export function formatConnectionWait({ waitMinutes, label }: Connection): string {
  return `Wait ${waitMinutes} min – ${label}`;
}
