import { parseText } from '../../domain/fieldParsing';
import { MAX_ATTEMPT_COUNT } from '../../domain/pendingActions';
import { isTransientError } from '../../domain/requestError';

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
    const outcome = await sendAction(api, pendingAction, userName);
    return { ...outcome, detail: { ...outcome.detail, checkpoint } };
  } catch (error) {
    return getErrorOutcome(error, pendingAction, scope.getState().isOnline);
  }
}

async function sendAction(api, pendingAction, userName) {
  try {
    return { result: 'delivered', detail: await api.sendAction(pendingAction) };
  } catch (error) {
    if (error.code !== 'conflict') {
      throw error;
    }
    // The action stays queued until this reply, so its row never reverts.
    const detail = await api.getAlert(pendingAction.alertId);
    const { resolvedBy, acknowledgedBy } = detail.alert;
    const actor = parseText(error.body?.actor) || resolvedBy || acknowledgedBy;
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
    const reason = error.code === 'notFound' ? 'notFound' : 'rejected';
    return { result: 'failed', reason };
  }
  const attempts = pendingAction.attempts + (isOnline ? 1 : 0);
  return attempts < MAX_ATTEMPT_COUNT
    ? { result: 'queued', attempts }
    : { result: 'failed', reason: 'attemptLimit' };
}
