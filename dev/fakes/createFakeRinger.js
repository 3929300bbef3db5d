export function createFakeRinger({ platform, appState, audioPlayer }) {
  return {
    start(durationMs) {
      // A second start neither restarts nor extends the ringtone.
      if (audioPlayer.isPlaying()) {
        return;
      }
      // Neither platform grants audio focus to an app in the background.
      if (appState.isForeground()) {
        audioPlayer.play(platform === 'ios' ? Infinity : durationMs);
      }
    },

    stop: audioPlayer.stop,
    isPlaying: audioPlayer.isPlaying,
  };
}
