import { fireEvent, screen } from '@testing-library/react-native';
import {
  applyChange,
  getListedIds,
  getRowText,
  renderOpenAlerts,
} from '../../support/alertScreens';
import { getAnnouncements } from '../../support/announcements';
import { buildAlert, buildAlerts } from '../../support/fixtures';

jest.useFakeTimers();

const BURST_WINDOW_MS = 5000;
const CRITICAL_FIELDS = { id: 'new', severity: 'critical' };

function scrollList(offset) {
  return fireEvent.scroll(screen.getByTestId('open-alert-list'), {
    nativeEvent: { contentOffset: { y: offset } },
  });
}

/** Jest has no layout, so the test reports the visible row itself. */
async function scrollToRow({ application }, alertId) {
  const item = application.store.getState().alertsById.get(alertId);
  await scrollList(100);
  await fireEvent(
    screen.getByTestId('open-alert-list'),
    'viewableItemsChanged',
    { viewableItems: [{ item }] },
  );
}

async function renderArrival(alertFields = CRITICAL_FIELDS) {
  const context = await renderOpenAlerts({ alerts: buildAlerts(2) });
  await scrollToRow(context, 'a-2');
  await context.addAlert(alertFields);
  return context;
}

test('inserts no row above the visible rows of a scrolled list', async () => {
  await renderArrival();

  expect(getListedIds()).toEqual(['a-1', 'a-2']);
});

test('inserts a row below the visible rows at once', async () => {
  await renderArrival({ id: 'new', severity: 'low' });

  expect(getListedIds()).toEqual(['a-1', 'a-2', 'new']);
});

test('announces a deferred alert', async () => {
  await renderArrival();

  expect(getAnnouncements()).toContain('1 new alert');
});

test('lists a deferred alert when its button is pressed', async () => {
  const { pressButton } = await renderArrival();

  await pressButton('1 new alert');

  expect(getListedIds()).toEqual(['new', 'a-1', 'a-2']);
});

test('lists a deferred alert when the user scrolls to the top', async () => {
  await renderArrival();

  await scrollList(0);

  expect(getListedIds()).toEqual(['new', 'a-1', 'a-2']);
});

test('stops counting a deferred alert that a teammate resolves', async () => {
  const { server } = await renderArrival();

  await applyChange(
    () => server.applyRemoteAction('new', 'resolve'),
    BURST_WINDOW_MS,
  );

  expect(screen.queryByText('1 new alert')).toBeNull();
});

test('keeps updating the listed rows while an alert is deferred', async () => {
  const { server } = await renderArrival();

  await applyChange(
    () => server.applyRemoteAction('a-1', 'acknowledge'),
    BURST_WINDOW_MS,
  );

  expect(getRowText('a-1', 'Acknowledged')).toBeOnTheScreen();
});

test('does not count the alerts that a filter change reveals as new', async () => {
  const context = await renderOpenAlerts({
    alerts: [
      buildAlert({ status: 'acknowledged' }),
      buildAlert(CRITICAL_FIELDS),
    ],
  });
  await context.pressButton('Acknowledged 1');
  await scrollToRow(context, 'a-1');

  await context.pressButton('All 2');

  expect(getAnnouncements()).toEqual([]);
});
