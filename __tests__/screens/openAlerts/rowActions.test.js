import { screen } from '@testing-library/react-native';
import {
  getListedIds,
  getRow,
  getRowText,
  renderOpenAlerts,
  runRowAction,
  startDrag,
} from '../../support/alertScreens';
import { buildAlert } from '../../support/fixtures';

jest.useFakeTimers();

function startSwipe(translationX) {
  return startDrag('alert-swipe-a-1', { translationX });
}

async function swipeRow(translationX) {
  const swipe = await startSwipe(translationX);
  await swipe.release();
}

test('acknowledges on a swipe to the right', async () => {
  const { getServerAlert } = await renderOpenAlerts();

  await swipeRow(140);

  expect(getRowText('a-1', 'Acknowledged')).toBeOnTheScreen();
  expect(getServerAlert('a-1').status).toBe('acknowledged');
});

test('asks before resolving on a swipe to the left', async () => {
  const { server } = await renderOpenAlerts();

  await swipeRow(-140);

  expect(screen.getByText('Resolve this alert?')).toBeOnTheScreen();
  expect(server.getRoutes()).toEqual([]);
});

test('ignores a swipe that stops short of the threshold', async () => {
  await renderOpenAlerts();

  await swipeRow(40);

  expect(getRowText('a-1', 'Triggered')).toBeOnTheScreen();
});

test('ignores a swipe that the system cancels', async () => {
  await renderOpenAlerts();
  const swipe = await startSwipe(140);

  await swipe.cancel();

  expect(getRowText('a-1', 'Triggered')).toBeOnTheScreen();
});

test('plays haptics at the threshold and on the action', async () => {
  const { phone } = await renderOpenAlerts();

  await swipeRow(140);

  expect(phone.haptics.getLog()).toEqual(['playThreshold', 'playAction']);
});

test('opens a row that has returned from a swipe', async () => {
  const { user } = await renderOpenAlerts();
  await swipeRow(40);

  await user.press(getRow('a-1'));

  expect(screen.getByText('Timeline')).toBeOnTheScreen();
});

test('inserts no arriving alert during a swipe', async () => {
  const { addAlert } = await renderOpenAlerts();
  await startSwipe(40);

  await addAlert({ id: 'new', severity: 'critical' });

  expect(getListedIds()).toEqual(['a-1']);
});

test('inserts an alert that arrived during a swipe when it ends', async () => {
  const { addAlert } = await renderOpenAlerts();
  const swipe = await startSwipe(40);
  await addAlert({ id: 'new', severity: 'critical' });

  await swipe.release();

  expect(getListedIds()).toEqual(['new', 'a-1']);
});

test('does not redirect a swipe to an arriving alert', async () => {
  const { addAlert, getServerAlert } = await renderOpenAlerts();
  const swipe = await startSwipe(140);
  await addAlert({ id: 'new', severity: 'critical' });

  await swipe.release();

  expect(getServerAlert('a-1').status).toBe('acknowledged');
  expect(getServerAlert('new').status).toBe('triggered');
});

test.each([
  ['triggered', ['Acknowledge', 'Resolve']],
  ['acknowledged', ['Resolve']],
])(
  'offers a screen reader the actions of status %s',
  async (status, expectedLabels) => {
    await renderOpenAlerts({ alerts: [buildAlert({ status })] });

    const { accessibilityActions } = getRow('a-1').props;

    expect(accessibilityActions.map(({ label }) => label)).toEqual(
      expectedLabels,
    );
  },
);

test('marks the row of an offline action as not sent', async () => {
  const { setOnline } = await renderOpenAlerts();
  await setOnline(false);

  await runRowAction('a-1', 'acknowledge');

  expect(getRowText('a-1', 'Not sent yet')).toBeOnTheScreen();
});

test('removes "Not sent yet" once the server has the action', async () => {
  const { setOnline } = await renderOpenAlerts();
  await setOnline(false);
  await runRowAction('a-1', 'acknowledge');

  await setOnline(true);

  expect(screen.queryByText('Not sent yet')).toBeNull();
});
