import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpPreview } from './support/setUpPreview.mjs';

const { openPreview, restartDevProcess } = setUpPreview();
const UNPAIRED_PATH = '/?frame=off&paired=false';
const LAPTOP_VIEWPORT = { width: 1280, height: 720 };

async function openFramedPreview() {
  const preview = await openPreview({ path: '/', viewport: LAPTOP_VIEWPORT });
  const phone = preview.page.frameLocator('iframe');
  await phone.getByText(/^Live/).waitFor();
  await phone
    .getByTestId(/^alert-row-/)
    .first()
    .waitFor();
  return { ...preview, phone };
}

test('opens paired and populated, with no console error or warning', async () => {
  const { pageErrors } = await openFramedPreview();

  assert.deepEqual(pageErrors, []);
});

test('fits a laptop window without scrolling', async () => {
  const { page } = await openFramedPreview();

  const contentSize = await page.evaluate(() => ({
    width: document.documentElement.scrollWidth,
    height: document.documentElement.scrollHeight,
  }));

  assert.deepEqual(contentSize, LAPTOP_VIEWPORT);
});

test('pairs manually with a server URL and a token', async () => {
  const { app, server } = await openPreview({ path: UNPAIRED_PATH });

  await app.submitPairingForm(await server.callControl('issuePairingToken'));

  await app.waitForText('Open alerts');
  const { devices } = await server.callControl('getState');
  assert.equal(devices.length, 1);
});

test('pairs a fresh install through the fake camera', async () => {
  const { app, phone, server } = await openFramedPreview();
  await app.pressButton('Fresh install');
  await phone.getByRole('button', { name: 'Scan QR code' }).click();
  await phone.getByLabel('Torch').waitFor();

  await app.pressButton('Show the QR code');

  await phone.getByText('Open alerts').waitFor();
  const { devices } = await server.callControl('getState');
  assert.equal(devices.length, 2);
});

test('opens the alert whose notification is tapped in the tray', async () => {
  const { app, page, phone, server } = await openFramedPreview();
  await app.pressButton('Lock');
  await server.callControl('triggerAlerts', {
    fields: { title: 'Fan stopped' },
  });

  await page
    .getByLabel('Notification tray')
    .getByText('Fan stopped')
    .last()
    .click();

  assert.match(
    await phone.getByTestId('alert-detail').innerText(),
    /Fan stopped/,
  );
});

test('fails requests in airplane mode', async () => {
  const { app, server } = await openPreview({ path: UNPAIRED_PATH });
  await app.callControl('setOnline', false);

  await app.submitPairingForm(await server.callControl('issuePairingToken'));

  await app.waitForText('Server unreachable');
  const { devices } = await server.callControl('getState');
  assert.deepEqual(devices, []);
});

test('pairs again when the stored pairing is from an earlier dev process', async () => {
  const { app, page, pageErrors } = await openPreview();
  await app.getRow('Triggered').first().waitFor();
  const previewUrl = page.url();
  await page.goto('about:blank');
  await restartDevProcess();

  await page.goto(previewUrl);

  await app.waitForText(/^Live/);
  assert.deepEqual(pageErrors, []);
});
