import { floorTime, getMinutesUntil, SECOND_MS } from '@pylon/core';
import { useStore } from 'zustand';
import { useDependencies } from './useDependencies';

/** The shortest refresh interval: a list is rebuilt no more often than its data can change. */
const CURRENT_TIME_STEP_MS = 15 * SECOND_MS;

/** Evaluates `selectValue` on the server's clock every second, and renders only when the result changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (currentTime: number) => Value
): Value {
  return useStore(useDependencies().clock.timeStore, state => selectValue(state.currentTime));
}

/** Returns the server's time in coarse steps, for building lists. A countdown uses `useMinutesUntil` in its own row. */
export function useCurrentTime(): number {
  return useClockValue(currentTime => floorTime(currentTime, CURRENT_TIME_STEP_MS));
}

export function useMinutesUntil(time: number): number {
  return useClockValue(currentTime => getMinutesUntil(time, currentTime));
}
