import {
  buildAlert,
  buildAlerts,
  buildPush,
  PAIRING_TOKEN,
  SERVER_URL,
} from '../../support/fixtures';
import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

const DISCONNECT_MESSAGE = 'This device was disconnected from the server';

/** The phone is ringing and holds alerts and an unsent action. */
async function startWithActivity() {
  const context = await startApplication({ alerts: buildAlerts(2) });
  context.server.failRequests(/acknowledge/);
  context.application.acknowledge('a-2');
  await context.deliverPush(buildPush({ ring: true }));
  return context;
}

async function revokeDevice({ application, server }) {
  server.revokeDevice();
  application.refresh();
  await advanceTime();
}

async function pairAgain({ application }) {
  await application.pair({ serverUrl: SERVER_URL, token: PAIRING_TOKEN });
  await advanceTime();
}

describe.each([
  ['a 401', revokeDevice],
  ['Unpair', ({ application }) => application.unpair()],
])('%s', (_, disconnect) => {
  test('erases the keychain, the storage and the state', async () => {
    const context = await startWithActivity();

    await disconnect(context);
    await advanceTime(120_000);

    expect(await context.phone.keychain.readConnection()).toBeNull();
    expect(context.phone.storage.getEntries()).toEqual({});
    expect(context.getState()).toMatchObject({
      phase: 'unpaired',
      alertsById: new Map(),
      pendingActions: [],
    });
  });

  test('stops the ring and clears the tray and the badge', async () => {
    const context = await startWithActivity();

    await disconnect(context);

    expect(context.phone.getDeviceState()).toMatchObject({
      isRinging: false,
      notifications: [],
    });
    expect(context.phone.notifications.getBadgeCount()).toBe(0);
  });

  test('ends the push registration, the socket and all retries', async () => {
    const context = await startWithActivity();
    const { phone, server } = context;

    await disconnect(context);
    server.clearRequests();
    await advanceTime(120_000);

    expect(phone.pushService.isRegistered()).toBe(false);
    expect(phone.backgroundTasks.isScheduled()).toBe(false);
    expect(server.getSocketCount()).toBe(0);
    expect(server.requests).toEqual([]);
  });
});

test('tells the user of the actions that a revocation discarded', async () => {
  const context = await startWithActivity();

  await revokeDevice(context);

  expect(context.getState().welcomeNotice).toEqual({
    reason: 'revoked',
    unsentActionCount: 1,
  });
});

test('reports a revocation in the background by notification', async () => {
  const context = await startApplication();
  context.phone.appState.setForeground(false);

  await revokeDevice(context);

  expect(context.phone.notifications.getDisplayed()).toMatchObject([
    { title: DISCONNECT_MESSAGE },
  ]);
});

test('explains the revocation when that notification starts the app', async () => {
  const context = await startApplication();
  const { notifications, appState } = context.phone;
  appState.setForeground(false);
  await revokeDevice(context);
  await context.restart();

  await notifications.respond(notifications.getDisplayed()[0].id, 'open');

  expect(context.getState().welcomeNotice.reason).toBe('revoked');
});

test('ignores a late list from the previous connection', async () => {
  const context = await startApplication({ alerts: [buildAlert()] });
  const releaseReply = context.server.deferNextReply('GET /alerts');
  context.application.refresh();
  await advanceTime();
  await context.application.unpair();
  context.server.alertStore.clear();
  await pairAgain(context);

  releaseReply();
  await advanceTime();

  expect(context.getState().alertsById.size).toBe(0);
});

test('ignores a late 401 from the previous connection', async () => {
  const context = await startApplication();
  const releaseReply = context.server.deferNextReply('GET /alerts');
  await revokeDevice(context);
  await context.application.unpair();
  await pairAgain(context);

  releaseReply();
  await advanceTime();

  expect(context.getState().phase).toBe('paired');
});

test.each([
  ['is an HTML page', { isHtml: true }],
  ['followed a redirect', { isRedirected: true }],
])('keeps pairing and queue on a 401 that %s', async (_, responseFields) => {
  const { application, server, getState } = await startWithActivity();
  server.stubResponse(/./, { status: 401, ...responseFields });

  await application.refresh();
  await advanceTime(2000);

  expect(getState().phase).toBe('paired');
  expect(getState().pendingActions).toHaveLength(1);
});

test('removes the device from the server on Unpair', async () => {
  const { application, server, getState } = await startApplication();

  await application.unpair();

  expect(server.getDevice()).toBeNull();
  expect(getState().welcomeNotice).toBeNull();
});

test('unpairs locally, with a note, when the server is unreachable', async () => {
  const { application, phone, getState } = await startApplication();
  phone.network.setOnline(false);

  await application.unpair();

  expect(getState()).toMatchObject({
    phase: 'unpaired',
    welcomeNotice: { reason: 'unpairedLocally' },
  });
});
