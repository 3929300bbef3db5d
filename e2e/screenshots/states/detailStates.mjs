import {
  ACKNOWLEDGED_TITLE,
  CRITICAL_TITLE,
  LONG_TITLE,
  openAlert,
  pairDevice,
  suspendRequests,
} from './steps.mjs';

const NOTE =
  'Rolled back to release 4.30.2 and watched errors return to zero. ';
const LONG_ALERT = {
  title: LONG_TITLE,
  description:
    'The nightly reconciliation stopped with an unhandled error.\n\n' +
    'ReconciliationError: totals differ in 14 of 212 settlement batches\n' +
    '    at compareBatch (/srv/reconciler/src/settlement/compareBatch.js:184:11)\n'.repeat(
      60,
    ),
  severity: 'critical',
  service: 'settlement-reconciler-european-clearing-house',
  source: 'Prometheus',
  labels: Object.fromEntries(
    Array.from({ length: 37 }, (_, index) => [
      `settlement.example.com/batch-${index}`,
      `https://ledger.example.com/batches/${index}/differences`,
    ]),
  ),
};

async function openDetail(app, title) {
  await pairDevice(app);
  await openAlert(app, title);
}

async function enterNote(app, note) {
  await openDetail(app, ACKNOWLEDGED_TITLE);
  await app.pressButton('Resolve');
  await app.page.getByLabel('Note (optional)').fill(note);
}

async function openFromNotification(app, server) {
  await app.callControl('setAppState', 'background');
  const { alerts } = await server.triggerAlerts();
  await app.page.waitForFunction(
    () => window.devControls.getDeviceState().notifications.length > 0,
  );
  await app.callControl('pressNotification', alerts[0].id, 'open');
}

export const DETAIL_STATES = {
  'detail-triggered': app => openDetail(app, CRITICAL_TITLE),
  'detail-acknowledged': app => openDetail(app, ACKNOWLEDGED_TITLE),
  'detail-resolved-with-note': async app => {
    await enterNote(app, NOTE);
    await app.pressButton('Resolve');
    await app.waitForText('Ask AI');
    await app.page.getByTestId('alert-detail').evaluate(detail => {
      detail.scrollTop = detail.scrollHeight;
    });
  },
  'detail-not-sent': async app => {
    await openDetail(app, CRITICAL_TITLE);
    await app.callControl('setOnline', false);
    await app.pressButton('Acknowledge');
    await app.waitForText('Not sent yet');
  },
  'detail-loading-from-notification': async (app, server) => {
    await pairDevice(app);
    await suspendRequests(app, /\/alerts/);
    await openFromNotification(app, server);
    await app.waitForText('Loading the timeline');
  },
  'detail-timeline-unavailable': async (app, server) => {
    server.setSwitches({ failure: { status: 500, pathPattern: '/alerts/' } });
    await pairDevice(app);
    await app.getRow(CRITICAL_TITLE).click();
    await app.page.getByText('Timeline unavailable').scrollIntoViewIfNeeded();
  },
  'detail-not-found': async (app, server) => {
    server.setSwitches({ failure: { status: 404, pathPattern: '/alerts/' } });
    await pairDevice(app);
    await app.getRow(CRITICAL_TITLE).click();
    await app.waitForText('Alert not found');
  },
  'detail-long-content': async (app, server) => {
    server.resetAlerts({ openAlerts: [LONG_ALERT] });
    await openDetail(app, LONG_TITLE);
  },
  'detail-long-timeline': async (app, server) => {
    const event = {
      type: 'notified',
      actor: 'Dev Responder',
      at: new Date().toISOString(),
    };
    server.resetAlerts({
      openAlerts: [
        {
          title: CRITICAL_TITLE,
          service: 'ledger-db',
          source: 'Prometheus',
          events: Array(300).fill(event),
        },
      ],
    });
    await openDetail(app, CRITICAL_TITLE);
  },

  'resolve-empty': app => enterNote(app, ''),
  'resolve-at-limit': app => enterNote(app, NOTE.padEnd(500, NOTE)),
};
