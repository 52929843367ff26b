import type { Outage } from '@pylon/core';

type UnitType = Outage['unitType'];

/** Elevators come first: for some riders there is no alternative to one. */
const UNIT_TYPES: UnitType[] = ['elevator', 'escalator'];

export function listUnitTypes(outages: Outage[]): UnitType[] {
  return UNIT_TYPES.filter(unitType => outages.some(outage => outage.unitType === unitType));
}

export function getPrimaryUnitType(outages: Outage[]): UnitType {
  return outages.some(outage => outage.unitType === 'elevator') ? 'elevator' : 'escalator';
}

/** Formats `outages` as "elevator outage" or "elevator and escalator outages"; empty if there are none. */
export function formatOutageSummary(outages: Outage[]): string {
  if (outages.length === 0) return '';
  return `${listUnitTypes(outages).join(' and ')} ${outages.length === 1 ? 'outage' : 'outages'}`;
}
