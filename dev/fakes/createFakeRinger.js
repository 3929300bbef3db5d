export function createFakeRinger({ platform, appState, audioPlayer }) {
  // iOS and Android 17 mute an app's playback when it leaves the foreground.
  appState.onChange(isForeground => {
    if (!isForeground) {
      audioPlayer.stop();
    }
  });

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
