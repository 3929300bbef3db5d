import { io } from 'socket.io-client';
import { registerCleanup } from '../../support/testCleanup';
import { startPairedServer } from './support/apiClient';

function openSocket(server, token) {
  const socket = io(server.url, {
    auth: { token },
    ca: server.caCertificate,
    reconnection: false,
    transports: ['websocket'],
  });
  registerCleanup(() => socket.close());
  return socket;
}

function waitForEvent(socket, eventName) {
  return new Promise(resolve => socket.once(eventName, resolve));
}

async function startConnectedSocket() {
  const { server, accessToken } = await startPairedServer();
  const socket = openSocket(server, accessToken);
  await waitForEvent(socket, 'connect');
  return { server, socket };
}

test('announces a new alert', async () => {
  const { server, socket } = await startConnectedSocket();

  const { id, updatedAt } = server.alertStore.addAlert({});

  expect(await waitForEvent(socket, 'alert.created')).toEqual({
    alertId: id,
    updatedAt,
  });
});

test('announces a remote action unless shouldNotify is false', async () => {
  const { server, socket } = await startConnectedSocket();
  const firstUpdate = waitForEvent(socket, 'alert.updated');

  await server.controls.applyRemoteAction({
    action: 'acknowledge',
    shouldNotify: false,
  });
  const { alert } = await server.controls.applyRemoteAction({
    action: 'resolve',
  });

  expect(await firstUpdate).toEqual({
    alertId: 'disk',
    updatedAt: alert.updatedAt,
  });
});

test('refuses an unknown access token', async () => {
  const { server } = await startPairedServer();

  const error = await waitForEvent(
    openSocket(server, 'unknown'),
    'connect_error',
  );

  expect(error.message).toBe('unauthorized');
});

test('disconnects a revoked device', async () => {
  const { server, socket } = await startConnectedSocket();

  server.controls.revokeDevices();

  expect(await waitForEvent(socket, 'disconnect')).toBe('io server disconnect');
});
