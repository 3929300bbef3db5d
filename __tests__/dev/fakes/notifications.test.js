import { createFakePhone } from '../../../dev/fakes/createFakePhone';

jest.useFakeTimers();

const CALL = { id: 'call', kind: 'incomingCall', timeoutMs: 60000 };

function createPermittedPhone(platform) {
  const phone = createFakePhone({ platform });
  phone.pushService.setPermission('granted');
  return phone;
}

function postNotification(phone, overrides) {
  return phone.notifications.display({
    id: 'a-1',
    kind: 'alert',
    title: 'Queue depth above 10,000',
    body: 'billing',
    postedAt: Date.now(),
    ...overrides,
  });
}

describe.each(['android', 'ios'])('on %s', platform => {
  test('rejects a post without permission', async () => {
    const phone = createFakePhone({ platform });

    await expect(postNotification(phone)).rejects.toThrow('permission');
  });

  test('rejects null text', async () => {
    const phone = createPermittedPhone(platform);

    await expect(postNotification(phone, { body: null })).rejects.toThrow(
      'notification.body',
    );
  });

  test('stops the ringtone when its notification is cancelled', async () => {
    const phone = createPermittedPhone(platform);
    await postNotification(phone, CALL);

    await phone.notifications.cancel(CALL.id);

    expect(phone.getDeviceState()).toMatchObject({
      isRinging: false,
      ringCount: 1,
    });
  });
});

describe('only on android', () => {
  let phone;

  beforeEach(() => {
    phone = createPermittedPhone('android');
  });

  test('drops posts beyond 24 active notifications', async () => {
    for (let index = 0; index < 30; index += 1) {
      await postNotification(phone, { id: `a-${index}` });
    }

    expect(phone.notifications.getDisplayed()).toHaveLength(24);
  });

  test('drops updates beyond five posts a second', async () => {
    for (let count = 1; count <= 8; count += 1) {
      await postNotification(phone, { title: `${count} new alerts` });
    }

    expect(phone.notifications.getDisplayed()[0].title).toBe('5 new alerts');
  });

  test('removes a call and its sound at the timeout', async () => {
    await postNotification(phone, CALL);

    jest.advanceTimersByTime(CALL.timeoutMs);

    expect(phone.getDeviceState()).toEqual({
      isRinging: false,
      ringCount: 1,
      notifications: [],
    });
  });

  test('plays no sound on a silenced call channel', async () => {
    phone.systemSettings.setStatus({ isCallChannelSilenced: true });

    await postNotification(phone, CALL);

    expect(phone.getDeviceState().ringCount).toBe(0);
  });

  test('cancels the children of a cancelled summary', async () => {
    await postNotification(phone);
    await postNotification(phone, { id: 'summary', kind: 'summary' });

    await phone.notifications.cancel('summary');

    expect(phone.notifications.getDisplayed()).toEqual([]);
  });
});

describe('only on ios', () => {
  let phone;

  beforeEach(() => {
    phone = createPermittedPhone('ios');
  });

  test.each([
    [27999, true],
    [28000, false],
  ])('after %i ms, isRinging is %s', async (elapsedMs, expected) => {
    await postNotification(phone, CALL);

    jest.advanceTimersByTime(elapsedMs);

    expect(phone.getDeviceState().isRinging).toBe(expected);
  });

  test('ends the ringtone when another sound starts', async () => {
    await postNotification(phone, CALL);

    await postNotification(phone);

    expect(phone.getDeviceState().isRinging).toBe(false);
  });

  test('presents a background push without a running application', async () => {
    phone.appState.setForeground(false);

    await phone.pushService.deliver({
      type: 'alert',
      alertId: 'a-1',
      ring: true,
    });

    expect(phone.getDeviceState()).toMatchObject({
      isRinging: true,
      notifications: [{ id: 'a-1' }],
    });
  });
});
