import { network } from '@pylon/core/test/network-fixture';
import { describe, expect, test } from 'vitest';
import { deriveAlert } from '../../incidents/derive-alert';

function buildAlert(description, lineIds = ['RD'], incidentType = 'Alert') {
  const updateTime = Date.parse('2026-10-23T12:00:00Z');
  return deriveAlert({ id: 'incident-1', description, lineIds, incidentType, updateTime }, network);
}

describe('deriveAlert', () => {
  test("keeps the incident's id and text, and starts at its update time", () => {
    expect(buildAlert('Expect delays.')).toEqual({
      id: 'incident-1',
      lineIds: ['RD'],
      stationIds: [],
      text: 'Expect delays.',
      severity: 'delay',
      startsAt: '2026-10-23T12:00:00Z',
      endsAt: null,
    });
  });
});

describe('the severity of an alert', () => {
  test.each([
    'Trains are temporarily not running btwn Fort Totten & Glenmont. Expect delays.',
    'Trains will not operate north of Woodley Park on Sunday.',
    'SERVICE IS SUSPENDED BETWEEN VIENNA AND BALLSTON.',
    'No Red Line service between Union Station and Fort Totten.',
    'Free buses replace trains between Shady Grove and North Bethesda.',
    'Judiciary Sq station is closed for repairs.',
    'Service has resumed at Shaw, but trains are not operating beyond Ft. Totten.',
    'Shuttle buses are running while service is suspended after an earlier derailment.',
    'Trains are no longer running to Glenmont after an earlier derailment.',
  ])('is suspension for "%s"', text => {
    expect(buildAlert(text).severity).toBe('suspension');
  });

  test.each([
    'Expect delays to Glenmont while crews inspect a switch.',
    'Trains are single-tracking past Dupont Circle.',
    'Trains run every 20 minutes until closing.',
    'Trains are running between Tysons and Rosslyn only after an earlier signal fault.',
    'Every other train will offload at Woodley Park.',
    'Trains will not stop at Smithsonian.',
    'Service has been restored at Takoma, with residual delays.',
    'No longer single tracking. Delays continue in both directions.',
  ])('is delay for "%s"', text => {
    expect(buildAlert(text).severity).toBe('delay');
  });

  test.each([
    'The north entrance at Dupont Circle is closed.',
    'The First St entrance at Union Station is closed.',
    'Going to the parade? Exit at Archives.',
    'Crews are working near Tysons. No delays are expected.',
  ])('is info for "%s"', text => {
    expect(buildAlert(text).severity).toBe('info');
  });

  test.each([
    'Trains have resumed running between Huntington and Mt. Vernon Sq.',
    'Green Line service is no longer single tracking.',
    'Service is no longer suspended.',
    'Trains are now running between Vienna and New Carrollton after an earlier power fault.',
  ])('is info for the recovery "%s", even if the incident type is Delay', text => {
    expect(buildAlert(text, ['RD'], 'Delay').severity).toBe('info');
  });

  test('follows the incident type when the text states no effect', () => {
    expect(buildAlert('Police are investigating at Fort Totten.', ['RD'], 'Delay').severity).toBe('delay');
  });
});

describe('the lines of an alert', () => {
  test('are those of LinesAffected, whatever the text names', () => {
    expect(buildAlert('Delays at Gallery Place. The Red Line is not affected.', ['GR']).lineIds).toEqual(['GR']);
  });

  test.each([
    ['Blue, Orange & Silver line trains are delayed.', ['OR', 'BL', 'SV']],
    ['Yellow Line trains end at Mt. Vernon Sq. Use the Green Line instead.', ['YL']],
    ['Red Line: delays at Silver Spring.', ['RD']],
    ['The elevator at Pentagon is out of service.', ['BL', 'YL']],
    ['Metrorail opens at 7 a.m. on Monday.', []],
    ['All lines are delayed by a power fault at Pentagon.', []],
  ])('come from the text "%s" when LinesAffected is empty', (text, lineIds) => {
    expect(buildAlert(text, []).lineIds).toEqual(lineIds);
  });
});

describe('the stations of an alert', () => {
  test.each([
    ['an entrance', 'The north entrance at Dupont Circle is closed.', ['RD'], ['A03']],
    ['a possessive alias', 'Navy Yard’s west entrance has reopened.', ['GR'], ['F05']],
    ['an abbreviated name', 'The escalators at MT. VERNON SQUARE are off.', ['GR'], ['E01']],
    ['both levels of a station', "Follow staff to the elevator at L'Enfant Plaza.", ['GR'], ['D03', 'F03']],
    ['no direction of travel', 'Largo-bound trains will bypass Arlington Cemetery.', ['BL'], ['C06']],
    ['no street', 'The Tysons Blvd entrance at Wiehle is closed.', ['SV'], ['N06']],
    ['no station of another line', 'The Archives entrance at Judiciary Square is closed.', ['RD'], ['B02']],
  ])('include %s', (_, text, lineIds, stationIds) => {
    expect(buildAlert(text, lineIds).stationIds).toEqual(stationIds);
  });

  test.each([
    ['a delay, which travels along the line', 'Expect delays while medics use the elevator at Dupont Circle.'],
    ['a range, which includes unnamed stations', 'Trains will skip stops between Woodley Park and Union Station.'],
    ['a notice that names no station', 'Both entrances are open again.'],
    ['a notice of an unknown kind', 'For the zoo, exit at Woodley Park.'],
  ])('are none for %s', (_, text) => {
    expect(buildAlert(text).stationIds).toEqual([]);
  });
});
