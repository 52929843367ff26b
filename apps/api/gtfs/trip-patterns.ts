import { setImmediate } from 'node:timers/promises';
import { getElement, type TripPattern } from '@pylon/core';
import type { GtfsTrip } from './gtfs-dataset';
import { GtfsError } from './gtfs-error';
import type { RailTrip } from './rail-trips';
import { getScheduledTripId } from './wmata-ids';

/** About 10 ms of work, after which waiting requests are served. */
const TRIPS_PER_BATCH = 500;

/** Trips with the patterns that they follow and the dates on which they run. */
export interface ServicePlan {
  patterns: TripPattern[];
  trips: Omit<GtfsTrip, 'isRushHourPlus'>[];
  serviceIdsByDate: Record<string, string[]>;
}

/** Replaces each trip's stop times with a reference to a pattern, which all trips with the same timing share. */
export async function extractPatterns(railTrips: RailTrip[]): Promise<Pick<ServicePlan, 'patterns' | 'trips'>> {
  const patterns: TripPattern[] = [];
  const patternIndexesByKey = new Map<string, number>();
  const trips: ServicePlan['trips'] = [];
  for (const railTrip of railTrips) {
    const { pattern, startSeconds } = buildPattern(railTrip);
    const key = JSON.stringify(pattern);
    let patternIndex = patternIndexesByKey.get(key);
    if (patternIndex === undefined) {
      patternIndex = patterns.length;
      patterns.push(pattern);
      patternIndexesByKey.set(key, patternIndex);
    }
    const { tripId, serviceId, blockId } = railTrip;
    trips.push({ tripId, scheduledTripId: getScheduledTripId(tripId), serviceId, patternIndex, startSeconds, blockId });
    if (trips.length % TRIPS_PER_BATCH === 0) await setImmediate();
  }
  return { patterns, trips };
}

function buildPattern(trip: RailTrip): { pattern: TripPattern; startSeconds: number } {
  const stopTimes = sortStopTimes(trip);
  const startSeconds = getElement(stopTimes, 0).departureSeconds;
  const pattern = {
    lineId: trip.lineId,
    direction: trip.direction,
    stationIds: stopTimes.map(stopTime => stopTime.stop.station.id),
    arrivalOffsets: stopTimes.map(stopTime => stopTime.arrivalSeconds - startSeconds),
    departureOffsets: stopTimes.map(stopTime => stopTime.departureSeconds - startSeconds),
  };
  return { pattern, startSeconds };
}

function sortStopTimes({ tripId, stopTimes }: RailTrip): RailTrip['stopTimes'] {
  const sortedStopTimes = stopTimes.toSorted((first, second) => first.sequence - second.sequence);
  const invalidStopTime = sortedStopTimes.find(({ sequence, arrivalSeconds, departureSeconds }, index) => {
    if (departureSeconds < arrivalSeconds) return true;
    const previous = sortedStopTimes[index - 1];
    return previous && (sequence === previous.sequence || arrivalSeconds < previous.departureSeconds);
  });
  if (invalidStopTime) {
    throw new GtfsError(
      `GTFS stop_times.txt repeats or goes back in time at stop_sequence ${invalidStopTime.sequence} of trip ${tripId}`
    );
  }
  return sortedStopTimes;
}
