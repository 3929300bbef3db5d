import { AlertRow } from '../../../src/components/AlertRow';
import {
  advanceClock,
  applyChange,
  getListedIds,
  getRowText,
  renderOpenAlerts,
  runRowAction,
} from '../../support/alertScreens';
import { buildAlerts } from '../../support/fixtures';

jest.useFakeTimers();

// The real row, wrapped to count its renders.
jest.mock('../../../src/components/AlertRow', () => ({
  AlertRow: jest.fn(
    jest.requireActual('../../../src/components/AlertRow').AlertRow,
  ),
}));

async function renderRows() {
  const context = await renderOpenAlerts({ alerts: buildAlerts(5) });
  AlertRow.mockClear();
  return context;
}

function getRenderedIds() {
  return AlertRow.mock.calls.map(([{ alert }]) => alert.id);
}

test('renders one row when one alert changes', async () => {
  const { server } = await renderRows();

  await applyChange(() => server.applyRemoteAction('a-3', 'acknowledge'));

  expect(getRenderedIds()).toEqual(['a-3']);
});

test('renders no row on an unchanged refresh', async () => {
  const { application } = await renderRows();

  await applyChange(application.refresh);

  expect(getRenderedIds()).toEqual([]);
});

test('does not render a row with a queued action when another is queued', async () => {
  const { setOnline } = await renderRows();
  await setOnline(false);

  await runRowAction('a-1', 'acknowledge');
  await runRowAction('a-2', 'acknowledge');

  expect(getRenderedIds()).toEqual(['a-1', 'a-2']);
});

test('keeps ages current without rendering rows', async () => {
  await renderRows();

  await advanceClock(60_000);

  expect(getRowText('a-1', '3m')).toBeOnTheScreen();
  expect(getRenderedIds()).toEqual([]);
});

test('mounts only the first rows of 5,000 alerts', async () => {
  await renderOpenAlerts({ alerts: buildAlerts(5000) });

  expect(getListedIds()).toContain('a-1');
  expect(getListedIds().length).toBeLessThan(50);
});

async function renderBurst(pushFields) {
  const context = await renderOpenAlerts({ alerts: [] });
  AlertRow.mockClear();
  for (const alert of buildAlerts(3)) {
    await context.addAlert(alert);
    await context.sendPush(alert, pushFields);
  }
  return context;
}

test('lists only the first alert of a burst at once', async () => {
  await renderBurst({ ring: false });

  expect(getListedIds()).toEqual(['a-1']);
});

test('lists the other alerts of a burst together', async () => {
  await renderBurst({ ring: false });

  await advanceClock(500);

  expect(getListedIds()).toHaveLength(3);
});

test('renders no arriving row behind a call', async () => {
  await renderBurst({ ring: true });

  await advanceClock(1000);

  expect(getRenderedIds()).not.toContain('a-3');
});

test('lists the alerts that arrived behind a call as soon as it ends', async () => {
  const { pressButton } = await renderBurst({ ring: true });
  await advanceClock(1000);

  await pressButton('Silence');

  expect(getListedIds()).toHaveLength(3);
});
