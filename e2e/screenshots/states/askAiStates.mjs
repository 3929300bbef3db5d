import { openAlert, pairDevice, suspendRequests } from './steps.mjs';

const TITLE = 'Card authorizations are timing out';

function getPastTime(minuteCount) {
  return new Date(Date.now() - minuteCount * 60000).toISOString();
}

// The dev server's answer quotes every note in the timeline.
function buildClosedAlert(noteCount) {
  const actor = 'Dev Responder';
  const note =
    'Moved traffic to the second acquirer while the first one recovers.';
  return {
    title: TITLE,
    description: 'One authorization in six has no reply after 10 seconds.',
    severity: 'critical',
    service: 'payments',
    source: 'Grafana',
    createdAt: getPastTime(50),
    resolvedAt: getPastTime(20),
    events: [
      { type: 'triggered', actor: 'Grafana', at: getPastTime(50) },
      { type: 'acknowledged', actor, at: getPastTime(47) },
      ...Array(noteCount).fill({
        type: 'note',
        actor,
        note,
        at: getPastTime(30),
      }),
      { type: 'resolved', actor, at: getPastTime(20) },
    ],
  };
}

async function askAssistant(app, server, noteCount = 1) {
  server.resetAlerts({ closedAlerts: [buildClosedAlert(noteCount)] });
  await pairDevice(app);
  await app.openTab('Closed');
  await openAlert(app, TITLE);
  await app.pressButton('Ask AI');
}

export const ASK_AI_STATES = {
  'ask-ai-waiting': async (app, server) => {
    await suspendRequests(app, /\/assistant$/);
    await askAssistant(app, server);
  },
  'ask-ai-answer': async (app, server) => {
    await askAssistant(app, server);
    await app.waitForText('sample answer');
  },
  'ask-ai-long-answer': async (app, server) => {
    await askAssistant(app, server, 12);
    await app.waitForText('sample answer');
  },
  'ask-ai-not-enabled': async (app, server) => {
    server.setSwitches({ assistantStatus: 501 });
    await askAssistant(app, server);
    await app.waitForText('Not enabled on your server');
  },
  'ask-ai-failed': async (app, server) => {
    server.setSwitches({ assistantStatus: 500 });
    await askAssistant(app, server);
    await app.waitForText('Retry');
  },
};
