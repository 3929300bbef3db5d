import { pairDevice } from './steps.mjs';

async function openSettings(app) {
  await pairDevice(app);
  await app.openTab('Settings');
}

async function requestTestPush(app) {
  await openSettings(app);
  await Promise.all([
    app.page.waitForResponse(/\/test-push$/),
    app.pressButton(/^Test notification/),
  ]);
}

export const SETTINGS_STATES = {
  'settings-ready': openSettings,
  'settings-problems': async app => {
    await app.callControl('setFault', 'silentRinger', true);
    await app.callControl('setFault', 'fullScreenRefused', true);
    await openSettings(app);
    await app.waitForText('Alerts may not wake you');
  },
  'settings-test-waiting': async (app, server) => {
    server.setSwitches({ dropPushes: true });
    await requestTestPush(app);
    await app.waitForText('Waiting');
  },
  'settings-test-arrived': async app => {
    await requestTestPush(app);
    await app.waitForText('Arrived in');
  },
  'settings-test-not-arrived': async (app, server) => {
    server.setSwitches({ dropPushes: true });
    await app.page.clock.install();
    await requestTestPush(app);
    await app.page.clock.fastForward('01:00');
    await app.waitForText('Didn’t arrive');
  },
  'settings-unpair-confirmation': async app => {
    await openSettings(app);
    await app.pressButton('Unpair this phone');
  },
};
