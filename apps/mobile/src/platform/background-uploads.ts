import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'upload-photos';
/** The shortest that Android allows. Either system may wait much longer. */
const MINUTES_APART = 15;

/** Call it as the bundle loads: the system may start the app with no screen, only to run this. */
export function defineUploadTask(upload: () => Promise<void>) {
  defineTask(TASK, () =>
    upload().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
}

export const wakeForUploads = (wanted: boolean) =>
  wanted ? registerTaskAsync(TASK, { minimumInterval: MINUTES_APART }) : unregisterTaskAsync(TASK);
