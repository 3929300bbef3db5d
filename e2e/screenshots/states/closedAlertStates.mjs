import { pairDevice, suspendRequests } from './steps.mjs';

async function openClosedList(app) {
  await pairDevice(app);
  await app.openTab('Closed');
  await app.getRow('Resolved').first().waitFor();
}

// The list is virtualized, so it grows while it is scrolled.
async function scrollToFooter(app, footerText) {
  await app.page.getByTestId('closed-alert-list').evaluate(list => {
    setInterval(() => {
      list.scrollTop = list.scrollHeight;
    }, 50);
  });
  await app.waitForText(footerText);
}

export const CLOSED_ALERT_STATES = {
  'closed-skeleton': async app => {
    await suspendRequests(app, /status=resolved/);
    await pairDevice(app);
    await app.openTab('Closed');
    await app.page.getByLabel('Loading closed alerts').waitFor();
  },
  'closed-list': openClosedList,
  'closed-loading-more': async app => {
    await suspendRequests(app, /cursor=/);
    await openClosedList(app);
    await Promise.all([
      app.page.waitForRequest(/cursor=/),
      scrollToFooter(app, 'Loading older alerts'),
    ]);
  },
  'closed-page-failed': async (app, server) => {
    server.setSwitches({ failure: { status: 500, pathPattern: 'cursor=' } });
    await openClosedList(app);
    await scrollToFooter(app, 'Couldn’t load older alerts');
  },
  'closed-end': async app => {
    await openClosedList(app);
    await scrollToFooter(app, 'That’s all from the last 7 days');
  },
  'closed-empty': async (app, server) => {
    server.resetAlerts({ closedAlerts: [] });
    await pairDevice(app);
    await app.openTab('Closed');
    await app.waitForText('No closed alerts');
  },
  'closed-offline': async app => {
    await openClosedList(app);
    await app.callControl('setOnline', false);
    await app.waitForText('Offline');
  },
};
