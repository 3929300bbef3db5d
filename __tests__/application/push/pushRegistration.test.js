import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

async function returnToForeground(phone) {
  phone.appState.setForeground(false);
  phone.appState.setForeground(true);
  await advanceTime();
}

/** The token has rotated, and the server missed the update. */
async function startWithUnsentToken() {
  const context = await startApplication();
  const restoreServer = context.server.failRequests('PUT /device');
  await context.phone.pushService.rotateToken('rotated');
  restoreServer();
  return context;
}

test('sends the registration once at launch', async () => {
  const { server, restart } = await startApplication();

  await restart();

  const routes = server.getRoutes().filter(route => route === 'PUT /device');
  expect(routes).toHaveLength(1);
});

test('does not repeat a registration that the server has', async () => {
  const { phone, server } = await startApplication();

  await returnToForeground(phone);

  expect(server.getRoutes()).not.toContain('PUT /device');
});

test('sends a rotated token', async () => {
  const { phone, server } = await startApplication();

  await phone.pushService.rotateToken('rotated');

  expect(server.getDevice().pushToken).toBe('rotated');
});

test('sends the ringtone setting', async () => {
  const { application, server } = await startApplication();

  await application.setRingEnabled(false);

  expect(server.getDevice().ringEnabled).toBe(false);
});

test('sends a permission that changed in the system settings', async () => {
  const { phone, server } = await startApplication();
  phone.pushService.setPermission('denied');

  await returnToForeground(phone);

  expect(server.getDevice().permission).toBe('denied');
});

describe('a token that the server missed is sent', () => {
  test('on foreground', async () => {
    const { phone, server } = await startWithUnsentToken();

    await returnToForeground(phone);

    expect(server.getDevice().pushToken).toBe('rotated');
  });

  test('on reconnect', async () => {
    const { phone, server } = await startWithUnsentToken();
    phone.network.setOnline(false);

    phone.network.setOnline(true);
    await advanceTime();

    expect(server.getDevice().pushToken).toBe('rotated');
  });

  test('by the system job', async () => {
    const { phone, server } = await startWithUnsentToken();

    await phone.backgroundTasks.run();

    expect(server.getDevice().pushToken).toBe('rotated');
  });
});

test('keeps the token on the server when a later fetch fails', async () => {
  const { phone, server, restart } = await startApplication();
  const { pushToken } = server.getDevice();
  phone.pushService.setTokenError('registrationFailed');

  await restart();

  expect(server.getDevice().pushToken).toBe(pushToken);
});

test('does not take a login page as the server’s confirmation', async () => {
  const { phone, server } = await startApplication();
  const loginPage = { status: 200, body: '<html></html>', isHtml: true };
  const restoreServer = server.stubResponse('PUT /device', loginPage);
  await phone.pushService.rotateToken('rotated');
  restoreServer();

  await returnToForeground(phone);

  expect(server.getDevice().pushToken).toBe('rotated');
});

test('notifies when the push service ends the registration', async () => {
  const { phone } = await startApplication();
  phone.appState.setForeground(false);

  await phone.pushService.rotateToken(null);

  expect(phone.notifications.getDisplayed()).toMatchObject([
    { title: 'Alerts won’t reach you by push' },
  ]);
});
