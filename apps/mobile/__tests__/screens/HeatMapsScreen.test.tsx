import { buildOutage } from '@pylon/core/test/builders';
import { network } from '@pylon/core/test/network-fixture';
import { buildTestTimetable } from '@pylon/core/test/timetable-builder';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { pullToRefresh } from '@/test/pull-to-refresh';
import { openTab, pressButton, renderApp } from '@/test/render-app';
import { buildFavorite, buildSegment, buildTrainPosition } from '@/test/stub-builders';
import type { TestDeviceOptions } from '@/test/test-device';

const severeSegment = buildSegment({ currentSeconds: 250 });
const SEVERE_LABEL = /^Metro Center to Gallery Place, severe/;

const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

beforeEach(() => scrollTo.mockClear());

async function openHeatMaps(options?: TestDeviceOptions) {
  const app = await renderApp(options);
  openTab('HeatMaps');
  return app;
}

async function layOutRow(label: RegExp, y: number) {
  fireEvent(await screen.findByLabelText(label), 'layout', { nativeEvent: { layout: { y } } });
}

describe('the strip', () => {
  it('shows the line and direction that the rider picks', async () => {
    const segment = { lineId: 'GR', direction: 2, fromStationId: 'E10', toStationId: 'E06' } as const;
    await openHeatMaps({ stub: { segments: [buildSegment({ ...segment, currentSeconds: 160 })] } });
    await pressButton('Green Line');
    await pressButton('To Branch Av');
    expect(await screen.findByLabelText('Greenbelt to Fort Totten, slow, +40 sec')).toBeOnTheScreen();
  });

  it('opens on the line and direction of the first favorite', async () => {
    await openHeatMaps({ favorites: [buildFavorite('Home', ['OR C01 K08'])] });
    expect(await screen.findByLabelText('To Vienna')).toBeChecked();
  });

  it.each(['To Downtown Largo or New Carrollton', 'To Ashburn'])('has both Silver branches for "%s"', async label => {
    await openHeatMaps();
    await pressButton('Silver Line');
    await pressButton(label);
    expect(await screen.findByText('Downtown Largo branch')).toBeOnTheScreen();
    expect(screen.getByText('New Carrollton branch')).toBeOnTheScreen();
  });

  it('shows the typical and current minutes of a tapped segment', async () => {
    await openHeatMaps({ stub: { segments: [severeSegment] } });
    await pressButton(SEVERE_LABEL);
    expect(screen.getByText('Typical 2.0 min · Now 4.2 min')).toBeOnTheScreen();
  });

  it('gives no current minutes for a segment without data', async () => {
    await openHeatMaps({ stub: { segments: [buildSegment({ band: 'nodata' })] } });
    await pressButton('Metro Center to Gallery Place, no data');
    expect(screen.getByText('Typical 2.0 min · No train in the last 15 min')).toBeOnTheScreen();
  });

  it('draws a live train in its segment', async () => {
    await openHeatMaps({ stub: { trains: [buildTrainPosition()] } });
    expect(await screen.findByLabelText(/^Farragut North to Metro Center.*1 train$/)).toBeOnTheScreen();
  });

  it('marks an outage on the other level of a station', async () => {
    await openHeatMaps({ stub: { outages: [buildOutage({ stationId: 'C01' })] } });
    expect(await screen.findByLabelText(/elevator outage at Metro Center/)).toBeOnTheScreen();
  });
});

describe('the summary', () => {
  it('gives the update time', async () => {
    await openHeatMaps();
    expect(await screen.findByText('Red Line · Updated 12:00 PM')).toBeOnTheScreen();
  });

  it('reports normal service when every segment is normal', async () => {
    const { stationIds } = network.linesById.get('RD')!.stationOrder[0]!;
    const segments = stationIds
      .slice(1)
      .map((toStationId, index) => buildSegment({ fromStationId: stationIds[index], toStationId }));
    await openHeatMaps({ stub: { segments } });
    expect(await screen.findByText('Running normally')).toBeOnTheScreen();
  });

  it('counts the segments without data instead of reporting normal service', async () => {
    await openHeatMaps({ stub: { segments: [buildSegment()] } });
    expect(await screen.findByLabelText('No delays seen, No recent train on 10 segments.')).toBeOnTheScreen();
  });

  it('scrolls to the worst segment when tapped', async () => {
    await openHeatMaps({ stub: { segments: [severeSegment] } });
    await layOutRow(SEVERE_LABEL, 660);
    await pressButton('Severe delay, Metro Center to Gallery Place');
    expect(scrollTo).toHaveBeenCalledWith({ y: 500, animated: true });
  });
});

