import pLimit from 'p-limit';
import { describeOutcomes } from '../../domain/actionMessages';
import {
  applyOutcomes,
  isReportable,
  removeToastedConflicts,
} from '../../domain/actionOutcomes';
import { getShortTitle } from '../../domain/noticePlan';
import { selectActionsByAlert, selectIsSendPossible } from '../selectors';
import { showToast } from '../toasts';
import { attemptAction } from './actionAttempt';
import { createBackoff } from './backoff';

const MAX_BULK_REQUEST_COUNT = 4;
const MAX_SINGLE_REQUEST_COUNT = 2;

// Each commit rewrites the queue, so a long queue is committed less often.
const MIN_COMMIT_INTERVAL_MS = 100;
const COMMIT_INTERVAL_MS_PER_ACTION = 2;

/** Sends the queue: in order for each alert, and a few alerts at a time. */
export function createActionSender(context) {
  const { scope, ingestion, persistence } = context;
  const limitBulkRequests = pLimit(MAX_BULK_REQUEST_COUNT);
  const limitSingleRequests = pLimit(MAX_SINGLE_REQUEST_COUNT);
  const backoff = createBackoff(scope, sendDueActions);
  /** Id of each alert with an action in flight, to those who await its reply. */
  const replyListenersByAlertId = new Map();
  let uncommittedOutcomes = [];
  let unreportedOutcomes = [];
  let cancelCommitTimer = null;

  function isSendPossible() {
    return scope.isActive() && selectIsSendPossible(scope.getState());
  }

  async function sendDueActions() {
    if (!isSendPossible()) {
      return;
    }
    const dueActions = [...selectActionsByAlert(scope.getState()).values()]
      .map(([firstAction]) => firstAction)
      .filter(({ alertId }) => !replyListenersByAlertId.has(alertId))
      .filter(({ id }) => !backoff.isDelayed(id));
    dueActions.forEach(({ alertId }) =>
      replyListenersByAlertId.set(alertId, []),
    );
    await scope.trackWork(sendActions(dueActions));
  }

  async function sendActions(actions) {
    await persistence.saveChanges();
    // The cache has the titles that the report of a failure needs.
    await persistence.waitForCache();
    // A single action must not wait behind "Acknowledge all".
    const limit =
      actions.length === 1 ? limitSingleRequests : limitBulkRequests;
    await limit.map(actions, runAttempt);
  }

  async function runAttempt(pendingAction) {
    const { alertsById } = scope.getState();
    const alertTitle = getShortTitle(alertsById, pendingAction.alertId);
    const outcome = isSendPossible()
      ? await attemptAction(context, pendingAction)
      : { result: 'queued' };
    uncommittedOutcomes.push({ ...pendingAction, alertTitle, ...outcome });
    if (uncommittedOutcomes.length === replyListenersByAlertId.size) {
      commitOutcomes();
    } else {
      const intervalMs = Math.max(
        replyListenersByAlertId.size * COMMIT_INTERVAL_MS_PER_ACTION,
        MIN_COMMIT_INTERVAL_MS,
      );
      cancelCommitTimer ??= scope.setTrackedTimer(commitOutcomes, intervalMs);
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
