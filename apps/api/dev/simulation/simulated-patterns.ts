import { getElement, MINUTE_MS, SECOND_MS, type Direction, type TripPattern } from '@pylon/core';
import { ROUTES, TIMING_POINT_IDS, type SimulatedRoute } from './route-table';

export const DWELL_SECONDS = 30;

/** One direction of a route. Its trips start at `firstStartTime` plus any multiple of `headwayMs`. */
export interface SimulatedPattern {
  index: number;
  pattern: TripPattern;
  isRushHourPlus: boolean;
  firstStartTime: number;
  headwayMs: number;
}

export const SIMULATED_PATTERNS: SimulatedPattern[] = ROUTES.flatMap(route => [
  buildSimulatedPattern(route, 1),
  buildSimulatedPattern(route, 2),
]).map((simulatedPattern, index) => ({ ...simulatedPattern, index }));

/** Lists the times at which trips start, from `minTime` inclusive to `maxTime` exclusive. */
export function listStartTimes(
  { firstStartTime, headwayMs }: SimulatedPattern,
  minTime: number,
  maxTime: number
): number[] {
  const startTimes: number[] = [];
  const skippedTripCount = Math.ceil((minTime - firstStartTime) / headwayMs);
  for (let time = firstStartTime + skippedTripCount * headwayMs; time < maxTime; time += headwayMs) {
    startTimes.push(time);
  }
  return startTimes;
}

function buildSimulatedPattern(route: SimulatedRoute, direction: Direction): Omit<SimulatedPattern, 'index'> {
  const pattern = buildTripPattern(route, direction);
  const timingPointIndex = pattern.stationIds.findIndex(stationId => TIMING_POINT_IDS.includes(stationId));
  return {
    pattern,
    isRushHourPlus: route.isRushHourPlus ?? false,
    firstStartTime: route.phaseMinutes * MINUTE_MS - getElement(pattern.departureOffsets, timingPointIndex) * SECOND_MS,
    headwayMs: route.headwayMinutes * MINUTE_MS,
  };
}

function buildTripPattern({ lineId, sections }: SimulatedRoute, direction: Direction): TripPattern {
  const stationIds = sections.flatMap(section => Object.keys(section));
  const segmentSeconds = sections.flatMap(section => Object.values(section)).slice(0, -1);
  if (direction === 2) {
    stationIds.reverse();
    segmentSeconds.reverse();
  }

  const departureOffsets = [0];
  for (const seconds of segmentSeconds) departureOffsets.push(getElement(departureOffsets, -1) + seconds);
  const arrivalOffsets = departureOffsets.map(offset => Math.max(0, offset - DWELL_SECONDS));
  return { lineId, direction, stationIds, arrivalOffsets, departureOffsets };
}
