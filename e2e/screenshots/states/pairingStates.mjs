import { SERVER_URL, suspendAdapterMethod, suspendRequests } from './steps.mjs';

function createFieldErrorState(url, token) {
  return async app => {
    await app.submitPairingForm({ url, token });
    await app.page.getByRole('alert').first().waitFor();
  };
}

function submitValidToken(app, server) {
  const { token } = server.issuePairingToken();
  return app.submitPairingForm({ url: SERVER_URL, token });
}

function waitForStep(app, label) {
  return app.page.getByLabel(`${label}, in progress`).waitFor();
}

export const PAIRING_STATES = {
  'scanner-scanning': async app => {
    await app.pressButton('Scan QR code');
    await app.page.getByTestId('qr-camera').waitFor();
  },
  'scanner-permission-denied': async app => {
    await app.callControl('setFault', 'cameraRefused', true);
    await app.pressButton('Scan QR code');
    await app.waitForText('Open settings');
  },
  'scanner-no-camera': async app => {
    await app.callControl('setFault', 'noCamera', true);
    await app.pressButton('Scan QR code');
    await app.waitForText('No camera');
  },
  'scanner-wrong-code': async app => {
    await app.pressButton('Scan QR code');
    await app.page.getByLabel('Torch').waitFor();
    await app.page.evaluate(() => window.devControls.camera.scan('Lunch menu'));
    await app.waitForText('isn’t a pairing code');
  },

  'manual-empty': app => app.pressButton('Enter manually'),
  'manual-missing-fields': createFieldErrorState('', ''),
  'manual-http-url': createFieldErrorState('http://127.0.0.1', 'T4RD-8WNA'),
  'manual-invalid-url': createFieldErrorState('https://', 'T4RD-8WNA'),
  'manual-credentials': createFieldErrorState(
    'https://me:secret@127.0.0.1',
    'T4RD-8WNA',
  ),

  'pairing-step-server': async (app, server) => {
    await suspendRequests(app, /\/version$/);
    await submitValidToken(app, server);
    await waitForStep(app, 'Checking the server');
  },
  'pairing-step-notifications': async (app, server) => {
    await suspendAdapterMethod(app, 'pushService', 'requestPermission');
    await submitValidToken(app, server);
    await waitForStep(app, 'Setting up notifications');
  },
  'pairing-step-device': async (app, server) => {
    await suspendRequests(app, /\/pair$/);
    await submitValidToken(app, server);
    await waitForStep(app, 'Pairing this phone');
  },
  'pairing-unreachable': async (app, server) => {
    await app.callControl('setOnline', false);
    await submitValidToken(app, server);
    await app.waitForText('Server unreachable');
  },
  'pairing-invalid-token': async app => {
    await app.submitPairingForm({ url: SERVER_URL, token: 'old' });
    await app.waitForText('Token invalid or expired');
  },
  'pairing-not-alerting-server': async (app, server) => {
    server.setSwitches({ failure: { status: 404, pathPattern: '/version' } });
    await submitValidToken(app, server);
    await app.waitForText('Not an alerting server');
  },
  'pairing-certificate-error': async (app, server) => {
    await app.callControl('setFault', 'untrustedCertificate', true);
    await submitValidToken(app, server);
    await app.waitForText('Certificate error');
  },
  'pairing-app-outdated': async (app, server) => {
    await app.page.route(/\/version$/, route =>
      route.fulfill({ json: { apiVersion: 2, serverVersion: '9.0.0' } }),
    );
    await submitValidToken(app, server);
    await app.waitForText('Pagebell needs an update');
  },
  'pairing-server-error': async (app, server) => {
    server.setSwitches({ failure: { status: 500, pathPattern: '/pair' } });
    await submitValidToken(app, server);
    await app.waitForText('Server error');
  },
  'pairing-storage-error': async (app, server) => {
    await app.callControl('setFault', 'keychainFailure', true);
    await submitValidToken(app, server);
    await app.waitForText('Couldn’t save the pairing');
  },
};
