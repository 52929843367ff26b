import { buildOutage } from '@pylon/core/test/builders';
import { getClockTime } from '@pylon/core/test/schedule-builder';
import { buildTestTimetable } from '@pylon/core/test/timetable-builder';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { chooseStation, enterTrip, listStubLines, searchInPicker } from '@/test/planning';
import { pressButton, renderApp } from '@/test/render-app';

const lines = listStubLines('RD', 'OR');

describe('the form', () => {
  test('Find routes is disabled until both stations are chosen', async () => {
    await renderApp({ stub: { lines } });
    await pressButton('Plan a trip');

    await chooseStation('From', 'Vienna');
    expect(screen.getByLabelText('Find routes')).toBeDisabled();

    await chooseStation('To', 'Union Station');
    expect(screen.getByLabelText('Find routes')).toBeEnabled();
  });

  test('Swap exchanges the stations', async () => {
    await renderApp({ stub: { lines } });
    await enterTrip('Vienna', 'Union Station');

    await pressButton('Swap stations');

    expect(screen.getByLabelText('From, Union Station')).toBeOnTheScreen();
    expect(screen.getByLabelText('To, Vienna')).toBeOnTheScreen();
  });

  test('Metro Center on the Red Line and on the Orange Line is rejected as the same station', async () => {
    await renderApp({ stub: { lines } });
    await pressButton('Plan a trip');

    await pressButton(/^From, /);
    fireEvent.press((await screen.findAllByLabelText(/^Metro Center, /))[0]!);
    await pressButton(/^To, /);
    fireEvent.press((await screen.findAllByLabelText(/^Metro Center, /))[1]!);

    expect(screen.getByText('Choose two different stations')).toBeOnTheScreen();
  });

  test('an error is announced to screen readers', async () => {
    await renderApp({ stub: { lines } });
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await enterTrip('Vienna', 'Vienna');

    expect(announce.mock.calls).toEqual([['Choose two different stations']]);
  });

  test('a time after the timetable is limited to its end', async () => {
    await renderApp({ stub: { lines, timetable: buildTestTimetable({ 'RD A15 B11': ['12:00'] }) } });
    await pressButton('Plan a trip');
    await pressButton('Depart at');

    fireEvent(screen.getByLabelText('Departure date'), 'change', getClockTime('08:00', '2026-10-31'));

    expect(screen.getByLabelText('Departure time')).toHaveAccessibilityValue({
      now: getClockTime('00:00', '2026-10-29'),
    });
  });
});

describe('the station picker', () => {
  async function openPicker() {
    await renderApp({ stub: { lines } });
    await pressButton('Plan a trip');
    await pressButton(/^From, /);
  }

  test('stations are listed under their line in order of travel', async () => {
    await openPicker();

    const texts = screen.getAllByText(/^(Red Line|Orange Line|Shady Grove|Glenmont|Vienna)$/);
    expect(texts.map(text => text.props.children).join()).toContain('Red Line,Shady Grove,Glenmont,Orange Line,Vienna');
  });

  test('choosing a line hides the stations of the others', async () => {
    await openPicker();

    fireEvent.press(screen.getByRole('radio', { name: 'Orange Line' }));

    expect(screen.getByText('Vienna')).toBeOnTheScreen();
    expect(screen.queryByText('Glenmont')).not.toBeOnTheScreen();
  });

  test('a search lists a station of several lines once', async () => {
    await openPicker();

    fireEvent.changeText(screen.getByLabelText('Search stations'), ' METRO ctr');

    expect(screen.getAllByLabelText(/^Metro Center, /)).toHaveLength(1);
  });

  test('a failed outage request reads as an unknown status', async () => {
    await renderApp({ stub: { lines, outages: [buildOutage()], failures: { '/outages': 503 } } });
    await pressButton('Plan a trip');

    await searchInPicker('From', 'Metro Center');

    expect(await screen.findByText('Elevator and escalator status unknown')).toBeOnTheScreen();
  });
});
