import { buildNetwork, HOUR_MS, type Alert } from '@pylon/core';
import type { Logger } from 'pino';
import type { Clock } from '../clock';
import type { FeedName } from '../feeds/feed-source';
import type { FeedResponse, OperatorFeed } from '../feeds/operator-feed';
import type { GtfsDataset } from '../gtfs/gtfs-dataset';
import { getServiceDate } from '../gtfs/service-day';
import { deriveAlert } from '../incidents/derive-alert';
import type { FeedMetrics } from '../monitoring/feed-metrics';
import { createForecastPublisher } from './forecast-publisher';
import type { StateStore } from './state-store';

/** WMATA publishes GTFS overnight and without the previous day, whose last trips end at about 03:15. */
const MAX_SERVICE_PAST_MIDNIGHT_MS = 4 * HOUR_MS;

export interface IngestionOptions {
  feed: OperatorFeed;
  store: StateStore;
  metrics: FeedMetrics;
  clock: Clock;
  logger: Logger;
}

export interface Ingestion {
  /** Fetches one feed and updates the store. If it rejects, the store keeps the feed's last valid data. */
  pollFeed: (feedName: FeedName) => Promise<void>;
  publishCalibration: () => void;
}

/** WMATA gives only the time of an incident's last update, which would move the alert's start. */
function keepFirstStart(alert: Alert, previousAlerts: Alert[] = []): Alert {
  const previousAlert = previousAlerts.find(({ id }) => id === alert.id);
  return previousAlert ? { ...alert, startsAt: previousAlert.startsAt } : alert;
}

function coversDate(gtfs: GtfsDataset, date: string): boolean {
  return date in gtfs.serviceIdsByDate;
}

/** Finds a service day in progress at `time` that `currentGtfs` covers and `gtfs` does not. */
function findDroppedDate(currentGtfs: GtfsDataset, gtfs: GtfsDataset, time: number): string | undefined {
  const dates = [getServiceDate(time), getServiceDate(time - MAX_SERVICE_PAST_MIDNIGHT_MS)];
  return dates.find(date => coversDate(currentGtfs, date) && !coversDate(gtfs, date));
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

  async function pollGtfs(): Promise<void> {
    const gtfs = await feed.fetchGtfs();
    const currentGtfs = store.getState().gtfs;
    const droppedDate = currentGtfs && findDroppedDate(currentGtfs, gtfs, clock());
    if (droppedDate) throw new Error(`GTFS version ${gtfs.version} is not valid on ${droppedDate}`);

    if (gtfs.version !== currentGtfs?.version) {
      store.updateState({ gtfs });
      logger.info({ version: gtfs.version, tripCount: gtfs.trips.length }, 'Imported GTFS');
    }
    // An expired feed still provides stations and lines. The error makes the poller retry until there is a valid one.
    if (!coversDate(gtfs, getServiceDate(clock()))) throw new Error(`GTFS version ${gtfs.version} is not valid today`);
  }

  async function pollStandardRoutes(): Promise<void> {
    const { rows } = checkRows('standard-routes', await feed.fetchStandardRoutes());
    if (rows.length === 0) throw new Error('StandardRoutes is empty');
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

  const pollFunctions: Record<FeedName, () => Promise<void>> = {
    gtfs: pollGtfs,
    'standard-routes': pollStandardRoutes,
    'trip-updates': pollTripUpdates,
    'train-positions': pollTrainPositions,
    incidents: pollIncidents,
    'elevator-incidents': pollOutages,
  };

  return {
    pollFeed: feedName => pollFunctions[feedName](),
    publishCalibration: forecastPublisher.publishCalibration,
  };
}
