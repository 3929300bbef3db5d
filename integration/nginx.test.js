import { startDevServer } from '../__tests__/support/startDevServer';
import { pairPhone } from './support/pairPhone';
import { startNginx } from './support/startNginx';
import { waitUntil } from './support/waitUntil';

async function pairThroughNginx(alertId = 'disk') {
  const server = await startDevServer({ alerts: [{ id: alertId }] });
  const nginx = await startNginx(server.httpUrl);
  return { server, nginx, ...(await pairPhone(server, nginx)) };
}

function getServerStatus(server, alertId) {
  return server.alertStore.getDetail(alertId).alert.status;
}

test('pairs and lists alerts under a path prefix', async () => {
  const { getState } = await pairThroughNginx();

  expect([...getState().alertsById.keys()]).toEqual(['disk']);
});

test.each(['disk', 'eu/disk #1'])(
  'acknowledges the alert %j',
  async alertId => {
    const { application, server } = await pairThroughNginx(alertId);

    application.acknowledge(alertId);

    await waitUntil(() =>
      expect(getServerStatus(server, alertId)).toBe('acknowledged'),
    );
  },
);

test('learns of a new alert over the socket', async () => {
  const { server, getState } = await pairThroughNginx();

  server.alertStore.addAlert({ id: 'cpu' });

  await waitUntil(() => expect(getState().alertsById.has('cpu')).toBe(true));
});

test('connects the socket as a WebSocket', async () => {
  const { nginx, phone } = await pairThroughNginx();

  // nginx logs a connection when it closes.
  phone.appState.setForeground(false);

  await waitUntil(() =>
    expect(nginx.readAccessLog()).toContain('/socket.io/ 101'),
  );
});

describe.each([
  [502, { isUpstreamDown: true }],
  [401, { isLoginRequired: true }],
])('when nginx answers with its own %i page', (status, fault) => {
  async function acknowledgeDuringFault() {
    const setup = await pairThroughNginx();
    const { application, nginx, getState } = setup;
    await nginx.restart(fault);
    application.acknowledge('disk');
    await waitUntil(() => {
      expect(nginx.readAccessLog()).toContain(`/acknowledge ${status}`);
      expect(getState().pendingActions[0].attempts).toBeGreaterThan(0);
    });
    await application.refresh();
    return setup;
  }

  test('keeps the pairing, the cache and the queue', async () => {
    const { phone, getState } = await acknowledgeDuringFault();

    expect(await phone.keychain.readConnection()).not.toBeNull();
    expect(getState().alertsById.has('disk')).toBe(true);
    expect(getState()).toMatchObject({
      phase: 'paired',
      hasSyncError: true,
      pendingActions: [{ alertId: 'disk', action: 'ack' }],
    });
  });

  test('sends the queued action after recovery', async () => {
    const { server, nginx, getState } = await acknowledgeDuringFault();

    await nginx.restart();

    await waitUntil(() => expect(getState().pendingActions).toEqual([]));
    expect(getServerStatus(server, 'disk')).toBe('acknowledged');
  });

  test('reconnects the socket after recovery', async () => {
    const { nginx, getState } = await acknowledgeDuringFault();
    expect(getState().socketStatus).toBe('reconnecting');

    await nginx.restart();

    await waitUntil(() => expect(getState().socketStatus).toBe('live'));
  });
});
