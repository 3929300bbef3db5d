import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceClock,
  getListedIds,
  getRow,
  renderOpenAlerts,
  runRowAction,
} from '../../support/alertScreens';
import { buildAlert } from '../../support/fixtures';

jest.useFakeTimers();

const highAlert = buildAlert({ id: 'high' });
const criticalAlert = buildAlert({
  id: 'critical',
  severity: 'critical',
  title: 'Checkout is down',
});

async function renderBeforeCall() {
  const context = await renderOpenAlerts({
    alerts: [highAlert, criticalAlert],
  });
  return {
    ...context,
    ringAlert: alert => context.sendPush(alert, { ring: true }),
  };
}

async function renderCall() {
  const context = await renderBeforeCall();
  await context.ringAlert(highAlert);
  return context;
}

test('shows the alert’s severity, title and service', async () => {
  await renderCall();

  for (const text of ['Incoming alert', 'High', highAlert.title, 'logging']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('hides the app behind it from a screen reader', async () => {
  await renderCall();

  expect(screen.getAllByRole('button')).toHaveLength(3);
});

test('counts a second alert instead of stacking', async () => {
  const { ringAlert } = await renderCall();

  await ringAlert(criticalAlert);

  expect(screen.getAllByText('Incoming alert')).toHaveLength(1);
  expect(screen.getByText('+1 more alert')).toBeOnTheScreen();
});

test.each([
  ['Acknowledge', 'acknowledged'],
  ['Open', 'triggered'],
  ['Silence', 'triggered'],
])('%s ends the call and leaves the alert %s', async (name, expectedStatus) => {
  const { getServerAlert, phone, pressButton } = await renderCall();

  await pressButton(name);

  expect(screen.queryByText('Incoming alert')).toBeNull();
  expect(phone.getDeviceState().isRinging).toBe(false);
  expect(getServerAlert('high').status).toBe(expectedStatus);
});

test('acknowledges the alert that was shown when the finger went down', async () => {
  const { getServerAlert, ringAlert } = await renderCall();
  await fireEvent(screen.getByText('Acknowledge'), 'pressIn');
  await ringAlert(criticalAlert);
  expect(screen.getByText(criticalAlert.title)).toBeOnTheScreen();

  await fireEvent.press(screen.getByText('Acknowledge'));
  await advanceClock();

  expect(getServerAlert('high').status).toBe('acknowledged');
  expect(getServerAlert('critical').status).toBe('triggered');
});

test('acknowledges the shown alert on a screen reader’s activation', async () => {
  const { getServerAlert } = await renderCall();

  await fireEvent.press(screen.getByText('Acknowledge'));
  await advanceClock();

  expect(getServerAlert('high').status).toBe('acknowledged');
});

test('goes to the open list when other alerts remain', async () => {
  const { pressButton, ringAlert, user } = await renderBeforeCall();
  await user.press(getRow('high'));
  await ringAlert(highAlert);
  await ringAlert(criticalAlert);

  await pressButton('Acknowledge');

  expect(getListedIds()).toEqual(['critical', 'high']);
});

test('Open shows the alert, also when a sheet was open', async () => {
  const { pressButton, ringAlert } = await renderBeforeCall();
  await runRowAction('high', 'resolve');
  await ringAlert(criticalAlert);

  await pressButton('Open');

  expect(
    screen.getByRole('heading', { name: criticalAlert.title }),
  ).toBeOnTheScreen();
});

test('Silence returns to a note that was being written', async () => {
  const { pressButton, ringAlert, user } = await renderBeforeCall();
  await runRowAction('high', 'resolve');
  await user.type(screen.getByLabelText('Note (optional)'), 'Rotated');
  await ringAlert(criticalAlert);

  await pressButton('Silence');

  expect(screen.getByDisplayValue('Rotated')).toBeOnTheScreen();
});
