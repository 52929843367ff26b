import { createMemoryStorage } from '@/test/memory-storage';
import { startTestDevice } from '@/test/test-device';

/**
 * What release 1.0 leaves on a rider's phone. Never edit these records: if a later release cannot open them, give the
 * new field a default, or add a migration to a new version.
 */
const RECORDS = {
  'favorites/v1/3b0c6f0e-5d0a-4c55-9d53-6a3f1f6b2a01': {
    id: '3b0c6f0e-5d0a-4c55-9d53-6a3f1f6b2a01',
    name: 'Home to Work',
    originId: 'A01',
    destinationId: 'B01',
    legs: [{ lineId: 'RD', direction: 1, fromStationId: 'A01', toStationId: 'B01', stopCount: 1, scheduledMinutes: 2 }],
    isFavorite: true,
    sortIndex: 0,
    alertWindow: { days: [1, 2, 3, 4, 5], start: '07:00', end: '09:30' },
    avoidOutages: true,
    createdAt: '2026-10-27T12:00:00Z',
    updatedAt: '2026-10-28T12:00:00Z',
  },
  'settings/v1/notificationsOn': { notificationsOn: false },
  'settings/v1/alightStopsBefore': { alightStopsBefore: 3 },
  'settings/v1/transferPromptOn': { transferPromptOn: false },
  'settings/v1/refreshSeconds': { refreshSeconds: 30 },
  'settings/v1/showScheduled': { showScheduled: false },
  'settings/v1/alertsFilterFavorites': { alertsFilterFavorites: false },
  'settings/v1/stepFreeOn': { stepFreeOn: true },
  'clock-offset/v1/current': -360000,
  'network/v1/current': {
    stations: [
      { id: 'A01', name: 'Metro Center', lineIds: ['RD'], lat: 38.9, lon: -77, isTransfer: true, platformGroup: 'A01' },
    ],
    lines: [{ id: 'RD', name: 'Red', color: '#C80F2D', stationOrder: [{ direction: 1, stationIds: ['A01', 'B01'] }] }],
  },
  'timetable/v1/current': {
    patterns: [
      { lineId: 'RD', direction: 1, stationIds: ['A01', 'B01'], arrivalOffsets: [0, 120], departureOffsets: [0, 120] },
    ],
    services: [
      {
        id: 'weekday',
        tripGroups: [{ patternIndex: 0, isRushHourPlus: false, startSeconds: [43800], tripIds: ['7'] }],
      },
    ],
    serviceDays: [{ date: '2026-10-28', startsAt: '2026-10-28T04:00:00Z', serviceIds: ['weekday'] }],
    transfers: [],
  },
  'arrivals/v1/A01': {
    items: [
      {
        trainId: 'T1',
        stationId: 'A01',
        lineId: 'RD',
        endStationId: 'B01',
        kind: 'live',
        isDirect: true,
        isRushHourPlus: false,
        cars: 8,
        direction: 1,
        arrivalTime: 1793203440000,
        scheduledTripId: null,
      },
    ],
    responseTime: 1793203200000,
    observationTime: 1793203198000,
  },
};

async function startServices() {
  const storage = createMemoryStorage();
  for (const [key, record] of Object.entries(RECORDS)) storage.items.set(key, JSON.stringify(record));
  const device = await startTestDevice({ storage, isOnline: false });
  return device.services;
}

test('a version 1 favorite opens with every field', async () => {
  const { favoritesStore } = await startServices();

  expect(favoritesStore.getState().favorites).toMatchObject([
    RECORDS['favorites/v1/3b0c6f0e-5d0a-4c55-9d53-6a3f1f6b2a01'],
  ]);
});

test('the version 1 settings open', async () => {
  const { settingsStore } = await startServices();

  expect(settingsStore.getState().settings).toMatchObject({
    notificationsOn: false,
    alightStopsBefore: 3,
    transferPromptOn: false,
    refreshSeconds: 30,
    showScheduled: false,
    alertsFilterFavorites: false,
    stepFreeOn: true,
  });
});

test('the version 1 offline data opens', async () => {
  const { clock, queries, queryClient } = await startServices();

  expect(clock.getTime() - clock.getDeviceTime()).toBe(-360000);
  expect(queryClient.getQueryData(queries.network.queryKey)).toMatchObject(RECORDS['network/v1/current']);
  expect(queryClient.getQueryData(queries.schedule.queryKey)).toMatchObject({ days: [{ date: '2026-10-28' }] });
  expect(queryClient.getQueryData(['live', 'arrivals', 'A01'])).toMatchObject(RECORDS['arrivals/v1/A01']);
});
