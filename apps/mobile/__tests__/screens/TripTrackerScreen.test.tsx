import { MINUTE_MS } from '@pylon/core';
import { buildAlert, buildOutage, getTestTime } from '@pylon/core/test/builders';
import { buildTestTimetable } from '@pylon/core/test/timetable-builder';
import { act, screen, waitFor, within } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions } from 'react-native';
import * as countdownHook from '@/hooks/useTripCountdown';
import { openTripTracker } from '@/test/open-trip-tracker';
import { pressButton, renderApp } from '@/test/render-app';
import { buildSegment } from '@/test/stub-builders';
import type { StubState } from '@/test/stub-server';
import { ARRIVAL_MINUTE, startRide, TWO_LEG_TRIP } from '@/test/two-leg-ride';
import { waitForResponses } from '@/test/wait-for-responses';

function listStopLabels() {
  return screen.getAllByTestId('stop-row').map(row => row.props.accessibilityLabel);
}

async function trackScheduledTrip(
  departuresByRun: Record<string, string[]>,
  dates?: string[],
  stub?: Partial<StubState>
) {
  const app = await renderApp({ stub: { timetable: buildTestTimetable(departuresByRun, dates), ...stub } });
  await app.startTracking(TWO_LEG_TRIP);
  await pressButton(/^Tracked trip/);
  await waitForResponses(app);
}

