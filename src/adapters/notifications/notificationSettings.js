import notifyKit, {
  AndroidImportance,
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
} from 'react-native-notify-kit';
import { CHANNEL_IDS } from './channelIds';

function toPermission({ authorizationStatus }) {
  switch (authorizationStatus) {
    case AuthorizationStatus.AUTHORIZED:
      return 'granted';
    case AuthorizationStatus.DENIED:
      return 'denied';
    default:
      return 'undetermined';
  }
}

export const notificationSettings = {
  async getPermission() {
    return toPermission(await notifyKit.getNotificationSettings());
  },

  async requestPermission() {
    return toPermission(await notifyKit.requestPermission());
  },

  async isCallChannelSilenced() {
    // iOS has no channels and resolves to null.
    const channel = await notifyKit.getChannel(CHANNEL_IDS.calls);
    if (!channel) {
      return false;
    }
    return (
      channel.blocked ||
      channel.importance < AndroidImportance.DEFAULT ||
      !channel.soundURI
    );
  },

  async isFullScreenAllowed() {
    const { android } = await notifyKit.getNotificationSettings();
    return android.fullScreenIntent !== AndroidNotificationSetting.DISABLED;
  },

  async isSoundAllowed() {
    const { ios } = await notifyKit.getNotificationSettings();
    return ios.sound !== IOSNotificationSetting.DISABLED;
  },

  isAlertChannelBlocked: () => notifyKit.isChannelBlocked(CHANNEL_IDS.alerts),
  isBatteryRestricted: () => notifyKit.isBatteryOptimizationEnabled(),
  openBatteryScreen: () => notifyKit.openBatteryOptimizationSettings(),
  openNotificationScreen: channelId =>
    notifyKit.openNotificationSettings(channelId),
};
