import { AppRegistry, NativeModules } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';

const RETRY_TASK_NAME = 'PagebellRetry';

// A one-shot job, because a periodic one runs at most every 15 minutes.
const JOB_CONFIG = {
  taskId: 'app.pagebell.retry',
  // The library drops a job that starts within 5 s of its previous run.
  delay: 15000,
  periodic: false,
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  enableHeadless: true,
  startOnBoot: true,
  stopOnTerminate: false,
};

// In the background, timers run only while a headless task is active.
function runRetryTask(taskId) {
  NativeModules.PagebellHeadlessTask.runTask(RETRY_TASK_NAME, { taskId });
}

export function createRetryJob({ onRun, onTimeout }) {
  AppRegistry.registerHeadlessTask(
    RETRY_TASK_NAME,
    () => event => onRun(event.taskId),
  );
  BackgroundFetch.registerHeadlessTask(({ taskId, timeout }) =>
    timeout ? onTimeout(taskId) : onRun(taskId),
  );
  // While an activity exists, jobs go to the callbacks of `configure`. That
  // call also schedules a periodic job, which `stop` without an id cancels.
  BackgroundFetch.configure({}, runRetryTask, onTimeout);
  BackgroundFetch.stop();

  return {
    schedule: () => BackgroundFetch.scheduleTask(JOB_CONFIG),
    cancel: () => BackgroundFetch.stop(JOB_CONFIG.taskId),
    finishRun: taskId => BackgroundFetch.finish(taskId),
  };
}
