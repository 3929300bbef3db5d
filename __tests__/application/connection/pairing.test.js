import { PAIRING_TOKEN, SERVER_URL, USER_NAME } from '../../support/fixtures';
import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

const VALUES = { serverUrl: SERVER_URL, token: PAIRING_TOKEN };
const HTML_PAGE = { body: '<html></html>', isHtml: true };

function startUnpaired() {
  return startApplication({ isPaired: false });
}

test('registers the device with its name, platform and push token', async () => {
  const { phone, server } = await startApplication();

  expect(server.getDevice()).toMatchObject({
    deviceName: await phone.device.getDeviceName(),
    platform: phone.device.platform,
    pushToken: await phone.pushService.getToken(),
  });
});

test('stays paired after a restart', async () => {
  const { restart, getState } = await startApplication();

  await restart();

  expect(getState().connection).toMatchObject({
    serverUrl: SERVER_URL,
    userName: USER_NAME,
  });
});

test.each([
  ['notAlertingServer', 'GET /version', { status: 200, ...HTML_PAGE }],
  ['notAlertingServer', 'GET /version', { status: 404, ...HTML_PAGE }],
  ['notAlertingServer', 'GET /version', { status: 200, body: { v: '9.1' } }],
  ['unreachable', 'GET /version', { status: 502, ...HTML_PAGE }],
  ['unreachable', 'GET /version', { status: 401, ...HTML_PAGE }],
  ['appOutdated', 'GET /version', { status: 200, body: { apiVersion: 2 } }],
  ['invalidToken', 'POST /pair', { status: 401, body: { error: 'token' } }],
  ['serverError', 'POST /pair', { status: 500 }],
  ['serverError', 'POST /pair', { status: 201, body: {} }],
])('fails with %s when %s answers %j', async (errorCode, route, response) => {
  const { application, server, getState } = await startUnpaired();
  server.stubResponse(route, response);

  await application.pair(VALUES);

  expect(getState().pairing.errorCode).toBe(errorCode);
});

test.each(['unreachable', 'certificate'])(
  'does not spend the token after the transport error %s',
  async errorCode => {
    const { application, server, getState } = await startUnpaired();
    server.failRequests('GET /version', errorCode);

    await application.pair(VALUES);

    expect(getState().pairing.errorCode).toBe(errorCode);
    expect(server.getRoutes()).not.toContain('POST /pair');
  },
);

test('stores nothing after a failure', async () => {
  const { application, phone } = await startUnpaired();

  await application.pair({ ...VALUES, token: 'used' });

  expect(phone.storage.getEntries()).toEqual({});
  expect(await phone.keychain.readConnection()).toBeNull();
  expect(phone.pushService.isRegistered()).toBe(false);
});

test('undoes a pairing that the keychain cannot hold', async () => {
  const { application, phone, server, getState } = await startUnpaired();
  phone.keychain.setFailing(true);

  await application.pair(VALUES);

  expect(getState().pairing.errorCode).toBe('storage');
  expect(phone.storage.getEntries()).toEqual({});
  expect(server.getDevice()).toBeNull();
});

test('submits the token once for a double tap', async () => {
  const { application, server } = await startUnpaired();

  await Promise.all([application.pair(VALUES), application.pair(VALUES)]);

  const pairRoutes = server.getRoutes().filter(route => route === 'POST /pair');
  expect(pairRoutes).toHaveLength(1);
});

test('does not submit the token after the user leaves', async () => {
  const { application, server } = await startUnpaired();
  const releaseReply = server.deferNextReply('GET /version');
  application.pair(VALUES);

  application.cancelPairing();
  releaseReply();
  await advanceTime();

  expect(server.getRoutes()).toEqual(['GET /version']);
});

test('completes when the user leaves after the token was submitted', async () => {
  const { application, server, getState } = await startUnpaired();
  const releaseReply = server.deferNextReply('POST /pair');
  application.pair(VALUES);
  await advanceTime();

  application.cancelPairing();
  releaseReply();
  await advanceTime();

  expect(getState().phase).toBe('paired');
});

test('pairs when the notification permission is refused', async () => {
  const { server } = await startApplication({
    configure: ({ phone }) => phone.pushService.setPermissionResponse('denied'),
  });

  expect(server.getDevice().permission).toBe('denied');
});

test('pairs when no push token can be fetched', async () => {
  const { server } = await startApplication({
    configure: ({ phone }) => phone.pushService.setTokenError('noDistributor'),
  });

  expect(server.getDevice().pushToken).toBeNull();
});

describe('the local network permission', () => {
  test.each([
    ['https://192.168.1.20:8443', 1],
    [SERVER_URL, 0],
  ])('for %s is requested %i times', async (serverUrl, expectedCount) => {
    const { application, phone } = await startUnpaired();

    await application.pair({ ...VALUES, serverUrl });

    const requestCount = phone.systemSettings.getLocalNetworkRequestCount();
    expect(requestCount).toBe(expectedCount);
  });

  test('lets a public name with a local address pair', async () => {
    const { application, phone, server, getState } = await startUnpaired();
    const allowRequests = server.failRequests(/./);
    phone.systemSettings.requestLocalNetworkPermission = async () => {
      allowRequests();
      return true;
    };

    await application.pair(VALUES);

    expect(getState().phase).toBe('paired');
  });
});

test('erases what an earlier connection left in storage', async () => {
  const { application, phone } = await startUnpaired();
  await phone.storage.setMany({ 'record:stale': '[]' });

  await application.pair(VALUES);

  expect(phone.storage.getEntries()).not.toHaveProperty('record:stale');
});
