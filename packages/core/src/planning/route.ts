import type { Outage } from '../schemas/incidents';
import type { Leg } from '../schemas/trip';
import { MINUTE_MS } from '../time/instants';
import type { Journey } from './journey';

export interface Route {
  legs: Leg[];
  /** From the first departure to the last arrival, including transfers. */
  totalMinutes: number;
  /** Null when the route comes from the network alone, and `totalMinutes` is a typical figure. */
  journey: Journey | null;
}

export interface TimeConstraint {
  kind: 'departAt' | 'arriveBy';
  time: number;
}

export interface RouteRequest {
  originId: string;
  destinationId: string;
  /** Omitted to leave now. */
  timeConstraint?: TimeConstraint;
  isStepFree?: boolean;
  /** The outages to route around. Omitted when the rider does not avoid outages. */
  avoidedOutages?: Outage[];
}

/** Identifies a route by where the rider boards and alights, whichever line or train covers each leg. */
export function getRouteKey(legs: Leg[]): string {
  return legs.map(leg => `${leg.fromStationId}-${leg.toStationId}`).join();
}

/** Returns the difference between two times as a clock without seconds shows them: 5:26 to 5:43 is always 17. */
export function countClockMinutes(startTime: number, endTime: number): number {
  return Math.floor(endTime / MINUTE_MS) - Math.floor(startTime / MINUTE_MS);
}
