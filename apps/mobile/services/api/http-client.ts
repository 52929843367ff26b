import { SECOND_MS } from '@pylon/core';
import { create as createAxios, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import * as z from 'zod';
import type { ErrorReporter } from '@/services/monitoring/error-reporter';
import { ApiError } from './api-error';
import type { ServerClock } from './server-clock';

const REQUEST_TIMEOUT_MS = 8 * SECOND_MS;

const problemSchema = z.object({ title: z.string().optional(), detail: z.string().optional() });

const dateHeaderSchema = z.coerce.date().optional().catch(undefined);

const headersSchema = z.object({
  date: dateHeaderSchema,
  age: z.coerce.number().nonnegative().catch(0),
  'cache-control': z.string().catch(''),
  'feed-observed-at': dateHeaderSchema,
});

export interface HttpClientOptions {
  apiUrl: string;
  clock: ServerClock;
  errorReporter: ErrorReporter;
}

interface HttpRequest extends Pick<AxiosRequestConfig, 'params' | 'data'> {
  method: 'GET' | 'PUT' | 'DELETE';
  url: string;
}

interface HttpResponse<Body> {
  body: Body;
  /** When the server produced the response. */
  responseTime: number;
  /** When the operator's feed behind the response was observed; `responseTime` if the server does not say. */
  observationTime: number;
}

interface HttpClient {
  /** Sends `request` once and validates the body. Rejects only with an `ApiError`. */
  sendRequest: <Body>(request: HttpRequest, bodySchema: z.ZodType<Body>) => Promise<HttpResponse<Body>>;
}

export function createHttpClient({ apiUrl, clock, errorReporter }: HttpClientOptions): HttpClient {
  const axios = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS, validateStatus: null });

  /** The native `timeout` works while JavaScript's timers are paused, but iOS restarts it whenever data arrives. */
  function requestWithTimeout(request: HttpRequest): Promise<AxiosResponse<unknown>> {
    const controller = new AbortController();
    const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
    return axios.request<unknown>({ ...request, signal: controller.signal }).finally(() => clearTimeout(timer));
  }

  function failRequest({ method, url }: HttpRequest, status: number | null, detail?: string): never {
    const failedRequest = { method, endpoint: url.split('/', 2).join('/'), status };
    errorReporter.recordFailedRequest(failedRequest);
    throw new ApiError(failedRequest, detail);
  }

  async function sendRequest<Body>(request: HttpRequest, bodySchema: z.ZodType<Body>): Promise<HttpResponse<Body>> {
    const requestDeviceTime = clock.getDeviceTime();
    const response = await requestWithTimeout(request).catch(() => failRequest(request, null));
    if (response.status >= 300) {
      const problem = problemSchema.safeParse(response.data).data;
      failRequest(request, response.status, problem?.detail ?? problem?.title);
    }
    const body = bodySchema.safeParse(response.data);
    if (!body.success) failRequest(request, response.status);

    // Only a valid response sets the clock: a captive portal's page carries the portal's time.
    const headers = headersSchema.parse(response.headers);
    if (headers.date) {
      clock.applySample({
        serverTime: headers.date.getTime() + headers.age * SECOND_MS,
        cacheLifetimeMs: parseMaxAgeSeconds(headers['cache-control']) * SECOND_MS,
        requestDeviceTime,
      });
    }
    const responseTime = headers.date?.getTime() ?? clock.getTime();
    return { body: body.data, responseTime, observationTime: headers['feed-observed-at']?.getTime() ?? responseTime };
  }

  return { sendRequest };
}

function parseMaxAgeSeconds(cacheControl: string): number {
  return Number(/max-age=(\d+)/i.exec(cacheControl)?.[1] ?? 0);
}
