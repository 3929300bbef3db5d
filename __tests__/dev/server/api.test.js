import { startDevServer } from '../../support/startDevServer';
import {
  buildPairingBody,
  createApiClient,
  startPairedServer,
} from './support/apiClient';

afterEach(() => jest.restoreAllMocks());

test('refuses a pairing token the second time', async () => {
  const server = await startDevServer();
  const api = createApiClient(server);
  const body = buildPairingBody(server);
  await api.post('/pair', body);

  expect((await api.post('/pair', body)).status).toBe(401);
});

test('refuses a pairing token after 10 minutes', async () => {
  const server = await startDevServer();
  const body = buildPairingBody(server);
  const expiryTime = Date.now() + 10 * 60000;
  jest.spyOn(Date, 'now').mockReturnValue(expiryTime);

  expect((await createApiClient(server).post('/pair', body)).status).toBe(401);
});

test('refuses a request without an access token', async () => {
  const { server } = await startPairedServer();

  expect((await createApiClient(server).get('/alerts/disk')).status).toBe(401);
});

test('refuses the access token of an unpaired device', async () => {
  const { api } = await startPairedServer();

  await api.delete('/device');

  expect((await api.get('/alerts/disk')).status).toBe(401);
});

test('finds an alert whose id needs percent-encoding', async () => {
  const { server, api } = await startPairedServer();
  const { id } = server.alertStore.addAlert({ id: 'eu/disk #1?' });

  const { data } = await api.get(`/alerts/${encodeURIComponent(id)}`);

  expect(data.alert.id).toBe(id);
});

test('answers a malformed body with a JSON error', async () => {
  const { api } = await startPairedServer();

  const reply = await api.post('/assistant', Buffer.from('{'), {
    headers: { 'Content-Type': 'application/json' },
  });

  expect(reply).toMatchObject({
    status: 400,
    data: { error: 'invalid_request' },
  });
});

test('compresses a list', async () => {
  const { api } = await startPairedServer();

  const { headers } = await api.get('/alerts?status=resolved', {
    headers: { 'Accept-Encoding': 'gzip' },
    decompress: false,
  });

  expect(headers['content-encoding']).toBe('gzip');
});

describe('assistant', () => {
  test('composes its answer from the timeline', async () => {
    const { api } = await startPairedServer();
    await api.post('/alerts/disk/resolve', { note: 'Rotated the logs' });

    const { data } = await api.post('/assistant', { alertId: 'disk' });

    expect(data.text).toMatch(
      /Disk full.*Dev Responder resolved it.*Rotated the logs/s,
    );
  });

  test('says that its answer is a sample', async () => {
    const { api } = await startPairedServer();

    const { data } = await api.post('/assistant', { alertId: 'disk' });

    expect(data.text).toContain('This is a sample answer.');
  });
});
