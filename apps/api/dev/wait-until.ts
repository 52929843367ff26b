import { setTimeout } from 'node:timers/promises';
import { formatIsoTime } from '@pylon/core';

const RETRY_INTERVAL_MS = 20;

/** A loaded machine can take this long to import the real GTFS feed. */
const TIMEOUT_MS = 60_000;

/** Resolves once `isMet` returns true. Rejects, naming `description`, if that takes too long. */
export async function waitUntil(description: string, isMet: () => boolean | Promise<boolean>): Promise<void> {
  const deadline = performance.now() + TIMEOUT_MS;
  while (!(await isMet())) {
    if (performance.now() > deadline) throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}`);
    await setTimeout(RETRY_INTERVAL_MS);
  }
}

/** Resolves once the server at `baseUrl` has data from every feed. */
export async function waitUntilLive(baseUrl: string): Promise<void> {
  for (const path of ['/health/ready', '/trains', '/alerts', '/outages']) {
    await waitUntil(`${path} answers 200`, async () => (await fetch(baseUrl + path, { method: 'HEAD' })).ok);
  }
}

/** Resolves once `url` serves the data that was fetched at `time`. */
export function waitUntilObserved(url: string, time: number): Promise<void> {
  const observedAt = formatIsoTime(time);
  return waitUntil(`${url} serves the data of ${observedAt}`, async () => {
    const { headers } = await fetch(url, { method: 'HEAD' });
    return headers.get('Feed-Observed-At') === observedAt;
  });
}
