import type { Leg } from '../src';

/** Formats `legs` as 'OR K08 C01, RD A01 B03'. */
export function formatLegs(legs: Leg[]): string {
  return legs.map(leg => `${leg.lineId} ${leg.fromStationId} ${leg.toStationId}`).join(', ');
}
