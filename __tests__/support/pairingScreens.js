import { fireEvent, screen } from '@testing-library/react-native';
import { advanceClock, applyChange } from './alertScreens';
import { PAIRING_TOKEN, SERVER_URL } from './fixtures';
import { renderApp } from './renderApp';
import { startApplication } from './startApplication';
import { pressByRole } from './userActions';

export function buildPairingCode(overrides) {
  return JSON.stringify({
    v: 1,
    url: SERVER_URL,
    token: PAIRING_TOKEN,
    ...overrides,
  });
}

/** Takes the options of `startApplication`. */
export async function renderWelcome(options) {
  const context = await startApplication({ isPaired: false, ...options });
  const { user, camera } = await renderApp(context);

  return {
    ...context,
    user,
    camera,
    pressButton: name => pressByRole(user, 'button', name),
    scanCode: text => applyChange(() => camera.scan(text)),
    async fillForm({ serverUrl = SERVER_URL, token = PAIRING_TOKEN } = {}) {
      await user.paste(screen.getByLabelText('Server URL'), serverUrl);
      await user.paste(screen.getByLabelText('Pairing token'), token);
    },
  };
}

export async function renderQrScanner(options) {
  const context = await renderWelcome(options);
  await context.pressButton('Scan QR code');
  return context;
}

export async function renderManualEntry(options) {
  const context = await renderWelcome(options);
  await context.pressButton('Enter manually');
  return context;
}

/** Sends the event of the native header's back button, which Jest does not render. */
export async function pressHeaderBack() {
  const nativeScreens = screen.container.queryAll(
    element => element.props.onHeaderBackButtonClicked !== undefined,
  );
  await fireEvent(nativeScreens.at(-1), 'headerBackButtonClicked');
  await advanceClock();
}
