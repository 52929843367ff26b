import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 20_000;
const RETRY_INTERVAL_MS = 5;

/** Repeats `assertion` until it passes. Unlike Testing Library's `waitFor`, it does not load React Native. */
export async function waitUntil(assertion: () => void) {
  const deadlineTime = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadlineTime) {
    try {
      return assertion();
    } catch {
      await sleep(RETRY_INTERVAL_MS);
    }
  }
  assertion();
}
