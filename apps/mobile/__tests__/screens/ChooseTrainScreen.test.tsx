import { screen, waitFor } from '@testing-library/react-native';
import { openTripTracker } from '@/test/open-trip-tracker';
import { pressButton, renderApp } from '@/test/render-app';
import type { TestDeviceOptions } from '@/test/test-device';
import { runTrains, TWO_LEG_TRIP } from '@/test/two-leg-ride';
import { waitForResponses } from '@/test/wait-for-responses';

async function renderAppAtMinute(minute: number, options?: TestDeviceOptions) {
  const app = await renderApp({ favorites: [{ ...TWO_LEG_TRIP, name: 'Commute', isFavorite: true }], ...options });
  runTrains(app).skipTo(minute);
  return app;
}

async function openAlreadyRiding() {
  await pressButton(/^Commute/);
  await pressButton(/^Already riding/);
}

describe('"Already riding"', () => {
  it('lists only the trains that are on the route, in the direction of travel', async () => {
    const app = await renderAppAtMinute(16);

    await openAlreadyRiding();
    await waitForResponses(app);

    const rows = await screen.findAllByHintText('Tracks this train');
    expect(rows.map(row => row.props.accessibilityLabel)).toEqual([
      'At Foggy Bottom-GWU, Orange Line to New Carrollton, 8 cars',
      'Next stop: Gallery Place, Red Line to Glenmont, 8 cars',
    ]);
  });

  it('tracks the rest of the trip on the chosen train', async () => {
    await renderAppAtMinute(16);
    await openAlreadyRiding();

    await pressButton(/^Next stop: Gallery Place/);

    expect(await screen.findByText('5 min left · 3 stops')).toBeOnTheScreen();
  });

  it('asks for the notification permission when tracking starts, not before', async () => {
    const { pushGateway } = await renderAppAtMinute(16);
    await openAlreadyRiding();
    expect(pushGateway.permissionStatus).toBe('undetermined');

    await pressButton(/^Next stop: Gallery Place/);

    await waitFor(() => expect(pushGateway.listPendingNotifications()).not.toEqual([]));
  });

  it('keeps the tracked trip if the rider declines to replace it', async () => {
    const app = await renderAppAtMinute(7);
    await app.startTracking(TWO_LEG_TRIP);
    const sessionId = app.getSession()!.id;
    app.confirmAction.mockResolvedValue(false);
    await openAlreadyRiding();

    await pressButton(/^Next stop: Foggy Bottom/);
    await app.refresh();

    expect(app.confirmAction).toHaveBeenCalledTimes(1);
    expect(app.getSession()?.id).toBe(sessionId);
  });

  it.each([
    ['No trains on this route right now', {}],
    ['Couldn’t load trains', { '/trains': 503 }],
  ])('says "%s" when the failures are %j', async (expectedText, failures) => {
    await renderAppAtMinute(60, { stub: { failures } });

    await openAlreadyRiding();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe('"I’m on a different train"', () => {
  it('marks the train that is tracked', async () => {
    await openTripTracker(16);

    await pressButton('Wrong train?');
    await pressButton('I’m on a different train');

    expect(await screen.findByLabelText(/Tracking now$/)).toHaveTextContent(/Gallery Place/);
  });

  it('moves the session to the chosen train', async () => {
    await openTripTracker(16);
    await pressButton('Wrong train?');
    await pressButton('I’m on a different train');

    await pressButton(/^At Foggy Bottom/);

    expect(await screen.findByLabelText('Now at Foggy Bottom-GWU')).toBeOnTheScreen();
    expect(screen.getByText('12:29 PM')).toBeOnTheScreen();
  });
});
