import { useCallback, useSyncExternalStore } from 'react';
import { selectOpenAlerts } from '../application/selectors';
import { useApplication } from './useApplication';

const ARRIVAL_INTERVAL_MS = 500;

function subscribeToOpenAlerts(store, onChange) {
  let timeout = null;
  let hasUnreportedArrival = false;

  function reportArrivals() {
    timeout = null;
    if (hasUnreportedArrival) {
      hasUnreportedArrival = false;
      timeout = setTimeout(reportArrivals, ARRIVAL_INTERVAL_MS);
      onChange();
    }
  }

  const unsubscribe = store.subscribe((state, previous) => {
    if (state.incomingCall) {
      return;
    }
    if (state.alertsById.size > previous.alertsById.size) {
      hasUnreportedArrival = true;
      if (timeout === null) {
        reportArrivals();
      }
    } else if (
      previous.incomingCall ||
      state.alertsById !== previous.alertsById ||
      state.pendingActions !== previous.pendingActions
    ) {
      onChange();
    }
  });

  return () => {
    unsubscribe();
    clearTimeout(timeout);
  };
}

/**
 * Returns the sorted open alerts without a render for each push of a burst. The
 * first arrival shows at once and later ones in batches; behind a call, none.
 */
export function useThrottledOpenAlerts() {
  const { store } = useApplication();
  const subscribe = useCallback(
    onChange => subscribeToOpenAlerts(store, onChange),
    [store],
  );

  return useSyncExternalStore(subscribe, () =>
    selectOpenAlerts(store.getState()),
  );
}
