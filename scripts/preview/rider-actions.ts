import type { Locator, Page } from 'playwright-core';

/** The screens below the top of the stack stay in the document, so only visible elements match. */
export function getControl(page: Page, label: string | RegExp): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true }).first();
}

export async function pressControl(page: Page, label: string | RegExp): Promise<void> {
  await getControl(page, label).click();
}

/** Starts and ends on Plan Trip. */
export async function chooseStation(page: Page, field: 'From' | 'To', stationName: string): Promise<void> {
  await pressControl(page, new RegExp(`^${field}, `));
  await getControl(page, 'Search stations').fill(stationName);
  await pressControl(page, new RegExp(`^${stationName}, `));
}

/** Starts on Home and ends on Route Choice. */
export async function planTrip(page: Page, originName: string, destinationName: string): Promise<void> {
  await pressControl(page, 'Plan a trip');
  await chooseStation(page, 'From', originName);
  await chooseStation(page, 'To', destinationName);
  await pressControl(page, 'Find routes');
}

/** Starts on Route Choice and ends on Home. */
export async function saveFavorite(page: Page, name: string): Promise<void> {
  await pressControl(page, 'Save as favorite');
  await getControl(page, 'Name').fill(name);
  await pressControl(page, 'Save');
  await pressControl(page, /See it on Home/);
}
