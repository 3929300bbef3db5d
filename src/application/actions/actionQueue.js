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
import { selectActionsByAlert, selectIsSendPossible } from '../selectors';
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
    const notifiedIds = new Set(
      state.notifiedAlerts.map(entry => entry.alertId),
    );
    const isAllowed = alertId => {
      // A notification is newer evidence than the cache, which can lack its alert.
      const alert = state.alertsById.get(alertId);
      const status =
        alert && !notifiedIds.has(alertId) ? alert.status : 'triggered';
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
      !selectIsSendPossible(state)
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
  function resolveAlert(alertId, typedNote = '') {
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

  // The user may not have seen a failure: Android's lock screen call counts as
  // foreground, but shows neither toasts nor banners.
  function notifyOfUndismissedFailures(isForeground) {
    const { failedActions } = scope.getState();
    if (!isForeground && failedActions.length > 0) {
      scope.setState({
        failedActions: failedActions.map(entry => ({
          ...entry,
          shouldNotify: true,
        })),
      });
    }
  }

  scope.watchState(state => state.isForeground, notifyOfUndismissedFailures);

  return {
    acknowledgeAlerts: alertIds => enqueueActions(alertIds, 'ack'),
    resolveAlert,
    saveNoteDraft,
    dismissFailedActions: () => scope.setState({ failedActions: [] }),
  };
}
