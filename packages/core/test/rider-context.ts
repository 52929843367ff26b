import {
  buildSchedule,
  DEFAULT_SETTINGS,
  EMPTY_SCHEDULE,
  type Arrival,
  type ArrivalsResponse,
  type RiderContext,
  type Settings,
} from '../src';
import { getTestTime } from './builders';
import { network } from './network-fixture';
import { buildTestTimetable } from './timetable-builder';

export interface ContextOptions {
  /** In the form that `buildTestTimetable` takes. By default the phone has no timetable. */
  timetable?: Record<string, string[]>;
  settings?: Partial<Settings>;
}

/** Builds the context `minutes` after `TEST_TIME`. */
export function buildContext(minutes = 0, { timetable, settings }: ContextOptions = {}): RiderContext {
  return {
    network,
    schedule: timetable ? buildSchedule(buildTestTimetable(timetable)) : EMPTY_SCHEDULE,
    settings: { ...DEFAULT_SETTINGS, ...settings },
    currentTime: getTestTime(minutes),
  };
}

/** Builds a response observed `minutes` after `TEST_TIME`. */
export function buildResponse(arrivals: Arrival[], minutes = 0): ArrivalsResponse {
  return { items: arrivals, observationTime: getTestTime(minutes), hasRefreshFailed: false };
}
