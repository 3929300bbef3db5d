import { pairDevice, suspendAdapterMethod } from './steps.mjs';

export const STARTUP_STATES = {
  'startup-launch': async app => {
    await suspendAdapterMethod(app, 'keychain', 'readConnection');
    await app.page.evaluate(() => {
      window.devControls.restartApp();
    });
    await app.page.getByLabel('Starting Pagebell').waitFor();
  },
  'startup-keychain-unreadable': async app => {
    await pairDevice(app);
    await app.callControl('setFault', 'keychainFailure', true);
    await app.callControl('restartApp');
    await app.waitForText('Pair again');
  },
  'startup-error-boundary': async app => {
    await app.page.evaluate(() => {
      window.devControls.phone.cameraPermission.isGranted = () => {
        throw new Error('Deliberate render error');
      };
    });
    await app.pressButton('Scan QR code');
    await app.waitForText('Something went wrong');
  },

  'welcome-first-run': app => app.waitForText('Enter manually'),
  'welcome-disconnected': async (app, server) => {
    await pairDevice(app);
    server.revokeDevices();
    await app.callControl('pullToRefresh');
    await app.waitForText('This device was disconnected from the server');
  },
  'welcome-unpaired-locally': async app => {
    await pairDevice(app);
    await app.callControl('setOnline', false);
    await app.openTab('Settings');
    await app.pressButton('Unpair this phone');
    await app.pressButton('Unpair');
    await app.waitForText('Unpaired on this phone only');
  },
};
