import { formatIsoTime } from '@pylon/core';
import { getTestTime } from '@pylon/core/test/builders';
import { getClockTime } from '@pylon/core/test/schedule-builder';
import { buildTestTimetable } from '@pylon/core/test/timetable-builder';
import { screen } from '@testing-library/react-native';
import * as countdownRowModule from '@/components/ui/CountdownRow';
import { listBoardRows, renderArrivals } from '@/test/arrivals';
import { pullToRefresh } from '@/test/pull-to-refresh';
import { pressButton, renderApp } from '@/test/render-app';
import { buildFavorite, buildPrediction, buildScheduledPrediction } from '@/test/stub-builders';
import { waitForResponses } from '@/test/wait-for-responses';

const DIRECT_LEGS = ['RD A01 B03'];
const TRANSFER_LEGS = ['OR C05 C01', 'RD A01 B03'];

/** Its next train reaches Metro Center at 12:20. */
const timetable = buildTestTimetable({ 'RD A15 B11': ['12:10', '23:00'] });
const TIMETABLE_ROWS = ['Scheduled', 'Red Line to Glenmont, 20 minutes, scheduled, 12:20 PM, direct'];

function buildOrangePrediction(minutes: number) {
  return buildPrediction({ trainId: `OR${minutes}`, stationId: 'C05', lineId: 'OR', endStationId: 'D13', minutes });
}

describe('trains', () => {
  test('a row has one spoken label with the line, the end station, the minutes and whether it is live', async () => {
    await renderArrivals(DIRECT_LEGS, { stub: { predictions: [buildPrediction()] } });

    expect(
      screen.getByRole('button', { name: 'Red Line to Glenmont, 4 minutes, live, 8 cars, direct' })
    ).toBeOnTheScreen();
  });

  test('clock times are Eastern on a phone set to Taipei', async () => {
    expect(new Intl.DateTimeFormat().resolvedOptions().timeZone).toBe('Asia/Taipei');

    await renderArrivals(DIRECT_LEGS, { stub: { predictions: [buildScheduledPrediction({ minutes: 15 })] } });

    expect(screen.getByText('12:15 PM')).toBeOnTheScreen();
  });

  test('a clock tick renders only the row whose countdown changes', async () => {
    const predictions = [3.6, 8, 12].map(minutes => buildPrediction({ trainId: `T${minutes}`, minutes }));
    const app = await renderArrivals(DIRECT_LEGS, { stub: { predictions } });
    const rowSpy = jest.spyOn(countdownRowModule, 'CountdownRow');

    app.advanceTime(0.25);

    const trainRows = rowSpy.mock.calls.map(([props]) => props).filter(({ title }) => title === 'Glenmont');
    expect(trainRows).toMatchObject([{ minutes: 3 }]);
  });
});

describe('transfers', () => {
  test('the transfer section lists the trains after the rider gets there, with the wait', async () => {
    const redPredictions = [3, 7, 11].map(minutes => buildPrediction({ trainId: `RD${minutes}`, minutes }));

    await renderArrivals(TRANSFER_LEGS, { stub: { predictions: [buildOrangePrediction(2), ...redPredictions] } });

    expect(screen.getByRole('header', { name: /At Metro Center/ })).toHaveTextContent(/gets you there in 6 min/);
    expect(listBoardRows()).toEqual([
      'Orange Line to New Carrollton, 2 minutes, live, 8 cars, transfer',
      'Red Line to Glenmont, 7 minutes, live, 8 cars, Leaves while you change platforms',
      'Red Line to Glenmont, 11 minutes, live, 8 cars, Wait 3 min – hurry',
    ]);
  });

  test('2 live and 2 scheduled trains are all listed, since a wrong-way train does not count toward the four', async () => {
    const predictions = [
      ...[2, 7].map(buildOrangePrediction),
      { ...buildOrangePrediction(3), endStationId: 'K08' },
      ...[15, 23].map(minutes =>
        buildScheduledPrediction({ stationId: 'C05', lineId: 'OR', endStationId: 'D13', minutes })
      ),
    ];

    await renderArrivals(TRANSFER_LEGS, { stub: { predictions } });

    expect(listBoardRows()).toEqual([
      expect.stringContaining('2 minutes, live'),
      expect.stringContaining('7 minutes, live'),
      'Scheduled',
      expect.stringContaining('15 minutes, scheduled'),
      expect.stringContaining('23 minutes, scheduled'),
    ]);
  });

  test('the trains beyond the fourth are listed on request', async () => {
    await renderArrivals(TRANSFER_LEGS, { stub: { predictions: [2, 4, 6, 8, 10, 12].map(buildOrangePrediction) } });
    expect(listBoardRows()).toHaveLength(4);

    await pressButton('Show 2 later trains');

    expect(listBoardRows()).toHaveLength(6);
  });
});

