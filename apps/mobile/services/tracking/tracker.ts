import {
  correctSession,
  EMPTY_OBSERVATION,
  getCorrectionRequests,
  getSessionRequests,
  getStartRequests,
  isSessionActive,
  MINUTE_MS,
  SECOND_MS,
  startSession,
  updateSession,
  type Incidents,
  type RiderContext,
  type SessionCorrection,
  type SessionObservation,
  type SessionRequests,
  type TrackingSession,
  type TrainSelection,
  type Trip,
} from '@pylon/core';
import { Mutex } from 'async-mutex';
import { v4 as createUuid } from 'uuid';
import type { StoreApi } from 'zustand/vanilla';
import type { Notifier } from '@/services/notifications/notifier';
import type { SessionStoreState } from '@/stores/session-store';
import { waitWithTimeout } from '@/utils/wait-with-timeout';
import { createSessionWriter } from './session-writer';
import { fetchObservation, type TrackingFeed } from './tracking-feed';

/**
 * A rider may lock the phone right after starting or correcting a trip, and the system then suspends the app within
 * seconds. After this time the action is applied from the timetable, and applied again when the responses arrive.
 */
const ACTION_TIMEOUT_MS = 2 * SECOND_MS;

/** Only a suspension delays the responses for longer. The rider may have boarded by then, so they are ignored. */
const MAX_RESPONSE_DELAY_MS = 10 * SECOND_MS;

/** How long after its arrival time an ended session stays on Home if the rider does not close it. */
const ENDED_SESSION_LIFETIME_MS = 30 * MINUTE_MS;

interface TrackerOptions {
  feed: TrackingFeed;
  notifier: Notifier;
  sessionStore: StoreApi<SessionStoreState>;
  loadContext: () => Promise<RiderContext>;
}

/** Runs the one tracking session for the screens, Android's foreground service and the background task alike. */
export interface Tracker {
  /** Replaces the current session. Without a connection, the train comes from the timetable. */
  startTracking: (trip: Trip, selection?: TrainSelection) => Promise<void>;
  correctTracking: (correction: SessionCorrection) => Promise<void>;
  stopTracking: () => Promise<void>;
  /** Fetches the train's position, then updates the session and its notifications, also if the requests fail. */
  refreshSession: () => Promise<void>;
  /** Posts the notifications that are due and reschedules the later ones, without a request. */
  syncNotifications: (incidents?: Incidents) => Promise<void>;
}

function isExpired(session: TrackingSession, currentTime: number): boolean {
  return !isSessionActive(session) && currentTime >= Date.parse(session.etaTotal) + ENDED_SESSION_LIFETIME_MS;
}

export function createTracker({ feed, notifier, sessionStore, loadContext }: TrackerOptions): Tracker {
  const { commitSession, discardSession } = createSessionWriter(sessionStore, notifier);
  // Never held during a poll, so a slow connection delays neither "Stop tracking" nor a due notification.
  const writeMutex = new Mutex();
  // Applies the rider's actions in the order of the taps, whatever the order of their responses.
  const actionMutex = new Mutex();

  async function observeTrains(getRequests: (context: RiderContext) => SessionRequests): Promise<SessionObservation> {
    const context = await loadContext();
    const { observation, requestError } = await fetchObservation(feed, context.network, getRequests(context));
    sessionStore.setState({ requestError });
    return observation;
  }

  /** Runs `write` on the latest state of session `id`, unless the rider has stopped or replaced that session. */
  function writeSession(
    id: string,
    write: (session: TrackingSession, context: RiderContext) => Promise<void>
  ): Promise<void> {
    return writeMutex.runExclusive(async () => {
      const { session } = sessionStore.getState();
      if (session?.id === id) await write(session, await loadContext());
    });
  }

  function runAction(pendingAction: SessionStoreState['pendingAction'], action: () => Promise<void>): Promise<void> {
    return actionMutex.runExclusive(() => {
      sessionStore.setState({ pendingAction });
      return action().finally(() => sessionStore.setState({ pendingAction: null }));
    });
  }

  /** Replaces session `id`, which an action built without waiting for `request`, once that request has ended. */
  async function reapplyAction(
    id: string,
    request: Promise<SessionObservation>,
    buildSession: (observation: SessionObservation, context: RiderContext) => TrackingSession
  ): Promise<void> {
    sessionStore.setState({ pendingAction: 'update' });
    const deadlineTime = (await loadContext()).currentTime + MAX_RESPONSE_DELAY_MS;
    const observation = await request;
    await writeSession(id, async ({ notifiedEvents, scheduledNotifications }, context) => {
      if (context.currentTime > deadlineTime) return;
      await commitSession({ ...buildSession(observation, context), notifiedEvents, scheduledNotifications }, context);
    });
  }

  async function startTracking(trip: Trip, selection: TrainSelection = { kind: 'next' }): Promise<void> {
    const start = { id: createUuid(), trip, selection };
    const request = observeTrains(({ network }) => getStartRequests(trip, network));
    const observation = await waitWithTimeout(request, ACTION_TIMEOUT_MS);
    await writeMutex.runExclusive(async () => {
      await discardSession();
      const context = await loadContext();
      await commitSession(startSession(start, observation ?? EMPTY_OBSERVATION, context), context);
    });
    if (observation) return;

    await reapplyAction(start.id, request, (lateObservation, context) => startSession(start, lateObservation, context));
  }

  async function correctTracking(correction: SessionCorrection): Promise<void> {
    const { session } = sessionStore.getState();
    if (!session) return;
    const request = observeTrains(() => getCorrectionRequests(session));
    const observation = await waitWithTimeout(request, ACTION_TIMEOUT_MS);
    await writeSession(session.id, (latestSession, context) =>
      commitSession(correctSession(latestSession, correction, observation ?? EMPTY_OBSERVATION, context), context)
    );
    if (observation) return;

    await reapplyAction(session.id, request, (lateObservation, context) =>
      correctSession(session, correction, lateObservation, context)
    );
  }

  async function refreshSession(): Promise<void> {
    const { session } = sessionStore.getState();
    if (!session) return;
    const observation = await observeTrains(context => getSessionRequests(session, context));
    await writeSession(session.id, async (latestSession, context) => {
      const updatedSession = updateSession(latestSession, observation, context);
      if (isExpired(updatedSession, context.currentTime)) await discardSession();
      else if (isSessionActive(latestSession)) await commitSession(updatedSession, context);
    });
  }

  function syncNotifications(incidents?: Incidents): Promise<void> {
    return writeMutex.runExclusive(async () => {
      const { session } = sessionStore.getState();
      if (session && isSessionActive(session)) await commitSession(session, await loadContext(), incidents);
    });
  }

  return {
    startTracking: (trip, selection) => runAction('start', () => startTracking(trip, selection)),
    correctTracking: correction => runAction('update', () => correctTracking(correction)),
    stopTracking: () => writeMutex.runExclusive(discardSession),
    refreshSession,
    syncNotifications,
  };
}
