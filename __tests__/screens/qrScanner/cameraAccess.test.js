import { screen } from '@testing-library/react-native';
import { applyChange } from '../../support/alertScreens';
import { renderQrScanner } from '../../support/pairingScreens';
import { changeSystemSetting } from '../../support/userActions';

jest.useFakeTimers();

function renderDeniedScanner() {
  return renderQrScanner({
    configure: ({ phone }) => phone.cameraPermission.setResponse(false),
  });
}

test('does not start the camera while the permission prompt is open', async () => {
  await renderQrScanner({
    configure({ phone }) {
      phone.cameraPermission.request = () => new Promise(() => {});
    },
  });

  expect(screen.getByText(/^Point the camera/)).toBeOnTheScreen();
  expect(screen.queryByTestId('qr-camera')).not.toBeOnTheScreen();
});

test('leads to the app’s system settings after a denial', async () => {
  const { phone, pressButton } = await renderDeniedScanner();

  await pressButton('Open settings');

  expect(phone.systemSettings.getOpenedScreens()).toEqual(['app']);
});

test('starts the camera when the user returns with permission', async () => {
  const { phone } = await renderDeniedScanner();

  await changeSystemSetting(phone, () =>
    phone.cameraPermission.setGranted(true),
  );

  expect(screen.getByTestId('qr-camera')).toBeOnTheScreen();
});

test('keeps the explanation when the user returns without permission', async () => {
  const { phone } = await renderDeniedScanner();

  await changeSystemSetting(phone, () =>
    phone.cameraPermission.setGranted(false),
  );

  expect(screen.getByText('Camera access is off')).toBeOnTheScreen();
});

test('leads to manual entry on a phone without a camera', async () => {
  const { camera, pressButton } = await renderQrScanner();
  await applyChange(() => camera.setAvailable(false));
  expect(screen.getByText('No camera available')).toBeOnTheScreen();

  await pressButton('Enter manually');

  expect(screen.getByLabelText('Server URL')).toBeOnTheScreen();
});
