import { NativeModules } from 'react-native';

/** Controls IncomingCallActivity. The native module exists on Android only. */
export const lockScreen = {
  openApp: () => NativeModules.PagebellLockScreen.openApp(),
  close: () => NativeModules.PagebellLockScreen.close(),
};
