import * as BackgroundTask from 'expo-background-task';
import * as TaskManager from 'expo-task-manager';

const TASK_NAME = 'mirqat-background-work';
const MINIMUM_INTERVAL_MINUTES = 15;

/** Must be called at module scope from the entry file. */
export function defineBackgroundTask(runWork: () => Promise<void>): void {
  TaskManager.defineTask(TASK_NAME, () =>
    runWork().then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );
}

export function registerBackgroundTask(): Promise<void> {
  return BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
