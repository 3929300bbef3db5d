import { compareOpenAlerts } from './alert';

// Latin, Greek and Cyrillic accents, and Arabic vowel marks.
const DIACRITICS = /[\u0300-\u036f]|[\u064b-\u065f]/g;

// An unchanged alert keeps its identity, so its text is normalized once.
const searchTextCache = new WeakMap();

function normalizeText(text) {
  return text.normalize('NFKD').replace(DIACRITICS, '').toLowerCase();
}

function getSearchText(alert) {
  let searchText = searchTextCache.get(alert);
  if (searchText === undefined) {
    const labels = Object.entries(alert.labels).map(entry => entry.join('='));
    searchText = normalizeText(
      [alert.title, alert.service, ...labels].join(' '),
    );
    searchTextCache.set(alert, searchText);
  }
  return searchText;
}

/**
 * Keeps the alerts whose title, service and `key=value` labels contain every
 * word of `query`. An empty query fills the cache before the first keystroke.
 */
export function searchAlerts(alerts, query) {
  const terms = normalizeText(query).split(/\s+/);
  return alerts.filter(alert => {
    const searchText = getSearchText(alert);
    return terms.every(term => searchText.includes(term));
  });
}

/** `status` is an alert status or 'all'. */
export function filterByStatus(alerts, status) {
  return status === 'all'
    ? alerts
    : alerts.filter(alert => alert.status === status);
}

/** Counts the triggered alerts whose id is not in the set `knownIds`. */
export function countNewAlerts(alerts, knownIds) {
  return alerts.filter(
    alert => alert.status === 'triggered' && !knownIds.has(alert.id),
  ).length;
}

/** Omits the alerts that are not in `previousAlerts` and sort before `boundaryAlert`. */
export function omitArrivalsBefore(alerts, previousAlerts, boundaryAlert) {
  const previousIds = new Set(previousAlerts.map(alert => alert.id));
  return alerts.filter(
    alert =>
      previousIds.has(alert.id) || compareOpenAlerts(alert, boundaryAlert) > 0,
  );
}
