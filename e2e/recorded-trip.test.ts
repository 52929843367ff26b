import { hasWmataData } from '@pylon/api/test/wmata-data';
import { listDelaysAhead, listTripAlerts, MINUTE_MS, type SessionState } from '@pylon/core';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { getRecordingTime, startRecordedApp, type RecordedApp } from './recorded-trip-app';

describe.skipIf(!hasWmataData)('Vienna to Union Station, on a phone whose clock is 6 min fast', () => {
  const RECORDED_TRANSFER_TIME = getRecordingTime('15:32:18');
  const RECORDED_ARRIVAL_TIME = getRecordingTime('15:40:25');
  const transitions: { state: SessionState; time: number }[] = [];
  let app: RecordedApp;

  beforeAll(async () => {
    app = await startRecordedApp(getRecordingTime('15:02'));
    await app.startTrip('K08', 'B03');
    while (app.getTime() < getRecordingTime('15:44')) {
      const { state } = app.getSession();
      if (state !== transitions.at(-1)?.state) transitions.push({ state, time: app.getTime() });
      await app.runNextPoll();
    }
  });
  afterAll(() => app.close());

  function listPrompts() {
    return app.deliveries.filter(({ title }) => title.startsWith('Time to get off'));
  }

  test('the session passes through each state in order', () => {
    expect(transitions.map(({ state }) => state)).toEqual(['waiting', 'onboard', 'transferring', 'onboard', 'arrived']);
  });

  test.each([
    ['transferring', RECORDED_TRANSFER_TIME],
    ['arrived', RECORDED_ARRIVAL_TIME],
  ])('the session is %s within 3 min of the recorded time', (state, recordedTime) => {
    const { time } = transitions.find(transition => transition.state === state)!;

    expect(Math.abs(time - recordedTime)).toBeLessThan(3 * MINUTE_MS);
  });

  test('"Time to get off" is delivered once', () => {
    expect(listPrompts()).toHaveLength(1);
  });

  test('"Time to get off" is delivered in the 3 min before the recorded arrival', () => {
    const noticeMs = RECORDED_ARRIVAL_TIME - listPrompts()[0]!.time;

    expect(noticeMs).toBeGreaterThan(0);
    expect(noticeMs).toBeLessThan(3 * MINUTE_MS);
  });
});

describe.skipIf(!hasWmataData)('Wiehle-Reston East to Metro Center, at 16:49', () => {
  let app: RecordedApp;
  let screenData: Awaited<ReturnType<RecordedApp['loadTripTrackerData']>>;

  beforeAll(async () => {
    app = await startRecordedApp(getRecordingTime('16:35'));
    while (app.getTime() < getRecordingTime('16:44')) await app.runNextPoll();
    await app.startTrip('N06', 'C01');
    while (app.getTime() <= getRecordingTime('16:49')) {
      screenData = await app.loadTripTrackerData();
      await app.runNextPoll();
    }
  });
  afterAll(() => app.close());

  test('the rider has been warned of the delay at Spring Hill', () => {
    expect(listDelaysAhead(app.network, screenData.remainingLegs, screenData.segments)).toMatchObject([
      { toStationId: 'N03' },
    ]);
  });

  test('WMATA has not yet announced that delay', () => {
    const alerts = listTripAlerts(app.network, screenData.alerts, screenData.remainingLegs, app.getTime());

    expect(alerts.filter(alert => alert.text.includes('Spring Hill'))).toEqual([]);
  });
});
