import {
  Linking,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';
import { CHANNEL_IDS } from './notifications/channelIds';
import { notificationSettings } from './notifications/notificationSettings';

const ANDROID_17_API_LEVEL = 37;
const DISTRIBUTOR_LIST_URL = 'https://unifiedpush.org/users/distributors/';

export const systemSettings = {
  async readStatus() {
    const soundStatus = await NativeModules.PagebellSystem.getSoundStatus();
    return {
      isCallChannelSilenced: await notificationSettings.isCallChannelSilenced(),
      isAlertChannelBlocked: await notificationSettings.isAlertChannelBlocked(),
      isFullScreenAllowed: await notificationSettings.isFullScreenAllowed(),
      isBatteryRestricted: await notificationSettings.isBatteryRestricted(),
      ringerMode: soundStatus.ringerMode,
      ringVolume: soundStatus.ringVolume,
      isDoNotDisturbBlocking:
        soundStatus.isDoNotDisturbOn &&
        !soundStatus.canCallChannelBypassDoNotDisturb,
    };
  },

  openScreen(name) {
    switch (name) {
      case 'app':
        return Linking.openSettings();
      case 'notifications':
        return notificationSettings.openNotificationScreen();
      case 'callChannel':
        return notificationSettings.openNotificationScreen(CHANNEL_IDS.calls);
      case 'alertChannel':
        return notificationSettings.openNotificationScreen(CHANNEL_IDS.alerts);
      case 'battery':
        return notificationSettings.openBatteryScreen();
      case 'pushDistributor':
        return Linking.openURL(DISTRIBUTOR_LIST_URL);
      default:
        return NativeModules.PagebellSystem.openSettingsScreen(name);
    }
  },

  /** Resolves to true only if this call obtained the permission. */
  async requestLocalNetworkPermission() {
    const permission = PermissionsAndroid.PERMISSIONS.ACCESS_LOCAL_NETWORK;
    if (
      Platform.Version < ANDROID_17_API_LEVEL ||
      (await PermissionsAndroid.check(permission))
    ) {
      return false;
    }
    const result = await PermissionsAndroid.request(permission);
    return result === PermissionsAndroid.RESULTS.GRANTED;
  },
};
