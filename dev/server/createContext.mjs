import { EventEmitter } from 'node:events';
import { createAlertStore } from './alertStore.mjs';
import { createDeviceRegistry } from './deviceRegistry.mjs';
import { createPushSender } from './pushSender.mjs';

const DEFAULT_SWITCHES = {
  // Every authenticated request and socket handshake is refused.
  unauthorized: false,
  // The teammate performs each action first, so the request gets a 409.
  conflict: false,
  // null, or the HTTP status with which the assistant fails.
  assistantStatus: null,
  delayMs: 0,
  dropPushes: false,
  // null, or `{ status, pathPattern }`: requests whose path and query below
  // /api/v1 match the regular expression `pathPattern` get `status`.
  failure: null,
};

// The in-memory state that both listeners share.
export function createContext({ vapidKeys, pushAgent }) {
  const changes = new EventEmitter();
  const switches = { ...DEFAULT_SWITCHES };
  const devices = createDeviceRegistry({
    onRemove: deviceId => changes.emit('deviceRemoval', deviceId),
  });
  return {
    changes,
    switches,
    devices,
    vapidKeys,
    requestLog: [],
    alertStore: createAlertStore({
      onChange: (eventName, alert) => changes.emit('alert', eventName, alert),
    }),
    pushSender: createPushSender({ devices, switches, vapidKeys, pushAgent }),
    authenticateDevice: accessToken =>
      switches.unauthorized ? undefined : devices.findDevice(accessToken),
  };
}
