import { AppRegistry, NativeModules } from 'react-native';
import { createAsyncEmitter } from '../createAsyncEmitter';
import { notificationSettings } from '../notifications/notificationSettings';
import { createTokenRegistration } from './tokenRegistration';

function serializeSubscription({ endpoint, p256dh, auth }) {
  return JSON.stringify({ endpoint, keys: { p256dh, auth } });
}

/** UnifiedPush. The token is a Web Push subscription as JSON text. */
export function createPushService({ onError }) {
  const { PagebellPush } = NativeModules;
  const messages = createAsyncEmitter();
  const registration = createTokenRegistration();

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
      registration.requestToken(() => PagebellPush.register(vapidPublicKey)),
    onTokenChange: registration.onTokenChange,
    onMessage: messages.subscribe,
    requestPermission: notificationSettings.requestPermission,
    getPermission: notificationSettings.getPermission,
    unregister: () => PagebellPush.unregister(),
  };
}
