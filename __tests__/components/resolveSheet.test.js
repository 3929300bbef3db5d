import { screen } from '@testing-library/react-native';
import {
  applyChange,
  renderAlertDetail,
  startDrag,
} from '../support/alertScreens';
import { OTHER_USER_NAME } from '../support/fixtures';

jest.useFakeTimers();

const NOTE = 'Rotated the logs.';

function getNoteField() {
  return screen.getByLabelText('Note (optional)');
}

async function renderSheetWithNote(note = NOTE) {
  const context = await renderAlertDetail();
  await context.pressButton('Resolve');
  await context.user.paste(getNoteField(), note);
  return context;
}

test('adds the note to the timeline', async () => {
  const { pressButton } = await renderSheetWithNote();

  await pressButton('Resolve');

  expect(screen.getByTestId('timeline')).toHaveTextContent(NOTE, {
    exact: false,
  });
});

test('accepts 500 characters, counting an emoji as one', async () => {
  await renderSheetWithNote('🔥'.repeat(500));

  expect(screen.getByText('500 / 500')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resolve' })).toBeEnabled();
});

test('refuses a longer note without cutting it', async () => {
  const note = 'x'.repeat(512);
  await renderSheetWithNote(note);

  expect(getNoteField()).toHaveDisplayValue(note);
  expect(
    screen.getByText('This note is too long. Remove 12 characters.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resolve' })).toBeDisabled();
});

test('keeps the note after Cancel', async () => {
  const { pressButton } = await renderSheetWithNote();

  await pressButton('Cancel');
  await pressButton('Resolve');

  expect(getNoteField()).toHaveDisplayValue(NOTE);
});

test('keeps the note after the sheet is dragged away', async () => {
  const { pressButton } = await renderSheetWithNote();
  const drag = await startDrag('sheet-drag', { translationY: 200 });
  await drag.release();

  await pressButton('Resolve');

  expect(getNoteField()).toHaveDisplayValue(NOTE);
});

test('keeps the note after the server rejects the resolve', async () => {
  const { pressButton, server } = await renderSheetWithNote();
  server.stubResponse(/resolve/, { status: 500 });
  await pressButton('Resolve');

  await pressButton('Resolve');

  expect(getNoteField()).toHaveDisplayValue(NOTE);
});

test('says when a teammate resolves the alert meanwhile', async () => {
  const { server } = await renderSheetWithNote();

  await applyChange(() => server.applyRemoteAction('a-1', 'resolve'));

  expect(
    screen.getByText(`Already handled by ${OTHER_USER_NAME}`),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resolve' })).toBeDisabled();
});

test('shows a note that can no longer be sent in the detail', async () => {
  const { pressButton, server } = await renderSheetWithNote();
  await applyChange(() => server.applyRemoteAction('a-1', 'resolve'));

  await pressButton('Cancel');

  expect(screen.getByText('Your note was not sent')).toBeOnTheScreen();
  expect(screen.getByText(NOTE)).toBeOnTheScreen();
});
