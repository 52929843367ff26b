import { screen, within } from '@testing-library/react-native';
import type { ReactTestInstance } from 'react-test-renderer';
import { pressButton, renderApp } from './render-app';
import { buildFavorite } from './stub-builders';
import type { TestDeviceOptions } from './test-device';
import { waitForResponses } from './wait-for-responses';

/** Opens a favorite named "Work" with the legs of `legDescriptions`, and waits for every response. */
export async function renderArrivals(legDescriptions: string[], options: TestDeviceOptions = {}) {
  const app = await renderApp({ favorites: [buildFavorite('Work', legDescriptions)], ...options });
  await pressButton(/^Work/);
  await waitForResponses(app);
  return app;
}

/** FlashList recycles its cells, so their order in the tree is not their order on screen. */
function getCellIndex(element: ReactTestInstance): number {
  return element.props.index ?? getCellIndex(element.parent!);
}

/** Lists the accessibility labels of the train rows and the "Scheduled" dividers between them, from the top. */
export function listBoardRows(): string[] {
  const list = within(screen.getByTestId('arrival-list'));
  const rows = [...list.queryAllByLabelText(/ Line to /), ...list.queryAllByText('Scheduled')];
  return rows
    .sort((first, second) => getCellIndex(first) - getCellIndex(second))
    .map(({ props }) => props.accessibilityLabel ?? props.children);
}
