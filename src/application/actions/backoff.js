import { getBackoffMs } from '../../domain/pendingActions';

/** Holds failed actions back, and calls `onDue` when some may be sent again. */
export function createBackoff(scope, onDue) {
  /** Action id to the function that cancels its timer. */
  const timersByActionId = new Map();

  function delayGroup(actionIds, delayMs) {
    const cancelTimer = scope.setTimer(() => {
      actionIds.forEach(actionId => timersByActionId.delete(actionId));
      onDue();
    }, delayMs);
    actionIds.forEach(actionId => timersByActionId.set(actionId, cancelTimer));
  }

  return {
    isDelayed: actionId => timersByActionId.has(actionId),

    /** Actions with the same attempt count share one timer. */
    delayActions(actions) {
      for (const attemptCount of new Set(
        actions.map(action => action.attempts),
      )) {
        const actionIds = actions
          .filter(({ attempts }) => attempts === attemptCount)
          .map(({ id }) => id);
        delayGroup(actionIds, getBackoffMs(attemptCount));
      }
    },

    clearDelays() {
      timersByActionId.forEach(cancelTimer => cancelTimer());
      timersByActionId.clear();
    },
  };
}
