import { groupBy } from '../collections';
import type { Leg } from '../schemas/trip';
import type { Schedule } from '../timetable/schedule';
import { memoizeByReference } from '../memoize';

/** The walk between platforms that is allowed for a rider who can use stairs and escalators. */
export const DEFAULT_TRANSFER_SECONDS = 120;

const getTransfersByStationId = memoizeByReference((schedule: Schedule) =>
  groupBy(schedule.transfers, transfer => transfer.fromStationId)
);

/** Returns the walk from the platform where `fromLeg` ends to the one where `toLeg` begins. */
export function getTransferSeconds(schedule: Schedule, fromLeg: Leg, toLeg: Leg, isStepFree: boolean): number {
  if (!isStepFree) return DEFAULT_TRANSFER_SECONDS;

  const transfer = getTransfersByStationId(schedule)
    .get(fromLeg.toStationId)
    ?.find(
      ({ fromDirection, toStationId, toDirection }) =>
        fromDirection === fromLeg.direction && toStationId === toLeg.fromStationId && toDirection === toLeg.direction
    );
  return Math.max(DEFAULT_TRANSFER_SECONDS, transfer?.stepFreeSeconds ?? 0);
}
