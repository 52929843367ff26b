import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from './render-app';
import type { TestDeviceOptions } from './test-device';
import { startRide } from './two-leg-ride';

/** Opens Trip Tracker from Home's card at `minute` of the two-leg ride. */
export async function openTripTracker(minute: number, options?: TestDeviceOptions) {
  const app = await renderApp(options);
  const ride = await startRide(app);
  ride.skipTo(minute);
  await app.refresh();
  await pressButton(/^Tracked trip/);
  await screen.findByTestId('trip-tracker');
  return { app, ride };
}
