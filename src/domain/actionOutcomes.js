import { appendRecentItems, removeEntries } from './recentEntries';

const MAX_FAILED_ACTION_COUNT = 1000;

// An outcome is a pending action with the `result` of an attempt to send it.

/** Returns the queue, the failures and the drafts after `outcomes`. */
export function applyOutcomes(state, outcomes) {
  const outcomesById = new Map(outcomes.map(outcome => [outcome.id, outcome]));
  const pendingActions = state.pendingActions.flatMap(pendingAction => {
    const outcome = outcomesById.get(pendingAction.id);
    if (!outcome) {
      return [pendingAction];
    }
    const { result, attempts } = outcome;
    return result === 'queued' ? [{ ...pendingAction, attempts }] : [];
  });
  const resolvedAlertIds = outcomes
    .filter(
      ({ result, action }) => result === 'delivered' && action === 'resolve',
    )
    .map(({ alertId }) => alertId);
  return {
    pendingActions,
    failedActions: addFailedActions(state, outcomes),
    noteDrafts: removeEntries(state.noteDrafts, resolvedAlertIds),
  };
}

function addFailedActions({ failedActions, isForeground }, outcomes) {
  const addedFailures = outcomes
    .filter(({ result }) => result === 'failed')
    .map(({ id, alertId, alertTitle, action, reason, actor = null }) => ({
      id,
      alertId,
      alertTitle,
      action,
      reason,
      actor,
      shouldNotify: reason === 'attemptLimit' || !isForeground,
    }));
  return addedFailures.length === 0
    ? failedActions
    : appendRecentItems(failedActions, addedFailures, MAX_FAILED_ACTION_COUNT);
}

/** A toast is report enough for a conflict, because its alert is handled. */
export function removeToastedConflicts(failedActions) {
  return failedActions.filter(
    ({ reason, shouldNotify }) => reason !== 'conflict' || shouldNotify,
  );
}

/** Of an action's transient failures, only the first is worth a toast. */
export function isReportable({ result, attempts }) {
  return result !== 'queued' || attempts <= 1;
}
