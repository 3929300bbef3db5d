import { createEventSource } from './createEventSource';

export function createFakeBackgroundTasks({ network }) {
  const retries = createEventSource();
  let isScheduled = false;

  return {
    async scheduleRetry() {
      isScheduled = true;
    },

    async cancelRetry() {
      isScheduled = false;
    },

    onRetry: retries.subscribe,
    isScheduled: () => isScheduled,

    /** Runs the job once, if it is scheduled and the phone has a network. */
    async run() {
      if (isScheduled && (await network.getIsOnline())) {
        isScheduled = false;
        await retries.emitOrQueue();
      }
    },
  };
}
