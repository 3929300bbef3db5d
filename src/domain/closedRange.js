import { compareClosedAlerts, isOpenAlert } from './alert';

export const CLOSED_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

const MAX_UNPAGED_ALERT_COUNT = 500;

// A range is the span of `resolvedAt` that consecutive pages have covered:
// `{ newestResolvedAt, oldestResolvedAt, nextCursor, since }`.

/** Keeps the pages loaded so far if the new first `page` reaches them. */
export function applyFirstPage(range, page, since) {
  const oldestResolvedAt = page.alerts.at(-1)?.resolvedAt ?? since;
  const newestResolvedAt = page.alerts[0]?.resolvedAt ?? since;
  const { nextCursor } = page;
  return range && nextCursor && oldestResolvedAt < range.newestResolvedAt
    ? { ...range, newestResolvedAt }
    : { newestResolvedAt, oldestResolvedAt, nextCursor, since };
}

export function applyNextPage(range, page) {
  return {
    ...range,
    oldestResolvedAt: page.alerts.at(-1)?.resolvedAt ?? range.oldestResolvedAt,
    nextCursor: page.nextCursor,
  };
}

function sortClosedAlerts(alertsById) {
  return [...alertsById.values()]
    .filter(alert => !isOpenAlert(alert))
    .sort(compareClosedAlerts);
}

/** Omits cached alerts beyond the loaded pages, which would follow a gap. */
export function listClosedAlerts(alertsById, range) {
  const alerts = sortClosedAlerts(alertsById);
  return range?.nextCursor
    ? alerts.filter(alert => alert.resolvedAt >= range.oldestResolvedAt)
    : alerts;
}

/** Returns the ids of the closed alerts that the cache should not keep. */
export function findExpiredAlertIds(alertsById, range, now) {
  const isInRange = ({ resolvedAt }) =>
    range !== null &&
    resolvedAt >= range.oldestResolvedAt &&
    resolvedAt <= range.newestResolvedAt;
  return sortClosedAlerts(alertsById)
    .filter(
      (alert, index) =>
        alert.resolvedAt < now - CLOSED_RETENTION_MS ||
        (index >= MAX_UNPAGED_ALERT_COUNT && !isInRange(alert)),
    )
    .map(alert => alert.id);
}
