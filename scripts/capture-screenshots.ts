// Captures every screen in both themes and at the narrowest width, and refreshes the README's pictures.
import { cp } from 'node:fs/promises';
import path from 'node:path';
import type { Page } from 'playwright-core';
import { withPreview, type Preview } from './preview/preview';
import { chooseStation, getControl, planTrip, pressControl, saveFavorite } from './preview/rider-actions';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../screenshots');
const README_IMAGE_DIRECTORY = path.join(import.meta.dirname, '../docs/images');
const README_IMAGES = ['home-light', 'arrivals-dark', 'tracker-onboard-light', 'heat-maps-segment-dark'];

const VIEWPORT = { width: 390, height: 844 };

/** The steps between two captures run in the last variant. */
const VARIANTS = [
  { suffix: 'narrow', colorScheme: 'light', viewport: { width: 320, height: 568 } },
  { suffix: 'dark', colorScheme: 'dark', viewport: VIEWPORT },
  { suffix: 'light', colorScheme: 'light', viewport: VIEWPORT },
] as const;

/** Enough for a screen's requests to finish and for its lists to measure their rows. */
const RENDER_DELAY_MS = 600;

async function captureScreen(page: Page, name: string): Promise<void> {
  for (const { suffix, colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(RENDER_DELAY_MS);
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, `${name}-${suffix}.png`),
      style: '[data-testid="preview-notification"] { display: none }',
    });
  }
}

async function capturePlanning(page: Page): Promise<void> {
  await captureScreen(page, 'home-empty');
  await pressControl(page, 'Plan a trip');
  await pressControl(page, /^From, /);
  await captureScreen(page, 'station-picker');
  await pressControl(page, 'Close');
  await chooseStation(page, 'From', 'Foggy Bottom-GWU');
  await chooseStation(page, 'To', 'Union Station');
  await captureScreen(page, 'plan-trip');
  await pressControl(page, 'Find routes');
  await captureScreen(page, 'route-choice');
  await pressControl(page, 'Save as favorite');
  await captureScreen(page, 'save-favorite');
  await pressControl(page, 'Close');
  await saveFavorite(page, 'Home to Work');
}

async function captureFavorites(page: Page): Promise<void> {
  await planTrip(page, 'Rosslyn', 'Washington Dulles International Airport');
  await saveFavorite(page, 'Airport');
  await planTrip(page, 'Bethesda', 'Navy Yard-Ballpark');
  await saveFavorite(page, 'Ballgame');
  await pressControl(page, /^Ballgame/);
  await captureScreen(page, 'arrivals-delay');
  await pressControl(page, /^Delay ahead/);
  await captureScreen(page, 'trip-heat-map');
  await page.reload();
  await pressControl(page, /^Edit/);
  await captureScreen(page, 'edit-favorites');
  await pressControl(page, /^Home to Work/);
  await page.getByRole('switch').first().click();
  await captureScreen(page, 'edit-favorite');
  await page.reload();
}

async function captureTracking({ page, advanceTimeUntil }: Preview): Promise<void> {
  await pressControl(page, /^Home to Work/);
  await captureScreen(page, 'arrivals');
  await pressControl(page, 'Already riding');
  await captureScreen(page, 'choose-train');
  await pressControl(page, 'Back');
  await pressControl(page, /^Orange Line to/);
  await captureScreen(page, 'tracker-waiting');
  await pressControl(page, 'Wrong train?');
  await captureScreen(page, 'wrong-train');
  await pressControl(page, 'Close');
  await advanceTimeUntil(getControl(page, /^Next stop.*McPherson Sq/i));
  await captureScreen(page, 'tracker-onboard');
  await page.reload();
  await getControl(page, 'Plan a trip').waitFor();
  await captureScreen(page, 'home');
  await pressControl(page, /McPherson Sq/);
  await advanceTimeUntil(getControl(page, 'Back to Home'));
  await captureScreen(page, 'tracker-arrived');
  await pressControl(page, 'Back to Home');
}

async function captureTabs(page: Page): Promise<void> {
  await pressControl(page, 'Settings');
  await captureScreen(page, 'settings');
  await pressControl(page, 'Back');
  await page.getByTestId('tab-HeatMaps').click();
  await pressControl(page, 'Red Line');
  await captureScreen(page, 'heat-maps');
  await pressControl(page, /^Severe delay/);
  await captureScreen(page, 'heat-maps-segment');
  await page.getByTestId('tab-Alerts').click();
  await captureScreen(page, 'alerts');
  await page.getByTestId('tab-Stations').click();
  await captureScreen(page, 'stations');
  await getControl(page, 'Search stations').fill('Metro Center');
  await pressControl(page, /^Metro Center, /);
  await captureScreen(page, 'station-detail');
}

await withPreview({ viewport: VIEWPORT, deviceScaleFactor: 2 }, async preview => {
  await capturePlanning(preview.page);
  await captureFavorites(preview.page);
  await captureTracking(preview);
  await captureTabs(preview.page);
});
for (const name of README_IMAGES) {
  await cp(path.join(OUTPUT_DIRECTORY, `${name}.png`), path.join(README_IMAGE_DIRECTORY, `${name}.png`));
}
console.log(`Wrote the screenshots to ${OUTPUT_DIRECTORY}`);
