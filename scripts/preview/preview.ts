import { startSimulatedServer } from '@pylon/api/dev/simulated-server';
import { HOUR_MS, SECOND_MS } from '@pylon/core';
import type { BrowserContextOptions, Locator, Page } from 'playwright-core';
import { launchChromium } from '../chromium';
import { startBundler } from './bundler';

/** A weekday's morning rush. */
const START_TIME = Date.parse('2026-10-28T08:00:00-04:00');

/** The app's default refresh interval, so that every step is one poll. */
const TIME_STEP_MS = 20 * SECOND_MS;
const MAX_ADVANCE_MS = 2 * HOUR_MS;

export interface Preview {
  page: Page;
  /** While a trip is tracked, advances the server's and the browser's clocks poll by poll until `locator` is visible. */
  advanceTimeUntil: (locator: Locator) => Promise<void>;
}

/** Calls `runSteps` with the app open in Chromium against a server with simulated trains, and then stops all three. */
export async function withPreview(
  options: BrowserContextOptions,
  runSteps: (preview: Preview) => Promise<void>
): Promise<void> {
  const resources: { close: () => unknown }[] = [];
  try {
    const browser = await launchChromium();
    resources.push(browser);
    const server = await startSimulatedServer(START_TIME);
    resources.push(server);
    const bundler = await startBundler(server.url);
    resources.push(bundler);

    const page = await browser.newPage({ reducedMotion: 'reduce', ...options });
    // Any route turns off the HTTP cache, which follows the real clock.
    await page.route(`${server.url}/**`, route => route.continue());
    await page.clock.install({ time: START_TIME });
    // With an empty cache, the first bundle can take minutes.
    await page.goto(bundler.url, { timeout: 0 });

    async function advanceTimeUntil(locator: Locator): Promise<void> {
      const appearance = locator.waitFor({ timeout: 0 });
      for (let elapsedMs = 0; elapsedMs < MAX_ADVANCE_MS; elapsedMs += TIME_STEP_MS) {
        if (await locator.isVisible()) return appearance;
        await server.advanceTime(TIME_STEP_MS);
        const poll = Promise.all([page.waitForResponse(/\/trains/), page.clock.fastForward(TIME_STEP_MS)]);
        await Promise.race([poll, appearance]);
      }
      throw new Error(`The locator is not visible after ${MAX_ADVANCE_MS} ms of simulated time`);
    }

    await runSteps({ page, advanceTimeUntil });
  } finally {
    for (const resource of resources) await resource.close();
  }
}
