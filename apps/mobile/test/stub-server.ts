import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import {
  findTrainPath,
  formatIsoTime,
  isSameStation,
  SECOND_MS,
  type Alert,
  type Line,
  type Outage,
  type Prediction,
  type SegmentPerformance,
  type Station,
  type Timetable,
  type TrainPosition,
} from '@pylon/core';
import { TEST_TIME } from '@pylon/core/test/builders';
import { lines, network, SEGMENT_MINUTES, stations } from '@pylon/core/test/network-fixture';
import express from 'express';

/** An HTTP status, a closed connection, or a request that is never answered. */
type StubFailure = number | 'disconnect' | 'hang';

/** What the stub serves. A test may assign any field at any time. */
export interface StubState {
  /** The server's clock, sent as the `Date` header. It moves only when a test moves it. */
  time: number;
  stations: Station[];
  lines: Line[];
  /** `null` answers 404. */
  timetable: Timetable | null;
  predictions: Prediction[];
  trains: TrainPosition[];
  segments: SegmentPerformance[];
  outages: Outage[];
  alerts: Alert[];
  /** Added to every response. */
  headers: Record<string, string>;
  /** By endpoint, such as '/predictions'. The key '*' applies to every endpoint. */
  failures: Record<string, StubFailure>;
}

interface StubRequest {
  method: string;
  /** The path with its query string. */
  url: string;
  body: unknown;
}

export interface StubServer extends StubState {
  url: string;
  /** Lists the requests to `endpoint`, such as '/devices', oldest first. */
  listRequests(endpoint: string): StubRequest[];
  /** Makes the train depart its next station, and moves `time` to its departure. */
  advanceTrain(trainId: string): void;
  close(): Promise<void>;
}

function createDefaultState(): StubState {
  return {
    time: TEST_TIME,
    stations,
    lines: lines.map(line => ({
      ...line,
      stationOrder: line.stationOrder.map(({ direction, stationIds }) => ({ direction, stationIds })),
    })),
    timetable: null,
    predictions: [],
    trains: [],
    segments: [],
    outages: [],
    alerts: [],
    headers: {},
    failures: {},
  };
}

function filterByQuery<Item extends object>(items: Item[], query: object) {
  return items.filter(item =>
    Object.entries(query).every(([name, value]) => String(item[name as keyof Item]) === value)
  );
}

function createStubApp(state: StubState, requests: StubRequest[]) {
  const app = express();
  app.use(express.json(), (request, response, next) => {
    requests.push({ method: request.method, url: request.url, body: request.body });
    response.set({ Date: new Date(state.time).toUTCString(), Connection: 'close', ...state.headers });
    const failure = state.failures['*'] ?? state.failures[`/${request.path.split('/')[1]}`];
    if (failure === undefined) next();
    else if (failure === 'disconnect') request.socket.destroy();
    else if (failure !== 'hang') response.status(failure).json({ status: failure, detail: `Stub error ${failure}` });
  });
  app.get('/stations', (_, response) => response.json(state.stations));
  app.get('/lines', (_, response) => response.json(state.lines));
  app.get('/timetable', (_, response) => (state.timetable ? response.json(state.timetable) : response.sendStatus(404)));
  app.get('/predictions', ({ query }, response) =>
    response.json(
      state.predictions.filter(({ stationId }) => isSameStation(network, stationId, String(query.stationId)))
    )
  );
  app.get('/trains', ({ query }, response) => response.json(filterByQuery(state.trains, query)));
  app.get('/segments', ({ query }, response) => response.json(filterByQuery(state.segments, query)));
  app.get('/outages', (_, response) => response.json(state.outages));
  app.get('/alerts', (_, response) => response.json(state.alerts));
  app.put('/devices/:deviceId', (_, response) => response.sendStatus(204));
  app.delete('/devices/:deviceId', (_, response) => response.sendStatus(204));
  return app;
}

function advanceTrain(state: StubState, trainId: string) {
  const train = state.trains.find(candidate => candidate.trainId === trainId);
  if (!train) throw new Error(`The stub has no train with trainId '${trainId}'`);
  state.time = Math.max(state.time, Date.parse(train.observedAt) + Math.max(train.secondsToNext, 1) * SECOND_MS);
  const updatedTrain = { ...train, ...getDepartureChanges(train), observedAt: formatIsoTime(state.time) };
  state.trains = state.trains.map(candidate => (candidate === train ? updatedTrain : candidate));
}

function getDepartureChanges({ trainId, lineId, nextStationId, endStationId }: TrainPosition) {
  const followingId = findTrainPath(network, lineId, nextStationId, endStationId)?.stationIds[1];
  if (!followingId) throw new Error(`Train '${trainId}' has no station after '${nextStationId}'`);
  return { lastStationId: nextStationId, nextStationId: followingId, secondsToNext: SEGMENT_MINUTES * 60 };
}

/** Serves canned lists on the fixture network. By default the responses have none of the API's optional fields. */
export async function startStubServer(initialState: Partial<StubState> = {}): Promise<StubServer> {
  const state = { ...createDefaultState(), ...initialState };
  const requests: StubRequest[] = [];
  const server = createStubApp(state, requests).listen(0, '127.0.0.1');
  await once(server, 'listening');

  return Object.assign(state, {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    listRequests: (endpoint: string) => requests.filter(request => request.url.startsWith(endpoint)),
    advanceTrain: (trainId: string) => advanceTrain(state, trainId),
    close: async () => {
      server.close();
      server.closeAllConnections();
      // Lets the pending requests fail, which clears their timeouts before Jest ends the file.
      await Promise.all([once(server, 'close'), setTimeout(5)]);
    },
  });
}
