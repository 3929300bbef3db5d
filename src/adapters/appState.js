import { AppState } from 'react-native';

// iOS is 'inactive' under a system dialog, where the app is still on screen.
const FOREGROUND_STATES = ['active', 'inactive'];

function isForeground() {
  return FOREGROUND_STATES.includes(AppState.currentState);
}

export const appState = {
  isForeground,

  onChange(callback) {
    let wasForeground = isForeground();
    const subscription = AppState.addEventListener('change', () => {
      if (isForeground() !== wasForeground) {
        wasForeground = isForeground();
        callback(isForeground());
      }
    });
    return () => subscription.remove();
  },
};
