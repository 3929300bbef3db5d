import { emitNativeEvent } from '../support/nativeEvents';
import { nativeModules } from '../support/nativeModules';
import { createPushService } from '../../../src/adapters/push/pushService';

jest.useFakeTimers();

const { abandonPermissions, onFinishRemoteNotification, requestPermissions } =
  nativeModules.RNCPushNotificationIOS;
const push = { type: 'alert', pushId: 'p-1', alertId: 'a-1', ring: true };
const completion = ['n-1', 'UIBackgroundFetchResultNewData'];

const onMessage = jest.fn();
const onTokenChange = jest.fn();
const pushService = createPushService({ onError: jest.fn() });
pushService.onMessage(onMessage);
pushService.onTokenChange(onTokenChange);

function emitDeviceToken(deviceToken) {
  return emitNativeEvent('remoteNotificationsRegistered', { deviceToken });
}

function emitPush() {
  return emitNativeEvent('remoteNotificationReceived', {
    ...push,
    aps: { 'content-available': 1 },
    notificationId: 'n-1',
    remote: true,
  });
}

beforeEach(() => {
  onMessage.mockReset();
  onTokenChange.mockReset();
});

test('registers with APNs and resolves to the device token', async () => {
  requestPermissions.mockImplementation(() => emitDeviceToken('a1b2'));

  expect(await pushService.getToken({})).toBe('a1b2');
});

test('rejects when the registration fails', async () => {
  const errorCode = pushService.getToken({}).catch(error => error.code);

  await emitNativeEvent('remoteNotificationRegistrationError', { code: 3000 });

  expect(await errorCode).toBe('registrationFailed');
});

test('reports a rotated device token', async () => {
  await emitDeviceToken('c3d4');

  expect(onTokenChange).toHaveBeenCalledWith('c3d4');
});

test('passes the fields beside aps as the payload', async () => {
  await emitPush();

  expect(onMessage).toHaveBeenCalledWith(expect.objectContaining(push));
});

test.each([
  { callbackMs: 2000, expectedMs: 2000 },
  { callbackMs: 60000, expectedMs: 25000 },
])(
  'completes after $expectedMs ms when the callback takes $callbackMs ms',
  async ({ callbackMs, expectedMs }) => {
    onMessage.mockReturnValue(
      new Promise(resolve => setTimeout(resolve, callbackMs)),
    );
    await emitPush();

    await jest.advanceTimersByTimeAsync(expectedMs - 1);
    expect(onFinishRemoteNotification).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onFinishRemoteNotification.mock.calls).toEqual([completion]);
  },
);

test('completes when the callback rejects', async () => {
  onMessage.mockRejectedValue(new Error('Callback failed'));

  await emitPush();

  expect(onFinishRemoteNotification.mock.calls).toEqual([completion]);
});

test('unregisters from APNs', async () => {
  await pushService.unregister();

  expect(abandonPermissions).toHaveBeenCalledTimes(1);
});
