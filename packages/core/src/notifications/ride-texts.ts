import { formatConnectionWait } from '../arrivals/connection';
import { getElement } from '../collections';
import { findLine, getStationName, type Network } from '../network/network';
import type { TrackedLeg, TrackingSession } from '../schemas/tracking-session';
import { findLegConnection } from '../session/plan-connections';
import { getLegArrivalTime, getLegDepartureTime, getTrainLineId, listRemainingStops } from '../session/tracked-leg';
import { formatClockTime } from '../time/clock-time';
import type { NotificationText } from './rider-notification';

// A text for an event that was not observed gives a clock time, never a stop count: the train may have been held.

export function formatApproachText(network: Network, leg: TrackedLeg, isObserved: boolean): NotificationText {
  const train = formatTrain(network, leg);
  const stationName = getStationName(network, leg.fromStationId);
  const clockTime = formatClockTime(getLegDepartureTime(leg));
  return isObserved
    ? { title: 'Your train is approaching', body: `Board the ${train} at ${stationName} at ${clockTime}.` }
    : { title: 'Your train is due soon', body: `The ${train} should be at ${stationName} around ${clockTime}.` };
}

export function formatAlightText(network: Network, leg: TrackedLeg, isObserved: boolean): NotificationText {
  return {
    title: isObserved ? 'Time to get off' : 'Time to get off soon',
    body: formatAlightInstruction(network, leg, isObserved),
  };
}

/** Formats the prompt for the transfer at the end of leg `legIndex`. */
export function formatTransferText(
  network: Network,
  session: TrackingSession,
  legIndex: number,
  isObserved: boolean
): NotificationText {
  const instruction = formatAlightInstruction(network, getElement(session.legs, legIndex), isObserved);
  const connection = findLegConnection(session, legIndex + 1);
  // A lock screen may show little more than the title.
  const title = connection ? `Transfer ahead: ${formatConnectionWait(connection)}` : 'Transfer ahead';
  return {
    title,
    body: `${instruction} ${formatBoardingInstruction(network, getElement(session.legs, legIndex + 1))}`,
  };
}

export function formatArrivalText(network: Network, leg: TrackedLeg, isObserved: boolean): NotificationText {
  const stationName = getStationName(network, leg.toStationId);
  const clockTime = formatClockTime(getLegArrivalTime(leg));
  return isObserved
    ? { title: 'You have arrived', body: `Your train has reached ${stationName}.` }
    : { title: 'You should have arrived', body: `Your train was due at ${stationName} around ${clockTime}.` };
}

export function formatOutOfServiceText(network: Network, stationId: string): NotificationText {
  return {
    title: 'Train out of service',
    body: `Your train won't complete this trip. Tap to continue on the next train from ${getStationName(network, stationId)}.`,
  };
}

function formatAlightInstruction(network: Network, leg: TrackedLeg, isObserved: boolean): string {
  const stationName = getStationName(network, leg.toStationId);
  if (isObserved) return `Get off at ${stationName}, ${formatDistance(network, leg)}.`;

  const clockTime = formatClockTime(getLegArrivalTime(leg));
  return `You should reach ${stationName} around ${clockTime}. Check the station name before you get off.`;
}

/** A train reported at a platform may have left it by the time that the rider reads the text. */
function formatDistance(network: Network, leg: TrackedLeg): string {
  const stopCount = listRemainingStops(leg).length;
  if (stopCount > 1) return `in ${stopCount} stops`;
  return leg.isAtStop
    ? `the stop after ${getStationName(network, getElement(leg.stops, -2).stationId)}`
    : 'the next stop';
}

function formatBoardingInstruction(network: Network, leg: TrackedLeg): string {
  const train = formatTrain(network, leg);
  return leg.isAfterLastTrain ? `The last ${train} leaves before you get there.` : `Take the ${train}.`;
}

/** Formats "Red Line train to Glenmont", or "Red Line train" if no train is known. */
function formatTrain(network: Network, leg: TrackedLeg): string {
  const lineId = getTrainLineId(leg);
  const train = `${findLine(network, lineId)?.name ?? lineId} Line train`;
  return leg.departure ? `${train} to ${getStationName(network, leg.departure.endStationId)}` : train;
}
