/**
 * One source of the ringtone. Playback ends by timestamp, so the fake holds no
 * timer and keeps playing after the application stops.
 */
export function createFakeAudioPlayer({ systemSettings }) {
  let endsAt = -Infinity;
  let playCount = 0;

  function isAudible() {
    const {
      ringerMode = 'normal',
      ringVolume = 1,
      isDoNotDisturbBlocking,
    } = systemSettings.getStatus();
    return ringerMode === 'normal' && ringVolume > 0 && !isDoNotDisturbBlocking;
  }

  return {
    play(durationMs) {
      if (isAudible()) {
        endsAt = Date.now() + durationMs;
        playCount += 1;
      }
    },

    stop() {
      endsAt = -Infinity;
    },

    isPlaying: () => Date.now() < endsAt,
    getPlayCount: () => playCount,
  };
}
