import { screen } from '@testing-library/react-native';
import {
  advanceClock,
  applyChange,
  renderAlertDetail,
} from '../support/alertScreens';
import { buildAlert, buildPushForAlert } from '../support/fixtures';
import { renderApp } from '../support/renderApp';
import { advanceTime, startApplication } from '../support/startApplication';

jest.useFakeTimers();

const pushedAlert = buildAlert({ id: 'pushed', title: 'Checkout is down' });

async function launchFromNotification(configure) {
  const context = await startApplication({ alerts: [pushedAlert], configure });
  await context.deliverPush(buildPushForAlert(pushedAlert));
  context.phone.notifications.respond(pushedAlert.id, 'open');
  await advanceTime();
  await renderApp(context);
  await advanceClock();
}

function getPushedAlertHeading() {
  return screen.getByRole('heading', { name: pushedAlert.title });
}

test('opens an alert whose notification was pressed before the UI mounted', async () => {
  await launchFromNotification();

  expect(getPushedAlertHeading()).toBeOnTheScreen();
});

test('offers Acknowledge for an alert that is known only from its push', async () => {
  await launchFromNotification(({ server }) => server.failRequests(/alerts/));

  expect(getPushedAlertHeading()).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Acknowledge' })).toBeEnabled();
});

test('replaces the alert that is on screen', async () => {
  const { addAlert, phone, sendPush } = await renderAlertDetail();
  await addAlert(pushedAlert);
  await sendPush(pushedAlert);

  await applyChange(() => phone.notifications.respond(pushedAlert.id, 'open'));

  expect(getPushedAlertHeading()).toBeOnTheScreen();
});
