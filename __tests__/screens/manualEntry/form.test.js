import { fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { advanceClock } from '../../support/alertScreens';
import { PAIRING_TOKEN, SERVER_URL } from '../../support/fixtures';
import { renderManualEntry } from '../../support/pairingScreens';

jest.useFakeTimers();

/** Jest's TextInput has no focus state, but records each call to `focus`. */
function getLastFocusedLabel() {
  return TextInput.prototype.focus.mock.contexts.at(-1)?.props['aria-label'];
}

beforeEach(() => {
  TextInput.prototype.focus.mockClear();
});

test.each(['Server URL', 'Pairing token'])(
  'does not let the keyboard rewrite %s',
  async label => {
    await renderManualEntry();

    expect(screen.getByLabelText(label)).toHaveProp('autoCorrect', false);
    expect(screen.getByLabelText(label)).toHaveProp('autoCapitalize', 'none');
  },
);

test('shows an error for each invalid field', async () => {
  const { fillForm, pressButton } = await renderManualEntry();
  await fillForm({ serverUrl: 'http://alerts.example.com', token: '  ' });

  await pressButton('Submit');

  expect(
    screen.getByText('The address must start with https://'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Enter the pairing token')).toBeOnTheScreen();
});

test.each([
  ['Server URL', { serverUrl: '', token: '' }],
  ['Pairing token', { token: '' }],
])('focuses %s when it is the first invalid field', async (label, fields) => {
  const { fillForm, pressButton } = await renderManualEntry();
  await fillForm(fields);

  await pressButton('Submit');

  expect(getLastFocusedLabel()).toBe(label);
});

test('clears only the error of the field that is edited', async () => {
  const { user, pressButton } = await renderManualEntry();
  await pressButton('Submit');

  await user.type(screen.getByLabelText('Server URL'), 'a');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter the pairing token',
  );
});

test('moves from the URL to the token with the return key', async () => {
  await renderManualEntry();

  await fireEvent(screen.getByLabelText('Server URL'), 'submitEditing');

  expect(getLastFocusedLabel()).toBe('Pairing token');
});

test('submits with the token’s return key', async () => {
  const { fillForm } = await renderManualEntry();
  await fillForm();

  await fireEvent(screen.getByLabelText('Pairing token'), 'submitEditing');
  await advanceClock();

  expect(screen.getByText('No open alerts')).toBeOnTheScreen();
});

test('submits the normalized values', async () => {
  const { server, fillForm, pressButton } = await renderManualEntry();
  await fillForm({
    serverUrl: ' Alerts.Example.com/ ',
    token: ` ${PAIRING_TOKEN} `,
  });

  await pressButton('Submit');

  expect(
    server.requests.find(({ route }) => route === 'POST /pair'),
  ).toMatchObject({
    serverUrl: SERVER_URL,
    body: { token: PAIRING_TOKEN },
  });
});
