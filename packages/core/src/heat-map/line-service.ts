import type { Line } from '../schemas/network';
import type { Direction } from '../schemas/primitives';
import type { Schedule } from '../timetable/schedule';
import { getServiceStatus, type ServiceStatus } from '../timetable/service-status';

/** Returns whether `line` runs in `direction`. Other lines' trains on shared track do not count. */
export function getLineServiceStatus(
  schedule: Schedule,
  line: Line,
  direction: Direction,
  currentTime: number
): ServiceStatus {
  const stationIds = new Set(line.stationOrder.flatMap(order => order.stationIds));
  return getServiceStatus(
    schedule,
    [...stationIds],
    currentTime,
    ({ lineId, group }) => lineId === line.id && group.pattern.direction === direction
  );
}
