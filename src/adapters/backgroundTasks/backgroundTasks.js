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

  async function finishRun(taskId) {
    isRunning = false;
    job.finishRun(taskId);
    if (isRetryRequested) {
      await job.schedule().catch(onError);
    }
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
    async scheduleRetry() {
      isRetryRequested = true;
      if (!isRunning) {
        await job.schedule();
      }
    },

    async cancelRetry() {
      isRetryRequested = false;
      if (!isRunning) {
        await job.cancel();
      }
    },

    onRetry: retries.subscribe,
  };
}
