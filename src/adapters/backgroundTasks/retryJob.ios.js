import BackgroundFetch from 'react-native-background-fetch';

// In minutes. iOS chooses the actual time of each app refresh.
const JOB_CONFIG = { minimumFetchInterval: 15 };

export function createRetryJob({ onRun, onTimeout }) {
  return {
    async schedule() {
      try {
        await BackgroundFetch.configure(JOB_CONFIG, onRun, onTimeout);
      } catch {
        // Background App Refresh is off: the next foreground sends the queue.
      }
    },

    cancel: () => BackgroundFetch.stop(),
    finishRun: taskId => BackgroundFetch.finish(taskId),
  };
}
