import { act, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createFakePhone } from '../../dev/fakes/createFakePhone';
import { generateCertificateAuthority } from '../../dev/server/certificates.mjs';
import { decodeProfileQrCode } from '../support/decodeProfileQrCode';
import { launchApplication } from '../support/launchApplication';
import { findButton, findRow } from './support/interactions';
import { startFreshApp } from './support/startApp';

async function submitPairingForm(user, { url, token }) {
  await user.press(await findButton('Enter manually'));
  await user.paste(await screen.findByLabelText('Server URL'), url);
  await user.type(screen.getByLabelText('Pairing token'), token);
  await user.press(await findButton('Submit'));
}

describe('manual pairing', () => {
  test('leads to the open alerts', async () => {
    const { server, user } = await startFreshApp({ alerts: [{ id: 'disk' }] });

    await submitPairingForm(user, server.controls.issuePairingToken());

    expect(await screen.findByText('Open alerts')).toBeOnTheScreen();
    expect(await findRow('disk')).toBeOnTheScreen();
  });

  test('registers the device on the server', async () => {
    const { server, phone, user } = await startFreshApp();

    await submitPairingForm(user, server.controls.issuePairingToken());
    await screen.findByText('Open alerts');

    expect(server.controls.getState().devices).toMatchObject([
      {
        deviceName: await phone.device.getDeviceName(),
        platform: Platform.OS,
        pushToken: await phone.pushService.getToken(),
      },
    ]);
  });
});

test('pairs from the QR image on the profile page', async () => {
  const { server, camera, user } = await startFreshApp();
  const qrText = await decodeProfileQrCode(server);
  await user.press(await findButton('Scan QR code'));
  await screen.findByTestId('qr-camera');

  await act(() => camera.scan(qrText));

  expect(await screen.findByText('Open alerts')).toBeOnTheScreen();
});

describe('refused camera permission', () => {
  async function denyCameraAccess() {
    const { phone, user } = await startFreshApp();
    phone.cameraPermission.setResponse(false);
    await user.press(await findButton('Scan QR code'));
    await screen.findByText('Camera access is off');
    return { user };
  }

  test('explains what the camera is for', async () => {
    await denyCameraAccess();

    expect(screen.getByText(/to read the pairing code/)).toBeOnTheScreen();
  });

  test('links to manual entry', async () => {
    const { user } = await denyCameraAccess();

    await user.press(await findButton('Enter manually'));

    expect(await screen.findByLabelText('Server URL')).toBeOnTheScreen();
  });
});

describe('a used token', () => {
  async function submitUsedToken() {
    const { server, phone, user } = await startFreshApp();
    const { url, token } = server.controls.issuePairingToken();
    const otherApplication = await launchApplication({
      phone: createFakePhone({ platform: Platform.OS }),
      caCertificate: server.caCertificate,
    });
    await otherApplication.pair({ serverUrl: url, token });
    await submitPairingForm(user, { url, token });
    return { phone };
  }

  test('is refused', async () => {
    await submitUsedToken();

    expect(
      await screen.findByText('Token invalid or expired'),
    ).toBeOnTheScreen();
  });

  test('leaves the keychain and the storage empty', async () => {
    const { phone } = await submitUsedToken();

    await screen.findByText('Token invalid or expired');

    expect(await phone.keychain.readConnection()).toBeNull();
    expect(phone.storage.getEntries()).toEqual({});
  });
});

test('reports a certificate that the phone does not trust', async () => {
  const { cert } = await generateCertificateAuthority();
  const { server, user } = await startFreshApp({ caCertificate: cert });

  await submitPairingForm(user, server.controls.issuePairingToken());

  expect(await screen.findByText('Certificate error')).toBeOnTheScreen();
});

test('reports a URL that has no API behind it', async () => {
  const { server, user } = await startFreshApp();
  const { url, token } = server.controls.issuePairingToken();

  await submitPairingForm(user, { url: `${url}/wiki`, token });

  expect(await screen.findByText('Not an alerting server')).toBeOnTheScreen();
});

test('pairs on Retry once an unreachable server is back', async () => {
  const { server, phone, user } = await startFreshApp();
  phone.network.setOnline(false);
  await submitPairingForm(user, server.controls.issuePairingToken());
  await screen.findByText('Server unreachable');

  phone.network.setOnline(true);
  await user.press(await findButton('Retry'));

  expect(await screen.findByText('Open alerts')).toBeOnTheScreen();
});
