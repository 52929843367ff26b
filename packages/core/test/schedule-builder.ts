import { buildSchedule, type Schedule } from '../src';
import { buildTestTimetable } from './timetable-builder';

/** Returns the instant of the Eastern `clockTime`, such as '23:49', on `date`. */
export function getClockTime(clockTime: string, date = '2026-10-28'): number {
  return Date.parse(`${date}T${clockTime}-04:00`);
}

/** Builds the schedule of `buildTestTimetable`. */
export function buildTestSchedule(departuresByRun: Record<string, string[]>, dates?: string[]): Schedule {
  return buildSchedule(buildTestTimetable(departuresByRun, dates));
}
