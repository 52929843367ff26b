import { isStationAhead } from '../arrivals/toward-destination';
import { getElement } from '../collections';
import type { Arrival } from '../live-data/arrival';
import { findTrainPath } from '../network/line-path';
import type { Network } from '../network/network';
import type { TrackedLeg } from '../schemas/tracking-session';
import { assignDeparture } from './tracked-leg';

/** Puts the first of `legs` on the train that the rider picked. A direct train replaces all of `legs` with one. */
export function chooseDeparture(network: Network, legs: TrackedLeg[], departure: Arrival): TrackedLeg[] {
  const leg = getElement(legs, 0);
  const destinationId = getElement(legs, -1).toStationId;
  const isDirect = isStationAhead(network, departure, destinationId);
  const riddenLeg = rerouteLeg(network, leg, departure.lineId, isDirect ? destinationId : leg.toStationId);
  return [assignDeparture(network, { ...riddenLeg, isChosen: true }, departure), ...(isDirect ? [] : legs.slice(1))];
}

/** A train of another line may take another track, or use the other level of a station. */
function rerouteLeg(network: Network, leg: TrackedLeg, lineId: string, toStationId: string): TrackedLeg {
  const path = findTrainPath(network, lineId, leg.fromStationId, toStationId);
  if (!path) return leg;
  return {
    ...leg,
    lineId,
    direction: path.direction,
    fromStationId: getElement(path.stationIds, 0),
    toStationId: getElement(path.stationIds, -1),
    stopCount: path.segmentMinutes.length,
    scheduledMinutes: path.segmentMinutes.reduce((sum, minutes) => sum + minutes, 0),
  };
}
