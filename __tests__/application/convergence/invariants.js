import {
  selectAlert,
  selectOpenAlerts,
} from '../../../src/application/selectors';
import { parseAlert } from '../../../src/domain/alertParsing';
import { isActionAllowed } from '../../../src/domain/pendingActions';
import { USER_NAME } from '../../support/fixtures';

const STATUS_ORDER = ['triggered', 'acknowledged', 'resolved'];

export function expectActionShown(state, alertId, action) {
  const alert = selectAlert(state, alertId);
  if (alert) {
    expect(isActionAllowed(alert.status, action)).toBe(false);
  }
}

export function expectNotified({ phase, notifiedAlerts }, { type, alertId }) {
  if (phase === 'paired' && type === 'alert') {
    expect(notifiedAlerts.map(entry => entry.alertId)).toContain(alertId);
  }
}

/** A status that the server has not reached is always marked as unsent. */
export function expectUnsentMarked({ server, getState }) {
  for (const { id, status } of server.alertStore.listAlerts()) {
    const alert = selectAlert(getState(), id);
    if (STATUS_ORDER.indexOf(alert?.status) > STATUS_ORDER.indexOf(status)) {
      expect(alert.isUnsent).toBe(true);
    }
  }
}

export function expectConvergence({ server, getState }) {
  const serverAlerts = server.alertStore.listOpenAlerts().alerts;
  expect(getState().pendingActions).toEqual([]);
  expect(new Set(selectOpenAlerts(getState()))).toEqual(
    new Set(serverAlerts.map(parseAlert)),
  );
}

export async function expectWipe({ phone, getState }) {
  expect(getState().phase).toBe('unpaired');
  expect(getState().alertsById.size).toBe(0);
  expect(phone.storage.getEntries()).toEqual({});
  expect(await phone.keychain.readConnection()).toBeNull();
}

export function expectAppliedOnceOrReported({ recorder, server }) {
  for (const { alertId, action, note } of recorder.getUnreportedActions()) {
    const userEvents = server.alertStore
      .getDetail(alertId)
      .events.filter(({ actor }) => actor === USER_NAME);
    // The user's own earlier resolution also satisfies an acknowledgement.
    const isAcknowledgement =
      action === 'ack' && userEvents[0]?.type !== 'resolved';
    const type = isAcknowledgement ? 'acknowledged' : 'resolved';
    expect(userEvents.filter(event => event.type === type)).toMatchObject([
      note ? { note } : {},
    ]);
  }
}
