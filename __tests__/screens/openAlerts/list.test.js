import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceClock,
  applyChange,
  getListedIds,
  getRow,
  getRowText,
  renderOpenAlerts,
} from '../../support/alertScreens';
import { buildAlert, buildAlerts } from '../../support/fixtures';

jest.useFakeTimers();

test('lists alerts by severity, then newest first', async () => {
  await renderOpenAlerts({
    alerts: [
      buildAlert({ id: 'older' }),
      buildAlert({ id: 'newer', createdAt: new Date().toISOString() }),
      buildAlert({ id: 'critical', severity: 'critical' }),
    ],
  });

  expect(getListedIds()).toEqual(['critical', 'newer', 'older']);
});

test('shows the title, age, severity, service and status in a row', async () => {
  await renderOpenAlerts();

  for (const text of [
    'Disk 86% full on logs-3',
    '2m',
    'High · logging',
    'Triggered',
  ]) {
    expect(getRowText('a-1', text)).toBeOnTheScreen();
  }
});

test('spends no line of a row on line breaks in its title', async () => {
  await renderOpenAlerts({ alerts: [buildAlert({ title: 'Disk\n\n\nfull' })] });

  expect(getRowText('a-1', /^Disk/).children).toEqual(['Disk full']);
});

test('counts the open alerts in the header', async () => {
  await renderOpenAlerts({ alerts: buildAlerts(3) });

  expect(screen.getByLabelText('3 open alerts')).toHaveTextContent('3');
});

test('names the server while the connection is live', async () => {
  await renderOpenAlerts();

  expect(screen.getByText('Live · alerts.example.com')).toBeOnTheScreen();
});

test('says that there are no open alerts once an empty list has loaded', async () => {
  await renderOpenAlerts({ alerts: [] });

  expect(screen.getByText('No open alerts')).toBeOnTheScreen();
});

test('shows skeleton rows during the first load', async () => {
  await renderOpenAlerts({
    configure: ({ server }) => server.deferNextReply('GET /alerts'),
  });

  expect(screen.getByLabelText('Loading alerts')).toBeOnTheScreen();
  expect(screen.queryByText('No open alerts')).toBeNull();
});

test('does not present a failed first load as an empty list', async () => {
  await renderOpenAlerts({
    configure: ({ server }) => server.failRequests('GET /alerts'),
  });

  expect(screen.getByText('Couldn’t load alerts')).toBeOnTheScreen();
  expect(screen.queryByText('No open alerts')).toBeNull();
});

test('loads the list on Retry', async () => {
  let restoreRequests;
  const { pressButton } = await renderOpenAlerts({
    configure({ server }) {
      restoreRequests = server.failRequests('GET /alerts');
    },
  });
  restoreRequests();

  await pressButton('Retry');

  expect(getRow('a-1')).toBeOnTheScreen();
});

test('fetches the list on pull to refresh', async () => {
  const { server } = await renderOpenAlerts();
  const [refreshControl] = screen.container.queryAll(
    ({ type }) => type === 'RCTRefreshControl',
  );

  await fireEvent(refreshControl, 'refresh');

  expect(server.getRoutes()).toEqual(['GET /alerts']);
});

test('polls while the list is visible', async () => {
  const { server } = await renderOpenAlerts();

  await advanceClock(30_000);

  expect(server.getRoutes()).toEqual(['GET /alerts']);
});

test('stops polling on another tab', async () => {
  const { server, user } = await renderOpenAlerts();
  await user.press(screen.getByText('Settings'));

  await advanceClock(30_000);

  expect(server.getRoutes()).not.toContain('GET /alerts');
});

test('removes the row of an alert that a teammate resolves', async () => {
  const { server } = await renderOpenAlerts({ alerts: buildAlerts(2) });

  await applyChange(() => server.applyRemoteAction('a-1', 'resolve'));

  expect(getListedIds()).toEqual(['a-2']);
});
