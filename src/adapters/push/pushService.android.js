import { AppRegistry, NativeModules } from 'react-native';
import { isWithinWindow } from '../../domain/timeWindow';
import { createAsyncEmitter } from '../createAsyncEmitter';
import { notificationSettings } from '../notifications/notificationSettings';
import { createTokenRegistration } from './tokenRegistration';

// Dismissing the distributor chooser resumes the app, which requests a token at
// each resume. That request must not open the chooser again.
const CHOOSER_COOLDOWN_MS = 5000;

function serializeSubscription({ endpoint, p256dh, auth }) {
  return JSON.stringify({ endpoint, keys: { p256dh, auth } });
}

/** UnifiedPush. The token is a Web Push subscription as JSON text. */
export function createPushService({ onError }) {
  const { PagebellPush } = NativeModules;
  const messages = createAsyncEmitter();
  const registration = createTokenRegistration();
  let selectionFailure = null;

  async function requestEndpoint(vapidPublicKey) {
    const failedAt = selectionFailure?.failedAt ?? null;
    if (isWithinWindow(Date.now(), failedAt, CHOOSER_COOLDOWN_MS)) {
      throw selectionFailure.error;
    }
    try {
      await PagebellPush.register(vapidPublicKey);
    } catch (error) {
      if (error.code === 'noDistributor') {
        selectionFailure = { error, failedAt: Date.now() };
      }
      throw error;
    }
  }

  async function handleEvent(event) {
    switch (event.type) {
      case 'message':
        return messages.emit(event.payload);
      case 'endpoint':
        return registration.handleToken(serializeSubscription(event));
      case 'registrationFailed':
        return registration.handleFailure(event);
      case 'unregistered':
        return registration.handleUnregistration();
    }
  }

  // A headless task that rejects stays active until its timeout.
  AppRegistry.registerHeadlessTask(
    'PagebellPushEvent',
    () => event => handleEvent(event).catch(onError),
  );

  return {
    getToken: ({ vapidPublicKey = null }) =>
      registration.requestToken(() => requestEndpoint(vapidPublicKey)),
    onTokenChange: registration.onTokenChange,
    onMessage: messages.subscribe,
    requestPermission: notificationSettings.requestPermission,
    getPermission: notificationSettings.getPermission,
    unregister: () => PagebellPush.unregister(),
  };
}
