/** Ordered from the most severe to the least severe. */
export const SEVERITIES = ['critical', 'high', 'medium', 'low'];

/** Comparator that sorts the more severe of two items first. */
export function compareSeverity(left, right) {
  return SEVERITIES.indexOf(left.severity) - SEVERITIES.indexOf(right.severity);
}

export function isMoreSevere(left, right) {
  return compareSeverity(left, right) < 0;
}

/** Severity, then newest first. The id keeps ties stable across refreshes. */
export function compareOpenAlerts(left, right) {
  return (
    compareSeverity(left, right) ||
    right.createdAt - left.createdAt ||
    compareIds(left, right)
  );
}

export function compareClosedAlerts(left, right) {
  return right.resolvedAt - left.resolvedAt || compareIds(left, right);
}

function compareIds(left, right) {
  return left.id < right.id ? -1 : 1;
}

export function isOpenAlert(alert) {
  return alert.status !== 'resolved';
}

export function getAlertTitle(alert) {
  return alert.title || 'Untitled alert';
}
