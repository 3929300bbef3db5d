import InCallManager from 'react-native-incall-manager';

const BUNDLED_RINGTONE = '_BUNDLE_';
// The default iOS audio category obeys the silent switch.
const IOS_AUDIO_CATEGORY = 'default';
const VIBRATION_STEP_MS = 1000;

export const ringer = {
  start(durationMs) {
    // The library loops without end for a duration of 0.
    const seconds = Math.max(1, Math.ceil(durationMs / 1000));
    // The pattern plays once: a delay, then alternating pulses and pauses.
    const vibrationPattern = [0, ...Array(seconds).fill(VIBRATION_STEP_MS)];
    InCallManager.startRingtone(
      BUNDLED_RINGTONE,
      vibrationPattern,
      IOS_AUDIO_CATEGORY,
      seconds,
    );
  },

  stop() {
    InCallManager.stopRingtone();
  },
};
