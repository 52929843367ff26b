import { MAX_FAVORITE_COUNT } from '@pylon/core';
import { buildOutage } from '@pylon/core/test/builders';
import { formatLegs } from '@pylon/core/test/route-format';
import { getClockTime } from '@pylon/core/test/schedule-builder';
import { buildTestTimetable } from '@pylon/core/test/timetable-builder';
import { fireEvent, screen } from '@testing-library/react-native';
import { enterTrip, listStubLines, saveFavorite } from '@/test/planning';
import { pressButton, renderApp } from '@/test/render-app';
import { buildFavorite, buildPrediction } from '@/test/stub-builders';
import type { TestDeviceOptions } from '@/test/test-device';
import { waitForResponses } from '@/test/wait-for-responses';

// An Orange Line train reaches Metro Center 12 minutes after Vienna; a Red Line train, 10 minutes after Shady Grove.
const timetable = buildTestTimetable(
  { 'OR K08 D13': ['12:05', '13:00', '23:20', '23:30'], 'RD A15 B11': ['12:10', '13:05', '23:25'] },
  ['2026-10-28', '2026-10-29']
);

async function openPlanTrip(options: TestDeviceOptions = {}, originName = 'Vienna', destinationName = 'Union Station') {
  const app = await renderApp({ ...options, stub: { lines: listStubLines('RD', 'OR'), ...options.stub } });
  await enterTrip(originName, destinationName);
  await waitForResponses(app);
  return app;
}

async function findRoutes(...parameters: Parameters<typeof openPlanTrip>) {
  const app = await openPlanTrip(...parameters);
  await pressButton('Find routes');
  return app;
}

function listRouteLabels() {
  return screen.getAllByLabelText(/^\d+ minutes, /).map(card => card.props.accessibilityLabel.replace(/\s/g, ' '));
}

describe('routes', () => {
  test('Vienna to Tysons has one transfer, at East Falls Church', async () => {
    await findRoutes({ stub: { lines: listStubLines('OR', 'SV') } }, 'Vienna', 'Tysons');

    expect(listRouteLabels()).toEqual([
      '12 minutes, 1 transfer, Orange Line toward New Carrollton, 2 stops to East Falls Church, ' +
        'Silver Line toward Ashburn, 1 stop to Tysons',
    ]);
  });

  test('Rosslyn to Stadium-Armory is one direct route, whose Arrivals lists all three lines', async () => {
    const predictions = Object.entries({ OR: 'D13', BL: 'G05', SV: 'G05' }).map(([lineId, endStationId]) =>
      buildPrediction({ trainId: lineId, stationId: 'C05', lineId, endStationId })
    );
    await findRoutes({ stub: { lines: listStubLines('OR', 'BL', 'SV'), predictions } }, 'Rosslyn', 'Stadium-Armory');
    expect(listRouteLabels()).toEqual([expect.stringMatching(/Direct, Orange Line .*, also Blue and Silver Lines/)]);

    await pressButton('Arrivals');

    expect(await screen.findAllByLabelText(/^(Orange|Blue|Silver) Line to .*direct/)).toHaveLength(3);
  });

  test('a route has its times in airplane mode after a restart', async () => {
    const app = await renderApp({ stub: { lines: listStubLines('RD', 'OR'), timetable } });
    await waitForResponses(app);
    app.setAirplaneMode(true);
    await app.restart();

    await enterTrip('Vienna', 'Union Station');
    await pressButton('Find routes');

    expect(screen.getByText('12:05 PM – 12:26 PM')).toBeOnTheScreen();
  });

  test('Start tracking follows the selected route', async () => {
    const app = await findRoutes({ stub: { lines: listStubLines('RD', 'GR') } }, 'Gallery Place', 'Fort Totten');

    await pressButton(/Direct, Red Line/);
    await pressButton('Start tracking');

    await screen.findByLabelText('Stop tracking');
    expect(formatLegs(app.services.sessionStore.getState().session!.trip.legs)).toBe('RD B01 B06');
  });

  test('a closure is explained instead of routes', async () => {
    await findRoutes({ stub: { timetable: buildTestTimetable({ 'OR K08 D13': ['12:05'] }) } });

    expect(screen.getByText('No trains run between these stations')).toBeOnTheScreen();
  });
});

