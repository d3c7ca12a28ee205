import type { DeviceServices } from './device/services';
import { initializeApp } from './initialize';
import { sendQueuedProgress } from './lectures/progress-queue';
import { pollNotifications } from './notifications/poll';
import { sendQueuedSubmissions } from './quiz/submission-queue';
import { sessionStore } from './session/store';
import { runUploadQueue } from './uploads/queue';

/** The work of the system's background task, which may be stopped at any moment. */
export async function runBackgroundWork(services: DeviceServices): Promise<void> {
  await initializeApp(services);
  if (!sessionStore.getState().user) return;
  await Promise.allSettled([sendQueuedSubmissions(), pollNotifications(), sendQueuedProgress()]);
  // Uploads come last because they can use all of the time and bandwidth that is left.
  await runUploadQueue();
}
