import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  applyChange,
  renderOpenAlerts,
  runRowAction,
} from '../../support/alertScreens';
import { buildAlert } from '../../support/fixtures';

jest.useFakeTimers();

function renderListReply(body) {
  return renderOpenAlerts({
    configure: ({ server }) =>
      server.stubResponse('GET /alerts', { status: 200, body }),
  });
}

function renderFailedFirstLoad() {
  return renderOpenAlerts({
    configure: ({ server }) => server.failRequests(/alerts/),
  });
}

async function renderFailedAction() {
  const context = await renderOpenAlerts();
  context.server.stubResponse(/acknowledge/, { status: 500 });
  await runRowAction('a-1', 'acknowledge');
  await advanceClock(10_000);
  return context;
}

test('gives the time of the last update while offline', async () => {
  jest.setSystemTime(new Date(2027, 0, 9, 3, 9));
  const { setOnline } = await renderOpenAlerts();

  await setOnline(false);

  expect(screen.getByText(/^Offline · Last updated 03:09/)).toBeOnTheScreen();
});

test('adds the date to the last update after midnight', async () => {
  jest.setSystemTime(new Date(2027, 0, 9, 23, 59));
  const { setOnline } = await renderOpenAlerts();
  await setOnline(false);

  await advanceClock(70_000);

  expect(screen.getByText(/Last updated Jan 9, /)).toBeOnTheScreen();
});

test('says "Reconnecting" when only the socket has dropped', async () => {
  const { server } = await renderOpenAlerts();

  await applyChange(() => server.setSocketAvailable(false));

  expect(screen.getByText(/^Reconnecting · Last updated/)).toBeOnTheScreen();
});

test('leaves a failed first load to the error state', async () => {
  await renderFailedFirstLoad();

  expect(screen.queryByText('Offline')).toBeNull();
});

test('says "Offline" above an alert that is known only from its push', async () => {
  const { sendPush } = await renderFailedFirstLoad();

  await sendPush(buildAlert());

  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

test('counts unsent actions in the offline banner', async () => {
  const { setOnline } = await renderOpenAlerts();
  await setOnline(false);

  await runRowAction('a-1', 'acknowledge');

  expect(screen.getByText('1 waiting')).toBeOnTheScreen();
});

test('keeps a failed action on screen after its toast has gone', async () => {
  await renderFailedAction();

  expect(screen.getByText(/^Couldn’t acknowledge/)).toBeOnTheScreen();
});

test('lets the user dismiss a failed action', async () => {
  const { pressButton } = await renderFailedAction();

  await pressButton('Dismiss');

  expect(screen.queryByText(/^Couldn’t acknowledge/)).toBeNull();
});

test('warns when notifications are refused', async () => {
  await renderOpenAlerts({
    configure: ({ phone }) => phone.pushService.setPermissionResponse('denied'),
  });

  expect(screen.getByText('Alerts won’t reach you by push')).toBeOnTheScreen();
});

test('leads from the notification warning to the system settings', async () => {
  const { phone, pressButton } = await renderOpenAlerts({
    configure: context =>
      context.phone.pushService.setPermissionResponse('denied'),
  });

  await pressButton('Allow');

  expect(phone.systemSettings.getOpenedScreens()).toEqual(['notifications']);
});

test('warns when an action cannot be saved on the phone', async () => {
  const { phone, setOnline } = await renderOpenAlerts();
  await setOnline(false);
  phone.storage.setFailing(true);

  await runRowAction('a-1', 'acknowledge');

  expect(screen.getByText('Can’t save on this phone')).toBeOnTheScreen();
});

test('says how many alerts the server left out', async () => {
  await renderListReply({ alerts: [buildAlert()], totalCount: 1201 });

  expect(
    screen.getByText('1,200 more alerts on your server'),
  ).toBeOnTheScreen();
});

test('does not present a list of unreadable alerts as empty', async () => {
  await renderListReply({ alerts: [{ title: 'No id' }], totalCount: 1 });

  expect(screen.getByText('1 alert couldn’t be read')).toBeOnTheScreen();
  expect(screen.queryByText('No open alerts')).toBeNull();
});
