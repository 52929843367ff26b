import { SECOND_MS, type SessionState } from '@pylon/core';
import { buildArrival, buildTrip, getTestTime, TEST_TIME } from '@pylon/core/test/builders';
import { buildTestTimetable } from '@pylon/core/test/timetable-builder';
import type { Tracker } from '@/services/tracking/tracker';
import { startTestDevice, type TestDevice } from '@/test/test-device';
import { ARRIVAL_MINUTE, getPromptTriggerTime, startRide } from '@/test/two-leg-ride';
import { waitUntil } from '@/test/wait-until';

const SHORT_TRIP = buildTrip(['OR K04 C01']);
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

describe.each([
  {
    action: 'a start',
    hasSession: false,
    runAction: (tracker: Tracker) => tracker.startTracking(SHORT_TRIP),
    departureMinute: 10,
  },
  {
    action: 'a missed train',
    hasSession: true,
    runAction: (tracker: Tracker) => tracker.correctTracking({ kind: 'missedTrain' }),
    departureMinute: 20,
  },
])('$action on a slow connection', ({ hasSession, runAction, departureMinute }) => {
  const liveArrival = buildArrival({
    trainId: 'O1',
    lineId: 'OR',
    stationId: 'K04',
    endStationId: 'D13',
    arrivalTime: getTestTime(departureMinute - 5),
  });

  /** Runs the action for 2 seconds. The response of /predictions arrives only on `finishAction`. */
  async function startAction() {
    const timetable = buildTestTimetable({ 'OR K04 D13': ['12:10', '12:20', '12:30'] });
    const device = await startTestDevice({ permissionStatus: 'granted', stub: { timetable } });
    await device.loadStaticData();
    if (hasSession) await device.startTracking(SHORT_TRIP);
    const snapshot = { items: [liveArrival], responseTime: TEST_TIME, observationTime: TEST_TIME };
    let sendResponse: () => void;
    jest
      .spyOn(device.services.api, 'fetchArrivals')
      .mockReturnValue(new Promise(resolve => (sendResponse = () => resolve(snapshot))));

    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
    const completion = runAction(device.services.tracker);
    await jest.advanceTimersByTimeAsync(2 * SECOND_MS);
    jest.useRealTimers();

    function finishAction() {
      sendResponse();
      return completion;
    }
    return { device, finishAction };
  }

  it("schedules the prompt for the timetable's train before the server answers", async () => {
    const { device } = await startAction();

    expect(getPromptTriggerTime(device)).toBeGreaterThan(getTestTime(departureMinute));
  });

  it('changes to the next live train when the server answers', async () => {
    const { device, finishAction } = await startAction();

    await finishAction();

    expect(device.getSession()?.trainIds).toEqual(['O1']);
  });

  it('keeps the train that the rider has boarded when a suspension delays the answer', async () => {
    const { device, finishAction } = await startAction();
    const triggerTime = getPromptTriggerTime(device);
    device.advanceTime(departureMinute + 2);

    await finishAction();

    expect(getPromptTriggerTime(device)).toBe(triggerTime);
  });
});
