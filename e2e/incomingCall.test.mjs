import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpPreview } from './support/setUpPreview.mjs';

const { openPreview } = setUpPreview();
const ALERT = { id: 'fan', title: 'Fan stopped in rack 4', severity: 'high' };
const RINGING_PUSH = {
  alertId: ALERT.id,
  title: ALERT.title,
  severity: ALERT.severity,
  ring: true,
};

async function receiveCall({ appState = 'active' } = {}) {
  const preview = await openPreview({
    path: '/?frame=screen',
    openAlerts: [ALERT],
  });
  await preview.app.callControl('setAppState', appState);
  await preview.app.callControl('sendPush', RINGING_PUSH);
  await preview.app.waitForText('Incoming alert');
  return preview;
}

test('shows the alert of a ringing push on the call screen', async () => {
  const { page } = await receiveCall();

  assert.match(
    await page.getByTestId('incoming-call').textContent(),
    /Fan stopped/,
  );
});

for (const appState of ['active', 'background']) {
  test(`rings when the app state is ${appState}`, async () => {
    const { app } = await receiveCall({ appState });

    const { isRinging } = await app.callControl('getDeviceState');

    assert.equal(isRinging, true);
  });

  test(`acknowledges a call and stops ringing when the app state is ${appState}`, async () => {
    const { app, page, server } = await receiveCall({ appState });

    await Promise.all([
      page.waitForResponse(/\/acknowledge$/),
      app.pressButton('Acknowledge'),
    ]);

    const { alert } = await server.fetchDetail(ALERT.id);
    const { isRinging } = await app.callControl('getDeviceState');
    assert.equal(alert.status, 'acknowledged');
    assert.equal(isRinging, false);
  });
}

test('rings once for a burst of five', async () => {
  const { app, server } = await openPreview();
  await app.waitForText(/^Live/);

  await server.callControl('triggerAlerts', { count: 5, ring: true });

  await app.waitForText('+4 more alerts');
  const { ringCount } = await app.callControl('getDeviceState');
  assert.equal(ringCount, 1);
});
