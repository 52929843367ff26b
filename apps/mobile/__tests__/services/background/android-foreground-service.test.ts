import { AppState } from 'react-native';
import { createAndroidForegroundService } from '@/services/background/android-foreground-service';

jest.mock('react-native-background-actions', () => ({
  isRunning: jest.fn(),
  start: jest.fn(),
  stop: jest.fn(),
  updateNotification: jest.fn(),
}));

jest.mock('expo-linking', () => ({ clearInitialURL: jest.fn(), getLinkingURL: jest.fn() }));

const linking = jest.requireMock('expo-linking');
const library = jest.requireMock('react-native-background-actions');
const NOTIFICATION = { title: 'Next stop: Rosslyn', body: 'Arrive at Metro Center at 12:10 PM' };

/** Runs the task as the native service does once it is in the foreground, and returns a spy on its completion. */
async function runServiceTask() {
  await jest.advanceTimersByTimeAsync(0);
  const onCompletion = jest.fn();
  library.start.mock.lastCall[0]().then(onCompletion);
  await jest.advanceTimersByTimeAsync(0);
  return onCompletion;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  AppState.currentState = 'active';
  library.start.mockImplementation(async () => void library.isRunning.mockReturnValue(true));
});

afterEach(() => {
  jest.useRealTimers();
});

it('starts with the service type that the manifest declares', async () => {
  createAndroidForegroundService().show(NOTIFICATION);
  await runServiceTask();

  expect(library.start.mock.lastCall[1].foregroundServiceType).toEqual(['specialUse']);
});

it('shows the trip only after the service has posted its first notification', async () => {
  createAndroidForegroundService().show(NOTIFICATION);
  await jest.advanceTimersByTimeAsync(0);
  expect(library.updateNotification).not.toHaveBeenCalled();

  await runServiceTask();

  expect(library.updateNotification).toHaveBeenCalledWith({
    taskTitle: NOTIFICATION.title,
    taskDesc: NOTIFICATION.body,
  });
});

it('leaves the task unsettled, because the library stops the service when it completes', async () => {
  createAndroidForegroundService().show(NOTIFICATION);
  const onCompletion = await runServiceTask();

  await jest.runAllTimersAsync();

  expect(onCompletion).not.toHaveBeenCalled();
});

it('starts once for concurrent updates', async () => {
  const service = createAndroidForegroundService();

  await Promise.all([service.show(NOTIFICATION), service.show(NOTIFICATION), runServiceTask()]);

  expect(library.start).toHaveBeenCalledTimes(1);
});

it('does not start from the background', async () => {
  AppState.currentState = 'background';

  await createAndroidForegroundService().show(NOTIFICATION);

  expect(library.start).not.toHaveBeenCalled();
});

it('updates a running service from the background', async () => {
  AppState.currentState = 'background';
  library.isRunning.mockReturnValue(true);

  await createAndroidForegroundService().show(NOTIFICATION);

  expect(library.updateNotification).toHaveBeenCalledTimes(1);
});

it('delays a stop until the service has started', async () => {
  const service = createAndroidForegroundService();
  service.show(NOTIFICATION);
  service.stop();
  await jest.advanceTimersByTimeAsync(0);
  expect(library.stop).not.toHaveBeenCalled();

  await runServiceTask();

  expect(library.stop).toHaveBeenCalledTimes(1);
});

it('resets the library when the system never runs the task, so that a later update can start again', async () => {
  const rejection = expect(createAndroidForegroundService().show(NOTIFICATION)).rejects.toThrow('did not start');

  await jest.runAllTimersAsync();

  await rejection;
  expect(library.stop).toHaveBeenCalledTimes(1);
});

describe('a tap on the notification', () => {
  const handler = jest.fn();

  function resumeActivity() {
    jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
  }

  async function tapNotification() {
    createAndroidForegroundService().show(NOTIFICATION);
    await runServiceTask();
    linking.getLinkingURL.mockReturnValue(library.start.mock.lastCall[1].linkingURI);
    linking.clearInitialURL.mockImplementation(() => linking.getLinkingURL.mockReturnValue(null));
  }

  it('is reported when it has launched the process', async () => {
    await tapNotification();

    createAndroidForegroundService().onPress(handler);

    expect(handler).toHaveBeenCalledTimes(1);
  });

  it('is reported once when it resumes or recreates the activity', async () => {
    createAndroidForegroundService().onPress(handler);

    await tapNotification();
    resumeActivity();
    resumeActivity();

    expect(handler).toHaveBeenCalledTimes(1);
  });
});
