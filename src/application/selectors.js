import memoizeOne from 'memoize-one';
import { compareOpenAlerts, isOpenAlert } from '../domain/alert';
import { listClosedAlerts } from '../domain/closedRange';
import {
  applyPendingActions,
  groupActionsByAlert,
  hasFailedAttempt,
} from '../domain/pendingActions';
import { getReadinessChecks } from '../domain/readiness';

const getActionsByAlert = memoizeOne(groupActionsByAlert);
const getClosedAlerts = memoizeOne(listClosedAlerts);
const getChecks = memoizeOne(getReadinessChecks);

const sortOpenAlerts = memoizeOne(alertsById =>
  [...alertsById.values()].filter(isOpenAlert).sort(compareOpenAlerts),
);

const getDisplayedAlerts = memoizeOne((alerts, actionsByAlertId) =>
  alerts.map(alert =>
    applyPendingActions(alert, actionsByAlertId.get(alert.id)),
  ),
);

export function selectActionsByAlert(state) {
  return getActionsByAlert(state.pendingActions);
}

/** An alert with a queued resolve stays listed until the server has it. */
export function selectOpenAlerts(state) {
  return getDisplayedAlerts(
    sortOpenAlerts(state.alertsById),
    selectActionsByAlert(state),
  );
}

export function selectClosedAlerts(state) {
  return getClosedAlerts(state.alertsById, state.closedRange);
}

export function selectAlert(state, alertId) {
  const alert = state.alertsById.get(alertId);
  const pendingActions = selectActionsByAlert(state).get(alertId);
  return alert && applyPendingActions(alert, pendingActions);
}

export function selectIsSendPossible(state) {
  return state.isOnline && state.connection !== null;
}

export function selectConnectionStatus(state) {
  const hasFailingRequests =
    state.hasSyncError || hasFailedAttempt(state.pendingActions);
  return !state.isOnline || hasFailingRequests ? 'offline' : state.socketStatus;
}

export function selectReadinessChecks(state) {
  const { systemStatus, pushRegistration, ringEnabled } = state;
  return getChecks(systemStatus, pushRegistration, ringEnabled);
}
