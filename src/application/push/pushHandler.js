import { isHandledSince, mergeAlert } from '../../domain/alertMerge';
import { addToBurst } from '../../domain/burst';
import { getSoundSource } from '../../domain/incomingCall';
import { completePushAlert, parsePush } from '../../domain/pushParsing';
import { appendRecentItems } from '../../domain/recentEntries';

const MAX_RECENT_PUSH_COUNT = 1000;

/** Turns push payloads into state. Notifications and the ring follow from it. */
export function createPushHandler({
  scope,
  adapters,
  ingestion,
  persistence,
  deviceId,
  scheduleFetch,
  testPush,
}) {
  const { platform } = adapters.device;

  /** A push that lacks either id is not assumed to be foreign or repeated. */
  function isNewPushForDevice(push) {
    return (
      (push.deviceId === null || push.deviceId === deviceId) &&
      !scope.getState().recentPushIds.includes(push.pushId)
    );
  }

  function recordPushId(pushId) {
    scope.setState(({ recentPushIds }) => ({
      recentPushIds: appendRecentItems(
        recentPushIds,
        [pushId],
        MAX_RECENT_PUSH_COUNT,
      ),
    }));
  }

  function applyAlertPush(push, isPresentedBySystem) {
    const state = scope.getState();
    const storedAlert = state.alertsById.get(push.alert.id);
    const alert = completePushAlert(push, storedAlert);
    // A push without `updatedAt` cannot be shown to be late, so it notifies.
    const isHandled =
      alert.updatedAt > 0 &&
      isHandledSince(mergeAlert(storedAlert, alert), alert.updatedAt);
    if (push.type === 'alert' && !isHandled) {
      scope.setState(
        addToBurst(state, {
          alert,
          shouldRing: push.shouldRing,
          isPresentedBySystem,
          soundSource: getSoundSource({ ...state, platform }),
          now: Date.now(),
        }),
      );
    }
    if (alert.updatedAt > 0 || !storedAlert) {
      ingestion.storePushedAlert(alert);
    }
    scheduleFetch({ alertId: alert.id, updatedAt: alert.updatedAt });
  }

  function applyPayload(payload, { isPresentedBySystem }) {
    const push = parsePush(payload);
    if (!push || !isNewPushForDevice(push)) {
      return;
    }
    if (push.pushId !== null) {
      recordPushId(push.pushId);
    }
    if (push.type === 'test') {
      testPush.handleTestPush({ isPresentedBySystem });
    } else {
      applyAlertPush(push, isPresentedBySystem);
    }
  }

  /** In the background, iOS itself shows and sounds the server's push. */
  function handlePush(payload) {
    const { isForeground } = scope.getState();
    applyPayload(payload, {
      isPresentedBySystem: platform === 'ios' && !isForeground,
    });
  }

  function importPresentedPush(payload) {
    applyPayload(payload, { isPresentedBySystem: true });
  }

  /** Catches up on the pushes that iOS showed while no JavaScript ran. */
  async function importDeliveredPushes() {
    await persistence.waitForCache();
    for (const payload of await adapters.notifications.getDeliveredPushes()) {
      importPresentedPush(payload);
      const alertId = parsePush(payload)?.alert?.id;
      const { notifiedAlerts } = scope.getState();
      if (alertId && !notifiedAlerts.some(entry => entry.alertId === alertId)) {
        await adapters.notifications.cancel(alertId);
      }
    }
  }

  return { handlePush, importPresentedPush, importDeliveredPushes };
}
