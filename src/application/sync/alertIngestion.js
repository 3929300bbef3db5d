import { isOpenAlert } from '../../domain/alert';
import { isHandledSince, mergeAlerts } from '../../domain/alertMerge';
import { removeHandledAlerts } from '../../domain/burst';
import { findExpiredAlertIds } from '../../domain/closedRange';
import { mergeTimelines } from '../../domain/timelines';

const MAX_REMOVAL_LOG_SIZE = 5000;

function isStoredAfter(checkpoint, alert) {
  return checkpoint.alertsById.get(alert.id) !== alert;
}

/**
 * The one path by which alerts enter and leave the state.
 *
 * Replies arrive out of order, so a caller takes a checkpoint before it sends a
 * request and passes it with the reply. Changes after the checkpoint win.
 */
export function createAlertIngestion(scope) {
  let removalCount = 0;
  /** Alert id to the value of `removalCount` after its removal. */
  let removalLog = new Map();

  function createCheckpoint() {
    return { removalCount, alertsById: scope.getState().alertsById };
  }

  function isRemovedAfter(checkpoint, alert) {
    const removalNumber = removalLog.get(alert.id) ?? 0;
    return isOpenAlert(alert) && removalNumber > checkpoint.removalCount;
  }

  function logRemovals(alertIds) {
    removalCount += 1;
    alertIds.forEach(alertId => removalLog.delete(alertId));
    const entries = alertIds.map(alertId => [alertId, removalCount]);
    removalLog = new Map(
      [...removalLog, ...entries].slice(-MAX_REMOVAL_LOG_SIZE),
    );
  }

  function commitAlerts({
    alerts = [],
    removedIds = [],
    details = [],
    stateChanges,
  }) {
    const current = scope.getState();
    const alertsById = mergeAlerts(current.alertsById, alerts, removedIds);
    if (removedIds.length > 0) {
      logRemovals(removedIds);
    }
    const affectedIds = new Set([...alerts.map(({ id }) => id), ...removedIds]);
    const isHandled = ({ alertId, updatedAt }) =>
      affectedIds.has(alertId) &&
      // The cache cannot show that a push without `updatedAt` is late.
      (updatedAt > 0 || current.isCacheLoaded) &&
      (!alertsById.has(alertId) ||
        isHandledSince(alertsById.get(alertId), updatedAt));
    scope.setState({
      alertsById,
      timelines: mergeTimelines({ ...current, alertsById }, details),
      ...removeHandledAlerts(current, isHandled),
      ...stateChanges,
    });
  }

  function findExpiredIds() {
    const { alertsById, closedRange, visibleAlertId } = scope.getState();
    return findExpiredAlertIds(alertsById, closedRange, Date.now()).filter(
      alertId => alertId !== visibleAlertId,
    );
  }

  function getNotifiedIds() {
    const { notifiedAlerts, incomingCall } = scope.getState();
    const entries = [...notifiedAlerts, ...(incomingCall?.alerts ?? [])];
    return entries.map(({ alertId }) => alertId);
  }

  function findUnlistedIds(checkpoint, { listedIds, isTruncated }) {
    const { alertsById, visibleAlertId } = scope.getState();
    const keptIds = new Set([
      ...listedIds,
      // The fetch of the visible detail reports what became of that alert.
      visibleAlertId,
      ...(isTruncated ? getNotifiedIds() : []),
    ]);
    return [...alertsById.values()]
      .filter(alert => isOpenAlert(alert) && !keptIds.has(alert.id))
      .filter(alert => !isStoredAfter(checkpoint, alert))
      .map(({ id }) => id);
  }

  // `stateChanges` are committed in the same update as the alerts.
  return {
    createCheckpoint,

    storeCache({ alertsById, timelines, metadata }) {
      commitAlerts({
        alerts: [...alertsById.values()],
        stateChanges: { ...metadata, timelines, isCacheLoaded: true },
      });
      commitAlerts({ removedIds: findExpiredIds() });
    },

    storePushedAlert(alert) {
      commitAlerts({ alerts: [alert] });
    },

    storeOpenList(checkpoint, reply, stateChanges) {
      commitAlerts({
        alerts: reply.alerts.filter(
          alert => !isRemovedAfter(checkpoint, alert),
        ),
        removedIds: [
          ...findUnlistedIds(checkpoint, reply),
          ...findExpiredIds(),
        ],
        stateChanges,
      });
    },

    storeClosedPage({ alerts }, stateChanges) {
      commitAlerts({ alerts, stateChanges });
    },

    /** `replies` is a list of `{ checkpoint, alert, events }`. */
    storeDetails(replies, stateChanges) {
      const details = replies.filter(
        ({ checkpoint, alert }) => !isRemovedAfter(checkpoint, alert),
      );
      const alerts = details.map(({ alert }) => alert);
      const { detailError } = scope.getState();
      const isErrorStale = alerts.some(({ id }) => id === detailError?.alertId);
      commitAlerts({
        alerts,
        details,
        stateChanges: {
          ...stateChanges,
          detailError: isErrorStale ? null : detailError,
        },
      });
    },

    /** A 404 can precede the server's commit, so it never ends a call. */
    removeMissingAlert(checkpoint, alertId) {
      const alert = scope.getState().alertsById.get(alertId);
      if (
        alert &&
        !isStoredAfter(checkpoint, alert) &&
        !getNotifiedIds().includes(alertId)
      ) {
        commitAlerts({ removedIds: [alertId] });
      }
    },
  };
}
