import { Linking, NativeModules } from 'react-native';
import { notificationSettings } from './notifications/notificationSettings';

export const systemSettings = {
  async readStatus() {
    return {
      isSoundAllowed: await notificationSettings.isSoundAllowed(),
      isTimeSensitiveAllowed:
        await NativeModules.PagebellSystem.isTimeSensitiveAllowed(),
    };
  },

  // Every setting that the app reports is under its own page in Settings.
  openScreen: () => Linking.openSettings(),

  // iOS prompts by itself at the first connection to a local address.
  requestLocalNetworkPermission: async () => false,
};
