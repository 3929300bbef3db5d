import { useCallback, useEffect, useMemo, useRef } from 'react';
import { omitArrivalsBefore } from '../../domain/alertFilter';

/**
 * While `isScrolled`, leaves out arriving alerts that would move a visible row.
 * Scroll anchoring is not enough: the list renders a range of indexes, so a
 * large insertion above that range unmounts the anchor.
 */
export function useDeferredArrivals(alerts, isScrolled) {
  const previousAlertsRef = useRef(alerts);
  const lastVisibleAlertRef = useRef(null);

  const includedAlerts = useMemo(
    () =>
      isScrolled && lastVisibleAlertRef.current
        ? omitArrivalsBefore(
            alerts,
            previousAlertsRef.current,
            lastVisibleAlertRef.current,
          )
        : alerts,
    [alerts, isScrolled],
  );

  useEffect(() => {
    previousAlertsRef.current = includedAlerts;
  }, [includedAlerts]);

  const trackVisibleAlerts = useCallback(({ viewableItems }) => {
    const lastItem = viewableItems.at(-1)?.item;
    if (lastItem?.id) {
      lastVisibleAlertRef.current = lastItem;
    }
  }, []);

  return {
    includedAlerts,
    deferredCount: alerts.length - includedAlerts.length,
    trackVisibleAlerts,
  };
}
