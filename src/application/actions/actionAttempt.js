import { parseText } from '../../domain/fieldParsing';
import {
  isActionAllowed,
  MAX_ATTEMPT_COUNT,
} from '../../domain/pendingActions';
import { isTransientError, RequestError } from '../../domain/requestError';

/**
 * Sends `pendingAction` once. Resolves with the fields of its outcome:
 * - `{ result: 'delivered', detail }`
 * - `{ result: 'queued', attempts }`
 * - `{ result: 'failed', reason, actor?, detail? }`
 */
export async function attemptAction({ scope, api, ingestion }, pendingAction) {
  const checkpoint = ingestion.createCheckpoint();
  const { userName } = scope.getState().connection;
  try {
    const outcome = await requestOutcome(api, pendingAction, userName);
    return { ...outcome, detail: { ...outcome.detail, checkpoint } };
  } catch (error) {
    return getErrorOutcome(error, pendingAction, scope.getState().isOnline);
  }
}

async function requestOutcome(api, pendingAction, userName) {
  try {
    return { result: 'delivered', detail: await api.sendAction(pendingAction) };
  } catch (error) {
    if (error.code !== 'conflict') {
      throw error;
    }
    // The action stays queued until this succeeds, so its row never reverts.
    const detail = await api.getAlert(pendingAction.alertId).catch(() => {
      throw new RequestError('unreachable');
    });
    const { status, resolvedBy, acknowledgedBy } = detail.alert;
    // The 409 was a refusal: nobody has handled the alert.
    if (isActionAllowed(status, pendingAction.action)) {
      throw error;
    }
    const actor =
      parseText(error.body?.actor) ||
      (status === 'resolved' ? resolvedBy : acknowledgedBy);
    return actor === userName
      ? getOwnConflictOutcome(pendingAction, detail)
      : { result: 'failed', reason: 'conflict', actor, detail };
  }
}

function getOwnConflictOutcome({ note }, detail) {
  return !note || detail.events.some(event => event.note === note)
    ? { result: 'delivered', detail }
    : { result: 'failed', reason: 'noteOmitted', detail };
}

function getErrorOutcome(error, pendingAction, isOnline) {
  if (!isTransientError(error)) {
    const reason = error.code === 'notFound' ? 'notFound' : 'refused';
    return { result: 'failed', reason };
  }
  const attempts = pendingAction.attempts + (isOnline ? 1 : 0);
  return attempts < MAX_ATTEMPT_COUNT
    ? { result: 'queued', attempts }
    : { result: 'failed', reason: 'attemptLimit' };
}
