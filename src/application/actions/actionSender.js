import pLimit from 'p-limit';
import { describeOutcomes } from '../../domain/actionMessages';
import {
  applyOutcomes,
  isReportable,
  removeToastedConflicts,
} from '../../domain/actionOutcomes';
import { getQuotedTitle } from '../../domain/noticePlan';
import { selectActionsByAlert, selectCanSend } from '../selectors';
import { showToast } from '../toasts';
import { attemptAction } from './actionAttempt';
import { createBackoff } from './backoff';

const MAX_CONCURRENT_REQUEST_COUNT = 4;

// A state update costs time in proportion to the number of alerts, so the
// replies to "Acknowledge all" are committed in batches.
const COMMIT_INTERVAL_MS = 200;

/** Sends the queue: in order for each alert, and a few alerts at a time. */
export function createActionSender(context) {
  const { scope, ingestion, persistence } = context;
  const limitConcurrency = pLimit(MAX_CONCURRENT_REQUEST_COUNT);
  const backoff = createBackoff(scope, sendDueActions);
  /** Id of each alert with an action in flight, to those who await its reply. */
  const replyListenersByAlertId = new Map();
  let uncommittedOutcomes = [];
  let unreportedOutcomes = [];
  let cancelCommitTimer = null;

  function canSend() {
    return scope.isActive() && selectCanSend(scope.getState());
  }

  async function sendDueActions() {
    if (!canSend()) {
      return;
    }
    const dueActions = [...selectActionsByAlert(scope.getState()).values()]
      .map(([firstAction]) => firstAction)
      .filter(({ alertId }) => !replyListenersByAlertId.has(alertId))
      .filter(({ id }) => !backoff.isDelayed(id));
    dueActions.forEach(({ alertId }) =>
      replyListenersByAlertId.set(alertId, []),
    );
    await scope.trackWork(
      persistence
        .saveChanges()
        .then(() => limitConcurrency.map(dueActions, sendAction)),
    );
  }

  async function sendAction(pendingAction) {
    const { alertsById } = scope.getState();
    const alertTitle = getQuotedTitle(alertsById, pendingAction.alertId);
    const outcome = canSend()
      ? await attemptAction(context, pendingAction)
      : { result: 'queued' };
    uncommittedOutcomes.push({ ...pendingAction, alertTitle, ...outcome });
    if (uncommittedOutcomes.length === replyListenersByAlertId.size) {
      commitOutcomes();
    } else {
      cancelCommitTimer ??= scope.setTrackedTimer(
        commitOutcomes,
        COMMIT_INTERVAL_MS,
      );
    }
  }

  function commitOutcomes() {
    const outcomes = uncommittedOutcomes;
    uncommittedOutcomes = [];
    cancelCommitTimer?.();
    cancelCommitTimer = null;

    ingestion.storeDetails(
      outcomes.map(({ detail }) => detail).filter(Boolean),
      applyOutcomes(scope.getState(), outcomes),
    );
    backoff.delayActions(outcomes.filter(({ result }) => result === 'queued'));
    for (const { alertId } of outcomes) {
      replyListenersByAlertId.get(alertId).forEach(listener => listener());
      replyListenersByAlertId.delete(alertId);
    }
    unreportedOutcomes = unreportedOutcomes.concat(
      outcomes.filter(isReportable),
    );
    sendDueActions();
    if (replyListenersByAlertId.size === 0) {
      reportOutcomes();
    }
  }

  /** In the background, notifications report what went wrong. */
  function reportOutcomes() {
    const { isForeground, failedActions } = scope.getState();
    if (isForeground && unreportedOutcomes.length > 0) {
      showToast(scope, describeOutcomes(unreportedOutcomes));
      scope.setState({ failedActions: removeToastedConflicts(failedActions) });
    }
    unreportedOutcomes = [];
  }

  return {
    sendDueActions,

    sendAllNow() {
      backoff.clearDelays();
      return sendDueActions();
    },

    /** Resolves at once unless an action for `alertId` is in flight. */
    async waitForReply(alertId) {
      const listeners = replyListenersByAlertId.get(alertId);
      if (listeners) {
        await new Promise(resolve => listeners.push(resolve));
      }
    },
  };
}
