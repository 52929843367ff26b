// Throughout the project, a name ending in `Time` is Unix milliseconds and one ending in `At` is an ISO 8601 string.

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The zone of every clock time that riders see, whatever the zone of their phone. */
export const SERVICE_TIME_ZONE = 'America/New_York';

/** Formats `time` as ISO 8601 in UTC, truncated to whole seconds. */
export function formatIsoTime(time: number): string {
  return `${new Date(time).toISOString().slice(0, 19)}Z`;
}

/** Returns the minutes from `currentTime` to `time`, rounded to the nearest minute and never negative. */
export function getMinutesUntil(time: number, currentTime: number): number {
  return Math.max(0, Math.round((time - currentTime) / MINUTE_MS));
}

/** Rounds `time` down to a multiple of `stepMs`. */
export function floorTime(time: number, stepMs: number): number {
  return time - (time % stepMs);
}
