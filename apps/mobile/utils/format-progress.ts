import { getElement, getStationName, type Network, type TripProgress } from '@pylon/core';
import { formatCount, joinLabelParts } from './format-text';
import { formatMinutes, formatSpokenMinutes } from './format-time';

/** Not "Now", because a stop's countdown also reaches 0 while the train is held in a tunnel. */
export const DUE_STOP_TEXT = 'Due';

/** Returns whether live data shows that the next stop ends the current leg. */
export function isAlightingNext({ phase, isAtStop, isStale, legs, currentLegIndex }: TripProgress): boolean {
  return phase === 'onboard' && !isAtStop && !isStale && getElement(legs, currentLegIndex).remainingStops.length === 1;
}

/** Says what `progress.stop` is to the rider. A position that is only extrapolated never reads as an instruction. */
export function formatStopRole(progress: TripProgress): string {
  if (progress.phase === 'waiting') return 'Board at';
  if (progress.phase === 'transferring') return 'Transfer at';
  if (progress.isStale) return 'Estimated next stop';
  if (progress.isAtStop) return 'Now at';
  return isAlightingNext(progress) ? 'Get off at' : 'Next stop';
}

/** Formats "Next stop: Rosslyn" or "Board at Vienna". */
export function formatStopHeadline(network: Network, progress: TripProgress): string {
  const role = formatStopRole(progress);
  return `${role}${role.endsWith(' at') ? '' : ':'} ${getStationName(network, progress.stop.stationId)}`;
}

/** Sums up the session in one line, in any state. */
export function formatTripHeadline(network: Network, progress: TripProgress): string {
  if (progress.state === 'arrived') return 'You’ve arrived';
  if (progress.state === 'cancelled') return 'Train out of service';
  return progress.state === 'lost' ? 'Lost track of your train' : formatStopHeadline(network, progress);
}

/** Returns `false` while no train is known for the current leg, and if a connection does not exist. */
export function hasArrivalEstimate({ legs, currentLegIndex, lastTrainWarning }: TripProgress): boolean {
  return getElement(legs, currentLegIndex).departure !== null && lastTrainWarning?.kind !== 'noConnection';
}

/** Formats "14 min left · 6 stops". */
export function formatRemainder(minutes: number | null, stopCount: number): string {
  const stops = formatCount(stopCount, 'stop');
  if (minutes === null) return stops;
  return minutes === 0 ? `Due now · ${stops}` : `${formatMinutes(minutes)} left · ${stops}`;
}

export function formatSpokenRemainder(minutes: number | null, stopCount: number): string {
  return joinLabelParts([minutes !== null && `${formatSpokenMinutes(minutes)} left`, formatCount(stopCount, 'stop')]);
}
