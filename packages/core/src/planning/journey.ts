import { getElement } from '../collections';
import type { Leg } from '../schemas/trip';
import { SECOND_MS } from '../time/instants';
import type { Schedule, ScheduleDay } from '../timetable/schedule';
import { findEarliestRide, findLatestRide, type Ride } from './rides';
import { getTransferSeconds } from './transfer-time';

/** The trains of the timetable that cover a route, one for each leg. */
export interface Journey {
  rides: Ride[];
  departureTime: number;
  arrivalTime: number;
}

/** A journey uses only the `journeyTripGroups` of `day`, because stations close overnight. */
export interface JourneyContext {
  schedule: Schedule;
  day: ScheduleDay;
  isStepFree: boolean;
}

/** Finds the journey over `legs` that arrives first, departing at or after `minDepartureTime`. */
export function findEarliestJourney(
  { schedule, day, isStepFree }: JourneyContext,
  legs: Leg[],
  minDepartureTime: number
): Journey | undefined {
  const rides: Ride[] = [];
  let boardingTime = minDepartureTime;
  for (const [index, leg] of legs.entries()) {
    const ride = findEarliestRide(day, leg, boardingTime);
    if (!ride) return undefined;
    rides.push(ride);

    const nextLeg = legs[index + 1];
    if (nextLeg) boardingTime = ride.arrivalTime + getTransferSeconds(schedule, leg, nextLeg, isStepFree) * SECOND_MS;
  }
  return { rides, departureTime: getElement(rides, 0).departureTime, arrivalTime: getElement(rides, -1).arrivalTime };
}

/** Finds the journey over `legs` that departs last and still arrives at or before `maxArrivalTime`. */
export function findLatestJourney(context: JourneyContext, legs: Leg[], maxArrivalTime: number): Journey | undefined {
  const { schedule, day, isStepFree } = context;
  let deadlineTime = maxArrivalTime;
  for (let index = legs.length - 1; index >= 0; index--) {
    const leg = getElement(legs, index);
    const ride = findLatestRide(day, leg, deadlineTime);
    if (!ride) return undefined;

    const previousLeg = legs[index - 1];
    const transferSeconds = previousLeg ? getTransferSeconds(schedule, previousLeg, leg, isStepFree) : 0;
    deadlineTime = ride.departureTime - transferSeconds * SECOND_MS;
  }
  // After the latest departure, the rider takes the first train at each transfer rather than the last possible one.
  return findEarliestJourney(context, legs, deadlineTime);
}
