import { fireEvent, screen } from '@testing-library/react-native';
import {
  applyChange,
  getListedIds,
  renderOpenAlerts,
  runRowAction,
  startDrag,
} from '../support/alertScreens';

jest.useFakeTimers();

const TITLE = 'Resolve this alert?';

async function renderSheet() {
  const context = await renderOpenAlerts();
  await runRowAction('a-1', 'resolve');
  return context;
}

test('hides the screen behind it from a screen reader', async () => {
  await renderSheet();

  expect(getListedIds()).toEqual([]);
});

test('closes on a press outside', async () => {
  const { user } = await renderSheet();

  await user.press(screen.getByTestId('sheet-scrim'));

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('closes on the screen reader’s escape gesture', async () => {
  await renderSheet();
  const [dialog] = screen.container.queryAll(
    ({ props }) => props.role === 'dialog',
  );

  await fireEvent(dialog, 'accessibilityEscape');

  expect(screen.queryByText(TITLE)).toBeNull();
});

test('stays open after a short drag', async () => {
  await renderSheet();
  const drag = await startDrag('sheet-drag', {
    translationY: 30,
    velocityY: 0,
  });

  await drag.release();

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('closes when the device is revoked', async () => {
  const { application, server } = await renderSheet();
  server.stubResponse(/alerts/, {
    status: 401,
    body: { error: 'unauthorized' },
  });

  await applyChange(application.refresh);

  expect(screen.queryByText(TITLE)).toBeNull();
  expect(screen.getByText('Scan QR code')).toBeOnTheScreen();
});
