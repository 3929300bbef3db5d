import BackgroundFetch from 'react-native-background-fetch';

// In minutes. iOS chooses the actual time of each app refresh.
const JOB_CONFIG = { minimumFetchInterval: 15 };

export function createRetryJob({ onRun, onTimeout }) {
  return {
    // Rejects when the user has turned Background App Refresh off.
    schedule: () => BackgroundFetch.configure(JOB_CONFIG, onRun, onTimeout),
    cancel: () => BackgroundFetch.stop(),
    finishRun: taskId => BackgroundFetch.finish(taskId),
  };
}
