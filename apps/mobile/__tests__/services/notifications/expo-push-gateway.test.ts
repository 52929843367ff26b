import { SECOND_MS } from '@pylon/core';
import { TEST_TIME } from '@pylon/core/test/builders';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createExpoPushGateway } from '@/services/notifications/expo-push-gateway';
import type { LocalNotification } from '@/services/notifications/push-gateway';
import { createMemoryStorage } from '@/test/memory-storage';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  PermissionStatus: { DENIED: 'denied' },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const library = jest.requireMock('expo-notifications');

function createGateway(storage = createMemoryStorage()) {
  return createExpoPushGateway(storage);
}

function buildNotification(overrides: Partial<LocalNotification> = {}): LocalNotification {
  return {
    id: 'alight',
    title: 'Time to get off',
    body: 'Union Station is next.',
    channel: 'prompts',
    target: { screen: 'TripTracker' },
    triggerTime: null,
    ...overrides,
  };
}

function buildResponse(data: unknown) {
  return { notification: { request: { content: { data } } } };
}

async function getScheduledRequest(overrides: Partial<LocalNotification>) {
  await createGateway().schedule(buildNotification(overrides));
  return library.scheduleNotificationAsync.mock.lastCall[0];
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers({ now: TEST_TIME });
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe('schedule', () => {
  it('uses a date trigger under the identifier of the notification', async () => {
    const triggerTime = TEST_TIME + 2 * SECOND_MS;

    expect(await getScheduledRequest({ triggerTime })).toMatchObject({
      identifier: 'alight',
      trigger: { type: 'date', date: triggerTime, channelId: 'prompts' },
    });
  });

  it.each([
    ['absent', null],
    ['in the past', TEST_TIME - SECOND_MS],
    ['under 2 s ahead', TEST_TIME + 1999],
  ])('presents now when the trigger time is %s', async (_, triggerTime) => {
    expect((await getScheduledRequest({ triggerTime })).trigger).toEqual({ channelId: 'prompts' });
  });

  it('cancels the pending alarm of a notification that it presents now', async () => {
    await getScheduledRequest({ triggerTime: null });

    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith('alight');
  });

  it.each([
    ['prompts', 'timeSensitive'],
    ['progress', 'active'],
    ['alerts', 'active'],
  ] as const)('gives channel %s the interruption level %s', async (channel, expectedLevel) => {
    expect((await getScheduledRequest({ channel })).content.interruptionLevel).toBe(expectedLevel);
  });

  it('creates a high-importance channel for prompts on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await getScheduledRequest({ channel: 'prompts' });

    expect(library.setNotificationChannelAsync).toHaveBeenCalledWith(
      'prompts',
      expect.objectContaining({ importance: ExpoNotifications.AndroidImportance.HIGH })
    );
  });

  it('shows a banner with sound while the app is in the foreground', async () => {
    createGateway();

    const behavior = await library.setNotificationHandler.mock.lastCall[0].handleNotification();

    expect(behavior).toMatchObject({ shouldShowBanner: true, shouldPlaySound: true });
  });
});

describe('cancelNotification', () => {
  it.each([
    ['alight', true],
    ['arrived', false],
  ])('reports whether %s was pending: %s', async (id, expected) => {
    library.getAllScheduledNotificationsAsync.mockResolvedValue([{ identifier: 'alight' }]);

    expect(await createGateway().cancelNotification(id)).toBe(expected);
    expect(library.cancelScheduledNotificationAsync).toHaveBeenCalledWith(id);
  });
});

describe('register', () => {
  it("resolves to the operating system's token", async () => {
    library.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'device-token' });

    expect(await createGateway().register('device-id')).toBe('device-token');
  });

  it('resolves to null when the build has no push configuration', async () => {
    library.getDevicePushTokenAsync.mockRejectedValue(new Error('E_REGISTRATION_FAILED'));

    expect(await createGateway().register('device-id')).toBeNull();
  });
});

describe('onMessage', () => {
  const handler = jest.fn();

  function tapNotification(data: unknown) {
    library.addNotificationResponseReceivedListener.mock.lastCall[0](buildResponse(data));
  }

  it('reports the target that a tapped notification was scheduled with', async () => {
    const { content } = await getScheduledRequest({ target: { screen: 'Alerts' } });
    createGateway().onMessage(handler);

    tapNotification(content.data);

    expect(handler.mock.calls).toEqual([[{ screen: 'Alerts' }]]);
  });

  it('reports the tap that launched the app to the first subscriber only', () => {
    library.getLastNotificationResponse.mockReturnValue(buildResponse({ screen: 'TripTracker' }));
    library.clearLastNotificationResponse.mockImplementation(() => library.getLastNotificationResponse.mockReset());
    const gateway = createGateway();

    gateway.onMessage(handler);
    gateway.onMessage(handler);

    expect(handler.mock.calls).toEqual([[{ screen: 'TripTracker' }]]);
  });

  it('ignores a tap on a notification with an unknown target', () => {
    createGateway().onMessage(handler);

    tapNotification({ screen: 'RemovedScreen' });

    expect(handler).not.toHaveBeenCalled();
  });
});

describe('permission', () => {
  it('reads the status without showing the dialog', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'undetermined' });

    expect(await createGateway().getPermissionStatus()).toBe('undetermined');
    expect(library.requestPermissionsAsync).not.toHaveBeenCalled();
  });

  it('reports undetermined before the first request, which Android 13+ calls denied', async () => {
    library.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

    expect(await createGateway().getPermissionStatus()).toBe('undetermined');
  });

  it('reports denied after a refusal in an earlier launch, although Android would ask again', async () => {
    const storage = createMemoryStorage();
    library.requestPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    library.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });
    await createGateway(storage).requestPermission();

    expect(await createGateway(storage).getPermissionStatus()).toBe('denied');
  });

  it('reports a refused request as denied', async () => {
    library.requestPermissionsAsync.mockResolvedValue({ status: 'denied' });

    expect(await createGateway().requestPermission()).toBe('denied');
  });
});
