import { useState } from 'react';

/** Returns `[isRunning, runTask]`. The promise that `task` returns must not reject. */
export function useAsyncTask(task) {
  const [isRunning, setIsRunning] = useState(false);

  async function runTask() {
    setIsRunning(true);
    await task();
    setIsRunning(false);
  }

  return [isRunning, runTask];
}
