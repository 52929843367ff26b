import { buildNetwork, type Alert } from '@pylon/core';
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

function coversDate(gtfs: GtfsDataset | undefined, date: string): boolean {
  return gtfs?.serviceIdsByDate[date] !== undefined;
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
    const date = getServiceDate(clock());
    // An expired feed still provides stations and lines, so it is used when there is no valid one.
    const isUsable = coversDate(gtfs, date) || !coversDate(currentGtfs, date);
    if (isUsable && gtfs.version !== currentGtfs?.version) {
      store.updateState({ gtfs });
      logger.info({ version: gtfs.version, tripCount: gtfs.trips.length }, 'Imported GTFS');
    }
    if (!coversDate(gtfs, date)) throw new Error(`GTFS version ${gtfs.version} is not valid on ${date}`);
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
