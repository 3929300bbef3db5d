export const CHANNEL_IDS = {
  // Created in Kotlin, because notify-kit cannot set the ringtone audio usage.
  calls: 'alert-calls',
  alerts: 'alerts',
  notices: 'notices',
};
