import { ApiError } from '@/services/api/api-error';
import { createQueryClient } from '@/services/api/query-client';

jest.useFakeTimers();

/** Runs a query whose every attempt fails with `status`, and lists the attempts' offsets from the first. */
async function listAttemptOffsetsMs(status: number | null) {
  const startTime = Date.now();
  const offsetsMs: number[] = [];
  const result = createQueryClient().prefetchQuery({
    queryKey: ['alerts'],
    queryFn: () => {
      offsetsMs.push(Date.now() - startTime);
      throw new ApiError({ method: 'GET', endpoint: '/alerts', status });
    },
  });
  await Promise.all([result, jest.runAllTimersAsync()]);
  return offsetsMs;
}

test.each([null, 500, 503])('status %s is retried 3 times, after 1, 2 and 4 s', async status => {
  expect(await listAttemptOffsetsMs(status)).toEqual([0, 1_000, 3_000, 7_000]);
});

test.each([400, 404, 429])('status %s is not retried', async status => {
  expect(await listAttemptOffsetsMs(status)).toEqual([0]);
});
