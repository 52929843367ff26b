import { describe, expect, test } from 'vitest';
import { reconcileNotifications } from '../../src';
import { ORANGE_2, TestRide } from '../../test/test-ride';

const COMPLETE_RIDE = ['approaching', 'transfer', 'alight', 'arrived'];

function pollOffline(ride: TestRide, minute: number) {
  ride.isOnline = false;
  ride.pollUntil(minute);
  ride.isOnline = true;
  return ride;
}

function removeTrain(ride: TestRide) {
  ride.runs = [ORANGE_2];
  return ride;
}

function getOutcome(ride: TestRide) {
  const { session, delivered } = ride.pollUntil(45);
  return { state: session.state, kinds: delivered.map(notification => notification.kind) };
}

const ARRIVED = { state: 'arrived', kinds: COMPLETE_RIDE };
const CANCELLED = { state: 'cancelled', kinds: ['approaching', 'outOfService'] };

describe.each([
  { state: 'waiting', minute: 2, expected: ARRIVED, startRide: () => new TestRide().pollUntil(2) },
  { state: 'onboard', minute: 14, expected: ARRIVED, startRide: () => new TestRide().pollUntil(14) },
  { state: 'transferring', minute: 20, expected: ARRIVED, startRide: () => new TestRide().pollUntil(20) },
  { state: 'lost', minute: 14, expected: ARRIVED, startRide: () => pollOffline(new TestRide().pollUntil(8), 14) },
  { state: 'arrived', minute: 28, expected: ARRIVED, startRide: () => new TestRide().pollUntil(28) },
  {
    state: 'cancelled',
    minute: 9,
    expected: CANCELLED,
    startRide: () => removeTrain(new TestRide().pollUntil(8)).pollUntil(9),
  },
])('a session that is $state', ({ state, minute, expected, startRide }) => {
  test('is restored from storage unchanged', () => {
    const ride = startRide();
    const { session } = ride;

    expect(ride.restartApp().session).toEqual({ ...session, state });
  });

  test('announces each event once across a restart', () => {
    expect(getOutcome(startRide().restartApp())).toEqual(expected);
  });

  test.each([2, 7, 15])('announces each event once across a suspension of %i min', minutes => {
    expect(getOutcome(startRide().resumeAt(minute + minutes))).toEqual(expected);
  });

  test.each([2, 7, 15])('announces each event once after reconnecting %i min later', minutes => {
    expect(getOutcome(pollOffline(startRide(), minute + minutes))).toEqual(expected);
  });
});

test('a restart one stop before the destination does not repeat "Time to get off"', () => {
  expect(new TestRide().pollUntil(26).restartApp().pollUntil(30).listDelivered('alight')).toHaveLength(1);
});

describe('a scheduled prompt', () => {
  function reconcileAroundTrigger(offsetMs: number) {
    const ride = new TestRide().pollUntil(23);
    const { id, triggerTime } = ride.findPending('alight')!;
    return {
      id,
      ...reconcileNotifications(ride.session, {}, { ...ride.context, currentTime: triggerTime! + offsetMs }),
    };
  }

  test.each([
    [-1, false],
    [0, true],
  ])('%i ms after its trigger time counts as delivered: %s', (offsetMs, expected) => {
    const { id, session } = reconcileAroundTrigger(offsetMs);

    expect(session.notifiedEvents.includes(id)).toBe(expected);
  });

  test.each([
    [-2001, true],
    [-2000, false],
  ])('%i ms after its trigger time can still be replaced: %s', (offsetMs, expected) => {
    const { id, notifications } = reconcileAroundTrigger(offsetMs);

    expect(notifications.some(notification => notification.id === id)).toBe(expected);
  });

  test('is overdue at its trigger time, in case the alarm is late', () => {
    const { id, overdueNotifications } = reconcileAroundTrigger(0);

    expect(overdueNotifications).toMatchObject([{ id, triggerTime: null }]);
  });

  test('is not presented late once the trip has ended', () => {
    const ride = new TestRide().pollUntil(23);
    const { id } = ride.findPending('alight')!;

    const changes = reconcileNotifications({ ...ride.session, state: 'arrived' }, {}, ride.suspendUntil(28).context);

    expect(changes).toMatchObject({ cancelledIds: [id], overdueNotifications: [] });
  });
});
