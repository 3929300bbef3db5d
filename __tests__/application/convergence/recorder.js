import { isOpenAlert } from '../../../src/domain/alert';

/** Records what the user was shown, across restarts of the application. */
export function createRecorder() {
  const actionsById = new Map();
  const failedActionIds = new Set();
  const confirmedResolvedIds = new Set();
  const removedIds = new Set();
  const reappearedIds = new Set();

  function recordAlerts(state, previousState) {
    for (const alert of previousState.alertsById.values()) {
      if (!state.alertsById.has(alert.id)) {
        removedIds.add(alert.id);
      }
    }
    for (const alert of state.alertsById.values()) {
      // Absence from a list confirms no status, so a late push still notifies.
      const isKnownClosed =
        confirmedResolvedIds.has(alert.id) ||
        (removedIds.has(alert.id) && !alert.isPartial);
      if (!isOpenAlert(alert)) {
        confirmedResolvedIds.add(alert.id);
      } else if (isKnownClosed) {
        reappearedIds.add(alert.id);
      }
    }
  }

  function recordState(state, previousState) {
    state.pendingActions.forEach(action => actionsById.set(action.id, action));
    state.failedActions.forEach(({ id }) => failedActionIds.add(id));
    recordAlerts(state, previousState);
    if (state.welcomeNotice && !previousState.welcomeNotice) {
      previousState.pendingActions
        .slice(0, state.welcomeNotice.unsentActionCount)
        .forEach(({ id }) => failedActionIds.add(id));
    }
  }

  return {
    recordStore: store => store.subscribe(recordState),
    getReappearedIds: () => [...reappearedIds],

    /** The actions that were never reported as failed or discarded. */
    getUnreportedActions: () =>
      [...actionsById.values()].filter(({ id }) => !failedActionIds.has(id)),
  };
}
