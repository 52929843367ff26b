import type { BackgroundTask } from '@/services/background/background-task';

interface FakeBackgroundTask extends BackgroundTask {
  isEnabled: boolean;
  /** Runs the task as the operating system would: only while it is enabled. */
  runTask: () => Promise<void>;
}

export function createFakeBackgroundTask(): FakeBackgroundTask {
  let taskHandler: (() => Promise<void>) | undefined;

  const task: FakeBackgroundTask = {
    isEnabled: false,
    define(handler) {
      taskHandler = handler;
    },
    setEnabled(isEnabled) {
      task.isEnabled = isEnabled;
      return Promise.resolve();
    },
    async runTask() {
      if (task.isEnabled) await taskHandler?.();
    },
  };
  return task;
}
