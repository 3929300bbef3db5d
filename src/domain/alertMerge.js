import isEqual from 'fast-deep-equal';

/**
 * Returns the copy to store. `stored` keeps its identity when nothing changes,
 * which spares its row a render and its cache entry a write.
 */
export function mergeAlert(stored, incoming) {
  if (!stored) {
    return incoming;
  }
  const isIncomingNewer = incoming.isPartial
    ? incoming.updatedAt > stored.updatedAt
    : incoming.updatedAt >= stored.updatedAt;
  const [newer, older] = isIncomingNewer
    ? [incoming, stored]
    : [stored, incoming];
  const merged = newer.isPartial ? applyPartialAlert(older, newer) : newer;
  return isEqual(merged, stored) ? stored : merged;
}

function applyPartialAlert(alert, partialAlert) {
  return {
    ...alert,
    // The server truncates the title in a push.
    title: alert.title || partialAlert.title,
    service: partialAlert.service || alert.service,
    severity: partialAlert.severity,
    status: partialAlert.status,
    resolvedAt: alert.resolvedAt ?? partialAlert.resolvedAt,
    updatedAt: partialAlert.updatedAt,
    isPartial: true,
  };
}

/** True when `alert` is complete and at least as new as a known `updatedAt`. */
export function isStoredInFull(alert, updatedAt) {
  return Boolean(
    alert && updatedAt && !alert.isPartial && alert.updatedAt >= updatedAt,
  );
}

/** True when the server has `alert` handled at `updatedAt` or later. */
export function isHandledSince(alert, updatedAt) {
  return Boolean(
    alert && alert.status !== 'triggered' && alert.updatedAt >= updatedAt,
  );
}

/** Returns `alertsById` itself when nothing changes. */
export function mergeAlerts(alertsById, incomingAlerts, removedIds) {
  let mergedById = removedIds.length > 0 ? new Map(alertsById) : alertsById;
  for (const incoming of incomingAlerts) {
    const stored = mergedById.get(incoming.id);
    const merged = mergeAlert(stored, incoming);
    if (merged !== stored) {
      mergedById = mergedById === alertsById ? new Map(alertsById) : mergedById;
      mergedById.set(merged.id, merged);
    }
  }
  removedIds.forEach(alertId => mergedById.delete(alertId));
  return mergedById;
}
