import { startDevServer } from '../__tests__/support/startDevServer';
import { pairPhone } from './support/pairPhone';
import { startNtfy } from './support/startNtfy';
import { subscribeToNtfy } from './support/subscribeToNtfy';
import { waitUntil } from './support/waitUntil';

// In the background the socket is closed, so only ntfy reaches the phone.
async function startBackgroundPhone() {
  const ntfy = await startNtfy();
  const server = await startDevServer({ alerts: [], pushAgent: ntfy.agent });
  const { application, phone, getState } = await pairPhone(server);
  const ciphertexts = [];
  const pushToken = await subscribeToNtfy(ntfy, ({ ciphertext, text }) => {
    ciphertexts.push(ciphertext);
    phone.pushService.deliver(text);
  });
  await phone.pushService.rotateToken(pushToken);
  phone.appState.setForeground(false);
  return { application, server, phone, getState, ciphertexts };
}

test('rings for an alert', async () => {
  const { server, phone } = await startBackgroundPhone();

  await server.controls.triggerAlerts({
    ring: true,
    fields: { title: 'Disk full' },
  });

  await waitUntil(() => expect(phone.getDeviceState().isRinging).toBe(true));
  expect(phone.getDeviceState().notifications[0].title).toBe('Disk full');
});

test('rings for a title that exceeds the message limit of ntfy', async () => {
  const { server, phone } = await startBackgroundPhone();

  await server.controls.triggerAlerts({
    ring: true,
    fields: { title: '磁盘已满'.repeat(1000) },
  });

  await waitUntil(() => expect(phone.getDeviceState().isRinging).toBe(true));
});

test('shows ntfy no alert text', async () => {
  const { server, ciphertexts } = await startBackgroundPhone();

  await server.controls.triggerAlerts({ fields: { title: 'Disk full' } });

  await waitUntil(() => expect(ciphertexts).toHaveLength(1));
  expect(ciphertexts[0].includes('Disk full')).toBe(false);
});

test('delivers all of a burst of 100', async () => {
  const { server, getState } = await startBackgroundPhone();

  await server.controls.triggerAlerts({ count: 100, ring: true });

  await waitUntil(() =>
    expect(getState().incomingCall.alerts).toHaveLength(100),
  );
});

test('reports the arrival of a test notification', async () => {
  const { application, getState } = await startBackgroundPhone();

  await application.sendTestPush();

  await waitUntil(() => expect(getState().testPush.status).toBe('arrived'));
});
