const MAX_ACTIVE_COUNT = 24;
const MAX_POSTS_PER_SECOND = 5;
const RINGTONE_KINDS = ['incomingCall', 'testRing'];
const GROUPED_KINDS = ['alert', 'summary'];

export function createAndroidNotificationTray({ audioPlayer, systemSettings }) {
  const entries = new Map();
  let recentPostTimes = [];
  let ringingId = null;

  function getNotifications() {
    entries.forEach(({ expiresAt }, id) => {
      if (expiresAt <= Date.now()) {
        entries.delete(id);
      }
    });
    return [...entries.values()].map(entry => entry.notification);
  }

  // Every post counts toward the rate, but only an update is dropped for it.
  function isWithinLimits(id) {
    const activeCount = getNotifications().length;
    recentPostTimes = recentPostTimes.filter(time => Date.now() - time < 1000);
    return entries.has(id)
      ? recentPostTimes.length < MAX_POSTS_PER_SECOND
      : activeCount < MAX_ACTIVE_COUNT;
  }

  function stopSound(id) {
    if (id === ringingId) {
      audioPlayer.stop();
    }
  }

  function post(notification) {
    const { id, kind, isSilent, timeoutMs = Infinity } = notification;
    const status = systemSettings.getStatus();
    const isBlocked =
      GROUPED_KINDS.includes(kind) && status.isAlertChannelBlocked;
    if (isBlocked || !isWithinLimits(id)) {
      return;
    }

    const hasRingtone =
      RINGTONE_KINDS.includes(kind) &&
      !isSilent &&
      !status.isCallChannelSilenced;
    if (entries.has(id)) {
      // An update in place can end a looping sound, so here it always does.
      stopSound(id);
    } else if (hasRingtone) {
      ringingId = id;
      audioPlayer.play(timeoutMs);
    }
    recentPostTimes.push(Date.now());
    entries.set(id, { notification, expiresAt: Date.now() + timeoutMs });
  }

  function remove(id) {
    if (entries.get(id)?.notification.kind === 'summary') {
      getNotifications()
        .filter(({ kind }) => kind === 'alert')
        .forEach(child => entries.delete(child.id));
    }
    entries.delete(id);
    stopSound(id);
  }

  return { getNotifications, post, remove };
}
