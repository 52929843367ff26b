import type { Clock } from '../../clock';
import type { FeedResponse, OperatorFeed } from '../../feeds/operator-feed';
import { listIncidents, listOutages } from './disruptions';
import { listStandardRoutes } from './simulated-circuits';
import { buildSimulatedGtfs } from './simulated-gtfs';
import { listTrainReports, listTripUpdates } from './simulated-trains';

/** Stands in for WMATA at any hour. Positions depend only on `clock()`, so trains continue across a restart. */
export function createSimulatedFeed({ clock }: { clock: Clock }): OperatorFeed {
  const startTime = clock();

  function fetchRows<Row>(listRows: (currentTime: number) => Row[]): Promise<FeedResponse<Row>> {
    const fetchTime = clock();
    return Promise.resolve({ rows: listRows(fetchTime), droppedRowCount: 0, fetchTime });
  }

  return {
    fetchTrainPositions: () => fetchRows(listTrainReports),
    fetchTripUpdates: () => fetchRows(listTripUpdates),
    fetchIncidents: () => fetchRows(() => listIncidents(startTime)),
    fetchOutages: () => fetchRows(() => listOutages(startTime)),
    fetchStandardRoutes: () => fetchRows(listStandardRoutes),
    fetchGtfs: () => Promise.resolve(buildSimulatedGtfs(clock())),
  };
}
