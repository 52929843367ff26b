import { act, waitFor } from '@testing-library/react-native';
import type { TestApp } from './render-app';

/** Waits until no request is pending and the responses are on screen, so that a test can assert an absence. */
export async function waitForResponses(app: TestApp) {
  await waitFor(() => expect(app.services.queryClient.isFetching()).toBe(0), { interval: 5 });
  // The query client notifies its observers from a timer.
  await act(() => new Promise(resolve => setTimeout(resolve)));
}
