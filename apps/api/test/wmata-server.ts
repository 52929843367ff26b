import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { FeedName, FeedSource } from '../feeds/feed-source';
import { openRecordedSource, type RecordedFeedOptions } from '../feeds/recorded-feed';
import { buildGtfsTables, buildGtfsZip } from './gtfs-fixture';
import {
  buildElevatorIncidentRow,
  buildIncidentRow,
  encodeJson,
  encodeTripUpdates,
  listStandardRouteRows,
  listTrainPositionRows,
} from './wmata-fixtures';

const API_KEY = 'test-api-key';

/** Written out rather than imported from the client, so that a wrong path there fails its tests. */
const FEED_NAMES_BY_PATH = new Map<string | undefined, FeedName>([
  ['/TrainPositions/TrainPositions?contentType=json', 'train-positions'],
  ['/TrainPositions/StandardRoutes?contentType=json', 'standard-routes'],
  ['/Incidents.svc/json/Incidents', 'incidents'],
  ['/Incidents.svc/json/ElevatorIncidents', 'elevator-incidents'],
  ['/gtfs/rail-gtfsrt-tripupdates.pb', 'trip-updates'],
  ['/gtfs/rail-gtfs-static.zip', 'gtfs'],
]);

interface StubResponse {
  status?: number;
  headers?: Record<string, string>;
  body?: string | Buffer;
  /** Never completes the response. With a `body`, it hangs after sending that much. */
  hang?: boolean;
}

interface WmataServerOptions {
  /** Serves this recording at its `clock` in place of the fixtures. */
  recording?: RecordedFeedOptions;
  /** The first of the 10 days for which the fixture GTFS is valid; 2026-10-22 by default. */
  gtfsStartDate?: string;
}

export type WmataServer = Awaited<ReturnType<typeof startWmataServer>>;

/** Starts a stand-in for WMATA's HTTP API on a free loopback port. */
export async function startWmataServer({ recording, gtfsStartDate }: WmataServerOptions = {}) {
  const source = recording ? await openRecordedSource(recording) : createFixtureSource(gtfsStartDate);
  const stubResponses = new Map<FeedName, StubResponse>();
  const requestCounts = new Map<FeedName, number>();

  async function buildResponse(path: string | undefined, apiKey: unknown): Promise<StubResponse> {
    const feedName = FEED_NAMES_BY_PATH.get(path);
    if (!feedName) return { status: 404, body: '{"statusCode":404,"message":"Unknown path"}' };
    requestCounts.set(feedName, (requestCounts.get(feedName) ?? 0) + 1);
    if (apiKey !== API_KEY) return { status: 401, body: '{"statusCode":401,"message":"Invalid key"}' };
    return stubResponses.get(feedName) ?? source.readResponse(feedName);
  }

  const server = createServer(async (request, response) => {
    const { status = 200, headers, body, hang } = await buildResponse(request.url, request.headers.api_key);
    if (!hang) response.writeHead(status, headers).end(body);
    else if (body) response.writeHead(status, headers).write(body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    apiKey: API_KEY,
    /** Answers every request for `feedName` with a fault or another body, until `resetResponse`. */
    setResponse(feedName: FeedName, response: StubResponse) {
      stubResponses.set(feedName, response);
    },
    resetResponse(feedName: FeedName) {
      stubResponses.delete(feedName);
    },
    getRequestCount: (feedName: FeedName) => requestCounts.get(feedName) ?? 0,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}

function createFixtureSource(startDate?: string): FeedSource {
  const bodyBuilders: Record<FeedName, () => Buffer | Promise<Buffer>> = {
    'train-positions': () => encodeJson({ TrainPositions: listTrainPositionRows() }),
    'standard-routes': () => encodeJson({ StandardRoutes: listStandardRouteRows() }),
    incidents: () => encodeJson({ Incidents: [buildIncidentRow()] }),
    'elevator-incidents': () => encodeJson({ ElevatorIncidents: [buildElevatorIncidentRow()] }),
    'trip-updates': () => encodeTripUpdates([]),
    gtfs: () => buildGtfsZip(buildGtfsTables({ startDate })),
  };
  return { readResponse: async feedName => ({ body: await bodyBuilders[feedName](), fetchTime: Date.now() }) };
}
