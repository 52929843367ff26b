import { getElement, type TripPattern } from '@pylon/core';
import { getSlowdownRatio } from './disruptions';
import { getPlatformCircuitId, listSegmentCircuitIds } from './simulated-circuits';
import { DWELL_SECONDS } from './simulated-patterns';

/** How long a train stands at its first station before it departs. */
const BOARDING_SECONDS = 120;

export interface CircuitEntry {
  circuitId: number;
  /** Null between stations. */
  stationId: string | null;
  /** Seconds after the first departure; negative at the first station. */
  entrySeconds: number;
}

/** Lists every circuit that a train of `pattern` enters, in order, with the slowdowns applied. */
export function listCircuitEntries({ direction, stationIds, departureOffsets }: TripPattern): CircuitEntry[] {
  const entries: CircuitEntry[] = [];
  let arrivalSeconds = -BOARDING_SECONDS;
  let departureSeconds = 0;
  for (const [index, stationId] of stationIds.entries()) {
    entries.push({ circuitId: getPlatformCircuitId(stationId, direction), stationId, entrySeconds: arrivalSeconds });
    const nextId = stationIds[index + 1];
    if (!nextId) break;

    const scheduledSeconds = getElement(departureOffsets, index + 1) - getElement(departureOffsets, index);
    const movingSeconds = Math.round(scheduledSeconds * getSlowdownRatio(stationId, nextId)) - DWELL_SECONDS;
    const circuitIds = listSegmentCircuitIds(stationId, nextId, direction);
    for (const [circuitIndex, circuitId] of circuitIds.entries()) {
      const entrySeconds = departureSeconds + (movingSeconds * circuitIndex) / circuitIds.length;
      entries.push({ circuitId, stationId: null, entrySeconds });
    }
    arrivalSeconds = departureSeconds + movingSeconds;
    departureSeconds = arrivalSeconds + DWELL_SECONDS;
  }
  return entries;
}
