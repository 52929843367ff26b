import { formatIsoTime, serializeArrival, serializeLiveTrain, type Arrival } from '@pylon/core';
import type { Express, Response } from 'express';
import type { Snapshot, SnapshotReader } from '../ingestion/snapshot';
import type { Forecast } from '../predictions/forecast';
import { listStationArrivals } from '../predictions/station-arrivals';
import { createBodyCache, sendBody, type EncodedBody } from './body-cache';
import { filterByPlannedRoutes } from './destination-filter';
import {
  parseQuery,
  predictionsQuerySchema,
  segmentsQuerySchema,
  trainsQuerySchema,
  type PredictionsQuery,
} from './parameters';
import { HttpError } from './problem';
import { requireSnapshot } from './require-snapshot';

/** One poll of the train positions. */
const MAX_AGE_SECONDS = 5;

/** A feed that was never observed is dated at the Unix epoch, which every client reads as stale. */
function sendLiveBody(response: Response, body: EncodedBody, observationTime: number | null): void {
  response.setHeader('Feed-Observed-At', formatIsoTime(observationTime ?? 0));
  sendBody(response, body, MAX_AGE_SECONDS);
}

/** Throws instead of returning no trains, because the app reads a missing train as taken out of service. */
function requireLiveForecast({ forecast, isForecastLive }: Snapshot): Forecast {
  if (!isForecastLive) throw new HttpError(503, 'Current train positions are unavailable');
  return forecast;
}

function listArrivals(
  { time, forecast, staticData }: Snapshot,
  { stationId, lineId, toId }: PredictionsQuery
): Arrival[] {
  const { network, schedule, planner } = staticData;
  const arrivals = listStationArrivals({ forecast, network, schedule }, { stationId, lineId }, time);
  return toId ? filterByPlannedRoutes(planner, arrivals, { originId: stationId, destinationId: toId }, time) : arrivals;
}

export function registerLiveRoutes(app: Express, findSnapshot: SnapshotReader): void {
  const cache = createBodyCache();

  app.get('/predictions', (request, response) => {
    const snapshot = requireSnapshot(findSnapshot);
    const query = parseQuery(predictionsQuerySchema, request.query, snapshot.staticData.network);
    const body = cache.getBody(snapshot, `predictions ${query.stationId} ${query.lineId} ${query.toId}`, () =>
      listArrivals(snapshot, query).map(arrival => serializeArrival(arrival, snapshot.time))
    );
    sendLiveBody(response, body, snapshot.forecast.observationTime);
  });

  app.get('/trains', (request, response) => {
    const snapshot = requireSnapshot(findSnapshot);
    const { lineId } = parseQuery(trainsQuerySchema, request.query, snapshot.staticData.network);
    const { trains, observationTime } = requireLiveForecast(snapshot);
    const body = cache.getBody(snapshot, `trains ${lineId}`, () =>
      trains.filter(train => !lineId || train.lineId === lineId).map(serializeLiveTrain)
    );
    sendLiveBody(response, body, observationTime);
  });

  app.get('/segments', (request, response) => {
    const snapshot = requireSnapshot(findSnapshot);
    const { lineId, direction } = parseQuery(segmentsQuerySchema, request.query, snapshot.staticData.network);
    const { segments, observationTime } = requireLiveForecast(snapshot);
    const body = cache.getBody(snapshot, `segments ${lineId} ${direction}`, () =>
      segments
        .filter(segment => !lineId || segment.lineId === lineId)
        .filter(segment => !direction || segment.direction === direction)
    );
    sendLiveBody(response, body, observationTime);
  });

  for (const resource of ['alerts', 'outages'] as const) {
    app.get(`/${resource}`, (_request, response) => {
      const fetchedRows = requireSnapshot(findSnapshot)[resource];
      if (!fetchedRows) throw new HttpError(503, `Current ${resource} are unavailable`);
      const body = cache.getBody(fetchedRows, resource, () => fetchedRows.rows);
      sendLiveBody(response, body, fetchedRows.fetchTime);
    });
  }
}
