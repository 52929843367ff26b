import { setImmediate } from 'node:timers/promises';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { createExpoBackgroundTask } from '@/services/background/expo-background-task';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1 },
  registerTaskAsync: jest.fn(),
  unregisterTaskAsync: jest.fn(),
}));

function defineBackgroundTask() {
  const handler = jest.fn();
  const task = createExpoBackgroundTask();
  task.define(handler);
  const [taskName, executeTask] = jest.requireMock('expo-task-manager').defineTask.mock.lastCall;
  return { task, handler, taskName, executeTask };
}

it('runs the handler and reports success when the system executes the task', async () => {
  const { handler, executeTask } = defineBackgroundTask();

  expect(await executeTask()).toBe(BackgroundTaskResult.Success);
  expect(handler).toHaveBeenCalledTimes(1);
});

it('registers the defined task at an interval of 15 minutes when enabled', async () => {
  const { task, taskName } = defineBackgroundTask();

  await task.setEnabled(true);

  expect(registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

it('unregisters the defined task when disabled', async () => {
  const { task, taskName } = defineBackgroundTask();

  await task.setEnabled(false);

  expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName);
});

it('registers only after an earlier unregistration has finished', async () => {
  const { task } = defineBackgroundTask();
  const events: string[] = [];
  jest
    .mocked(unregisterTaskAsync)
    .mockImplementationOnce(async () => void events.push(await setImmediate('unregistered')));
  jest.mocked(registerTaskAsync).mockImplementationOnce(async () => void events.push('registered'));

  await Promise.all([task.setEnabled(false), task.setEnabled(true)]);

  expect(events).toEqual(['unregistered', 'registered']);
});
