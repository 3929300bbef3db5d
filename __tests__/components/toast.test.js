import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import {
  advanceClock,
  applyChange,
  renderOpenAlerts,
  runRowAction,
} from '../support/alertScreens';
import { buildAlert } from '../support/fixtures';

jest.useFakeTimers();

const MESSAGE = 'Alert acknowledged';

async function renderToast() {
  const context = await renderOpenAlerts();
  await runRowAction('a-1', 'acknowledge');
  return context;
}

test('is announced to a screen reader', async () => {
  await renderToast();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    MESSAGE,
  );
});

test('goes away by itself', async () => {
  await renderToast();
  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();

  await advanceClock(3000);

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('goes away when pressed', async () => {
  const { user } = await renderToast();

  await user.press(screen.getByText(MESSAGE));

  expect(screen.queryByText(MESSAGE)).toBeNull();
});

test('shows above a sheet', async () => {
  await renderToast();

  await runRowAction('a-1', 'resolve');

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test('does not expire in the background', async () => {
  const { phone } = await renderToast();
  await applyChange(() => phone.appState.setForeground(false));
  await advanceClock(20_000);

  await applyChange(() => phone.appState.setForeground(true));

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});

test('does not expire behind a call', async () => {
  const { addAlert, pressButton, sendPush } = await renderToast();
  await addAlert({ id: 'a-2' });
  await sendPush(buildAlert({ id: 'a-2' }), { ring: true });
  await advanceClock(10_000);

  await pressButton('Silence');

  expect(screen.getByText(MESSAGE)).toBeOnTheScreen();
});
