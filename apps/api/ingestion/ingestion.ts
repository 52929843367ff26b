import { buildNetwork, type Alert } from '@pylon/core';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import type { FeedName } from '../feeds/feed-source';
import type { FeedResponse, OperatorFeed } from '../feeds/operator-feed';
import { deriveAlert } from '../incidents/derive-alert';
import type { FeedMetrics } from '../monitoring/feed-metrics';
import { createForecastPublisher } from './forecast-publisher';
import { applyGtfs } from './gtfs-update';
import type { PollOutcome } from './poll-loop';
import type { StateStore } from './state-store';

export interface IngestionOptions {
  feed: OperatorFeed;
  store: StateStore;
  metrics: FeedMetrics;
  clock: Clock;
  logger: Logger;
}

interface Ingestion {
  /** Fetches one feed and updates the store. If it rejects, the store keeps the feed's last valid data. */
  pollFeed: (feedName: FeedName) => Promise<PollOutcome>;
  publishCalibration: () => void;
}

/** WMATA gives only the time of an incident's last update, which would move the alert's start. */
function keepFirstStart(alert: Alert, previousAlerts: Alert[] = []): Alert {
  const previousAlert = previousAlerts.find(({ id }) => id === alert.id);
  return previousAlert ? { ...alert, startsAt: previousAlert.startsAt } : alert;
}

export function createIngestion({ feed, store, metrics, clock, logger }: IngestionOptions): Ingestion {
  const forecastPublisher = createForecastPublisher({ store, metrics, clock, logger });

  /** A response of malformed rows only is a failure; as an empty list it would read as "nothing to report". */
  function checkRows<Row>(feedName: FeedName, response: FeedResponse<Row>): FeedResponse<Row> {
    const { rows, droppedRowCount } = response;
    metrics.recordDroppedRows(feedName, droppedRowCount);
    if (rows.length === 0 && droppedRowCount > 0) throw new Error(`All ${droppedRowCount} rows are malformed`);
    return response;
  }

  async function pollStandardRoutes(): Promise<void> {
    const { rows, droppedRowCount } = checkRows('standard-routes', await feed.fetchStandardRoutes());
    if (rows.length === 0) throw new Error('StandardRoutes is empty');
    // A row is a whole track, so the stored routes locate more trains than an incomplete response.
    if (droppedRowCount > 0 && store.getState().standardRoutes) {
      throw new Error(`StandardRoutes has ${droppedRowCount} malformed rows`);
    }
    store.updateState({ standardRoutes: rows });
  }

  async function pollTripUpdates(): Promise<void> {
    forecastPublisher.applyTripUpdates(checkRows('trip-updates', await feed.fetchTripUpdates()));
  }

  async function pollTrainPositions(): Promise<void> {
    forecastPublisher.applyTrainPositions(checkRows('train-positions', await feed.fetchTrainPositions()));
  }

  async function pollIncidents(): Promise<void> {
    const { rows, fetchTime } = checkRows('incidents', await feed.fetchIncidents());
    const { gtfs, alerts } = store.getState();
    if (!gtfs) throw new Error('Alerts cannot be derived before GTFS is loaded');

    const network = buildNetwork(gtfs.stations, gtfs.lines);
    const alertRows = rows.map(incident => keepFirstStart(deriveAlert(incident, network), alerts?.rows));
    store.updateState({ alerts: { rows: alertRows, fetchTime } });
  }

  async function pollOutages(): Promise<void> {
    const { rows, fetchTime } = checkRows('elevator-incidents', await feed.fetchOutages());
    store.updateState({ outages: { rows, fetchTime } });
  }

  const pollFunctions: Record<Exclude<FeedName, 'gtfs'>, () => Promise<void>> = {
    'standard-routes': pollStandardRoutes,
    'trip-updates': pollTripUpdates,
    'train-positions': pollTrainPositions,
    incidents: pollIncidents,
    'elevator-incidents': pollOutages,
  };

  return {
    async pollFeed(feedName) {
      if (feedName === 'gtfs') return applyGtfs(await feed.fetchGtfs(), store, clock(), logger);
      await pollFunctions[feedName]();
      return 'applied';
    },
    publishCalibration: forecastPublisher.publishCalibration,
  };
}
