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
  let phone, server, getState;

  beforeEach(async () => {
    const context = await startWithActivity();
    ({ phone, server, getState } = context);
    await disconnect(context);
  });

  test('erases the keychain and the storage', async () => {
    await advanceTime(120_000);

    expect(await phone.keychain.readConnection()).toBeNull();
    expect(phone.storage.getEntries()).toEqual({});
  });

  test('resets the state', () => {
    expect(getState()).toMatchObject({
      phase: 'unpaired',
      alertsById: new Map(),
      pendingActions: [],
    });
  });

  test('stops the ring', () => {
    expect(phone.getDeviceState().isRinging).toBe(false);
  });

  test('clears the tray and the badge', () => {
    expect(phone.getDeviceState().notifications).toEqual([]);
    expect(phone.notifications.getBadgeCount()).toBe(0);
  });

  test('ends the push registration', () => {
    expect(phone.pushService.isRegistered()).toBe(false);
  });

  test('closes the socket', () => {
    expect(server.getSocketCount()).toBe(0);
  });

  test('ends all retries', async () => {
    server.clearRequests();

    await advanceTime(120_000);

    expect(phone.backgroundTasks.isScheduled()).toBe(false);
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

test('posts the disconnect message when the app leaves the foreground', async () => {
  const context = await startApplication();
  await revokeDevice(context);

  context.phone.appState.setForeground(false);
  await advanceTime();

  expect(context.phone.notifications.getDisplayed()).toMatchObject([
    { title: DISCONNECT_MESSAGE },
  ]);
});

test('removes the disconnect message on pairing again', async () => {
  const context = await startApplication();
  context.phone.appState.setForeground(false);
  await revokeDevice(context);
  context.phone.appState.setForeground(true);

  await pairAgain(context);

  expect(context.phone.notifications.getDisplayed()).toEqual([]);
});
