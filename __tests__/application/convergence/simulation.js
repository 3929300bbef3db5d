import { RequestError } from '../../../src/domain/requestError';
import {
  buildAlert,
  buildAlerts,
  buildPushForAlert,
} from '../../support/fixtures';
import { advanceTime, startApplication } from '../../support/startApplication';
import {
  expectActionShown,
  expectNotified,
  expectUnsentMarked,
} from './invariants';
import { createRecorder } from './recorder';

export const ALERT_IDS = ['a-1', 'a-2', 'a-3'];

const INITIAL_ALERT_COUNT = 2;
const RECOVERY_DURATION_MS = 120_000;

function throwUnreachable() {
  throw new RequestError('unreachable');
}

function removeAt(items, index) {
  return items.splice(index % items.length, 1)[0];
}

/** The real application with one function for each thing that can happen. */
export async function startSimulation() {
  const context = await startApplication({
    alerts: buildAlerts(INITIAL_ALERT_COUNT),
  });
  const { phone, server } = context;
  const { alertStore } = server;
  const recorder = createRecorder();
  const delayedMessages = [];
  const delayedPushes = [];
  let application;
  let transportMode = 'reliable';

  const delayMessage = () =>
    new Promise(resolve => delayedMessages.push(resolve));
  const transports = {
    reliable: getResponse => getResponse(),
    requestDelayed: getResponse => delayMessage().then(getResponse),
    replyDelayed(getResponse) {
      const response = getResponse();
      return delayMessage().then(() => response);
    },
    requestLost: throwUnreachable,
    replyLost(getResponse) {
      getResponse();
      throwUnreachable();
    },
    unavailable: () => ({ status: 503 }),
    rejecting: () => ({ status: 500 }),
  };
  server.interceptRequests(/./, getResponse =>
    transports[transportMode](getResponse),
  );

  function attachApplication(nextApplication) {
    application = nextApplication;
    application.watchOpenList();
  }
  recorder.recordStore(context.application.store);
  attachApplication(context.application);

  function createPush(alertId, ring) {
    if (!alertStore.getDetail(alertId)) {
      alertStore.addAlert(buildAlert({ id: alertId }));
    }
    const alert = alertStore.recordNotification(alertId, 'pager');
    const type = alert.status === 'triggered' ? 'alert' : 'update';
    return buildPushForAlert(alert, { type, ring });
  }

  const steps = {
    acknowledge({ alertId }) {
      application.acknowledge(alertId);
      expectActionShown(context.getState(), alertId, 'ack');
    },
    acknowledgeAll: () => application.acknowledgeAll(ALERT_IDS),
    resolve({ alertId }) {
      application.resolve(alertId, `Fixed ${alertId}`);
      expectActionShown(context.getState(), alertId, 'resolve');
    },
    openDetail: ({ alertId }) => application.watchAlertDetail(alertId),
    refresh() {
      application.refresh();
    },
    remoteAction: ({ alertId, isEnabled, index }) =>
      server.applyRemoteAction(alertId, isEnabled ? 'resolve' : 'acknowledge', {
        shouldNotify: index % 2 === 0,
      }),
    async push({ alertId, isEnabled }) {
      const push = createPush(alertId, isEnabled);
      await context.deliverPush(push);
      expectNotified(context.getState(), push);
    },
    delayPush: ({ alertId, isEnabled }) =>
      delayedPushes.push(createPush(alertId, isEnabled)),
    releasePush: ({ index }) =>
      context.deliverPush(removeAt(delayedPushes, index)),
    releaseMessage: ({ index }) => removeAt(delayedMessages, index)?.(),
    setTransport({ mode }) {
      transportMode = mode;
    },
    setOnline: ({ isEnabled }) => phone.network.setOnline(isEnabled),
    setForeground: ({ isEnabled }) => phone.appState.setForeground(isEnabled),
    setSocketAvailable: ({ isEnabled }) => server.setSocketAvailable(isEnabled),
    advanceTime: ({ durationMs }) => advanceTime(durationMs),
    restart: async () =>
      attachApplication(await context.restart(recorder.recordStore)),
    revoke: server.revokeDevice,
  };

  return {
    ...context,
    recorder,

    async runStep(step) {
      await steps[step.name](step);
      await advanceTime();
      expectUnsentMarked(context);
    },

    /** Ends every fault, and leaves the app to recover with no user action. */
    async recover() {
      transportMode = 'reliable';
      phone.network.setOnline(true);
      phone.appState.setForeground(true);
      server.setSocketAvailable(true);
      delayedMessages.forEach(releaseMessage => releaseMessage());
      await advanceTime(RECOVERY_DURATION_MS);
    },
  };
}
