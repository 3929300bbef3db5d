import { screen, within } from '@testing-library/react-native';
import {
  advanceClock,
  applyChange,
  renderAlertDetail,
} from '../../support/alertScreens';
import { USER_NAME } from '../../support/fixtures';

jest.useFakeTimers();

function getActionLabels() {
  return within(screen.getByTestId('alert-actions'))
    .queryAllByRole('button')
    .map(button => button.props.accessibilityLabel);
}

test.each([
  ['triggered', ['Resolve', 'Acknowledge']],
  ['acknowledged', ['Resolve']],
])('status %s offers %j', async (status, expectedLabels) => {
  await renderAlertDetail({ status });

  expect(getActionLabels()).toEqual(expectedLabels);
});

test('offers only Ask AI once the alert is resolved', async () => {
  const { server } = await renderAlertDetail();

  await applyChange(() => server.applyRemoteAction('a-1', 'resolve'));

  expect(getActionLabels()).toEqual(['Ask AI']);
});

test('acknowledges in the user’s name', async () => {
  const { getServerAlert, pressButton } = await renderAlertDetail();

  await pressButton('Acknowledge');

  expect(getServerAlert('a-1').acknowledgedBy).toBe(USER_NAME);
});

test('says that an offline acknowledgement has not been sent', async () => {
  const { pressButton, setOnline } = await renderAlertDetail();
  await setOnline(false);

  await pressButton('Acknowledge');

  expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
});

test('offers no action while a resolve is unsent', async () => {
  const { pressButton, setOnline } = await renderAlertDetail();
  await setOnline(false);

  await pressButton('Resolve');
  await pressButton('Resolve');

  expect(getActionLabels()).toEqual([]);
});

test('keeps a rejected action on screen after its toast has gone', async () => {
  const { pressButton, server } = await renderAlertDetail();
  server.stubResponse(/acknowledge/, { status: 500 });

  await pressButton('Acknowledge');
  await advanceClock(10_000);

  expect(screen.getByText(/^Couldn’t acknowledge/)).toBeOnTheScreen();
});
