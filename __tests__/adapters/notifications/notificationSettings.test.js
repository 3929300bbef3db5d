import { nativeModules } from '../support/nativeModules';
import { notificationSettings } from '../../../src/adapters/notifications/notificationSettings';

const { getNotificationSettings, requestPermission } =
  nativeModules.NotifeeApiModule;

test.each([
  [1, 'granted'],
  [0, 'denied'],
  [-1, 'undetermined'],
])('maps authorization status %i to %s', async (status, expected) => {
  getNotificationSettings.mockResolvedValue({ authorizationStatus: status });

  expect(await notificationSettings.getPermission()).toBe(expected);
});

test('returns the answer to the permission prompt', async () => {
  requestPermission.mockResolvedValue({ authorizationStatus: 0 });

  expect(await notificationSettings.requestPermission()).toBe('denied');
});
