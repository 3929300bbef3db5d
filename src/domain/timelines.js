import isEqual from 'fast-deep-equal';
import { setRecentEntry } from './recentEntries';

const MAX_TIMELINE_COUNT = 30;

/**
 * Stores the timelines of `details`, each `{ alert, events }`, for the visible
 * alert and for recently viewed ones.
 */
export function mergeTimelines(state, details) {
  const { alertsById, visibleAlertId } = state;
  return details.reduce((timelines, { alert, events }) => {
    const storedEvents = timelines.get(alert.id);
    const isCurrent = alert.updatedAt >= alertsById.get(alert.id).updatedAt;
    const shouldStore = storedEvents
      ? isCurrent && !isEqual(storedEvents, events)
      : alert.id === visibleAlertId;
    return shouldStore
      ? setRecentEntry(timelines, [alert.id, events], MAX_TIMELINE_COUNT)
      : timelines;
  }, state.timelines);
}
