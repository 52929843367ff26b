import { QueryClient } from '@tanstack/react-query';
import { isClientError } from './api-error';

const MAX_RETRY_COUNT = 3;

function shouldRetry(retryCount: number, error: Error): boolean {
  return retryCount < MAX_RETRY_COUNT && !isClientError(error);
}

/**
 * Creates the cache and the retry policy that screens and background code share. Retries wait 1, 2 and 4 s.
 * The library's global focus and online managers are left unset, because they would pause background requests.
 */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The last response is the offline fallback, and there is at most one per station or line, so none is evicted.
      queries: { retry: shouldRetry, networkMode: 'always', gcTime: Infinity },
    },
  });
}