describe('opened from a delay warning', () => {
  async function openFromWarning() {
    await renderApp({ favorites: [buildFavorite('Work', ['RD A02 B01'])], stub: { segments: [severeSegment] } });
    await pressButton(/^Work/);
    await pressButton(/^Delay ahead/);
    await screen.findByText('Your trip');
  }

  it("marks the rider's segments", async () => {
    await openFromWarning();
    expect(screen.getAllByLabelText(/on your trip/).map(row => row.props.accessibilityLabel.split(',')[0])).toEqual([
      'Farragut North to Metro Center',
      'Metro Center to Gallery Place',
    ]);
  });

  it("scrolls to the rider's first station once", async () => {
    await openFromWarning();
    await layOutRow(/^Farragut North to Metro Center/, 560);
    await layOutRow(/^Farragut North to Metro Center/, 590);
    expect(scrollTo.mock.calls).toEqual([[{ y: 400, animated: false }]]);
  });

  it('removes the mark when the rider picks another line', async () => {
    await openFromWarning();
    await pressButton('Blue Line');
    await screen.findByText('Pentagon');
    expect(screen.queryByText('Your trip')).toBeNull();
  });

  it('returns to the trip on Back', async () => {
    await openFromWarning();

    await pressButton('Back');

    expect(await screen.findByLabelText('Already riding')).toBeOnTheScreen();
  });
});

describe('without live data', () => {
  async function loseConnection() {
    const app = await openHeatMaps({ stub: { segments: [severeSegment], trains: [buildTrainPosition()] } });
    await screen.findByLabelText(/1 train/);
    app.setAirplaneMode(true);
    app.advanceTime(2);
    await app.refresh();
    await screen.findByText('Offline');
  }

  it('shows a skeleton during the first request', async () => {
    await openHeatMaps({ stub: { failures: { '/segments': 'hang' } } });
    await screen.findByLabelText('To Glenmont');
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('keeps the last bands, with their age', async () => {
    await loseConnection();
    expect(screen.getByText('Last update 2 min ago')).toBeOnTheScreen();
    expect(screen.getByLabelText(SEVERE_LABEL)).toBeOnTheScreen();
  });

  it('draws no train at an outdated position', async () => {
    await loseConnection();
    expect(screen.queryByLabelText(/1 train/)).toBeNull();
  });

  it('recovers from a server error on pull to refresh', async () => {
    const app = await openHeatMaps({ stub: { segments: [severeSegment], failures: { '/segments': 500 } } });
    await screen.findByText('Live data unavailable');
    app.server.failures = {};
    await pullToRefresh('heat-map');
    expect(await screen.findByLabelText(SEVERE_LABEL)).toBeOnTheScreen();
  });

  it('gives the first train, and no failure, outside service hours', async () => {
    const timetable = buildTestTimetable({ 'RD A15 B11': ['14:00'] });
    await openHeatMaps({ stub: { timetable, headers: { 'Feed-Observed-At': '2026-10-28T05:00:00Z' } } });
    expect(await screen.findByLabelText('No service at this hour, First train: 2:00 PM')).toBeOnTheScreen();
    expect(screen.queryByText('Live data unavailable')).toBeNull();
  });

  it('says that the outage status is unknown', async () => {
    await openHeatMaps({ stub: { failures: { '/outages': 503 } } });
    expect(await screen.findByText('Elevator and escalator status unknown')).toBeOnTheScreen();
  });
});
