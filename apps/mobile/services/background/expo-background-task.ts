import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import type { BackgroundTask } from './background-task';

const TASK_NAME = 'pylon-refresh';

/** The shortest interval that Android accepts. Both systems treat it as a lower bound. */
const MIN_INTERVAL_MINUTES = 15;

export function createExpoBackgroundTask(): BackgroundTask {
  return {
    define(handler) {
      defineTask(TASK_NAME, async () => {
        await handler();
        return BackgroundTaskResult.Success;
      });
    },
    // Both calls do nothing when the task is already in the requested state.
    setEnabled: isEnabled =>
      isEnabled
        ? registerTaskAsync(TASK_NAME, { minimumInterval: MIN_INTERVAL_MINUTES })
        : unregisterTaskAsync(TASK_NAME),
  };
}
