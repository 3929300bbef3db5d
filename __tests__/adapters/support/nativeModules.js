// Import this file before any adapter: libraries look up their native module
// when they load. Only the native side is mocked; their JavaScript is real.
import { NativeModules, Platform } from 'react-native';

function mockAsyncMethods(resultsByName) {
  const methods = { addListener: jest.fn(), removeListeners: jest.fn() };
  for (const [name, result] of Object.entries(resultsByName)) {
    methods[name] = jest.fn(async () => result);
    beforeEach(() => {
      methods[name].mockReset().mockResolvedValue(result);
    });
  }
  return methods;
}

const NOTIFICATION_SETTINGS = {
  authorizationStatus: 1,
  android: { fullScreenIntent: 1 },
  ios: { sound: 1 },
};

const PLATFORM_MODULES = {
  android: {
    HeadlessJsTaskSupport: mockAsyncMethods({ notifyTaskFinished: null }),
    PagebellHeadlessTask: mockAsyncMethods({ runTask: null }),
    PagebellLockScreen: mockAsyncMethods({ openApp: null, close: null }),
    PagebellPush: mockAsyncMethods({ register: null, unregister: null }),
    PagebellSystem: mockAsyncMethods({
      getSoundStatus: {
        ringerMode: 'normal',
        ringVolume: 1,
        isDoNotDisturbOn: false,
        canCallChannelBypassDoNotDisturb: false,
      },
      openSettingsScreen: null,
    }),
    PermissionsAndroid: mockAsyncMethods({
      checkPermission: false,
      requestPermission: 'granted',
    }),
  },
  ios: {
    PagebellSystem: mockAsyncMethods({ isTimeSensitiveAllowed: true }),
    RNCPushNotificationIOS: mockAsyncMethods({
      abandonPermissions: null,
      onFinishRemoteNotification: null,
      requestPermissions: {},
    }),
  },
};

export const nativeModules = Object.assign(NativeModules, {
  ...PLATFORM_MODULES[Platform.OS],
  InCallManager: mockAsyncMethods({
    startRingtone: null,
    startRingtoneWithVibration: null,
    stopRingtone: null,
  }),
  NotifeeApiModule: {
    getConstants: () => ({ ANDROID_API_LEVEL: 37 }),
    ...mockAsyncMethods({
      cancelAllNotificationsWithIds: null,
      cancelDisplayedNotification: null,
      cancelDisplayedNotifications: null,
      createChannels: null,
      displayNotification: null,
      getChannel: { blocked: false, importance: 4, soundURI: 'raw/ringtone' },
      getDisplayedNotifications: [],
      getInitialNotification: null,
      getNotificationSettings: NOTIFICATION_SETTINGS,
      isBatteryOptimizationEnabled: false,
      isChannelBlocked: false,
      openBatteryOptimizationSettings: null,
      openNotificationSettings: null,
      requestPermission: NOTIFICATION_SETTINGS,
      setBadgeCount: null,
      setNotificationCategories: null,
    }),
  },
  RNAsyncStorage: mockAsyncMethods({
    clearStorage: null,
    getKeys: [],
    getValues: [],
    removeValues: null,
    setValues: [],
  }),
  RNBackgroundFetch: mockAsyncMethods({
    configure: 2,
    finish: null,
    scheduleTask: true,
    stop: true,
  }),
  RNCNetInfo: mockAsyncMethods({
    configure: null,
    getCurrentState: { type: 'wifi', isConnected: true },
  }),
  RNDeviceInfo: {
    appVersion: '1.2.3',
    model: 'Model 9',
    ...mockAsyncMethods({ getDeviceName: 'Pager phone' }),
  },
  RNHapticFeedback: mockAsyncMethods({ trigger: null }),
  RNKeychainManager: mockAsyncMethods({
    getGenericPasswordForOptions: false,
    resetGenericPasswordForOptions: true,
    setGenericPasswordForOptions: {},
  }),
});
