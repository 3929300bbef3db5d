import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  applyChange,
  getListedIds,
  getRow,
} from '../../support/alertScreens';
import {
  buildClosedAlert,
  renderClosedAlerts,
} from '../../support/closedAlertsScreen';

jest.useFakeTimers();

function pullToRefresh() {
  const { refreshControl } = screen.getByTestId('closed-alert-list').props;
  return applyChange(() => refreshControl.props.onRefresh());
}

function getDayHeadings() {
  return screen
    .getAllByRole('heading', { name: /day$/ })
    .flatMap(heading => heading.children);
}

test('shows skeleton rows until the first page arrives', async () => {
  await renderClosedAlerts({
    prepare: ({ server }) => server.deferNextReply('GET /alerts'),
  });

  expect(screen.getByLabelText('Loading closed alerts')).toBeOnTheScreen();
});

test('heads each day once, latest first', async () => {
  jest.setSystemTime(new Date(2027, 0, 9, 3, 12));
  await renderClosedAlerts({
    alerts: [
      buildClosedAlert('a-1', new Date(2027, 0, 7, 16, 18)),
      buildClosedAlert('a-2', new Date(2027, 0, 8, 0, 0)),
      buildClosedAlert('a-3', new Date(2027, 0, 8, 23, 59)),
      buildClosedAlert('a-4', new Date(2027, 0, 9, 0, 0)),
    ],
  });

  expect(getDayHeadings()).toEqual(['Today', 'Yesterday', 'Thursday']);
});

test('renames Today to Yesterday at midnight', async () => {
  jest.setSystemTime(new Date(2027, 0, 9, 23, 59, 50));
  await renderClosedAlerts();

  await advanceClock(20_000);

  expect(getDayHeadings()).toEqual(['Yesterday']);
});

test('opens the detail of a pressed row', async () => {
  const { user } = await renderClosedAlerts();

  await user.press(getRow('a-1'));
  await advanceClock();

  expect(screen.getByRole('button', { name: 'Ask AI' })).toBeOnTheScreen();
});

test('says so when nothing was resolved', async () => {
  await renderClosedAlerts({ alerts: [] });

  expect(screen.getByText('No closed alerts')).toBeOnTheScreen();
});

test('keeps the empty state during a refresh', async () => {
  const { server } = await renderClosedAlerts({ alerts: [] });
  server.deferNextReply('GET /alerts');

  await pullToRefresh();

  expect(screen.getByText('No closed alerts')).toBeOnTheScreen();
});

test('warns when an empty list cannot be refreshed', async () => {
  const { server } = await renderClosedAlerts({ alerts: [] });
  server.stubResponse('GET /alerts', { status: 500 });

  await pullToRefresh();

  expect(screen.getByText('Couldn’t refresh')).toBeOnTheScreen();
});

test('loads a failed first page on Retry', async () => {
  let restoreRequests;
  const { pressButton } = await renderClosedAlerts({
    prepare({ server }) {
      restoreRequests = server.failRequests('GET /alerts');
    },
  });
  expect(screen.getByText('Couldn’t load closed alerts')).toBeOnTheScreen();
  restoreRequests();

  await pressButton('Retry');

  expect(getListedIds()).toEqual(['a-1']);
});

test('adds newly closed alerts on pull to refresh', async () => {
  const { server } = await renderClosedAlerts({ alerts: [] });
  server.stubResponse('GET /alerts', {
    status: 200,
    body: { alerts: [buildClosedAlert('a-2')], nextCursor: null },
  });

  await pullToRefresh();

  expect(getListedIds()).toEqual(['a-2']);
});

test('keeps the rows under a warning when a refresh fails', async () => {
  const { server } = await renderClosedAlerts();
  server.stubResponse('GET /alerts', { status: 500 });

  await pullToRefresh();

  expect(screen.getByText('Couldn’t refresh')).toBeOnTheScreen();
  expect(getListedIds()).toEqual(['a-1']);
});

test('keeps the rows under the offline banner', async () => {
  const { setOnline } = await renderClosedAlerts();

  await setOnline(false);

  expect(screen.getByText(/^Offline · Last updated/)).toBeOnTheScreen();
  expect(getListedIds()).toEqual(['a-1']);
});
