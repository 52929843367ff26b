import { describe, expect, test } from 'vitest';
import { ORANGE_1, RED_1, RED_2, TestRide } from '../../test/test-ride';

/** Some versions of ICU put a narrow no-break space before "PM". */
function formatText({ title, body }: { title: string; body: string }) {
  return `${title}: ${body}`.replace(/\s/g, ' ');
}

describe('with live updates', () => {
  test('each event is announced once, when it is observed', () => {
    const { delivered } = new TestRide().pollUntil(35);

    expect(delivered.map(notification => [notification.minute, formatText(notification)])).toEqual([
      [3, 'Your train is approaching: Board the Orange Line train to New Carrollton at Vienna at 12:05 PM.'],
      [
        15,
        'Transfer ahead: Wait 3 min – hurry: Get off at Metro Center, the stop after Foggy Bottom-GWU. Take the Red Line train to Glenmont.',
      ],
      [26, 'Time to get off: Get off at Union Station, the stop after Judiciary Sq.'],
      [28, 'You have arrived: Your train has reached Union Station.'],
    ]);
  });

  test.each([
    [0, 26.75, 'Get off at Union Station, the next stop.'],
    [2, 24, 'Get off at Union Station, in 2 stops.'],
    [3, 22.5, 'Get off at Union Station, in 3 stops.'],
  ] as const)('with alightStopsBefore %i, the prompt comes at minute %d', (alightStopsBefore, minute, body) => {
    const ride = new TestRide({ settings: { alightStopsBefore } }).pollUntil(30);

    expect(ride.listDelivered('alight')).toMatchObject([{ minute, body }]);
  });

  test('on a one-stop trip, the prompt waits for the departure', () => {
    expect(new TestRide({ legs: ['OR K08 K07'] }).pollUntil(8).listDelivered('alight')).toMatchObject([
      { minute: 5.5 },
    ]);
  });

  test('a delay moves the scheduled prompt', () => {
    const ride = new TestRide().pollUntil(10);
    const { id, minute } = ride.findPending('alight')!;

    ride.runs = [ORANGE_1, { ...RED_1, startMinute: RED_1.startMinute + 3 }, RED_2];

    expect(ride.resumeAt(10).findPending('alight')).toMatchObject({ id, minute: expect.closeTo(minute + 3, 0) });
  });

  test('the transfer prompt says when the last connection will have left', () => {
    const ride = new TestRide({ runs: [ORANGE_1], timetable: { 'RD A15 B11': ['12:00'] } }).pollUntil(16);

    expect(ride.listDelivered('transfer')[0]?.body).toContain('The last Red Line train leaves before you get there.');
  });

  test('no prompt is scheduled for a leg after the last train', () => {
    const ride = new TestRide({ runs: [ORANGE_1], timetable: { 'RD A15 B11': ['12:00'] } });

    expect(ride.findPending('alight')).toBeUndefined();
  });
});

describe('without updates', () => {
  test('every event is delivered as an estimate that names its station', () => {
    expect(new TestRide().suspendUntil(35).delivered.map(formatText)).toEqual([
      'Your train is due soon: The Orange Line train to New Carrollton should be at Vienna around 12:05 PM.',
      'Transfer ahead: Wait 3 min – hurry: You should reach Metro Center around 12:17 PM. Check the station name before you get off. Take the Red Line train to Glenmont.',
      'Time to get off soon: You should reach Union Station around 12:28 PM. Check the station name before you get off.',
      'You should have arrived: Your train was due at Union Station around 12:28 PM.',
    ]);
  });

  test('the older the estimate, the more it allows for a train that runs early', () => {
    const ride = new TestRide({ settings: { alightStopsBefore: 0 } });
    const { minute } = ride.findPending('alight')!;

    expect(minute).toBeLessThan(ride.pollUntil(23).findPending('alight')!.minute);
  });

  test.each([
    [90, 'earlier', 22.75],
    [91, 'later', 33],
  ])('if a connection is missed by %i s, the estimate is timed for the %s train', (seconds, _, expectedMinute) => {
    const ride = new TestRide({ runs: [ORANGE_1, { ...RED_1, startMinute: 9 - seconds / 60 }, RED_2] });

    expect(ride.findPending('alight')?.minute).toBeCloseTo(expectedMinute, 0);
  });

  test('an old estimate for a short final leg does not come before the transfer', () => {
    const runs = [ORANGE_1, { ...RED_1, startMinute: 9 }];
    const ride = new TestRide({ legs: ['OR K08 C01', 'RD A01 B01'], runs, startMinute: -30 });

    expect(ride.findPending('alight')?.minute).toBeGreaterThanOrEqual(17);
  });

  test('nothing is scheduled while no train is known', () => {
    expect(new TestRide({ isOnline: false }).pending.size).toBe(0);
  });
});

describe('settings', () => {
  test('transferPromptOn controls the transfer prompt alone', () => {
    const { delivered } = new TestRide({ settings: { transferPromptOn: false } }).pollUntil(30);

    expect(delivered.map(notification => notification.kind)).toEqual(['approaching', 'alight', 'arrived']);
  });

  test('turning notifications off withdraws the scheduled ones', () => {
    const ride = new TestRide();

    ride.settings = { notificationsOn: false };

    expect(ride.resumeAt(1).suspendUntil(35).delivered).toEqual([]);
  });

  test('turning notifications on during a trip announces the events that remain', () => {
    const ride = new TestRide({ settings: { notificationsOn: false } }).pollUntil(20);

    ride.settings = { notificationsOn: true };

    expect(ride.pollUntil(30).delivered.map(notification => notification.kind)).toEqual(['alight', 'arrived']);
  });
});
