import { Mutex } from 'async-mutex';
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from './background-task';

const TASK_NAME = 'pylon-refresh';

/** The shortest interval that Android accepts. Both systems treat it as a lower bound. */
const MIN_INTERVAL_MINUTES = 15;

export function createExpoBackgroundTask(): BackgroundTask {
  // The library skips a call if the task is in the requested state, so a call must not overlap the opposite one.
  const mutex = new Mutex();
  return {
    define(handler) {
      defineTask(TASK_NAME, async () => {
        await handler();
        return BackgroundTaskResult.Success;
      });
    },
    setEnabled: isEnabled =>
      mutex.runExclusive(() =>
        isEnabled
          ? registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
          : unregisterTaskAsync(TASK_NAME)
      ),
  };
}
