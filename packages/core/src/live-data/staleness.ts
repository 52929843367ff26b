import { MINUTE_MS } from '../time/instants';

const MAX_LIVE_DATA_AGE_MS = MINUTE_MS;

/** Returns whether data observed at `observationTime` is too old to be presented as live. */
export function isStale(observationTime: number, currentTime: number): boolean {
  return currentTime - observationTime > MAX_LIVE_DATA_AGE_MS;
}
