import type { QueryObserverResult } from '@tanstack/react-query';
import { isClientError } from './api-error';

export type RequestFailure =
  | { kind: 'offline' }
  /** A timeout, a 5xx or an invalid response, or the server's own feed is out of date. */
  | { kind: 'unavailable' }
  /** A 4xx. `message` is shown to the rider. */
  | { kind: 'rejected'; message: string };

export type DataStatus = ({ kind: 'loading' | 'live' | 'stale' } | RequestFailure) & {
  /** When the oldest of the data on screen was observed; `null` if there is none. */
  observationTime: number | null;
};

type RequestState = Pick<QueryObserverResult, 'error' | 'failureReason' | 'errorUpdatedAt' | 'dataUpdatedAt'>;

/** Returns whether the latest attempt failed. It stays true while retries continue, and until a request succeeds. */
export function hasRequestFailed({ failureReason, error, errorUpdatedAt, dataUpdatedAt }: RequestState): boolean {
  return failureReason !== null || error !== null || errorUpdatedAt > dataUpdatedAt;
}

export function findRequestFailure(requests: RequestState[], isOnline: boolean): RequestFailure | undefined {
  const failedRequest = requests.find(hasRequestFailed);
  return failedRequest && getRequestFailure(failedRequest.failureReason ?? failedRequest.error, isOnline);
}

export function getRequestFailure(error: unknown, isOnline: boolean): RequestFailure {
  if (isClientError(error)) {
    return { kind: 'rejected', message: error.detail ?? `Request refused (error ${error.status})` };
  }
  return { kind: isOnline ? 'unavailable' : 'offline' };
}
