import BackgroundFetch from 'react-native-background-fetch';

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

export function createRetryJob({ onRun, onTimeout }) {
  BackgroundFetch.registerHeadlessTask(({ taskId, timeout }) =>
    timeout ? onTimeout(taskId) : onRun(taskId),
  );
  // While an activity exists, jobs go to the callbacks of `configure`. That
  // call also schedules a periodic job, which `stop` without an id cancels.
  BackgroundFetch.configure({}, onRun, onTimeout);
  BackgroundFetch.stop();

  return {
    schedule: () => BackgroundFetch.scheduleTask(JOB_CONFIG),
    cancel: () => BackgroundFetch.stop(JOB_CONFIG.taskId),
    finishRun: taskId => BackgroundFetch.finish(taskId),
  };
}
