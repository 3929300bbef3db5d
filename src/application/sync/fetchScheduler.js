import { isStoredInFull } from '../../domain/alertMerge';
import { BURST_WINDOW_MS } from '../../domain/burst';

/**
 * Returns `scheduleFetch({ alertId, updatedAt })` for pushes and socket events.
 * The first change fetches its alert at once and opens a window; one refresh at
 * the end of the window covers all later changes.
 */
export function createFetchScheduler({ scope, persistence, sync, sender }) {
  /** Null while no window is open. */
  let deferredChanges = null;

  function isFetchNeeded({ alertId, updatedAt }) {
    return !isStoredInFull(scope.getState().alertsById.get(alertId), updatedAt);
  }

  function closeWindow() {
    const changes = deferredChanges;
    deferredChanges = null;
    if (changes.some(isFetchNeeded)) {
      sync.refresh();
    }
  }

  async function scheduleFetch(change) {
    await persistence.waitForCache();
    // The event for the user's own action can arrive before its reply.
    await sender.waitForReply(change.alertId);
    if (!scope.isActive() || !isFetchNeeded(change)) {
      return;
    }
    if (deferredChanges) {
      deferredChanges.push(change);
      return;
    }
    deferredChanges = [];
    scope.setTrackedTimer(closeWindow, BURST_WINDOW_MS);
    await sync.fetchAlert(change.alertId);
  }

  return change => scope.trackWork(scheduleFetch(change));
}
