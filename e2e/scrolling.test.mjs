import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpPreview } from './support/setUpPreview.mjs';

const { openPreview } = setUpPreview();
// Far enough down that the list has unmounted rows above it.
const TARGET_INDEX = 80;
const SCROLL_STEP_ROW_COUNT = 5;
const OPEN_ALERTS = Array.from({ length: 300 }, (_, index) => ({
  id: `node-${index}`,
  title: `Node ${index} is low on memory`,
}));

async function openScrolledList() {
  const preview = await openPreview({ openAlerts: OPEN_ALERTS });
  const getRow = index => preview.page.getByTestId(`alert-row-node-${index}`);
  for (let index = 0; index <= TARGET_INDEX; index += SCROLL_STEP_ROW_COUNT) {
    await getRow(index).scrollIntoViewIfNeeded();
  }
  return { ...preview, targetRow: getRow(TARGET_INDEX) };
}

async function triggerBurst({ app, server }) {
  await server.callControl('triggerAlerts', {
    count: 60,
    shouldPush: false,
    fields: { title: 'Rack lost power', severity: 'critical' },
  });
  await app.callControl('pullToRefresh');
  await app.waitForText('All 360');
}

test('keeps a scrolled list still when 60 alerts arrive above it', async () => {
  const preview = await openScrolledList();
  const expectedBox = await preview.targetRow.boundingBox();

  await triggerBurst(preview);

  assert.deepEqual(await preview.targetRow.boundingBox(), expectedBox);
});

test('scrolls to the top when "60 new alerts" is pressed', async () => {
  const preview = await openScrolledList();
  const { app, page } = preview;
  await triggerBurst(preview);

  await app.pressButton('60 new alerts');

  await app.waitForText('Rack lost power');
  const list = page.getByTestId('open-alert-list');
  assert.equal(await list.evaluate(element => element.scrollTop), 0);
});
