import { setTimeout as sleep } from 'node:timers/promises';
import { buildClosedSamples } from './samples/buildClosedSamples.mjs';
import { buildOpenSamples } from './samples/buildOpenSamples.mjs';
import { getIncident } from './samples/incidents.mjs';
import { RESPONDER, TEAMMATE } from './testLogins.mjs';

const ACTIONS = ['acknowledge', 'resolve'];

// `initialAlerts` replaces the open samples. `closeSignal` ends a running burst.
export function createAlertControls({
  alertStore,
  pushSender,
  initialAlerts,
  closeSignal,
}) {
  let triggeredAlertCount = 0;

  function createAlert(fields) {
    const incident = getIncident(triggeredAlertCount);
    triggeredAlertCount += 1;
    const { id } = alertStore.addAlert({ ...incident.fields, ...fields });
    return alertStore.recordNotification(id, RESPONDER.userName);
  }

  async function triggerAlerts({
    count = 1,
    ring = false,
    durationMs = 0,
    fields = {},
    shouldPush = true,
  } = {}) {
    const startTime = Date.now();
    const alerts = [];
    for (let index = 0; index < count; index += 1) {
      const delayMs = startTime + (index * durationMs) / count - Date.now();
      if (delayMs > 0) {
        await sleep(delayMs);
      }
      if (closeSignal.aborted) {
        break;
      }
      const alert = createAlert(fields);
      alerts.push(alert);
      if (shouldPush) {
        await pushSender.sendAlertPush(alert, { ring });
      }
    }
    return { alerts };
  }

  function findOpenAlert(status) {
    const { alerts } = alertStore.listOpenAlerts();
    const match = alerts.find(alert => !status || alert.status === status);
    if (!match) {
      throw new Error(`There is no ${status ?? 'open'} alert.`);
    }
    return match;
  }

  async function sendLatePush() {
    const alert = findOpenAlert('acknowledged');
    await pushSender.sendAlertPush(
      { ...alert, status: 'triggered', updatedAt: alert.createdAt },
      { ring: true },
    );
  }

  async function applyRemoteAction({
    action,
    alertId,
    shouldNotify = true,
  } = {}) {
    if (!ACTIONS.includes(action)) {
      throw new Error(`action must be ${ACTIONS.join(' or ')}, not ${action}.`);
    }
    const requiredStatus = action === 'acknowledge' ? 'triggered' : undefined;
    const { status, body } = alertStore.applyAction({
      alertId: alertId ?? findOpenAlert(requiredStatus).id,
      action,
      actor: TEAMMATE.userName,
      shouldNotify,
    });
    if (status !== 200) {
      throw new Error(`Cannot ${action} alertId ${alertId}: ${body.error}.`);
    }
    if (shouldNotify) {
      await pushSender.sendUpdatePush(body.alert);
    }
    return body;
  }

  function resetAlerts({
    openAlerts = initialAlerts ?? buildOpenSamples(),
    closedAlerts = buildClosedSamples(),
  } = {}) {
    const now = Date.now();
    const alerts = [
      ...openAlerts,
      ...closedAlerts.map(fields => ({ ...fields, status: 'resolved' })),
    ];
    alertStore.clear();
    alerts.forEach((fields, index) =>
      alertStore.addAlert({
        createdAt: new Date(now - index * 60000).toISOString(),
        ...fields,
        // A phone ignores a copy that is older than the one that it holds.
        updatedAt: new Date(now).toISOString(),
      }),
    );
  }

  return {
    triggerAlerts,
    sendLatePush,
    applyRemoteAction,
    resetAlerts,
    deleteAlert({ alertId }) {
      alertStore.deleteAlert(alertId);
    },
  };
}
