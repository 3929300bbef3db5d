import pLimit from 'p-limit';

/**
 * The lifetime of one connection. Use cases reach state and timers only through
 * their scope, so nothing of an ended connection can touch the next one.
 *
 * The scope also counts unfinished work: a process without UI stays alive only
 * until `waitUntilIdle` resolves.
 */
export function createSessionScope(store) {
  const cleanupFunctions = new Set();
  const trackedPromises = new Set();
  let idlePromise = null;
  let isActive = true;

  /** Returns a function that runs `cleanup` before the scope ends. */
  function addCleanup(cleanup) {
    cleanupFunctions.add(cleanup);
    return () => {
      if (cleanupFunctions.delete(cleanup)) {
        cleanup();
      }
    };
  }

  function trackWork(promise) {
    trackedPromises.add(promise);
    return promise.finally(() => trackedPromises.delete(promise));
  }

  async function drainWork() {
    while (isActive && trackedPromises.size > 0) {
      await Promise.allSettled([...trackedPromises]);
    }
  }

  /** Returns a function that cancels the timer. */
  function setTimer(callback, delayMs, onSettled) {
    if (!isActive) {
      onSettled?.();
      return () => {};
    }
    const timerId = setTimeout(() => {
      cancelTimer();
      callback();
    }, delayMs);
    const cancelTimer = addCleanup(() => {
      clearTimeout(timerId);
      onSettled?.();
    });
    return cancelTimer;
  }

  return {
    addCleanup,
    trackWork,
    isActive: () => isActive,
    getState: store.getState,

    setState(changes) {
      if (isActive) {
        store.setState(changes);
      }
    },

    /** Calls `listener` with the selected value, now and on each change. */
    watchState(selectValue, listener) {
      let currentValue = selectValue(store.getState());
      addCleanup(
        store.subscribe(() => {
          const value = selectValue(store.getState());
          if (value !== currentValue) {
            currentValue = value;
            listener(value);
          }
        }),
      );
      listener(currentValue);
    },

    setTimer: (callback, delayMs) => setTimer(callback, delayMs),

    /** A timer that counts as unfinished work until it fires or is cancelled. */
    setTrackedTimer(callback, delayMs) {
      let cancelTimer;
      trackWork(
        new Promise(resolve => {
          cancelTimer = setTimer(callback, delayMs, resolve);
        }),
      );
      return cancelTimer;
    },

    /** Resolves after `delayMs`, or when the scope ends. */
    waitForDelay(delayMs) {
      return new Promise(resolve => setTimer(() => {}, delayMs, resolve));
    },

    /**
     * Wraps `task` so that its runs never overlap. All calls made during one
     * run share a single further run.
     */
    createSerialTask(task) {
      const runExclusive = pLimit(1);
      let queuedRun = null;
      return () => {
        queuedRun ??= trackWork(
          runExclusive(() => {
            queuedRun = null;
            return isActive ? task() : undefined;
          }),
        );
        return queuedRun;
      };
    },

    waitUntilIdle() {
      idlePromise ??= drainWork().finally(() => {
        idlePromise = null;
      });
      return idlePromise;
    },

    end() {
      isActive = false;
      cleanupFunctions.forEach(cleanup => cleanup());
      cleanupFunctions.clear();
    },
  };
}
