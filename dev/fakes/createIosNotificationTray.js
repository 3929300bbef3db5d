const RINGTONE_DURATION_MS = 28000;
const RINGTONE_KINDS = ['incomingCall', 'testRing'];

export function createIosNotificationTray({ audioPlayer, systemSettings }) {
  const notifications = new Map();
  let ringingId = null;

  return {
    getNotifications: () => [...notifications.values()],

    // iOS has no notification timeout: timeoutMs has no effect.
    post(notification) {
      notifications.set(notification.id, notification);
      if (notification.isSilent || !systemSettings.getStatus().isSoundAllowed) {
        return;
      }
      // One sound plays at a time, so even the default sound ends the ringtone.
      audioPlayer.stop();
      if (RINGTONE_KINDS.includes(notification.kind)) {
        ringingId = notification.id;
        audioPlayer.play(RINGTONE_DURATION_MS);
      }
    },

    remove(id) {
      notifications.delete(id);
      if (id === ringingId) {
        audioPlayer.stop();
      }
    },
  };
}
