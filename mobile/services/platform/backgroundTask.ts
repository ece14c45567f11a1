import * as BackgroundTask from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'sync';
// Android's shortest. Both systems take it as a hint, and may wait for hours.
const EVERY_MINUTES = 15;

/** Has the system run `work` now and then while the app is not in view. Call it as the script loads. */
export function defineBackgroundTask(work: () => Promise<boolean>): void {
  const { Success, Failed } = BackgroundTask.BackgroundTaskResult;
  defineTask(TASK, async () => ((await work().catch(() => false)) ? Success : Failed));
  // Where it is refused, the app still syncs whenever it is open.
  register().catch(() => undefined);
}

async function register(): Promise<void> {
  // Expo Go and the iOS simulator have no background tasks.
  const status = await BackgroundTask.getStatusAsync();
  if (status !== BackgroundTask.BackgroundTaskStatus.Available) return;
  await BackgroundTask.registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
}
