import { removeEntries } from '../../domain/recentEntries';
import { isWithinWindow } from '../../domain/timeWindow';
import { planTray } from '../../domain/trayPlan';
import { ignoreFailure } from '../ignoreFailure';
import { selectOpenAlerts } from '../selectors';

// Android discards updates beyond about five a second.
const POST_INTERVAL_MS = 300;

/** Keeps the notification tray and the icon badge in step with the state. */
export function startNotificationTray({ scope, adapters, applyRing }) {
  const { notifications } = adapters;
  let lastPostedAt = null;
  let cancelPostTimer = null;
  let badgeCount = null;

  async function cancelStaleNotifications() {
    const state = scope.getState();
    const plannedIds = new Set(planTray(state).map(({ id }) => id));
    const staleIds = [...state.postedRevisions.keys()].filter(
      id => !plannedIds.has(id),
    );
    for (const id of staleIds) {
      await ignoreFailure(notifications.cancel(id));
    }
    if (staleIds.length > 0) {
      scope.setState(({ postedRevisions }) => ({
        postedRevisions: removeEntries(postedRevisions, staleIds),
      }));
    }
  }

  /** Recording the revision changes the state, which posts the next one. */
  async function postNextNotification() {
    const state = scope.getState();
    const planned = planTray(state).find(
      ({ id, revision }) => state.postedRevisions.get(id) !== revision,
    );
    if (!planned || !scope.isActive()) {
      return;
    }
    const now = Date.now();
    if (isWithinWindow(now, lastPostedAt, POST_INTERVAL_MS)) {
      const delayMs = lastPostedAt + POST_INTERVAL_MS - now;
      cancelPostTimer?.();
      cancelPostTimer = scope.setTrackedTimer(updateTray, delayMs);
      return;
    }
    lastPostedAt = now;
    const { revision, ...notification } = planned;
    // Without permission the post rejects; the readiness banner reports that.
    await ignoreFailure(
      notifications.display({ ...notification, postedAt: now }),
    );
    scope.setState(({ postedRevisions }) => ({
      postedRevisions: new Map(postedRevisions).set(planned.id, revision),
    }));
  }

  async function updateBadge() {
    const state = scope.getState();
    const triggeredCount = selectOpenAlerts(state).filter(
      alert => alert.status === 'triggered',
    ).length;
    const isKnown = scope.isActive() && state.isCacheLoaded;
    if (isKnown && triggeredCount !== badgeCount) {
      badgeCount = triggeredCount;
      await ignoreFailure(notifications.setBadgeCount(triggeredCount));
    }
  }

  const updateTray = scope.createSerialTask(async () => {
    // The ringing notification is always posted first.
    await applyRing();
    await cancelStaleNotifications();
    await postNextNotification();
    await updateBadge();
  });

  scope.watchState(state => state, updateTray);

  return updateTray;
}
