import { HEADLESS_TASK_ID, startHeadlessTask } from '../support/nativeEvents';
import { nativeModules } from '../support/nativeModules';
import { createPushService } from '../../../src/adapters/push/pushService';

jest.useFakeTimers();

const CHOOSER_COOLDOWN_MS = 5000;

const { PagebellPush } = nativeModules;
const { notifyTaskFinished } = nativeModules.HeadlessJsTaskSupport;
const endpoint = 'https://ntfy.example/up1';
const keys = { p256dh: 'public-key', auth: 'auth-secret' };
const endpointEvent = { type: 'endpoint', endpoint, ...keys };
const subscription = JSON.stringify({ endpoint, keys });

const onError = jest.fn();
const onMessage = jest.fn();
const onTokenChange = jest.fn();
const pushService = createPushService({ onError });
pushService.onMessage(onMessage);
pushService.onTokenChange(onTokenChange);

function emitPushEvent(event) {
  return startHeadlessTask('PagebellPushEvent', event);
}

function getTokenErrorCode() {
  return pushService.getToken({}).catch(error => error.code);
}

beforeEach(() => {
  [onError, onMessage, onTokenChange].forEach(mock => mock.mockReset());
});

afterEach(() => jest.advanceTimersByTime(CHOOSER_COOLDOWN_MS));

describe('getToken', () => {
  test('resolves to the Web Push subscription', async () => {
    const token = pushService.getToken({});
    await emitPushEvent(endpointEvent);

    expect(await token).toBe(subscription);
  });

  test.each([
    ['vapid-key', 'vapid-key'],
    [undefined, null],
  ])('passes the VAPID key %s as %s', async (vapidPublicKey, expected) => {
    pushService.getToken({ vapidPublicKey });
    await emitPushEvent(endpointEvent);

    expect(PagebellPush.register).toHaveBeenCalledWith(expected);
  });

  test('resolves concurrent requests from one endpoint', async () => {
    const tokens = [pushService.getToken({}), pushService.getToken({})];
    await emitPushEvent(endpointEvent);

    expect(await Promise.all(tokens)).toEqual([subscription, subscription]);
  });

  test('rejects when no distributor is installed', async () => {
    PagebellPush.register.mockRejectedValue({ code: 'noDistributor' });

    expect(await getTokenErrorCode()).toBe('noDistributor');
  });

  test.each([
    [CHOOSER_COOLDOWN_MS - 1, 1],
    [CHOOSER_COOLDOWN_MS, 2],
  ])(
    '%i ms after a dismissed chooser, has opened %i in total',
    async (delayMs, chooserCount) => {
      PagebellPush.register.mockRejectedValue({ code: 'noDistributor' });
      await getTokenErrorCode();
      jest.advanceTimersByTime(delayMs);

      expect(await getTokenErrorCode()).toBe('noDistributor');
      expect(PagebellPush.register).toHaveBeenCalledTimes(chooserCount);
    },
  );

  test('rejects when the distributor refuses', async () => {
    const errorCode = getTokenErrorCode();
    await emitPushEvent({ type: 'registrationFailed', reason: 'NETWORK' });

    expect(await errorCode).toBe('registrationFailed');
  });

  test('rejects when no endpoint arrives within 10 s', async () => {
    const errorCode = getTokenErrorCode();
    await jest.advanceTimersByTimeAsync(10000);

    expect(await errorCode).toBe('registrationFailed');
  });
});

describe('onTokenChange', () => {
  test('reports an endpoint that no request awaits', async () => {
    await emitPushEvent(endpointEvent);

    expect(onTokenChange).toHaveBeenCalledWith(subscription);
  });

  test('reports null when the distributor unregisters the app', async () => {
    await emitPushEvent({ type: 'unregistered' });

    expect(onTokenChange).toHaveBeenCalledWith(null);
  });
});

describe('onMessage', () => {
  test('passes the payload unparsed', async () => {
    await emitPushEvent({ type: 'message', payload: '{"type":' });

    expect(onMessage).toHaveBeenCalledWith('{"type":');
  });

  test('keeps the headless task active until the callback settles', async () => {
    onMessage.mockReturnValue(
      new Promise(resolve => setTimeout(resolve, 60000)),
    );

    await emitPushEvent({ type: 'message', payload: '{}' });
    expect(notifyTaskFinished).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(60000);
    expect(notifyTaskFinished).toHaveBeenCalledWith(HEADLESS_TASK_ID);
  });

  test('reports an error from the callback', async () => {
    const error = new Error('Callback failed');
    onMessage.mockRejectedValue(error);

    await emitPushEvent({ type: 'message', payload: '{}' });

    expect(onError).toHaveBeenCalledWith(error);
  });

  test('ends the headless task when the callback rejects', async () => {
    onMessage.mockRejectedValue(new Error('Callback failed'));

    await emitPushEvent({ type: 'message', payload: '{}' });

    expect(notifyTaskFinished).toHaveBeenCalledWith(HEADLESS_TASK_ID);
  });
});

test('unregisters from the distributor', async () => {
  await pushService.unregister();

  expect(PagebellPush.unregister).toHaveBeenCalledTimes(1);
});
