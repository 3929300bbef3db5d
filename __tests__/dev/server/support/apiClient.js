import { Agent } from 'node:https';
import axios from 'axios';
import { startDevServer } from '../../../support/startDevServer';

// Calls the HTTPS listener, and resolves for every status.
export function createApiClient(server, accessToken) {
  return axios.create({
    baseURL: `${server.url}/api/v1`,
    headers: accessToken && { Authorization: `Bearer ${accessToken}` },
    httpsAgent: new Agent({ ca: server.caCertificate }),
    proxy: false,
    validateStatus: null,
  });
}

export function buildPairingBody(server, overrides) {
  return {
    token: server.controls.issuePairingToken().token,
    pushToken: 'push-token',
    platform: 'android',
    deviceName: 'Test phone',
    ...overrides,
  };
}

// `pushes` collects what the server sends to the new device.
export async function pairDevice(server, overrides) {
  const body = buildPairingBody(server, overrides);
  const { data } = await createApiClient(server).post('/pair', body);
  const { deviceId, accessToken } = data;
  const pushes = [];
  server.onPush(push => {
    if (push.deviceId === deviceId) {
      pushes.push(push);
    }
  });
  return {
    deviceId,
    accessToken,
    pushes,
    api: createApiClient(server, accessToken),
  };
}

// Starts a server whose only open alert is 'disk', with one paired device.
export async function startPairedServer(deviceOverrides) {
  const server = await startDevServer({
    alerts: [{ id: 'disk', title: 'Disk full' }],
  });
  return { server, ...(await pairDevice(server, deviceOverrides)) };
}
