import notifyKit from 'react-native-notify-kit';
import { createAsyncEmitter } from '../createAsyncEmitter';
import { notificationSettings } from './notificationSettings';
import { buildPresentation, registerNotificationTypes } from './presentation';
import { buildResponseData, parseResponse } from './responses';

export function createNotifications({ onError }) {
  const responses = createAsyncEmitter();
  const typeRegistration = registerNotificationTypes().catch(onError);

  async function handleEvent(event) {
    const response = parseResponse(event);
    if (response) {
      await responses.emit(response).catch(onError);
    }
  }

  async function handleInitialNotification() {
    const detail = await notifyKit.getInitialNotification();
    if (detail) {
      await handleEvent({ detail });
    }
  }

  return {
    async display(notification) {
      // Android discards a notification whose channel does not exist yet.
      await typeRegistration;
      await notifyKit.displayNotification({
        id: notification.id,
        data: buildResponseData(notification),
        ...buildPresentation(notification),
      });
    },

    cancel: id => notifyKit.cancelDisplayedNotification(id),
    cancelAll: () => notifyKit.cancelDisplayedNotifications(),
    setBadgeCount: count => notifyKit.setBadgeCount(count),
    isCallChannelSilenced: notificationSettings.isCallChannelSilenced,

    async getDeliveredPushes() {
      const displayed = await notifyKit.getDisplayedNotifications();
      return displayed
        .filter(({ notification }) => notification.remote)
        .map(({ notification }) => notification.data);
    },

    onResponse(callback) {
      const unsubscribe = responses.subscribe(callback);
      notifyKit.onBackgroundEvent(handleEvent);
      const removeForegroundListener = notifyKit.onForegroundEvent(handleEvent);
      handleInitialNotification().catch(onError);
      return () => {
        unsubscribe();
        removeForegroundListener();
      };
    },
  };
}
