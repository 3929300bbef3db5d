import PushNotificationIOS from '@react-native-community/push-notification-ios';
import { createAsyncEmitter } from '../createAsyncEmitter';
import { notificationSettings } from '../notifications/notificationSettings';
import { createTokenRegistration } from './tokenRegistration';

// iOS terminates an app that holds a push's completion handler for 30 s.
const COMPLETION_TIMEOUT_MS = 25000;

/** APNs. The token is the device token in hexadecimal. */
export function createPushService({ onError }) {
  const messages = createAsyncEmitter();
  const registration = createTokenRegistration();

  async function handleNotification(notification) {
    function finishNotification() {
      notification.finish(PushNotificationIOS.FetchResult.NewData);
    }
    const timeoutId = setTimeout(finishNotification, COMPLETION_TIMEOUT_MS);
    await messages.emit(notification.getData()).catch(onError);
    clearTimeout(timeoutId);
    finishNotification();
  }

  PushNotificationIOS.addEventListener('notification', handleNotification);
  PushNotificationIOS.addEventListener('register', token =>
    registration.handleToken(token).catch(onError),
  );
  PushNotificationIOS.addEventListener(
    'registrationError',
    registration.handleFailure,
  );

  return {
    // `requestPermissions` is the library's only way to register with APNs. It
    // registers whatever the user chose, and iOS prompts only once.
    getToken: () =>
      registration.requestToken(() => PushNotificationIOS.requestPermissions()),
    onTokenChange: registration.onTokenChange,
    onMessage: messages.subscribe,
    requestPermission: notificationSettings.requestPermission,
    getPermission: notificationSettings.getPermission,
    unregister: async () => PushNotificationIOS.abandonPermissions(),
  };
}
