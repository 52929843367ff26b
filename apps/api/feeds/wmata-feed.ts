import { MINUTE_MS, SECOND_MS } from '@pylon/core';
import type { Clock } from '../clock';
import { FeedHttpError } from './feed-http-error';
import { createOperatorFeed, type FeedName, type FeedSource } from './feed-source';
import type { OperatorFeed } from './operator-feed';

const WMATA_PATHS: Record<FeedName, string> = {
  'train-positions': '/TrainPositions/TrainPositions?contentType=json',
  'trip-updates': '/gtfs/rail-gtfsrt-tripupdates.pb',
  incidents: '/Incidents.svc/json/Incidents',
  'elevator-incidents': '/Incidents.svc/json/ElevatorIncidents',
  'standard-routes': '/TrainPositions/StandardRoutes?contentType=json',
  gtfs: '/gtfs/rail-gtfs-static.zip',
};

/** Positions refresh every 7–10 s, so a slower response is already out of date. */
const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;
/** Enough for the 4 MB zip at 0.5 Mbit/s. */
const DEFAULT_GTFS_TIMEOUT_MS = MINUTE_MS;

// Each is more than ten times the largest recorded response.
const MAX_BODY_BYTES = 5_000_000;
const MAX_GTFS_BODY_BYTES = 50_000_000;

interface WmataFeedOptions {
  baseUrl: string;
  apiKey: string;
  clock: Clock;
  /** Limits each request, body included. The default depends on the feed. */
  timeoutMs?: number;
}

/** Makes one request per call and never retries: the poller accounts for the quota. */
export function createWmataFeed(options: WmataFeedOptions): OperatorFeed {
  return createOperatorFeed(createWmataSource(options));
}

export function createWmataSource({ baseUrl, apiKey, clock, timeoutMs }: WmataFeedOptions): FeedSource {
  return {
    async readResponse(feedName) {
      const isGtfs = feedName === 'gtfs';
      const requestTimeoutMs = timeoutMs ?? (isGtfs ? DEFAULT_GTFS_TIMEOUT_MS : DEFAULT_TIMEOUT_MS);
      const signal = AbortSignal.timeout(requestTimeoutMs);
      const url = baseUrl.replace(/\/$/, '') + WMATA_PATHS[feedName];
      try {
        // fetch would send the `api_key` header to any host that a redirect names.
        const response = await fetch(url, { headers: { api_key: apiKey }, redirect: 'manual', signal });
        const fetchTime = clock();
        if (response.status !== 200) {
          await response.body?.cancel();
          throw new FeedHttpError(feedName, response.status, parseRetryAfterMs(response.headers, fetchTime));
        }
        return { body: await readBody(response, isGtfs ? MAX_GTFS_BODY_BYTES : MAX_BODY_BYTES), fetchTime };
      } catch (cause) {
        if (cause instanceof FeedHttpError) throw cause;
        const outcome = signal.aborted ? `timed out after ${requestTimeoutMs} ms` : 'failed';
        throw new Error(`WMATA ${feedName} request ${outcome}`, { cause });
      }
    },
  };
}

/** Counts bytes after decompression, which `Content-Length` does not. */
async function readBody(response: Response, maxBytes: number): Promise<Buffer> {
  const stream: AsyncIterable<Uint8Array> | null = response.body;
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of stream ?? []) {
    byteCount += chunk.length;
    if (byteCount > maxBytes) throw new RangeError(`Response body exceeds ${maxBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

/** `Retry-After` is a number of seconds or an HTTP date. */
function parseRetryAfterMs(headers: Headers, currentTime: number): number | null {
  const retryAfter = headers.get('Retry-After') ?? '';
  const delayMs = /^\d+$/.test(retryAfter) ? Number(retryAfter) * SECOND_MS : Date.parse(retryAfter) - currentTime;
  return Number.isFinite(delayMs) ? Math.max(0, delayMs) : null;
}
