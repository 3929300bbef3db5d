import { buildAlerts, buildPush } from '../../support/fixtures';
import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

test('erases a keychain entry that outlived an uninstall', async () => {
  const { application, phone, restart, getState } = await startApplication();
  application.stop();
  await phone.storage.clear();

  await restart();

  expect(getState().phase).toBe('unpaired');
  expect(await phone.keychain.readConnection()).toBeNull();
});

test.each([{ deviceId: 'd-2' }, { serverUrl: 'https://other.example.com' }])(
  'erases storage that does not match the keychain’s %j',
  async overrides => {
    const { phone, restart } = await startApplication({
      alerts: buildAlerts(1),
    });
    const connection = await phone.keychain.readConnection();
    await phone.keychain.writeConnection({ ...connection, ...overrides });

    await restart();

    expect(phone.storage.getEntries()).toEqual({});
  },
);

describe.each(['keychain', 'storage'])('with the %s unreadable', storeName => {
  /** An acknowledgement of `a-1` is stored and unsent. */
  async function startUnreadable() {
    const context = await startApplication({ alerts: buildAlerts(2) });
    const restoreServer = context.server.failRequests(/acknowledge/);
    context.application.acknowledge('a-1');
    await advanceTime();
    context.phone[storeName].setFailing(true);
    const application = await context.restart();
    restoreServer();
    const restoreStore = () => context.phone[storeName].setFailing(false);
    return { ...context, application, restoreStore };
  }

  test('the app does not count as unpaired', async () => {
    const { getState } = await startUnreadable();

    expect(getState().phase).toBe('unreadable');
  });

  test('a push still rings', async () => {
    const { phone, deliverPush } = await startUnreadable();

    await deliverPush(buildPush({ alertId: 'a-2', ring: true }));

    expect(phone.getDeviceState().isRinging).toBe(true);
  });

  test('a call keeps ringing through a successful retry', async () => {
    const { application, phone, deliverPush, restoreStore } =
      await startUnreadable();
    await deliverPush(buildPush({ alertId: 'a-2', ring: true }));
    restoreStore();

    await application.retryLaunch();
    await advanceTime();

    expect(phone.getDeviceState().isRinging).toBe(true);
  });

  test('Retry sends the stored actions and those taken since', async () => {
    const { application, phone, server, restoreStore } =
      await startUnreadable();
    phone.network.setOnline(false);
    application.acknowledge('a-2');
    restoreStore();

    await application.retryLaunch();
    phone.network.setOnline(true);
    await advanceTime();

    expect(server.alertStore.listAlerts()).toMatchObject([
      { status: 'acknowledged' },
      { status: 'acknowledged' },
    ]);
  });

  test('a return to the foreground retries', async () => {
    const { phone, getState, restoreStore } = await startUnreadable();
    phone.appState.setForeground(false);
    restoreStore();

    phone.appState.setForeground(true);
    await advanceTime();

    expect(getState().phase).toBe('paired');
  });

  test('the server keeps the push token', async () => {
    const { phone, server } = await startUnreadable();
    const { pushToken } = server.getDevice();
    phone.appState.setForeground(false);
    phone.network.setOnline(false);

    phone.network.setOnline(true);
    await advanceTime();

    expect(pushToken).not.toBeNull();
    expect(server.getRoutes()).not.toContain('PUT /device');
  });

  test('Pair again wins over a retry that is still reading', async () => {
    const { application, getState, restoreStore } = await startUnreadable();
    restoreStore();
    application.retryLaunch();

    await application.discardConnection();

    expect(getState().phase).toBe('unpaired');
  });

  test('Pair again leads to Welcome', async () => {
    const { application, getState } = await startUnreadable();

    await application.discardConnection();

    expect(getState().phase).toBe('unpaired');
  });
});

test('reports a pairing that the keychain has lost, with its actions', async () => {
  const { application, phone, restart, getState } = await startApplication({
    alerts: buildAlerts(1),
  });
  phone.network.setOnline(false);
  application.acknowledge('a-1');
  await advanceTime();
  await phone.keychain.clearConnection();

  await restart();

  expect(getState().welcomeNotice).toEqual({
    reason: 'revoked',
    unsentActionCount: 1,
  });
});

test('leaves records of a later format untouched', async () => {
  const { application, phone, restart } = await startApplication();
  application.stop();
  await phone.storage.setMany({ tag: '{"formatVersion":2}' });
  const expectedEntries = phone.storage.getEntries();

  await restart();

  expect(phone.storage.getEntries()).toEqual(expectedEntries);
});

test('rings once both stores are readable again', async () => {
  const { phone, restart, deliverPush } = await startApplication({
    alerts: buildAlerts(1),
  });
  const stores = [phone.keychain, phone.storage];
  stores.forEach(store => store.setFailing(true));
  await restart();
  stores.forEach(store => store.setFailing(false));

  await deliverPush(buildPush({ ring: true }));

  expect(phone.getDeviceState().isRinging).toBe(true);
});

test('rings after 10 s when the keychain never answers', async () => {
  const { phone, restart, deliverPush } = await startApplication();
  phone.keychain.readConnection = () => new Promise(() => {});
  restart();

  await deliverPush(buildPush({ ring: true }));
  await advanceTime(10_000);

  expect(phone.getDeviceState().isRinging).toBe(true);
});

test('launches when the network state cannot be read', async () => {
  const { phone, restart, getState } = await startApplication();
  jest.spyOn(phone.network, 'getIsOnline').mockRejectedValue(new Error());

  await restart();

  expect(getState().phase).toBe('paired');
});