describe('a chosen time', () => {
  async function findRoutesAt(mode: 'Depart at' | 'Arrive by', time: number) {
    await openPlanTrip({ stub: { timetable } });
    await pressButton(mode);
    fireEvent(screen.getByLabelText(/^(Departure|Arrival) time$/), 'change', time);
    await pressButton('Find routes');
  }

  test('Depart at tracks the planned train and not the next one', async () => {
    await findRoutesAt('Depart at', getClockTime('12:45'));

    await pressButton('Start tracking');

    await screen.findByLabelText('Stop tracking');
    expect(await screen.findAllByText(/1:21/)).not.toHaveLength(0);
  });

  test('Arrive by gives the last journey that is in time', async () => {
    await findRoutesAt('Arrive by', getClockTime('13:30'));

    expect(screen.getByText('1:00 PM – 1:21 PM')).toBeOnTheScreen();
  });

  test('Arrive by says when no train is in time', async () => {
    await findRoutesAt('Arrive by', getClockTime('12:15'));

    expect(screen.getByText('No train arrives in time')).toBeOnTheScreen();
  });

  test("tomorrow's trip can be tracked", async () => {
    await findRoutesAt('Depart at', getClockTime('12:00', '2026-10-29'));

    await pressButton('Start tracking');

    expect(await screen.findByLabelText(/^Estimated arrival · Tomorrow, 12:26/)).toBeOnTheScreen();
  });
});

describe('late at night', () => {
  test('the last train that connects is marked, with a warning about the one after it', async () => {
    await findRoutes({ stub: { timetable, time: getClockTime('23:15') } });

    expect(screen.getByText('This is the last train for this route')).toBeOnTheScreen();
    expect(screen.getByText('The 11:30 PM train misses the last connection at Metro Center.')).toBeOnTheScreen();
  });

  test('once the last train has left, the first train is given', async () => {
    const app = await findRoutes({ stub: { timetable, time: getClockTime('23:15') } });

    app.advanceTime(6);

    expect(screen.getByText('No service at this hour')).toBeOnTheScreen();
    expect(screen.getByText('First train: Tomorrow, 12:05 PM')).toBeOnTheScreen();
  });
});

describe('outages', () => {
  test('stations passed through share one row', async () => {
    const outages = ['K04', 'C05'].map(stationId => buildOutage({ id: stationId, stationId, unitType: 'escalator' }));
    await findRoutes({ stub: { outages } });

    expect(screen.getByText('On the way: escalator outages at Ballston-MU and Rosslyn')).toBeOnTheScreen();
  });

  test('a failed request reads as an unknown status', async () => {
    await findRoutes({ stub: { failures: { '/outages': 503 } } });

    expect(await screen.findByText('Elevator and escalator status unknown')).toBeOnTheScreen();
  });

  test.each([
    ['A01', 'There is no practical way around it.'],
    ['C05', 'On the best route, outages are only at stations where you stay on the train.'],
  ])('an unavoidable outage at %s is explained with "%s"', async (stationId, expectedMessage) => {
    await openPlanTrip({ stub: { outages: [buildOutage({ stationId })] } });

    await pressButton('Avoid stations with outages');
    await pressButton('Find routes');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('a step-free alternative replaces the destination', async () => {
    await findRoutes({ stub: { outages: [buildOutage({ stationId: 'B03' })] }, settings: { stepFreeOn: true } });

    await pressButton('Get off at Judiciary Sq');

    expect(listRouteLabels()).toEqual([expect.stringMatching(/2 stops to Judiciary Sq$/)]);
  });
});

describe('Save as favorite', () => {
  test.each([
    ['   ', 'Enter a name'],
    ['x'.repeat(41), 'Use 40 characters or fewer'],
  ])('the name "%s" is refused with "%s"', async (name, expectedError) => {
    const app = await findRoutes();

    await saveFavorite(name);

    expect(screen.getByText(expectedError)).toBeOnTheScreen();
    expect(app.services.favoritesStore.getState().favorites).toEqual([]);
  });

  test('the 51st favorite is refused before a name is asked for', async () => {
    const favorites = Array.from({ length: MAX_FAVORITE_COUNT }, () => buildFavorite('Work', ['RD A01 B03']));
    await findRoutes({ favorites });

    await pressButton('Save as favorite');

    expect(screen.getByText('You already have 50 favorites')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  });

  test('outage avoidance is still on after a restart', async () => {
    const app = await openPlanTrip();
    await pressButton('Avoid stations with outages');
    await pressButton('Find routes');
    await saveFavorite('Work');

    await app.restart();

    expect(app.services.favoritesStore.getState().favorites).toMatchObject([{ avoidOutages: true }]);
  });
});
