import { selectConnectionStatus } from '../../../src/application/selectors';
import { buildAlert } from '../../support/fixtures';
import { advanceTime, startApplication } from '../../support/startApplication';

jest.useFakeTimers();

function countListRequests(server) {
  return server.getRoutes().filter(route => route === 'GET /alerts').length;
}

describe('a full fetch', () => {
  test('runs once at launch', async () => {
    const { server, restart } = await startApplication();

    await restart();

    expect(countListRequests(server)).toBe(1);
  });

  test('runs when the app returns to the foreground', async () => {
    const { phone, server } = await startApplication();
    phone.appState.setForeground(false);

    phone.appState.setForeground(true);
    await advanceTime();

    expect(countListRequests(server)).toBe(1);
  });

  test('runs when the network returns', async () => {
    const { phone, server } = await startApplication();
    phone.network.setOnline(false);

    phone.network.setOnline(true);
    await advanceTime();

    expect(countListRequests(server)).toBe(1);
  });

  test('runs when the socket reconnects', async () => {
    const { server } = await startApplication();
    server.setSocketAvailable(false);

    server.setSocketAvailable(true);
    await advanceTime();

    expect(countListRequests(server)).toBe(1);
  });

  test('also fetches the visible detail', async () => {
    const { application, server, getState } = await startApplication({
      alerts: [buildAlert()],
    });
    application.watchAlertDetail('a-1');
    await advanceTime();
    server.applyRemoteAction('a-1', 'resolve', { shouldNotify: false });

    await application.refresh();

    expect(getState().timelines.get('a-1').at(-1).type).toBe('resolved');
  });
});

describe('polling', () => {
  test('runs every 30 s while the list is visible', async () => {
    const { application, server } = await startApplication();

    application.watchOpenList();
    await advanceTime(90_000);

    expect(countListRequests(server)).toBe(3);
  });

  test('stops when the list is hidden', async () => {
    const { application, server } = await startApplication();
    const stopWatching = application.watchOpenList();

    stopWatching();
    await advanceTime(90_000);

    expect(countListRequests(server)).toBe(0);
  });

  test('stops in the background', async () => {
    const { application, phone, server } = await startApplication();
    application.watchOpenList();

    phone.appState.setForeground(false);
    await advanceTime(90_000);

    expect(countListRequests(server)).toBe(0);
  });
});

test('closes the socket in the background', async () => {
  const { phone, server } = await startApplication();
  expect(server.getSocketCount()).toBe(1);

  phone.appState.setForeground(false);

  expect(server.getSocketCount()).toBe(0);
});

describe('the connection status', () => {
  test('is live while the socket is connected', async () => {
    const { getState } = await startApplication();

    expect(selectConnectionStatus(getState())).toBe('live');
  });

  test('is reconnecting after the socket drops', async () => {
    const { server, getState } = await startApplication();

    server.setSocketAvailable(false);

    expect(selectConnectionStatus(getState())).toBe('reconnecting');
  });

  test('is offline after a request fails', async () => {
    const { application, server, getState } = await startApplication();
    server.failRequests('GET /alerts');

    await application.refresh();

    expect(selectConnectionStatus(getState())).toBe('offline');
  });
});

describe('a detail', () => {
  test('takes one request, with the id percent-encoded', async () => {
    const { application, server } = await startApplication({
      alerts: [buildAlert({ id: 'db/1?x#é' })],
    });

    application.watchAlertDetail('db/1?x#é');
    await advanceTime();

    expect(server.getRoutes()).toEqual(['GET /alerts/db%2F1%3Fx%23%C3%A9']);
  });

  test('is not found once the server has deleted its alert', async () => {
    const { application, server, getState } = await startApplication({
      alerts: [buildAlert()],
    });
    server.alertStore.deleteAlert('a-1');

    application.watchAlertDetail('a-1');
    await advanceTime();

    expect(getState().detailError.code).toBe('notFound');
    expect(getState().alertsById.has('a-1')).toBe(false);
  });

  test('keeps its alert when a proxy answers 404', async () => {
    const { application, server, getState } = await startApplication({
      alerts: [buildAlert()],
    });
    server.stubResponse(/GET/, { status: 404, body: '404 page not found' });

    application.watchAlertDetail('a-1');
    await advanceTime();

    expect(getState().detailError.code).toBe('failed');
    expect(getState().alertsById.has('a-1')).toBe(true);
  });
});
