import type { FeedName } from './feed-source';

/** A response with a status other than 200. WMATA answers 401 for a bad key, 403 for the quota, 429 for the rate. */
export class FeedHttpError extends Error {
  override name = 'FeedHttpError';

  constructor(
    feedName: FeedName,
    readonly status: number,
    /** From the `Retry-After` header. */
    readonly retryAfterMs: number | null
  ) {
    super(`WMATA ${feedName} request failed with status ${status}`);
  }
}
