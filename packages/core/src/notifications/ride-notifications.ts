import { getElement } from '../collections';
import type { RiderContext } from '../rider-context';
import type { TrackingSession } from '../schemas/tracking-session';
import { getCurrentLeg, getRidePhase } from '../session/session-state';
import { getAlightTiming, getApproachTiming, getArrivalTiming, type EventTiming } from './event-timing';
import {
  formatAlightText,
  formatApproachText,
  formatArrivalText,
  formatOutOfServiceText,
  formatTransferText,
} from './ride-texts';
import type { NotificationKind, NotificationText, RiderNotification } from './rider-notification';

interface RideEvent {
  kind: NotificationKind;
  legIndex: number;
  text: NotificationText;
  /** Omitted for an event that has happened. */
  timing?: EventTiming;
}

/** Lists the notifications about the rider's trains, for the current leg and every later one. */
export function listRideNotifications(session: TrackingSession, context: RiderContext): RiderNotification[] {
  return listRideEvents(session, context).map(({ kind, legIndex, text, timing }) => ({
    id: `${session.id}:${session.revision}:${legIndex}:${kind}`,
    kind,
    ...text,
    triggerTime: timing && !timing.isObserved && timing.fallbackTime > context.currentTime ? timing.fallbackTime : null,
  }));
}

function listRideEvents(session: TrackingSession, context: RiderContext): RideEvent[] {
  const { network } = context;
  const { legs, currentLegIndex, interruption, state } = session;
  if (interruption) {
    return [
      {
        kind: 'outOfService',
        legIndex: currentLegIndex,
        text: formatOutOfServiceText(network, interruption.stationId),
      },
    ];
  }
  if (state === 'arrived') {
    return [
      { kind: 'arrived', legIndex: legs.length - 1, text: formatArrivalText(network, getElement(legs, -1), true) },
    ];
  }
  if (state === 'cancelled' || !getCurrentLeg(session).departure) return [];

  const events: RideEvent[] = [];
  for (const [legIndex, leg] of legs.entries()) {
    if (legIndex < currentLegIndex) continue;
    if (leg.isAfterLastTrain) break;
    events.push(...listBoardingEvents(session, legIndex, context), ...listAlightingEvents(session, legIndex, context));
  }
  return events;
}

/** A connecting train is announced by the transfer prompt instead. */
function listBoardingEvents(session: TrackingSession, legIndex: number, context: RiderContext): RideEvent[] {
  const leg = getElement(session.legs, legIndex);
  if (getRidePhase(leg) !== 'waiting') return [];

  const timing = getApproachTiming(leg, Date.parse(session.lastUpdate), context);
  return [{ kind: 'approaching', legIndex, text: formatApproachText(context.network, leg, timing.isObserved), timing }];
}

function listAlightingEvents(session: TrackingSession, legIndex: number, context: RiderContext): RideEvent[] {
  const { network, settings } = context;
  const leg = getElement(session.legs, legIndex);
  const timing = getAlightTiming(session, legIndex, context);
  if (legIndex === session.legs.length - 1) {
    return [
      { kind: 'alight', legIndex, text: formatAlightText(network, leg, timing.isObserved), timing },
      {
        kind: 'arrived',
        legIndex,
        text: formatArrivalText(network, leg, false),
        timing: getArrivalTiming(leg, Date.parse(session.lastUpdate)),
      },
    ];
  }
  if (!settings.transferPromptOn) return [];
  return [
    { kind: 'transfer', legIndex, text: formatTransferText(network, session, legIndex, timing.isObserved), timing },
  ];
}
