import type { SessionState } from '@pylon/core';
import { startTestDevice, type TestDevice } from '@/test/test-device';
import { ARRIVAL_MINUTE, startRide } from '@/test/two-leg-ride';
import { waitUntil } from '@/test/wait-until';

const ALL_EVENTS = ['approaching', 'transfer', 'alight', 'arrived'];

/** The session is in `state` at `minute`, and in `laterState` 6 minutes later. `events` are those of the whole ride. */
const CASES = [
  { state: 'waiting', minute: 1, laterState: 'onboard', events: ALL_EVENTS },
  { state: 'onboard', minute: 6, laterState: 'transferring', events: ALL_EVENTS },
  { state: 'transferring', minute: 12, laterState: 'onboard', events: ALL_EVENTS },
  { state: 'lost', minute: 6, laterState: 'transferring', events: ALL_EVENTS },
  { state: 'arrived', minute: ARRIVAL_MINUTE, laterState: 'arrived', events: ALL_EVENTS },
  { state: 'cancelled', minute: 7, laterState: 'cancelled', events: ['approaching', 'outOfService'] },
] as const;

/** An id ends with the kind of its event, whether the text is an observation or an estimate. */
function listDeliveredEvents({ pushGateway }: TestDevice) {
  return pushGateway.deliveredNotifications.map(({ id }) => id.split(':').at(-1));
}

async function rideToState(state: SessionState, minute: number) {
  const device = await startTestDevice();
  const ride = await startRide(device);
  if (state === 'lost') device.server.failures = { '*': 503 };
  if (state === 'cancelled') {
    await ride.pollUntil(4.5);
    ride.removeTrain('O1');
  }
  await ride.pollUntil(minute);
  expect(device.getSession()?.state).toBe(state);
  device.server.failures = {};
  return { device, ride };
}

describe.each(CASES)('a session that is $state', ({ state, minute, laterState, events }) => {
  it('survives a restart, with each event delivered once', async () => {
    const { device, ride } = await rideToState(state, minute);
    const session = device.getSession();

    await device.restart();

    expect(device.getSession()).toEqual(session);
    await ride.pollUntil(ARRIVAL_MINUTE + 1);
    expect(listDeliveredEvents(device)).toEqual(events);
  });

  it(`is ${laterState} after a suspension of 6 minutes, with each event delivered once`, async () => {
    const { device, ride } = await rideToState(state, minute);

    device.setForeground(false);
    ride.skipTo(minute + 6);
    device.setForeground(true);

    await waitUntil(() => expect(device.getSession()?.state).toBe(laterState));
    await ride.pollUntil(ARRIVAL_MINUTE + 7);
    expect(listDeliveredEvents(device)).toEqual(events);
  });

  it(`is ${laterState} on reconnecting after 6 minutes, with each event delivered once`, async () => {
    const { device, ride } = await rideToState(state, minute);

    device.setAirplaneMode(true);
    await ride.pollUntil(minute + 6);
    device.setAirplaneMode(false);

    await waitUntil(() => expect(device.getSession()?.state).toBe(laterState));
    await ride.pollUntil(ARRIVAL_MINUTE + 7);
    expect(listDeliveredEvents(device)).toEqual(events);
  });
});

it('sends one "Time to get off" in total when the app restarts one stop before the destination', async () => {
  const { device, ride } = await rideToState('onboard', 19.5);
  expect(device.listDeliveredTitles()).toContain('Time to get off');

  await device.restart();
  await ride.pollUntil(ARRIVAL_MINUTE);

  expect(listDeliveredEvents(device)).toEqual(ALL_EVENTS);
});

it('prompts before the arrival when the app is suspended from the start', async () => {
  const device = await startTestDevice();
  const ride = await startRide(device);

  ride.skipTo(ARRIVAL_MINUTE - 0.5);

  expect(device.pushGateway.deliveredNotifications.at(-1)).toMatchObject({
    title: 'Time to get off soon',
    body: expect.stringContaining('Union Station'),
  });
});

it('repeats nothing when the app resumes after the whole ride', async () => {
  const device = await startTestDevice();
  const ride = await startRide(device);
  ride.skipTo(ARRIVAL_MINUTE + 2);

  await device.refresh();

  expect(device.getSession()?.state).toBe('arrived');
  expect(listDeliveredEvents(device)).toEqual(ALL_EVENTS);
});