describe('actions', () => {
  test('a tap on a train starts tracking that train', async () => {
    const predictions = [buildPrediction(), buildPrediction({ trainId: 'T2', minutes: 9 })];
    const app = await renderArrivals(DIRECT_LEGS, { stub: { predictions } });

    await pressButton(/9 minutes/);

    expect(await screen.findByLabelText('Stop tracking')).toBeOnTheScreen();
    expect(app.getSession()?.legs[0]?.departure?.trainId).toBe('T2');
  });

  test('one tap reverses the trip', async () => {
    await renderArrivals(DIRECT_LEGS, {
      stub: { predictions: [buildPrediction({ stationId: 'B03', endStationId: 'A15' })] },
    });

    await pressButton('Reverse trip');

    expect(await screen.findByLabelText(/^Red Line to Shady Grove/)).toBeOnTheScreen();
    expect(screen.getByText('To Metro Center')).toBeOnTheScreen();
  });

  test('pulling down refreshes the trains', async () => {
    const app = await renderArrivals(DIRECT_LEGS);
    app.server.predictions = [buildPrediction()];

    await pullToRefresh('arrival-list');
    await waitForResponses(app);

    expect(listBoardRows()).toEqual([expect.stringContaining('4 minutes, live')]);
  });
});

describe('states', () => {
  test('the first load shows placeholders', async () => {
    await renderApp({
      favorites: [buildFavorite('Work', DIRECT_LEGS)],
      stub: { failures: { '/predictions': 'hang' } },
    });

    await pressButton(/^Work/);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  test('after 3 minutes offline, "5 minutes" reads 2 minutes, with the age of the data', async () => {
    const app = await renderArrivals(DIRECT_LEGS, { stub: { predictions: [buildPrediction({ minutes: 5 })] } });

    app.setAirplaneMode(true);
    app.advanceTime(3);

    expect(listBoardRows()).toEqual([expect.stringContaining('2 minutes')]);
    expect(screen.getByText('Last update 3 min ago')).toBeOnTheScreen();
  });

  test.each([
    ['a server error', { failures: { '/predictions': 503 } }],
    ['an empty list during service hours', { predictions: [] }],
    [
      'a feed that has stopped reporting trains',
      {
        predictions: [buildScheduledPrediction({ minutes: 20, scheduledTripId: 'RD A15 B11 12:10' })],
        headers: { 'Feed-Observed-At': formatIsoTime(getTestTime(-5)) },
      },
    ],
  ])('%s shows "Live data unavailable" and scheduled trains', async (_, stub) => {
    await renderArrivals(DIRECT_LEGS, { stub: { timetable, ...stub }, settings: { showScheduled: false } });

    expect(screen.getByText('Live data unavailable')).toBeOnTheScreen();
    expect(listBoardRows()).toEqual(TIMETABLE_ROWS);
  });

  test('a refused request shows the explanation of the server', async () => {
    await renderArrivals(DIRECT_LEGS, { stub: { failures: { '/predictions': 400 } } });

    expect(screen.getByText('Stub error 400')).toBeOnTheScreen();
  });

  test('a failure without a timetable offers a retry', async () => {
    const stub = { predictions: [buildPrediction()], failures: { '/predictions': 500 } };
    const app = await renderArrivals(DIRECT_LEGS, { stub });
    app.server.failures = {};

    await pressButton('Retry');
    await waitForResponses(app);

    expect(screen.getByText('Live')).toBeOnTheScreen();
  });

  test('overnight, the first train replaces "Live data unavailable"', async () => {
    const headers = { 'Feed-Observed-At': formatIsoTime(getClockTime('01:00')) };

    await renderArrivals(DIRECT_LEGS, {
      stub: { time: getClockTime('03:00'), timetable: buildTestTimetable({ 'RD A15 B11': ['05:00'] }), headers },
    });

    expect(screen.getByText('No service at this hour')).toBeOnTheScreen();
    expect(screen.getByText('First train: 5:10 AM')).toBeOnTheScreen();
    expect(screen.queryByText('Live data unavailable')).not.toBeOnTheScreen();
  });

  test('live data without a useful train says so', async () => {
    await renderArrivals(DIRECT_LEGS, { stub: { predictions: [buildPrediction({ endStationId: 'A15' })] } });

    expect(screen.getByText('No trains on the way')).toBeOnTheScreen();
  });
});
