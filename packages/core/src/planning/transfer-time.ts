import { groupBy } from '../collections';
import { memoizeByReference } from '../memoize';
import type { Direction } from '../schemas/primitives';
import type { Leg } from '../schemas/trip';
import type { Schedule } from '../timetable/schedule';

/** The walk between platforms that is allowed for a rider who can use stairs and escalators. */
export const DEFAULT_TRANSFER_SECONDS = 120;

const getTransfersByStationId = memoizeByReference((schedule: Schedule) =>
  groupBy(schedule.transfers, transfer => transfer.fromStationId)
);

export interface Platform {
  stationId: string;
  direction: Direction;
}

export function getPlatformTransferSeconds(
  schedule: Schedule,
  from: Platform,
  to: Platform,
  isStepFree: boolean
): number {
  if (!isStepFree) return DEFAULT_TRANSFER_SECONDS;

  const transfer = getTransfersByStationId(schedule)
    .get(from.stationId)
    ?.find(
      ({ fromDirection, toStationId, toDirection }) =>
        fromDirection === from.direction && toStationId === to.stationId && toDirection === to.direction
    );
  return Math.max(DEFAULT_TRANSFER_SECONDS, transfer?.stepFreeSeconds ?? 0);
}

/** Returns the walk from the platform where `fromLeg` ends to the one where `toLeg` begins. */
export function getTransferSeconds(schedule: Schedule, fromLeg: Leg, toLeg: Leg, isStepFree: boolean): number {
  const from = { stationId: fromLeg.toStationId, direction: fromLeg.direction };
  const to = { stationId: toLeg.fromStationId, direction: toLeg.direction };
  return getPlatformTransferSeconds(schedule, from, to, isStepFree);
}
