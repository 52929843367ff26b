import type { Direction } from '../schemas/primitives';
import type { Leg, Trip } from '../schemas/trip';

export function reverseDirection(direction: Direction): Direction {
  return direction === 1 ? 2 : 1;
}

/** Returns the legs that cover the same track as `legs` in the opposite direction. */
export function reverseLegs(legs: Leg[]): Leg[] {
  return legs
    .map(leg => ({
      ...leg,
      direction: reverseDirection(leg.direction),
      fromStationId: leg.toStationId,
      toStationId: leg.fromStationId,
    }))
    .reverse();
}

/** Returns `trip` from its destination to its origin. Its other fields, including its id, are unchanged. */
export function reverseTrip(trip: Trip): Trip {
  return { ...trip, originId: trip.destinationId, destinationId: trip.originId, legs: reverseLegs(trip.legs) };
}