describe('progress', () => {
  it.each([
    [0, 'Board at Ballston-MU, 4 minutes'],
    [6, 'Now at Rosslyn'],
    [9, 'Get off at Metro Center, 1 minute'],
    [12, 'Transfer at Metro Center, 3 minutes'],
  ])('reads at minute %d: %s', async (minute, expectedLabel) => {
    await openTripTracker(minute);

    expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  it('does not say "Now" while the train is short of the platform', async () => {
    await openTripTracker(9.8);

    expect(screen.getByLabelText(/^Get off at Metro Center/)).toHaveTextContent(/Due$/);
  });

  it('shows the arrival of the trip and of each leg', async () => {
    await openTripTracker(7);

    expect(screen.getByText('12:21 PM')).toBeOnTheScreen();
    expect(screen.getByText('14 min left · 5 stops')).toBeOnTheScreen();
    expect(screen.getByText('Metro Center at 12:10 PM')).toBeOnTheScreen();
    expect(screen.getByText('Union Station at 12:21 PM')).toBeOnTheScreen();
  });

  it('lists the remaining stops with their minutes and outages', async () => {
    await openTripTracker(7, { stub: { outages: [buildOutage({ stationId: 'B01' })] } });
    await screen.findByLabelText(/elevator outage/);

    expect(listStopLabels()).toEqual([
      'Foggy Bottom-GWU, 1 minute',
      'Metro Center, 3 minutes, Change trains',
      'Metro Center, 8 minutes, Board',
      'Gallery Place, 10 minutes, elevator outage',
      'Judiciary Sq, 12 minutes',
      'Union Station, 14 minutes, Get off',
    ]);
  });

  it('shows the same minutes, and is not lost, on a phone whose clock is 6 minutes fast', async () => {
    await openTripTracker(7, { clockSkewMs: 6 * MINUTE_MS });

    expect(screen.getByLabelText('Next stop: Foggy Bottom-GWU, 1 minute')).toBeOnTheScreen();
    expect(screen.getByText('14 min left · 5 stops')).toBeOnTheScreen();
  });

  it('announces each new stop to screen readers once', async () => {
    const { ride } = await openTripTracker(6);
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await ride.pollUntil(7);

    expect(announce.mock.calls).toEqual([['Next stop: Foggy Bottom-GWU']]);
  });

  it('renders only the stops whose countdown changes on a clock tick', async () => {
    const { app, ride } = await openTripTracker(7);
    ride.delayTrain('R1', 0.6);
    await app.refresh();
    const useTripCountdown = jest.spyOn(countdownHook, 'useTripCountdown');

    app.advanceTime(0.25);

    expect(useTripCountdown).toHaveBeenCalledWith(getTestTime(17.6));
    expect(useTripCountdown).not.toHaveBeenCalledWith(getTestTime(10));
    useTripCountdown.mockRestore();
  });
});

describe('connection', () => {
  it('is part of the next step, above the stop list', async () => {
    await openTripTracker(7);

    expect(screen.getByLabelText('Change at Metro Center in 2 stops, Transfer: Wait 3 min – hurry')).toBeOnTheScreen();
  });

  it('goes from "hurry" to "may miss" when the first leg slips by 2 minutes', async () => {
    const { app, ride } = await openTripTracker(0);
    expect(screen.getByText('Wait 3 min – hurry')).toBeOnTheScreen();

    ride.delayTrain('O1', 2);
    await app.refresh();

    expect(screen.getByText('Wait 1 min – may miss')).toBeOnTheScreen();
  });

  it.each([
    [2, /^Next train at 12:23/, '12:29 PM'],
    [4, /^Earlier train at 12:15/, '12:21 PM'],
  ])('after a delay of %d minutes, follows %s on a tap', async (delayMinutes, label, expectedArrival) => {
    const { app, ride } = await openTripTracker(0);
    ride.delayTrain('O1', delayMinutes);
    await app.refresh();
    expect(screen.queryByText(expectedArrival)).toBeNull();

    await pressButton(label);

    expect(await screen.findByText(expectedArrival)).toBeOnTheScreen();
  });
});

describe('warnings', () => {
  it('shows the alerts for the rest of the trip only', async () => {
    const alerts = [
      buildAlert({ text: 'Red delay' }),
      buildAlert({ id: 'other', lineIds: ['OR'], text: 'Orange delay' }),
    ];
    await openTripTracker(16, { stub: { alerts } });

    expect(await screen.findByText('Red delay')).toBeOnTheScreen();
    expect(screen.queryByText(/Orange delay|more alert/)).toBeNull();
  });

  it('shows a delay ahead', async () => {
    await openTripTracker(7, { stub: { segments: [buildSegment({ currentSeconds: 420 })] } });

    expect(await screen.findByText(/^Delay ahead.* 5 min/)).toBeOnTheScreen();
  });

  it.each([
    ['12:20', 'Last train for this trip'],
    ['12:10', 'No connection at Metro Center'],
  ])('when the last connecting train leaves at %s, says: %s', async (lastDeparture, expectedText) => {
    await trackScheduledTrip({ 'OR K04 D13': ['12:05'], 'RD A01 B11': [lastDeparture] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('links to Settings when the notification permission is denied', async () => {
    await openTripTracker(7, { permissionStatus: 'denied' });

    await pressButton(/^Notifications are blocked/);

    expect(screen.getByRole('header', { name: 'Settings' })).toBeOnTheScreen();
  });
});

describe('without live data', () => {
  it('gives the day and clock times of a scheduled trip tomorrow', async () => {
    await trackScheduledTrip({ 'OR K04 D13': ['08:00'], 'RD A01 B11': ['08:15'] }, ['2026-10-29']);

    expect(screen.getByLabelText('Board at Ballston-MU, Tomorrow, 8:00 AM')).toBeOnTheScreen();
    expect(screen.getByText('Estimated arrival · Tomorrow')).toBeOnTheScreen();
    expect(listStopLabels()[0]).toMatch(/^Ballston-MU, 8:00\sAM/);
  });

  it("does not show today's delay on a trip tomorrow", async () => {
    const segments = [buildSegment({ currentSeconds: 420 })];

    await trackScheduledTrip({ 'OR K04 D13': ['08:00'], 'RD A01 B11': ['08:15'] }, ['2026-10-29'], { segments });

    expect(screen.queryByText(/^Delay ahead/)).toBeNull();
  });

  it('says that a connection wait is from the timetable', async () => {
    await trackScheduledTrip({ 'OR K04 D13': ['12:05'], 'RD A01 B11': ['12:20'] });

    expect(screen.getByText('Transfer: Wait 7 min – walk (scheduled)')).toBeOnTheScreen();
  });

  it('asks the rider to open the app again before a later trip', async () => {
    await trackScheduledTrip({ 'OR K04 D13': ['14:00'], 'RD A01 B11': ['14:15'] });

    expect(screen.getByText('Open Pylon before you leave')).toBeOnTheScreen();
  });

  it('shows the age of the data and an estimated position', async () => {
    const { app } = await openTripTracker(5);

    app.advanceTime(2);

    expect(screen.getByText('Last update 2 min ago')).toBeOnTheScreen();
    expect(screen.getByLabelText('Estimated next stop: Foggy Bottom-GWU, 1 minute')).toBeOnTheScreen();
  });

  it('says that the train is lost after 5 minutes of failed requests', async () => {
    const { app } = await openTripTracker(5);
    app.server.failures = { '*': 503 };

    app.advanceTime(5);
    await app.refresh();

    expect(screen.getByText('Lost track of your train')).toBeOnTheScreen();
    expect(screen.getByText('Live data unavailable')).toBeOnTheScreen();
  });
});

it.each([
  ['the origin', 5, 'Board at Ballston-MU, 7 minutes'],
  ['the transfer', 16, 'Transfer at Metro Center, 7 minutes'],
])('waits for the next train after "I missed this train" at %s', async (_, minute, expectedLabel) => {
  await openTripTracker(minute);

  await pressButton('Wrong train?');
  await pressButton('I missed this train');

  expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
});

it('rebooks from the last station when the train goes out of service', async () => {
  const { ride } = await openTripTracker(6);
  ride.removeTrain('O1');
  await ride.pollUntil(7);
  expect(screen.getByText('Train out of service')).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Orange Line to New Carrollton, 7 minutes/)).toBeOnTheScreen();

  await pressButton('Track the next train');

  expect(await screen.findByLabelText('Board at Rosslyn, 7 minutes')).toBeOnTheScreen();
});

it('sums up the trip on arrival', async () => {
  await openTripTracker(ARRIVAL_MINUTE);

  expect(screen.getByText('You’ve arrived')).toBeOnTheScreen();
  for (const figure of ['17 minutes', '6 stops', '1 transfer']) expect(screen.getByLabelText(figure)).toBeOnTheScreen();
});

it.each([
  ['Stop tracking', 5],
  ['Back to Home', ARRIVAL_MINUTE],
])('returns to Home without the card on "%s"', async (label, minute) => {
  await openTripTracker(minute);

  await pressButton(label);

  expect(await screen.findByLabelText('Plan a trip')).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByLabelText(/^Tracked trip/)).not.toBeOnTheScreen());
});

it('scrolls its buttons with the stops at 200% text', async () => {
  const window = Dimensions.get('window');
  await openTripTracker(5);

  act(() => Dimensions.set({ window: { ...window, fontScale: 1 } }));
  expect(within(screen.getByTestId('trip-tracker')).queryByLabelText('Stop tracking')).toBeNull();
  act(() => Dimensions.set({ window: { ...window, fontScale: 2 } }));

  expect(within(screen.getByTestId('trip-tracker')).getByLabelText('Stop tracking')).toBeOnTheScreen();
  act(() => Dimensions.set({ window }));
});

it('opens when a tap on a trip notification launches the app', async () => {
  const app = await renderApp();
  await startRide(app);

  await app.restart({ screen: 'TripTracker' });

  expect(await screen.findByLabelText('Stop tracking')).toBeOnTheScreen();
});
