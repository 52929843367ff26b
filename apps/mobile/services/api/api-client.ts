import {
  alertSchema,
  lineSchema,
  normalizePrediction,
  normalizeTrainPosition,
  outageSchema,
  predictionSchema,
  segmentPerformanceSchema,
  stationSchema,
  timetableSchema,
  trainPositionSchema,
  type Alert,
  type Arrival,
  type DeviceRegistration,
  type Direction,
  type Line,
  type LiveTrain,
  type Network,
  type Outage,
  type SegmentPerformance,
  type Station,
  type Timetable,
} from '@pylon/core';
import * as z from 'zod';
import { isClientError } from './api-error';
import { createHttpClient, type HttpClientOptions } from './http-client';

/** A list from the server, with its times on the server's clock. */
export interface Snapshot<Item> {
  items: Item[];
  /** When the server produced the list. */
  responseTime: number;
  /** When the operator's feed behind the list was observed. */
  observationTime: number;
}

/** Each function sends one request and rejects with an `ApiError`. Retries belong to the query client. */
export interface ApiClient {
  fetchStations: () => Promise<Station[]>;
  fetchLines: () => Promise<Line[]>;
  /** Resolves to `null` if the server has no timetable endpoint. */
  fetchTimetable: () => Promise<Timetable | null>;
  fetchArrivals: (network: Network, stationId: string) => Promise<Snapshot<Arrival>>;
  fetchTrains: (network: Network, lineId: string) => Promise<Snapshot<LiveTrain>>;
  fetchSegments: (lineId: string, direction: Direction) => Promise<Snapshot<SegmentPerformance>>;
  fetchOutages: () => Promise<Snapshot<Outage>>;
  fetchAlerts: () => Promise<Snapshot<Alert>>;
  registerDevice: (deviceId: string, registration: DeviceRegistration) => Promise<void>;
  unregisterDevice: (deviceId: string) => Promise<void>;
}

// An empty network is a server fault, and must not replace the cached one.
const stationsSchema = z.array(stationSchema).min(1);
const linesSchema = z.array(lineSchema).min(1);

export function createApiClient(options: HttpClientOptions): ApiClient {
  const { sendRequest } = createHttpClient(options);

  async function fetchBody<Body>(url: string, bodySchema: z.ZodType<Body>): Promise<Body> {
    const { body } = await sendRequest({ method: 'GET', url }, bodySchema);
    return body;
  }

  async function fetchSnapshot<Item>(
    url: string,
    itemSchema: z.ZodType<Item>,
    params?: object
  ): Promise<Snapshot<Item>> {
    const { body, ...times } = await sendRequest({ method: 'GET', url, params }, z.array(itemSchema));
    return { items: body, ...times };
  }

  return {
    fetchStations: () => fetchBody('/stations', stationsSchema),
    fetchLines: () => fetchBody('/lines', linesSchema),
    fetchTimetable: () =>
      fetchBody('/timetable', timetableSchema).catch((error: unknown) => {
        if (isClientError(error) && error.status === 404) return null;
        throw error;
      }),
    fetchArrivals: async (network, stationId) => {
      const { items, ...times } = await fetchSnapshot('/predictions', predictionSchema, { stationId });
      return { items: items.map(item => normalizePrediction(item, network, times.responseTime)), ...times };
    },
    fetchTrains: async (network, lineId) => {
      const { items, ...times } = await fetchSnapshot('/trains', trainPositionSchema, { lineId });
      return { items: items.map(item => normalizeTrainPosition(item, network)), ...times };
    },
    fetchSegments: (lineId, direction) => fetchSnapshot('/segments', segmentPerformanceSchema, { lineId, direction }),
    fetchOutages: () => fetchSnapshot('/outages', outageSchema),
    fetchAlerts: () => fetchSnapshot('/alerts', alertSchema),
    registerDevice: async (deviceId, registration) => {
      await sendRequest({ method: 'PUT', url: `/devices/${deviceId}`, data: registration }, z.unknown());
    },
    unregisterDevice: async deviceId => {
      await sendRequest({ method: 'DELETE', url: `/devices/${deviceId}` }, z.unknown());
    },
  };
}
