export interface FailedRequest {
  method: string;
  /** The first path segment only, such as `/devices`: never an id or a query string. */
  endpoint: string;
  /** `null` if no response arrived. */
  status: number | null;
}

export interface ErrorReporter {
  /** Reports an error that the error boundary or a background job caught. */
  reportError: (error: unknown) => void;
  recordFailedRequest: (request: FailedRequest) => void;
}

export const DISABLED_ERROR_REPORTER: ErrorReporter = {
  reportError: () => undefined,
  recordFailedRequest: () => undefined,
};
