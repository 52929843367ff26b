import { SECOND_MS } from '@pylon/core';
import { beforeEach, expect, test } from 'vitest';
import { createSnapshotReader } from '../../ingestion/snapshot';
import { createStateStore } from '../../ingestion/state-store';
import { buildGtfsTables, importGtfsTables } from '../../test/gtfs-fixture';

const gtfs = await importGtfsTables(buildGtfsTables({ trips: [{ lineId: 'RD', stationIds: ['A03', 'A02'] }] }));
let currentTime;
let store;
let findSnapshot;

beforeEach(() => {
  currentTime = Date.parse('2026-10-23T23:59:50-04:00');
  store = createStateStore();
  store.updateState({ gtfs });
  findSnapshot = createSnapshotReader(store, () => currentTime);
});

test('an update without changes keeps the snapshot, and so its cached bodies', () => {
  const snapshot = findSnapshot();
  store.updateState({});
  expect(findSnapshot()).toBe(snapshot);
});

test('the timetable moves on by a day at midnight, without a poll', () => {
  const getFirstDate = () => findSnapshot().staticData.timetable.serviceDays[0].date;
  expect(getFirstDate()).toBe('2026-10-22');
  currentTime += 10 * SECOND_MS;
  expect(getFirstDate()).toBe('2026-10-23');
});
