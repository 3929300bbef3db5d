import notifyKit from 'react-native-notify-kit';

// The server's APNs payload names the same category, thread and sound file.
const ALERT_CATEGORY_ID = 'alert';
const ALERT_THREAD_ID = 'alerts';
const RINGTONE_FILE = 'ringtone.wav';

const OPTIONS_BY_KIND = {
  incomingCall: {
    sound: RINGTONE_FILE,
    categoryId: ALERT_CATEGORY_ID,
    // A banner would cover the call screen.
    foregroundPresentationOptions: { banner: false, list: true, sound: true },
  },
  testRing: { sound: RINGTONE_FILE },
  alert: {
    sound: 'default',
    categoryId: ALERT_CATEGORY_ID,
    threadId: ALERT_THREAD_ID,
  },
  summary: { threadId: ALERT_THREAD_ID },
  notice: { sound: 'default' },
};

const SILENT_OPTIONS = {
  interruptionLevel: 'passive',
  foregroundPresentationOptions: { banner: false, list: true, sound: false },
};

export function registerNotificationTypes() {
  return notifyKit.setNotificationCategories([
    {
      id: ALERT_CATEGORY_ID,
      // iOS may suspend the app before a background action reaches the server.
      actions: [{ id: 'acknowledge', title: 'Acknowledge', foreground: true }],
    },
  ]);
}

export function buildPresentation({ kind, title, body, isSilent }) {
  const { sound, ...options } = OPTIONS_BY_KIND[kind];
  const soundOptions =
    sound && !isSilent
      ? { sound, interruptionLevel: 'timeSensitive' }
      : SILENT_OPTIONS;
  return { title, body, ios: { ...options, ...soundOptions } };
}
