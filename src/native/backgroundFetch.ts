import BackgroundFetch from 'react-native-background-fetch';

import {logError} from './logError';

// The shortest interval that either system allows.
const FETCH_INTERVAL_MINUTES = 15;

export const registerBackgroundFetch = (
  runBackgroundSync: () => Promise<void>,
): void => {
  const finishTask = (taskId: string) => BackgroundFetch.finish(taskId);
  const runTask = (taskId: string) =>
    runBackgroundSync().finally(() => finishTask(taskId));

  // Android runs the headless task when the app has no activity, as after a reboot.
  BackgroundFetch.registerHeadlessTask(async ({taskId, timeout}) => {
    if (timeout) {
      finishTask(taskId);
    } else {
      await runTask(taskId);
    }
  });

  BackgroundFetch.configure(
    {
      minimumFetchInterval: FETCH_INTERVAL_MINUTES,
      enableHeadless: true,
      startOnBoot: true,
      stopOnTerminate: false,
    },
    taskId => void runTask(taskId),
    finishTask,
  ).catch((error: unknown) => logError('configure background fetch', error));
};
