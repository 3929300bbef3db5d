import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpPreview } from './support/setUpPreview.mjs';

const { openPreview } = setUpPreview();
const SWIPE_DISTANCE = 150;
const ALERT = { id: 'fan', title: 'Fan stopped in rack 4', severity: 'high' };
const OTHER_ALERT = { id: 'ups', title: 'UPS is on battery', severity: 'low' };

function openAlertList() {
  return openPreview({ openAlerts: [ALERT, OTHER_ALERT] });
}

async function acknowledgeOffline(app) {
  await app.getRow(ALERT.title).click();
  await app.callControl('setOnline', false);
  await app.pressButton('Acknowledge');
  await app.waitForText('Saved. It will be sent when you’re online.');
}

test('acknowledges an alert from its detail', async () => {
  const { app, server } = await openAlertList();
  await app.getRow(ALERT.title).click();

  await app.pressButton('Acknowledge');

  await app.waitForText('Alert acknowledged');
  const { alert } = await server.fetchDetail(ALERT.id);
  assert.equal(alert.status, 'acknowledged');
});

test('resolves an alert with a note', async () => {
  const { app, page, server } = await openAlertList();
  await app.getRow(ALERT.title).click();
  await app.pressButton('Resolve');
  await page.getByLabel('Note (optional)').fill('Replaced the fan.');

  await app.pressButton('Resolve');

  await app.waitForText('Alert resolved');
  const { type, note } = (await server.fetchDetail(ALERT.id)).events.at(-1);
  assert.deepEqual(
    { type, note },
    { type: 'resolved', note: 'Replaced the fan.' },
  );
});

test('acknowledges a row that is dragged to the right', async () => {
  const { app, page, server } = await openAlertList();

  await app.dragRow(ALERT.title, SWIPE_DISTANCE);
  await page.mouse.up();

  await app.waitForText('Alert acknowledged');
  const { alert } = await server.fetchDetail(ALERT.id);
  assert.equal(alert.status, 'acknowledged');
});

test('asks to resolve a row that is dragged to the left', async () => {
  const { app, page } = await openAlertList();

  await app.dragRow(ALERT.title, -SWIPE_DISTANCE);
  await page.mouse.up();

  assert.match(
    await page.getByRole('dialog').textContent(),
    /Resolve this alert\?.*Fan stopped/,
  );
});

test('keeps a drag on its alert when another alert arrives above it', async () => {
  const { app, page, server } = await openAlertList();
  await app.dragRow(ALERT.title, SWIPE_DISTANCE);
  await server.callControl('triggerAlerts', {
    fields: { id: 'arrival', severity: 'critical' },
  });
  await app.waitForText('All 3');

  await page.mouse.up();

  await app.waitForText('Alert acknowledged');
  const draggedDetail = await server.fetchDetail(ALERT.id);
  const arrivalDetail = await server.fetchDetail('arrival');
  assert.equal(draggedDetail.alert.status, 'acknowledged');
  assert.equal(arrivalDetail.alert.status, 'triggered');
});

test('still marks an offline action as not sent after a reload', async () => {
  const { app, page } = await openAlertList();
  await acknowledgeOffline(app);

  await page.reload();

  assert.match(await app.getRow(ALERT.title).textContent(), /Not sent yet/);
});

test('sends an action from before a reload when the network returns', async () => {
  const { app, page, server } = await openAlertList();
  await acknowledgeOffline(app);
  await page.reload();

  await app.callControl('setOnline', true);

  await app.waitForText('Alert acknowledged');
  const { alert } = await server.fetchDetail(ALERT.id);
  assert.equal(alert.status, 'acknowledged');
});
