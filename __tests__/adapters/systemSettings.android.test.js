import { Linking, Platform } from 'react-native';
import { nativeModules } from './support/nativeModules';
import { systemSettings } from '../../src/adapters/systemSettings';

const { NotifeeApiModule, PagebellSystem, PermissionsAndroid } = nativeModules;

describe('readStatus', () => {
  test('reports a phone without problems', async () => {
    expect(await systemSettings.readStatus()).toEqual({
      isCallChannelSilenced: false,
      isAlertChannelBlocked: false,
      isFullScreenAllowed: true,
      isBatteryRestricted: false,
      ringerMode: 'normal',
      ringVolume: 1,
      isDoNotDisturbBlocking: false,
    });
  });

  test.each([
    { blocked: true, importance: 4, soundURI: 'raw/ringtone' },
    { blocked: false, importance: 2, soundURI: 'raw/ringtone' },
    { blocked: false, importance: 4 },
  ])('reports the call channel %j as silenced', async channel => {
    NotifeeApiModule.getChannel.mockResolvedValue(channel);

    const status = await systemSettings.readStatus();

    expect(status.isCallChannelSilenced).toBe(true);
  });

  test('reports a revoked full-screen permission', async () => {
    NotifeeApiModule.getNotificationSettings.mockResolvedValue({
      android: { fullScreenIntent: 0 },
    });

    const status = await systemSettings.readStatus();

    expect(status.isFullScreenAllowed).toBe(false);
  });

  test.each([
    { isBypassAllowed: false, expected: true },
    { isBypassAllowed: true, expected: false },
  ])(
    'reports Do Not Disturb as blocking: $expected when the channel can bypass it: $isBypassAllowed',
    async ({ isBypassAllowed, expected }) => {
      PagebellSystem.getSoundStatus.mockResolvedValue({
        isDoNotDisturbOn: true,
        canCallChannelBypassDoNotDisturb: isBypassAllowed,
      });

      const status = await systemSettings.readStatus();

      expect(status.isDoNotDisturbBlocking).toBe(expected);
    },
  );
});

describe('openScreen', () => {
  test.each([
    ['app', Linking.openSettings, []],
    ['notifications', NotifeeApiModule.openNotificationSettings, [null]],
    ['callChannel', NotifeeApiModule.openNotificationSettings, ['alert-calls']],
    ['alertChannel', NotifeeApiModule.openNotificationSettings, ['alerts']],
    ['battery', NotifeeApiModule.openBatteryOptimizationSettings, []],
    ['fullScreen', PagebellSystem.openSettingsScreen, ['fullScreen']],
    ['sound', PagebellSystem.openSettingsScreen, ['sound']],
    ['doNotDisturb', PagebellSystem.openSettingsScreen, ['doNotDisturb']],
    [
      'pushDistributor',
      Linking.openURL,
      [expect.stringMatching('unifiedpush')],
    ],
  ])('opens %s', async (name, nativeMethod, expectedArguments) => {
    await systemSettings.openScreen(name);

    expect(nativeMethod).toHaveBeenCalledWith(...expectedArguments);
  });
});

describe('requestLocalNetworkPermission', () => {
  const getApiLevel = jest.spyOn(Platform, 'Version', 'get');

  beforeEach(() => {
    getApiLevel.mockReturnValue(37);
  });

  test.each([
    ['granted', true],
    ['denied', false],
  ])('maps the result %s to %s', async (result, expected) => {
    PermissionsAndroid.requestPermission.mockResolvedValue(result);

    expect(await systemSettings.requestLocalNetworkPermission()).toBe(expected);
  });

  test('returns false when the permission was granted earlier', async () => {
    PermissionsAndroid.checkPermission.mockResolvedValue(true);

    expect(await systemSettings.requestLocalNetworkPermission()).toBe(false);
  });

  test('does not prompt before Android 17', async () => {
    getApiLevel.mockReturnValue(36);

    await systemSettings.requestLocalNetworkPermission();

    expect(PermissionsAndroid.requestPermission).not.toHaveBeenCalled();
  });
});
