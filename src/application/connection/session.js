import { createActionQueue } from '../actions/actionQueue';
import { createActionSender } from '../actions/actionSender';
import { startBackgroundRetry } from '../actions/backgroundRetry';
import { createAssistant } from '../assistant';
import { startIncomingCall } from '../push/incomingCall';
import { createNotificationResponseHandler } from '../push/notificationResponses';
import { startNotificationTray } from '../push/notificationTray';
import { createPushHandler } from '../push/pushHandler';
import { createPushRegistration } from '../push/pushRegistration';
import { createReadiness } from '../push/readiness';
import { startRinging } from '../push/ringing';
import { createTestPush } from '../push/testPush';
import { selectIsSendPossible } from '../selectors';
import { createServerApi } from '../serverApi';
import { startPersistence } from '../storage/persistence';
import { createAlertIngestion } from '../sync/alertIngestion';
import { createAlertSync } from '../sync/alertSync';
import { createClosedAlerts } from '../sync/closedAlerts';
import { createFetchScheduler } from '../sync/fetchScheduler';
import { startRealtime } from '../sync/realtime';
import { createSessionScope } from './sessionScope';

/**
 * Starts and wires the use cases of one connection. When the keychain is
 * unreadable the state has no connection: the session then rings and queues
 * actions, but sends nothing.
 */
export function startSession({
  store,
  adapters,
  deviceId,
  isStorageReadable,
  onRevoked,
}) {
  const scope = createSessionScope(store);
  const api = createServerApi({
    serverClient: adapters.serverClient,
    connection: store.getState().connection,
    onUnauthorized: () => scope.isActive() && onRevoked(),
  });
  const ingestion = createAlertIngestion(scope);
  const persistence = startPersistence({
    scope,
    storage: adapters.storage,
    ingestion,
    isStorageReadable,
  });
  const context = { scope, adapters, api, ingestion, persistence };

  const closedAlerts = createClosedAlerts(context);
  const sync = createAlertSync({ ...context, closedAlerts });
  const sender = createActionSender(context);
  const queue = createActionQueue({ ...context, sender });
  const scheduleFetch = createFetchScheduler({ ...context, sync, sender });
  const incomingCall = startIncomingCall({ ...context, queue });
  const applyRing = startRinging(context);
  const registration = createPushRegistration(context);
  const readiness = createReadiness({ ...context, registration });
  const testPush = createTestPush({ ...context, registration });
  const pushHandler = createPushHandler({
    ...context,
    deviceId,
    scheduleFetch,
    testPush,
  });

  function sendUnsentWork() {
    return Promise.all([sender.sendAllNow(), registration.sendRegistration()]);
  }

  function synchronize() {
    sendUnsentWork();
    sync.refresh();
  }

  const updateTray = startNotificationTray({ ...context, applyRing });
  startRealtime({ ...context, scheduleFetch, onReconnect: synchronize });

  scope.watchState(
    state => state.isForeground,
    isForeground => {
      if (isForeground) {
        sync.refresh();
        sender.sendAllNow();
        readiness.refreshReadiness();
        pushHandler.importDeliveredPushes();
      }
    },
  );

  let hasBeenOffline = false;
  scope.watchState(selectIsSendPossible, isSendPossible => {
    if (!isSendPossible) {
      hasBeenOffline = true;
    } else if (hasBeenOffline) {
      synchronize();
    } else {
      sender.sendAllNow();
    }
  });

  return {
    sync,
    closedAlerts,
    queue,
    incomingCall,
    pushHandler,
    registration,
    readiness,
    testPush,
    assistant: createAssistant(context),
    handleNotificationResponse: createNotificationResponseHandler({
      ...context,
      incomingCall,
      pushHandler,
      queue,
    }),
    handleBackgroundRetry: startBackgroundRetry({ ...context, sendUnsentWork }),
    waitUntilIdle: scope.waitUntilIdle,

    /** Resolves once no write or notification post of this session is in flight. */
    end() {
      scope.end();
      return Promise.all([
        persistence.saveChanges(),
        applyRing(),
        updateTray(),
      ]);
    },
  };
}
