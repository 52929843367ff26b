import type { FailedRequest } from '@/services/monitoring/error-reporter';

/** A request that got no response, an error status or an invalid body. `message` holds no rider data. */
export class ApiError extends Error {
  override readonly name = 'ApiError';
  readonly status: number | null;
  /** The server's explanation, if it sent one. */
  readonly detail: string | undefined;

  constructor({ method, endpoint, status }: FailedRequest, detail?: string) {
    super(`${method} ${endpoint} failed: ${describeFailure(status)}`);
    this.status = status;
    this.detail = detail;
  }
}

function describeFailure(status: number | null): string {
  if (status === null) return 'no response';
  return status < 300 ? 'the response body does not match its schema' : `status ${status}`;
}

/** Returns whether the server rejected the request with a 4xx status, so that repeating it cannot help. */
export function isClientError(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status !== null && error.status >= 400 && error.status < 500;
}
