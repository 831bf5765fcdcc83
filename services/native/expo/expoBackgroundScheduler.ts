import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { logError } from '@/utils/logError';

import type { BackgroundScheduler } from '../BackgroundScheduler';

const TASK_NAME = 'periodic-check';
// The shortest interval that Android's WorkManager accepts.
const INTERVAL_MINUTES = 15;

export const expoBackgroundScheduler: BackgroundScheduler = {
  schedulePeriodicTask(task) {
    defineTask(TASK_NAME, async () => {
      await task();
      return BackgroundTaskResult.Success;
    });
    registerTaskAsync(TASK_NAME, { minimumInterval: INTERVAL_MINUTES }).catch(logError);
  },
};
