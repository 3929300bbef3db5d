import {
  CRITICAL_TITLE,
  HIGH_TITLE,
  pairDevice,
  suspendRequests,
} from './steps.mjs';

async function searchAlerts(app, query) {
  await pairDevice(app);
  await app.pressButton('Search');
  await app.page.getByLabel('Search alerts').fill(query);
}

export const OPEN_ALERT_STATES = {
  'open-skeleton': async app => {
    await suspendRequests(app, /status=open/);
    await app.callControl('pairDevice');
    await app.page.getByLabel('Loading alerts').waitFor();
  },
  'open-list': pairDevice,
  'open-swipe-acknowledge': async app => {
    await pairDevice(app);
    await app.dragRow(HIGH_TITLE, 135);
  },
  'open-swipe-resolve': async app => {
    await pairDevice(app);
    await app.dragRow(HIGH_TITLE, -135);
  },
  'open-new-alerts': async (app, server) => {
    await pairDevice(app);
    await app.getRow('Low').last().hover();
    await server.triggerAlerts({ fields: { severity: 'critical' } });
    await app.waitForText('1 new alert');
  },
  'open-search': app => searchAlerts(app, 'prod-fra'),
  'open-no-match': app => searchAlerts(app, 'mainframe'),
  'open-empty': async (app, server) => {
    server.resetAlerts({ openAlerts: [] });
    await pairDevice(app);
    await app.waitForText('No open alerts');
  },
  'open-first-load-failed': async (app, server) => {
    server.setSwitches({ failure: { status: 500, pathPattern: '/alerts' } });
    await app.callControl('pairDevice');
    await app.waitForText('Retry');
  },
  'open-offline-unsent': async app => {
    await pairDevice(app);
    await app.callControl('setOnline', false);
    await app.dragRow(CRITICAL_TITLE, 135);
    await app.page.mouse.up();
    await app.waitForText('Not sent yet');
  },
  'open-action-failed': async (app, server) => {
    await pairDevice(app);
    server.setSwitches({
      failure: { status: 500, pathPattern: '/acknowledge' },
    });
    await app.dragRow(CRITICAL_TITLE, 135);
    await app.page.mouse.up();
    await app.waitForText('Couldn’t acknowledge');
  },
  'open-push-unavailable': async app => {
    await app.callControl('setFault', 'noDistributor', true);
    await pairDevice(app);
  },
  'open-acknowledge-all': async app => {
    await pairDevice(app);
    await app.pressButton(/^Acknowledge all/);
  },
};
