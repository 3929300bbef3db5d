import { v4 as createUuid } from 'uuid';
import packageJson from '../../package.json';
import { createAndroidNotificationTray } from './createAndroidNotificationTray';
import { createCallRecorder } from './createCallRecorder';
import { createFakeAppState } from './createFakeAppState';
import { createFakeAudioPlayer } from './createFakeAudioPlayer';
import { createFakeBackgroundTasks } from './createFakeBackgroundTasks';
import { createFakeCameraPermission } from './createFakeCameraPermission';
import { createFakeKeychain } from './createFakeKeychain';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePushService } from './createFakePushService';
import { createFakeRinger } from './createFakeRinger';
import { createFakeStorage } from './createFakeStorage';
import { createFakeSystemSettings } from './createFakeSystemSettings';
import { createIosNotificationTray } from './createIosNotificationTray';

const DEVICE_NAMES = { android: 'Pixel 9', ios: 'iPhone 16' };
const TRAY_FACTORIES = {
  android: createAndroidNotificationTray,
  ios: createIosNotificationTray,
};

/**
 * Returns a fake for each native adapter. Their state outlives an application,
 * as a phone's does. `backingStore` is a Map of strings that holds the storage,
 * the keychain, the notification permission and the push token.
 */
export function createFakePhone({ platform, backingStore = new Map() }) {
  const appState = createFakeAppState();
  const network = createFakeNetwork();
  const systemSettings = createFakeSystemSettings({ platform });
  const ringerPlayer = createFakeAudioPlayer({ systemSettings });
  const notificationPlayer = createFakeAudioPlayer({ systemSettings });
  const tray = TRAY_FACTORIES[platform]({
    audioPlayer: notificationPlayer,
    systemSettings,
  });
  const pushService = createFakePushService({
    platform,
    backingStore,
    appState,
    tray,
  });

  return {
    device: {
      platform,
      appVersion: packageJson.version,
      getDeviceName: async () => DEVICE_NAMES[platform],
    },
    createId: () => createUuid(),
    keychain: createFakeKeychain({ backingStore }),
    storage: createFakeStorage({ backingStore }),
    network,
    appState,
    pushService,
    notifications: createFakeNotifications({
      platform,
      tray,
      pushService,
      systemSettings,
    }),
    ringer: createFakeRinger({ platform, appState, audioPlayer: ringerPlayer }),
    backgroundTasks: createFakeBackgroundTasks({ network }),
    systemSettings,
    cameraPermission: createFakeCameraPermission(),
    haptics: createCallRecorder(['playThreshold', 'playAction']),
    lockScreen: createCallRecorder(['openApp', 'close']),

    getDeviceState() {
      return {
        isRinging: ringerPlayer.isPlaying() || notificationPlayer.isPlaying(),
        ringCount:
          ringerPlayer.getPlayCount() + notificationPlayer.getPlayCount(),
        notifications: tray
          .getNotifications()
          .map(({ id, title, body }) => ({ id, title, body })),
      };
    },
  };
}
