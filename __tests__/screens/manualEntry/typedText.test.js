import { screen } from '@testing-library/react-native';
import { PAIRING_TOKEN } from '../../support/fixtures';
import {
  pressHeaderBack,
  renderManualEntry,
} from '../../support/pairingScreens';

jest.useFakeTimers();

test('keeps the text as typed after a failed pairing', async () => {
  const { fillForm, pressButton } = await renderManualEntry();
  await fillForm({ serverUrl: 'alerts.example.com/', token: 'MISTYPED' });
  await pressButton('Submit');

  await pressButton('Change details');

  expect(screen.getByLabelText('Server URL')).toHaveDisplayValue(
    'alerts.example.com/',
  );
  expect(screen.getByLabelText('Pairing token')).toHaveDisplayValue('MISTYPED');
});

test('leaves an empty form without asking', async () => {
  await renderManualEntry();

  await pressHeaderBack();

  expect(screen.getByRole('heading', { name: 'Pagebell' })).toBeOnTheScreen();
});

test('keeps the text when the user cancels leaving', async () => {
  const { fillForm, pressButton } = await renderManualEntry();
  await fillForm();

  await pressHeaderBack();
  await pressButton('Cancel');

  expect(screen.getByLabelText('Pairing token')).toHaveDisplayValue(
    PAIRING_TOKEN,
  );
});

test('leaves a filled form when the user discards it', async () => {
  const { fillForm, pressButton } = await renderManualEntry();
  await fillForm();

  await pressHeaderBack();
  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'Pagebell' })).toBeOnTheScreen();
});
