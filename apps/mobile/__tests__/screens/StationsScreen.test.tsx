import { buildOutage } from '@pylon/core/test/builders';
import { buildTestTimetable } from '@pylon/core/test/timetable-builder';
import { fireEvent, screen } from '@testing-library/react-native';
import { openTab, pressButton, renderApp } from '@/test/render-app';
import { buildPrediction, buildScheduledPrediction, buildTrainPosition } from '@/test/stub-builders';
import type { TestDeviceOptions } from '@/test/test-device';

async function searchStations(queryText: string, options?: TestDeviceOptions) {
  const app = await renderApp(options);
  openTab('Stations');
  fireEvent.changeText(await screen.findByLabelText('Search stations'), queryText);
  return app;
}

async function openStation(name: string, stub: TestDeviceOptions['stub'] = {}) {
  const app = await searchStations(name, { stub });
  await pressButton(new RegExp(`^${name},`));
  return app;
}

async function listTrainLabels() {
  return (await screen.findAllByLabelText(/ Line to /)).map(row => row.props.accessibilityLabel.replace(/\s/g, ' '));
}

describe('the search', () => {
  it('finds a station by its former name', async () => {
    await searchStations(' WHITE flint');
    expect(await screen.findByLabelText('North Bethesda, White Flint, Red Line')).toBeOnTheScreen();
  });

  it('says when nothing matches', async () => {
    await searchStations('Baltimore');
    expect(await screen.findByText('No stations found')).toBeOnTheScreen();
  });
});

describe("a station's trains", () => {
  const timetable = buildTestTimetable({ 'RD A15 B11': ['12:05'] });
  const metroCenterPredictions = [
    buildScheduledPrediction({ minutes: 12 }),
    buildPrediction({ minutes: 4 }),
    buildPrediction({ trainId: 'T2', stationId: 'C01', lineId: 'OR', endStationId: 'K08', minutes: 2 }),
  ];
  const viennaPredictions = [
    buildPrediction({ trainId: 'T1', stationId: 'K08', lineId: 'OR', endStationId: 'K08', minutes: 3 }),
    buildPrediction({ trainId: 'T2', stationId: 'K08', lineId: 'OR', endStationId: 'D13', minutes: 6 }),
  ];

  it('include both levels, live then scheduled', async () => {
    await openStation('Metro Center', { predictions: metroCenterPredictions });
    expect(await listTrainLabels()).toEqual([
      'Orange Line to Vienna, 2 minutes, live, 8 cars',
      'Red Line to Glenmont, 4 minutes, live, 8 cars',
      'Red Line to Glenmont, 12 minutes, scheduled, 12:12 PM',
    ]);
  });

  it('are limited to the selected line', async () => {
    await openStation('Metro Center', { predictions: metroCenterPredictions });

    await pressButton('Orange Line');

    expect(await listTrainLabels()).toEqual(['Orange Line to Vienna, 2 minutes, live, 8 cars']);
  });

  it('are all listed again when the line is deselected', async () => {
    await openStation('Metro Center', { predictions: metroCenterPredictions });

    await pressButton('Orange Line');
    await pressButton('Orange Line');

    expect(await listTrainLabels()).toHaveLength(3);
  });

  it('have their minutes to the end station', async () => {
    const trains = [buildTrainPosition({ secondsToNext: 240 })];
    await openStation('Metro Center', { predictions: [buildPrediction()], trains });
    expect(await screen.findByText('Reaches Glenmont in 16 min')).toBeOnTheScreen();
  });

  it("omit a terminating train from a terminal's departures", async () => {
    await openStation('Vienna', { predictions: viennaPredictions });
    expect(await listTrainLabels()).toEqual(['Orange Line to New Carrollton, 6 minutes, live, 8 cars']);
  });

  it('list a terminating train under "Ending here"', async () => {
    await openStation('Vienna', { predictions: viennaPredictions });
    await pressButton('Ending here');
    expect(await listTrainLabels()).toEqual(['Orange Line to Vienna, 3 minutes, live, 8 cars, Ends here']);
  });

  it('fall back to the timetable on a server error', async () => {
    await openStation('Metro Center', { timetable, failures: { '/predictions': 500 } });
    await screen.findByText('Live data unavailable');
    expect(await listTrainLabels()).toEqual(['Red Line to Glenmont, 15 minutes, scheduled, 12:15 PM']);
  });

  it('are replaced by the first train outside service hours', async () => {
    await openStation('Metro Center', { timetable, time: Date.parse('2026-10-28T03:00:00-04:00') });
    expect(await screen.findByText('No service at this hour')).toBeOnTheScreen();
    expect(screen.getByText('First train: 12:15 PM')).toBeOnTheScreen();
    expect(screen.queryByText('Live data unavailable')).toBeNull();
  });
});

describe("a station's outages", () => {
  const outages = [buildOutage({ id: 'outage-2', unitType: 'escalator' }), buildOutage({ stationId: 'C01' })];

  it('give the location, the start and the expected return', async () => {
    await openStation('Metro Center', { outages: [buildOutage({ estimatedReturn: '2026-10-29T23:59:59-04:00' })] });
    expect(
      await screen.findByText('Elevator between street and mezzanine Out since: 10:00 AM Expected back: Tomorrow')
    ).toBeOnTheScreen();
  });

  it('omit an expected return that has passed', async () => {
    await openStation('Metro Center', { outages: [buildOutage({ estimatedReturn: '2026-10-28T11:00:00-04:00' })] });
    expect(await screen.findByText(/Expected back: Unknown/)).toBeOnTheScreen();
  });

  it('begin with the elevator', async () => {
    await openStation('Metro Center', { outages });
    expect(await screen.findByText(/out of service/)).toHaveTextContent('Elevator out of service');
  });

  it('expand on request', async () => {
    await openStation('Metro Center', { outages });
    await pressButton('Show 1 more outage');
    expect(screen.getByText('Escalator out of service')).toBeOnTheScreen();
  });

  it('read as unknown, not clear, until the server has reported them', async () => {
    await openStation('Metro Center', { failures: { '/outages': 503 } });
    await screen.findByText('Elevator and escalator status unknown');
    expect(screen.queryByText('No outages reported')).toBeNull();
  });

  it('stop reading as clear when the report is outdated', async () => {
    const app = await openStation('Metro Center');
    await screen.findByText('No outages reported');
    app.advanceTime(10);
    expect(await screen.findByText('Outages last checked 10 min ago')).toBeOnTheScreen();
    expect(screen.queryByText('No outages reported')).toBeNull();
  });
});

it.each([
  ['Trip from here', /^From.*Vienna/],
  ['Trip to here', /^To.*Vienna/],
])('"%s" opens Plan Trip with the station filled in', async (buttonLabel, fieldLabel) => {
  await openStation('Vienna');
  await pressButton(buttonLabel);
  expect(await screen.findByLabelText(fieldLabel)).toBeOnTheScreen();
});
