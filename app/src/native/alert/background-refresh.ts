import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import type { Logger } from '../../services/device-services';

const TASK_NAME = 'refresh-app-state';
const MINIMUM_INTERVAL_MINUTES = 3 * 60;

/** Call while the entry module loads: the system starts the task without mounting a component. */
export function registerBackgroundRefresh(logger: Logger, refreshState: () => Promise<void>): Promise<void> {
  defineTask(TASK_NAME, async () => {
    try {
      await refreshState();
      return BackgroundTaskResult.Success;
    } catch (error) {
      logger.logError(`Background task "${TASK_NAME}" failed`, error);
      return BackgroundTaskResult.Failed;
    }
  });
  return registerTaskAsync(TASK_NAME, { minimumInterval: MINIMUM_INTERVAL_MINUTES });
}
