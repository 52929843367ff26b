import { getMinutesUntil } from '@pylon/core';
import { useClockValue } from './useClock';

/** Longer than any trip that begins now. */
const MAX_COUNTDOWN_MINUTES = 150;

/** Returns the minutes until `time`, or `null` if it is unknown or so distant that a clock time reads better. */
export function useTripCountdown(time: number | null): number | null {
  return useClockValue(currentTime => {
    if (time === null) return null;
    const minutes = getMinutesUntil(time, currentTime);
    return minutes <= MAX_COUNTDOWN_MINUTES ? minutes : null;
  });
}
