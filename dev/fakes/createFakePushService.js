import { v4 as createUuid } from 'uuid';
import { buildRemoteNotification } from './buildRemoteNotification';
import { createEventSource } from './createEventSource';

const PERMISSION_KEY = 'push:permission';
const TOKEN_KEY = 'push:token';

function createTokenError(code) {
  return Object.assign(new Error(`Push registration failed: ${code}`), {
    code,
  });
}

export function createFakePushService({
  platform,
  backingStore,
  appState,
  tray,
}) {
  const messages = createEventSource();
  const tokenChanges = createEventSource();
  let permissionResponse = 'granted';
  let tokenErrorCode = null;

  function readPermission() {
    return backingStore.get(PERMISSION_KEY) ?? 'undetermined';
  }

  function isRegistered() {
    return Boolean(backingStore.get(TOKEN_KEY));
  }

  return {
    async getToken() {
      if (tokenErrorCode) {
        throw createTokenError(tokenErrorCode);
      }
      // Selecting a UnifiedPush distributor needs an activity.
      if (platform === 'android' && !appState.isForeground()) {
        throw createTokenError('registrationFailed');
      }
      if (!isRegistered()) {
        backingStore.set(TOKEN_KEY, `fake-push-token-${createUuid()}`);
      }
      return backingStore.get(TOKEN_KEY);
    },

    onTokenChange: tokenChanges.subscribe,
    onMessage: messages.subscribe,
    getPermission: async () => readPermission(),

    async requestPermission() {
      if (readPermission() === 'undetermined') {
        backingStore.set(PERMISSION_KEY, permissionResponse);
      }
      return readPermission();
    },

    async unregister() {
      backingStore.delete(TOKEN_KEY);
    },

    deliver(payload) {
      if (platform === 'android' || appState.isForeground()) {
        return messages.emitOrQueue(payload);
      }
      // iOS presents the push itself and need not start the process for it.
      const notification = buildRemoteNotification(payload);
      if (notification && readPermission() === 'granted') {
        tray.post(notification);
      }
      return messages.emit(payload);
    },

    setPermission(permission) {
      backingStore.set(PERMISSION_KEY, permission);
    },

    setPermissionResponse(permission) {
      permissionResponse = permission;
    },

    setTokenError(code) {
      tokenErrorCode = code;
    },

    rotateToken(token) {
      if (token === null) {
        backingStore.delete(TOKEN_KEY);
      } else {
        backingStore.set(TOKEN_KEY, token);
      }
      return tokenChanges.emitOrQueue(token);
    },

    isRegistered,
  };
}
