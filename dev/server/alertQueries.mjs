import { SEVERITIES } from './alertRecord.mjs';

const MAX_OPEN_ALERT_COUNT = 5000;
export const DEFAULT_PAGE_SIZE = 50;

export const CURSOR_PATTERN = /^(\d+)_(.+)$/s;

export function selectOpenAlerts(alerts) {
  const openAlerts = alerts
    .filter(alert => alert.status !== 'resolved')
    .sort(compareOpenAlerts);
  return {
    alerts: openAlerts.slice(0, MAX_OPEN_ALERT_COUNT),
    totalCount: openAlerts.length,
  };
}

// The cursor is the sort key of the previous page's last alert, not an offset,
// so alerts that resolve between two requests do not shift later pages.
export function selectResolvedPage(
  alerts,
  { since, limit = DEFAULT_PAGE_SIZE, cursor } = {},
) {
  const sinceTime = since ? Date.parse(since) : -Infinity;
  const cursorKey = cursor ? parseCursor(cursor) : { time: Infinity };
  const entries = alerts
    .filter(alert => alert.status === 'resolved')
    .map(alert => ({ alert, id: alert.id, time: Date.parse(alert.resolvedAt) }))
    .filter(entry => entry.time >= sinceTime)
    .filter(entry => compareSortKeys(cursorKey, entry) < 0)
    .sort(compareSortKeys);
  const page = entries.slice(0, limit);
  return {
    alerts: page.map(entry => entry.alert),
    nextCursor: entries.length > limit ? formatCursor(page.at(-1)) : null,
  };
}

function compareOpenAlerts(left, right) {
  return (
    SEVERITIES.indexOf(left.severity) - SEVERITIES.indexOf(right.severity) ||
    Date.parse(right.createdAt) - Date.parse(left.createdAt)
  );
}

function compareSortKeys(left, right) {
  return right.time - left.time || left.id.localeCompare(right.id);
}

function formatCursor({ time, id }) {
  return `${time}_${id}`;
}

function parseCursor(cursor) {
  const [, time, id] = CURSOR_PATTERN.exec(cursor);
  return { time: Number(time), id };
}
