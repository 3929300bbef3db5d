import { createAsyncEmitter } from '../createAsyncEmitter';
import { createRetryJob } from './retryJob';

/**
 * In react-native-background-fetch, scheduling or cancelling a job ends its
 * current run, and finishing a run discards the job's next one. A request made
 * during a run therefore takes effect after that run has finished.
 */
export function createBackgroundTasks({ onError }) {
  const retries = createAsyncEmitter();
  const job = createRetryJob({ onRun: handleRun, onTimeout: handleTimeout });
  let isRetryRequested = false;
  let isRunning = false;

  async function updateJob() {
    if (!isRunning) {
      await (isRetryRequested ? job.schedule() : job.cancel());
    }
  }

  function finishRun(taskId) {
    isRunning = false;
    job.finishRun(taskId);
    return updateJob().catch(onError);
  }

  async function handleRun(taskId) {
    isRunning = true;
    isRetryRequested = false;
    await retries.emit().catch(onError);
    await finishRun(taskId);
  }

  function handleTimeout(taskId) {
    isRetryRequested = true;
    return finishRun(taskId);
  }

  return {
    scheduleRetry() {
      isRetryRequested = true;
      return updateJob();
    },

    cancelRetry() {
      isRetryRequested = false;
      return updateJob();
    },

    onRetry: retries.subscribe,
  };
}
