import { buildAlert, buildOutage } from '@pylon/core/test/builders';
import { getClockTime } from '@pylon/core/test/schedule-builder';
import { buildTestTimetable } from '@pylon/core/test/timetable-builder';
import { screen } from '@testing-library/react-native';
import { listBoardRows, renderArrivals } from '@/test/arrivals';
import { pressButton } from '@/test/render-app';
import { buildPrediction, buildSegment } from '@/test/stub-builders';

const DIRECT_LEGS = ['RD A01 B03'];

describe('alerts', () => {
  test('an alert that has not been refreshed shows its age', async () => {
    const app = await renderArrivals(DIRECT_LEGS, { stub: { alerts: [buildAlert({ text: 'Expect delays.' })] } });

    app.advanceTime(120);

    expect(screen.getByText('Expect delays. (Checked 2 hr ago)')).toBeOnTheScreen();
  });

  test('the most severe alert is shown, and the others on request', async () => {
    const alerts = [
      buildAlert({ id: 'info', severity: 'info', text: 'An entrance is closed.' }),
      buildAlert({ id: 'suspension', severity: 'suspension', text: 'Service is suspended.' }),
    ];
    await renderArrivals(DIRECT_LEGS, { stub: { alerts } });
    expect(screen.getByText('Service is suspended.')).toBeOnTheScreen();
    expect(screen.queryByText('An entrance is closed.')).not.toBeOnTheScreen();

    await pressButton(/1 more alert/);

    expect(screen.getByText('An entrance is closed.')).toBeOnTheScreen();
  });
});

describe('delay ahead', () => {
  const segments = [buildSegment({ fromStationId: 'B01', toStationId: 'B02', currentSeconds: 480 })];

  test('a delay without an alert is shown with its location and minutes', async () => {
    await renderArrivals(DIRECT_LEGS, { stub: { segments } });

    expect(screen.getByText('Delay ahead: about 6 min')).toBeOnTheScreen();
    expect(screen.getByText('Trains are slow from Gallery Place to Judiciary Sq.')).toBeOnTheScreen();
  });

  test('a delay last seen more than 15 minutes ago is not shown', async () => {
    const app = await renderArrivals(DIRECT_LEGS, { stub: { segments } });

    app.advanceTime(16);

    expect(screen.queryByText(/Delay ahead/)).not.toBeOnTheScreen();
  });

  test("a tap opens the heat map of the leg's line and direction", async () => {
    const segment = buildSegment({
      lineId: 'OR',
      direction: 2,
      fromStationId: 'K05',
      toStationId: 'K07',
      currentSeconds: 480,
    });
    await renderArrivals(['OR C05 K08'], { stub: { segments: [segment] } });

    await pressButton(/^Delay ahead/);

    expect(await screen.findAllByLabelText(/East Falls Church to Dunn Loring.*severe/i)).not.toHaveLength(0);
  });
});

describe('last train', () => {
  const legs = ['RD B03 A01', 'OR C01 K08'];
  const predictions = [buildPrediction({ stationId: 'B03', endStationId: 'A15' })];
  // Red trains leave Union Station at 23:49 and 23:59. The last Orange train leaves Metro Center at 00:04.
  const timetable = buildTestTimetable({ 'RD B11 A15': ['23:33', '23:43', '23:53'], 'OR D13 K08': ['23:40', '23:54'] });

  test('the last train that completes the trip is marked, and a later one has a warning', async () => {
    await renderArrivals(legs, { stub: { timetable, time: getClockTime('23:35') } });

    expect(listBoardRows().slice(1, 4)).toEqual([
      expect.stringMatching(/11:39 PM, transfer$/),
      expect.stringMatching(/11:49 PM, transfer, Last train for this trip$/),
      expect.stringMatching(/11:59 PM, transfer, No connection at Metro Center$/),
    ]);
  });

  test('a notice names the last train while it is beyond the list', async () => {
    await renderArrivals(legs, { stub: { timetable, predictions, time: getClockTime('23:00') } });

    expect(screen.getByText(/Last train.*11:49 PM/)).toBeOnTheScreen();
  });
});

describe('service change', () => {
  test('a favorite whose leg does not run is re-planned, with the reason', async () => {
    const timetable = buildTestTimetable({ 'YL C15 F03': ['12:00'], 'GR F11 E10': ['12:10'] });

    await renderArrivals(['YL C07 E02'], { stub: { timetable } });

    expect(
      screen.getByText(
        "No train runs all the way from Pentagon to Shaw-Howard U for the rest of the day. Change at L'Enfant Plaza."
      )
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Yellow Line to L'Enfant Plaza.*transfer/)).toBeOnTheScreen();
  });

  test('a closure without a rail route offers no train', async () => {
    const timetable = buildTestTimetable({ 'OR K08 D13': ['12:00'] });

    await renderArrivals(['OR C05 C01', 'RD A01 B03'], { stub: { timetable } });

    expect(screen.getByText('No rail route today')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Orange Line to/)).not.toBeOnTheScreen();
  });
});

describe('step-free mode', () => {
  const outages = [buildOutage({ stationId: 'B03' })];
  const settings = { stepFreeOn: true };

  test('an elevator outage at the destination leads to routes to the nearest station without one', async () => {
    await renderArrivals(DIRECT_LEGS, { stub: { outages }, settings });
    expect(screen.getByText('Union Station: elevator outage')).toBeOnTheScreen();

    await pressButton('Get off at Judiciary Sq');

    expect(await screen.findByLabelText(/2 stops to Judiciary Sq/)).toBeOnTheScreen();
  });

  test('an unknown outage status does not read as clear', async () => {
    await renderArrivals(DIRECT_LEGS, { stub: { failures: { '/outages': 503 } }, settings });

    expect(screen.getByText(/status unknown/)).toBeOnTheScreen();
  });

  test('outages are not shown outside step-free mode', async () => {
    await renderArrivals(DIRECT_LEGS, { stub: { outages } });

    expect(screen.queryByText(/elevator/)).not.toBeOnTheScreen();
  });
});
