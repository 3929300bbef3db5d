import { once } from 'node:events';
import { startPairedServer } from './support/apiClient';

test('runs a control with the request body as its argument', async () => {
  const { server, api } = await startPairedServer();

  const { data } = await api.post(`${server.httpUrl}/dev/triggerAlerts`, {
    count: 2,
  });

  expect(data.alerts).toHaveLength(2);
});

test('says why a control cannot run', async () => {
  const { server, api } = await startPairedServer();

  const reply = await api.post(`${server.httpUrl}/dev/sendLatePush`);

  expect(reply).toMatchObject({
    status: 400,
    data: { error: 'There is no acknowledged alert.' },
  });
});

test('streams pushes as server-sent events', async () => {
  const { server, api, pushes } = await startPairedServer();
  const { data: stream } = await api.get(`${server.httpUrl}/dev/pushes`, {
    responseType: 'stream',
  });

  await server.controls.triggerAlerts();
  const [chunk] = await once(stream, 'data');
  stream.destroy();

  expect(String(chunk)).toBe(`data: ${JSON.stringify(pushes[0])}\n\n`);
});

test.each([
  ['POST', '/dev/issuePairingToken'],
  ['GET', '/profile'],
])('keeps %s %s off the HTTPS listener', async (method, path) => {
  const { server, api } = await startPairedServer();

  const { status } = await api.request({ method, url: `${server.url}${path}` });

  expect(status).toBe(404);
});

test('lets a page on another loopback port read replies', async () => {
  const { server, api } = await startPairedServer();
  const origin = 'http://localhost:8100';

  const { headers } = await api.get(`${server.httpUrl}/api/v1/version`, {
    headers: { origin },
  });

  expect(headers['access-control-allow-origin']).toBe(origin);
});

test.each([
  { origin: 'https://example.com' },
  { origin: 'http://localhost.example.com' },
  { host: 'example.com' },
])('refuses a control request with headers %j', async headers => {
  const { server, api } = await startPairedServer();

  const { status } = await api.post(
    `${server.httpUrl}/dev/getState`,
    {},
    { headers },
  );

  expect(status).toBe(403);
});
