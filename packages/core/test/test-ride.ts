import {
  correctSession,
  EMPTY_OBSERVATION,
  getCorrectionRequests,
  getSessionRequests,
  getStartRequests,
  getTripProgress,
  MINUTE_MS,
  reconcileNotifications,
  startSession,
  trackingSessionSchema,
  updateSession,
  type Incidents,
  type NotificationKind,
  type RiderNotification,
  type SessionCorrection,
  type SessionRequests,
  type Settings,
  type TrackingSession,
  type TrainSelection,
} from '../src';
import { buildTrip, getTestTime, TEST_TIME } from './builders';
import { network } from './network-fixture';
import { buildContext, type ContextOptions } from './rider-context';
import { observeRuns, type TrainRun } from './train-runs';

const POLL_MINUTES = 0.25;

/** At Vienna at minute 5, Rosslyn at 13, Foggy Bottom at 15 and Metro Center at 17. */
export const ORANGE_1: TrainRun = { trainId: 'O1', path: 'OR K08 D13', startMinute: 5 };
export const ORANGE_2: TrainRun = { ...ORANGE_1, trainId: 'O2', startMinute: 13 };
/** At Metro Center at minute 22, Judiciary Sq at 26 and Union Station at 28. */
export const RED_1: TrainRun = { trainId: 'R1', path: 'RD A15 B11', startMinute: 12 };
export const RED_2: TrainRun = { ...RED_1, trainId: 'R2', startMinute: 20 };

export interface TestRideOptions extends ContextOptions {
  /** By default, Vienna to Union Station with a transfer at Metro Center. */
  legs?: string[];
  runs?: TrainRun[];
  selection?: TrainSelection;
  incidents?: Incidents;
  startMinute?: number;
  isOnline?: boolean;
}

function getTestMinute(time: number): number {
  return (time - TEST_TIME) / MINUTE_MS;
}

/** A phone that tracks one trip: the session, the server that it polls and the operating system's notifications. */
export class TestRide {
  runs: TrainRun[];
  incidents: Incidents;
  settings: Partial<Settings>;
  isOnline: boolean;
  session!: TrackingSession;
  readonly delivered: (RiderNotification & { minute: number })[] = [];
  readonly pending = new Map<string, RiderNotification & { minute: number }>();
  private minute: number;
  private readonly timetable: ContextOptions['timetable'];

  constructor(options: TestRideOptions = {}) {
    this.runs = options.runs ?? [ORANGE_1, ORANGE_2, RED_1, RED_2];
    this.incidents = options.incidents ?? { alerts: [], outages: [] };
    this.settings = options.settings ?? {};
    this.isOnline = options.isOnline ?? true;
    this.minute = options.startMinute ?? 0;
    this.timetable = options.timetable;

    const trip = buildTrip(options.legs ?? ['OR K08 C01', 'RD A01 B03']);
    const start = { id: crypto.randomUUID(), trip, selection: options.selection ?? { kind: 'next' } };
    this.saveSession(startSession(start, this.fetchObservation(getStartRequests(trip, network)), this.context));
  }

  get context() {
    return buildContext(this.minute, { timetable: this.timetable, settings: this.settings });
  }

  get progress() {
    return getTripProgress(this.session, this.context);
  }

  pollUntil(minute: number) {
    while (this.minute < minute) this.resumeAt(Math.min(minute, this.minute + POLL_MINUTES));
    return this;
  }

  /** Runs no app code until `minute`, then polls once. */
  resumeAt(minute: number) {
    this.suspendUntil(minute);
    const observation = this.fetchObservation(getSessionRequests(this.session, this.context));
    return this.saveSession(updateSession(this.session, observation, this.context));
  }

  suspendUntil(minute: number) {
    this.minute = minute;
    for (const notification of this.pending.values()) {
      if (notification.triggerTime! > getTestTime(minute)) continue;
      this.delivered.push(notification);
      this.pending.delete(notification.id);
    }
    return this;
  }

  restartApp() {
    this.session = trackingSessionSchema.parse(JSON.parse(JSON.stringify(this.session)));
    return this;
  }

  applyCorrection(correction: SessionCorrection) {
    const observation = this.fetchObservation(getCorrectionRequests(this.session));
    return this.saveSession(correctSession(this.session, correction, observation, this.context));
  }

  listDelivered(kind: NotificationKind) {
    return this.delivered.filter(notification => notification.kind === kind);
  }

  findPending(kind: NotificationKind) {
    return [...this.pending.values()].find(notification => notification.kind === kind);
  }

  private fetchObservation(requests: SessionRequests) {
    return this.isOnline ? observeRuns(this.runs, requests, this.minute) : EMPTY_OBSERVATION;
  }

  private saveSession(session: TrackingSession) {
    const changes = reconcileNotifications(session, this.isOnline ? this.incidents : {}, this.context);
    this.session = changes.session;
    changes.cancelledIds.forEach(id => this.pending.delete(id));
    for (const notification of changes.notifications) {
      const { id, triggerTime } = notification;
      this.pending.delete(id);
      if (triggerTime === null) this.delivered.push({ ...notification, minute: this.minute });
      else this.pending.set(id, { ...notification, minute: getTestMinute(triggerTime) });
    }
    return this;
  }
}
