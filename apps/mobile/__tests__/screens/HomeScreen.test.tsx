import { network, stations } from '@pylon/core/test/network-fixture';
import { getClockTime } from '@pylon/core/test/schedule-builder';
import { buildTestTimetable } from '@pylon/core/test/timetable-builder';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as countdownRowModule from '@/components/ui/CountdownRow';
import { pressButton, renderApp, type TestApp } from '@/test/render-app';
import { buildFavorite, buildPrediction } from '@/test/stub-builders';
import type { StubState } from '@/test/stub-server';
import { waitForResponses } from '@/test/wait-for-responses';

// Makes five rows fit on screen. FlashList's own Jest setup mocks the same functions, but is broken in version 2.0.2.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 450 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 0 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

const WORK = buildFavorite('Work', ['RD A01 B03']);
const GYM = buildFavorite('Gym', ['OR C05 C01', 'RD A01 B03']);
const ORANGE_PREDICTION = buildPrediction({ trainId: 'T2', stationId: 'C05', lineId: 'OR', endStationId: 'D13' });

async function renderHome(stub: Partial<StubState>, favorites = [WORK]) {
  const app = await renderApp({ stub, favorites });
  await screen.findByLabelText('Edit favorites');
  await waitForResponses(app);
  return app;
}

function getRowLabel(name: string): string {
  return screen.getByLabelText(new RegExp(`^${name},`)).props.accessibilityLabel;
}

function listRequestedStationIds(app: TestApp) {
  return app.server
    .listRequests('/predictions')
    .map(request => request.url.split('=')[1])
    .sort();
}

describe('next train', () => {
  test('a favorite shows its stations and the minutes to its next direct train', async () => {
    await renderHome({
      predictions: [buildPrediction({ trainId: 'T0', endStationId: 'A15', minutes: 1 }), buildPrediction()],
    });

    expect(screen.getByText('Metro Center → Union Station')).toBeOnTheScreen();
    expect(getRowLabel('Work')).toBe('Work, Metro Center to Union Station, next train in 4 minutes, direct');
  });

  test('without a direct train, the next useful one is marked "Transfer"', async () => {
    await renderHome({ predictions: [ORANGE_PREDICTION] }, [GYM]);

    expect(screen.getByText('Transfer')).toBeOnTheScreen();
  });

  test('a Rush Hour Plus train has its icon', async () => {
    await renderHome({ predictions: [buildPrediction({ isRushHourPlus: true })] });

    expect(screen.getByTestId('rush-hour-plus-icon')).toBeOnTheScreen();
  });

  test('a server error falls back to the timetable', async () => {
    const timetable = buildTestTimetable({ 'RD A15 B11': ['12:10', '23:00'] });

    await renderHome({ timetable, failures: { '/predictions': 500 } });

    expect(screen.getByText('Live data unavailable')).toBeOnTheScreen();
    expect(getRowLabel('Work')).toContain('next train in 20 minutes, direct, Scheduled 12:20 PM');
  });

  test('overnight, the first train replaces "Live data unavailable"', async () => {
    const timetable = buildTestTimetable({ 'RD A15 B11': ['05:00'] });

    await renderHome({ timetable, time: getClockTime('03:00'), failures: { '/predictions': 500 } });

    expect(screen.getByText('No service at this hour First train: 5:10 AM')).toBeOnTheScreen();
    expect(screen.queryByText('Live data unavailable')).not.toBeOnTheScreen();
  });

  test("a favorite whose leg does not run counts down to the first train of today's route", async () => {
    const timetable = buildTestTimetable({ 'YL C15 F03': ['12:00', '23:00'], 'GR F11 E10': ['12:10', '23:10'] });

    await renderHome({ timetable }, [buildFavorite('Shaw', ['YL C07 E02'])]);

    expect(getRowLabel('Shaw')).toContain('next train in 6 minutes, transfer, Different route today');
  });

  test('the last train of the day is marked', async () => {
    await renderHome({ timetable: buildTestTimetable({ 'RD A15 B11': ['23:40'] }), time: getClockTime('23:45') });

    expect(screen.getByText('Last train for this trip')).toBeOnTheScreen();
  });

  test('a clock tick renders only the row whose countdown changes', async () => {
    const app = await renderHome({ predictions: [buildPrediction({ minutes: 3.6 }), ORANGE_PREDICTION] }, [WORK, GYM]);
    const rowSpy = jest.spyOn(countdownRowModule, 'CountdownRow');

    app.advanceTime(0.25);

    expect(rowSpy.mock.calls.map(([props]) => props.title)).toEqual(['Work']);
  });
});

describe('requests', () => {
  // Five favorites for each of ten origins.
  const originIds = network.lines[0]!.stationOrder[0]!.stationIds.slice(0, 10);
  const favorites = originIds.flatMap(id =>
    [1, 2, 3, 4, 5].map(index => buildFavorite(`${id} ${index}`, [`RD ${id} B11`]))
  );

  test('both levels of a station share one request', async () => {
    const app = await renderHome({}, [WORK, buildFavorite('Vienna', ['OR C01 K08'])]);

    expect(listRequestedStationIds(app)).toEqual(['A01']);
  });

  test('with 50 favorites, each origin is requested once, when it comes on screen', async () => {
    const app = await renderHome({}, favorites);
    expect(listRequestedStationIds(app)).toEqual(['A15']);

    fireEvent.scroll(screen.getByTestId('favorite-list'), { nativeEvent: { contentOffset: { x: 0, y: 4320 } } });
    await waitFor(() => expect(listRequestedStationIds(app)).toContain('B04'));
    await waitForResponses(app);

    expect(listRequestedStationIds(app)).toEqual(['A15', 'B03', 'B04']);
  });
});

test('a favorite outlasts a station list that omits its station', async () => {
  const app = await renderHome({ stations: stations.filter(station => station.id !== 'B03') });
  expect(screen.getByText('Work')).toBeOnTheScreen();

  app.server.stations = stations;
  await app.restart();

  expect(await screen.findByText('Metro Center → Union Station')).toBeOnTheScreen();
});

test('the card of a tracked trip opens Trip Tracker', async () => {
  const app = await renderApp({ stub: { predictions: [buildPrediction()] } });
  await app.startTracking(WORK);

  await pressButton(/Union Station/);

  expect(await screen.findByLabelText('Stop tracking')).toBeOnTheScreen();
});
