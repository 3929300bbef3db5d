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

  test('Pair again leads to Welcome', async () => {
    const { application, getState } = await startUnreadable();

    await application.discardConnection();

    expect(getState().phase).toBe('unpaired');
  });
});
