import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 10_000;

function subscribeToClock(onTick) {
  const interval = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(interval);
}

/**
 * Returns `formatTime(time, now)`, or undefined for a null `time`. The caller
 * renders again only when that text changes.
 */
export function useTimeText(formatTime, time) {
  return useSyncExternalStore(subscribeToClock, () =>
    time === null ? undefined : formatTime(time, Date.now()),
  );
}
