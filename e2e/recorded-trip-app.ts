import { waitUntil } from '@pylon/api/dev/wait-until';
import { listFetchTimes } from '@pylon/api/feeds/recording';
import { createDeployment } from '@pylon/api/test/deployment';
import { getAfternoonRecording } from '@pylon/api/test/recorded-deployment';
import {
  buildUnsavedTrip,
  createPlanner,
  DEFAULT_SETTINGS,
  getTripProgress,
  MINUTE_MS,
  planTrip,
  SECOND_MS,
} from '@pylon/core';
import type { RequestHandler } from 'express';
import { createFakePushGateway } from '@/dev/fake-push-gateway';
import { SLOW_DATA_LIFETIME_MS } from '@/services/api/queries';
import { pollServer } from '@/services/background/background-jobs';
import { createServices } from '@/services/create-services';
import { DISABLED_ERROR_REPORTER } from '@/services/monitoring/error-reporter';
import { createMemoryStorage } from '@/test/memory-storage';

const POLL_INTERVAL_MS = DEFAULT_SETTINGS.refreshSeconds * SECOND_MS;

/** The phone's clock is fast by more than the timeout after which a session is lost. */
const DEVICE_CLOCK_OFFSET_MS = 6 * MINUTE_MS;

/** Returns the instant of the Eastern `clockTime`, such as '15:04', on the day of the recording. */
export function getRecordingTime(clockTime: string) {
  return Date.parse(`2026-10-23T${clockTime}-04:00`);
}

/** Starts the production server on the afternoon recording at `startTime`, and the app's services as its client. */
export async function startRecordedApp(startTime: number, middleware?: RequestHandler) {
  const recording = getAfternoonRecording();
  const feedTimes = await listFetchTimes(recording.recordingDirectory, 'train-positions');
  const getFeedTime = (time: number) => feedTimes.findLast(feedTime => feedTime <= time)!;
  const deployment = await createDeployment({ recording, startTime: getFeedTime(startTime) });
  const server = await deployment.startLiveReplica({
    repeatedFeeds: ['train-positions', 'trip-updates', 'incidents', 'elevator-incidents'],
    middleware,
  });

  const deliveries: { title: string; time: number }[] = [];
  const getDeviceTime = () => deployment.clock() + DEVICE_CLOCK_OFFSET_MS;
  const pushGateway = createFakePushGateway({
    permissionStatus: 'granted',
    onDeliver: ({ title, triggerTime }) =>
      deliveries.push({ title, time: (triggerTime ?? getDeviceTime()) - DEVICE_CLOCK_OFFSET_MS }),
  });
  const services = createServices({
    apiUrl: server.url,
    storage: createMemoryStorage(),
    errorReporter: DISABLED_ERROR_REPORTER,
    pushGateway,
    getDeviceTime,
    watchDeviceStatus: () => {},
  });
  const { queries, queryClient } = services;
  await services.hydration;
  const network = await queryClient.query(queries.network);
  const planner = createPlanner(network, await queryClient.query(queries.schedule));
  const getSession = () => services.sessionStore.getState().session!;
  let slowDataTime = deployment.clock();

  /** Advances by one poll interval of the app, pausing for the server at a recorded response on the way. */
  async function advanceClock() {
    const time = deployment.clock() + POLL_INTERVAL_MS;
    const feedTime = getFeedTime(time);
    if (feedTime > deployment.clock()) {
      deployment.setTime(feedTime);
      const isServed = async () => feedTime - (await server.getObservationTime('/trains')) < SECOND_MS;
      await waitUntil(`the poll at ${feedTime} is served`, isServed);
    }
    deployment.setTime(time);
    pushGateway.deliverDueNotifications(getDeviceTime());
    // The query cache ages its entries by the real clock.
    if (time - slowDataTime >= SLOW_DATA_LIFETIME_MS) {
      slowDataTime = time;
      await services.refreshQueries();
    }
  }

  return {
    network,
    deliveries,
    getSession,
    getTime: deployment.clock,
    close: deployment.close,

    async startTrip(originId: string, destinationId: string) {
      const { legs } = planTrip(planner, { originId, destinationId }, deployment.clock()).routes[0]!;
      await services.tracker.startTracking(
        buildUnsavedTrip({ id: crypto.randomUUID(), legs, avoidOutages: false }, deployment.clock())
      );
      await services.syncRegistration();
    },

    async runNextPoll() {
      await advanceClock();
      await pollServer(services);
    },

    /** Reads the queries of Trip Tracker, each of which sends a request only when its data is due. */
    async loadTripTrackerData() {
      const { remainingLegs } = getTripProgress(getSession(), await services.loadContext());
      const [alerts, outages, ...segments] = await Promise.all([
        queryClient.query(queries.alerts),
        queryClient.query(queries.outages),
        ...remainingLegs.map(leg => queryClient.query(queries.getSegmentsQuery(leg.lineId, leg.direction))),
      ]);
      return {
        remainingLegs,
        alerts: alerts.items,
        outages: outages.items,
        segments: segments.flatMap(({ items }) => items),
      };
    },
  };
}

export type RecordedApp = Awaited<ReturnType<typeof startRecordedApp>>;
