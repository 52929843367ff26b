import {
  formatClockTime,
  getStationName,
  listLegLineIds,
  listLegTerminalIds,
  type Leg,
  type Network,
  type Ride,
  type Route,
} from '@pylon/core';
import { formatLineNames } from '@/utils/format-lines';
import { formatCount, joinLabelParts } from '@/utils/format-text';
import { formatDayAndTime, formatSpokenMinutes } from '@/utils/format-time';

interface LegTrains {
  lineId: string;
  /** For example "toward Glenmont". */
  headsign: string;
  /** The other lines on the same track. */
  otherLineIds: string[];
}

/** Describes the train to board: that of the timetable's `ride` or, without one, any of the leg's own line. */
export function describeLegTrains(network: Network, leg: Leg, ride: Ride | undefined): LegTrains {
  const { lineId } = ride ?? leg;
  const endStationIds = ride ? [ride.endStationId] : listLegTerminalIds(network, leg);
  return {
    lineId,
    headsign: `toward ${endStationIds.map(stationId => getStationName(network, stationId)).join(' or ')}`,
    otherLineIds: listLegLineIds(network, leg).filter(otherId => otherId !== lineId),
  };
}

export function formatTransferCount({ legs }: Route): string {
  return legs.length === 1 ? 'Direct' : formatCount(legs.length - 1, 'transfer');
}

function formatSpokenLeg(network: Network, leg: Leg, ride: Ride | undefined): string {
  const { lineId, headsign, otherLineIds } = describeLegTrains(network, leg, ride);
  return joinLabelParts([
    `${formatLineNames(network, [lineId])} ${headsign}`,
    otherLineIds.length > 0 && `also ${formatLineNames(network, otherLineIds)}`,
    `${formatCount(leg.stopCount, 'stop')} to ${getStationName(network, leg.toStationId)}`,
  ]);
}

/** Formats the accessibility label of a route's card. */
export function formatSpokenRoute(network: Network, route: Route, currentTime: number): string {
  const { legs, totalMinutes, journey } = route;
  return joinLabelParts([
    formatSpokenMinutes(totalMinutes),
    formatTransferCount(route),
    journey && `leaves ${formatDayAndTime(journey.departureTime, currentTime)}`,
    journey && `arrives ${formatClockTime(journey.arrivalTime)}`,
    ...legs.map((leg, index) => formatSpokenLeg(network, leg, journey?.rides[index])),
  ]);
}
