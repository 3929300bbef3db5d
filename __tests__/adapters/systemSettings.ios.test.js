import { Linking } from 'react-native';
import { nativeModules } from './support/nativeModules';
import { systemSettings } from '../../src/adapters/systemSettings';

test.each([
  [1, true],
  [0, false],
])('maps the sound setting %i to %s', async (sound, isSoundAllowed) => {
  nativeModules.NotifeeApiModule.getNotificationSettings.mockResolvedValue({
    ios: { sound },
  });

  expect(await systemSettings.readStatus()).toMatchObject({ isSoundAllowed });
});

test('reports that Time Sensitive notifications are off', async () => {
  nativeModules.PagebellSystem.isTimeSensitiveAllowed.mockResolvedValue(false);

  expect(await systemSettings.readStatus()).toMatchObject({
    isTimeSensitiveAllowed: false,
  });
});

test('opens the page of the app in Settings', async () => {
  await systemSettings.openScreen('notifications');

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
