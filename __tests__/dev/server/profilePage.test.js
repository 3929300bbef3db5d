import { decodeProfileQrCode } from '../../support/decodeProfileQrCode';
import { pairDevice, startPairedServer } from './support/apiClient';

test('shows a new pairing code on each load', async () => {
  const { server } = await startPairedServer();

  const firstCode = await decodeProfileQrCode(server);

  expect(await decodeProfileQrCode(server)).not.toBe(firstCode);
});

test('lists a device name as text, not markup', async () => {
  const { server, api } = await startPairedServer({ deviceName: '"><i>Phone' });

  const { data: html } = await api.get(server.profileUrl);

  expect(html).toContain('&quot;&gt;&lt;i&gt;Phone');
  expect(html).not.toContain('<i>');
});

test('revokes only the device whose form is submitted', async () => {
  const { server, api } = await startPairedServer();
  const { deviceId } = await pairDevice(server);
  const { data: html } = await api.get(server.profileUrl);
  const [, firstFormPath] = html.match(/<form method="post" action="([^"]+)"/);

  await api.post(`${server.httpUrl}${firstFormPath}`);

  expect(server.controls.getState().devices).toMatchObject([{ deviceId }]);
});

test('links to the CA certificate', async () => {
  const { server, api } = await startPairedServer();
  const { data: html } = await api.get(server.profileUrl);
  const [, downloadPath] = html.match(/href="([^"]+)" download/);

  const { data } = await api.get(`${server.url}${downloadPath}`);

  expect(data).toBe(server.caCertificate);
});
