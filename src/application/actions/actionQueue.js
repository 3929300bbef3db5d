import { describeOutcomes, OFFLINE_TOAST } from '../../domain/actionMessages';
import { removeHandledAlerts } from '../../domain/burst';
import {
  getDisplayedStatus,
  getNoteLength,
  isActionAllowed,
  MAX_NOTE_LENGTH,
} from '../../domain/pendingActions';
import { removeEntries, setRecentEntry } from '../../domain/recentEntries';
import { truncateText } from '../../domain/truncateText';
import { selectActionsByAlert, selectCanSend } from '../selectors';
import { showToast } from '../toasts';

// Together these keep the drafts record under Android's row size limit.
const MAX_DRAFT_COUNT = 50;
const MAX_DRAFT_LENGTH = 10_000;

/** Turns the user's acknowledgements and resolutions into pending actions. */
export function createActionQueue({ scope, adapters, sender }) {
  function enqueueActions(alertIds, action, note = null) {
    const state = scope.getState();
    const targetIds = new Set(alertIds);
    const isTarget = ({ alertId }) => targetIds.has(alertId);
    const actionsByAlertId = selectActionsByAlert(state);
    const isAllowed = alertId => {
      // A notification can name an alert that the cache lacks.
      const status = state.alertsById.get(alertId)?.status ?? 'triggered';
      const queuedActions = actionsByAlertId.get(alertId);
      return isActionAllowed(getDisplayedStatus(status, queuedActions), action);
    };
    const addedActions = [...targetIds].filter(isAllowed).map(alertId => ({
      id: adapters.createId(),
      alertId,
      action,
      note,
      createdAt: Date.now(),
      attempts: 0,
    }));

    scope.setState({
      ...removeHandledAlerts(state, isTarget),
      pendingActions: [...state.pendingActions, ...addedActions],
      failedActions: state.failedActions.filter(entry => !isTarget(entry)),
    });
    if (
      addedActions.length > 0 &&
      state.isForeground &&
      !selectCanSend(state)
    ) {
      showToast(scope, OFFLINE_TOAST);
    }
    sender.sendDueActions();
  }

  function saveNoteDraft(alertId, note) {
    const { noteDrafts } = scope.getState();
    const entry = [alertId, truncateText(note, MAX_DRAFT_LENGTH)];
    scope.setState({
      noteDrafts: note.trim()
        ? setRecentEntry(noteDrafts, entry, MAX_DRAFT_COUNT)
        : removeEntries(noteDrafts, [alertId]),
    });
  }

  /** The note stays a draft until the server has it. */
  function resolve(alertId, typedNote = '') {
    const note = typedNote.trim();
    const alert = scope.getState().alertsById.get(alertId);
    const isQueued = selectActionsByAlert(scope.getState())
      .get(alertId)
      ?.some(({ action }) => action === 'resolve');
    const isResolvedByUser =
      alert?.resolvedBy === scope.getState().connection?.userName;
    if (isQueued || isResolvedByUser) {
      return;
    }
    saveNoteDraft(alertId, note);
    if (alert?.status === 'resolved') {
      const conflict = { reason: 'conflict', actor: alert.resolvedBy };
      showToast(scope, describeOutcomes([conflict]));
    } else if (getNoteLength(note) > MAX_NOTE_LENGTH) {
      const message = `Shorten the note to ${MAX_NOTE_LENGTH} characters.`;
      showToast(scope, { message, tone: 'error' });
    } else {
      enqueueActions([alertId], 'resolve', note || null);
    }
  }

  return {
    acknowledge: alertId => enqueueActions([alertId], 'ack'),
    acknowledgeAll: alertIds => enqueueActions(alertIds, 'ack'),
    resolve,
    saveNoteDraft,
    dismissFailedActions: () => scope.setState({ failedActions: [] }),
  };
}
