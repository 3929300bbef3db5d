import { randomUUID } from 'node:crypto';
import { sendNotification } from 'web-push';
import {
  buildAlertPush,
  buildApnsRequest,
  buildTestPush,
  buildUpdatePush,
  hasRingtone,
} from './pushPayloads.mjs';

const VAPID_SUBJECT = 'mailto:dev-server@example.com';
const WEB_PUSH_TTL_SECONDS = 24 * 60 * 60;
const WEB_PUSH_TIMEOUT_MS = 10000;

// A Web Push subscription gets a real, encrypted request. Pushes for any other
// token, APNs tokens included, go to the `onPush` listeners.
export function createPushSender({ devices, switches, vapidKeys, pushAgent }) {
  const listeners = new Set();
  const ringTimesByDevice = new WeakMap();
  const lastAlertPushesByDevice = new WeakMap();

  async function sendWebPush(device, payload) {
    try {
      const subscription = JSON.parse(device.pushToken);
      await sendNotification(subscription, JSON.stringify(payload), {
        vapidDetails: { subject: VAPID_SUBJECT, ...vapidKeys },
        urgency: 'high',
        TTL: WEB_PUSH_TTL_SECONDS,
        timeout: WEB_PUSH_TIMEOUT_MS,
        agent: pushAgent,
      });
      device.pushError = null;
    } catch (error) {
      device.pushError = error.statusCode
        ? `HTTP ${error.statusCode}`
        : error.message;
    }
  }

  function prepareApnsRequest(device, payload) {
    const lastRingTime = ringTimesByDevice.get(device) ?? -Infinity;
    const apnsRequest = buildApnsRequest({
      payload,
      ringEnabled: device.ringEnabled,
      timeSinceRingMs: Date.now() - lastRingTime,
    });
    if (hasRingtone(apnsRequest)) {
      ringTimesByDevice.set(device, Date.now());
    }
    return apnsRequest;
  }

  async function deliverPush(device, payload) {
    if (switches.dropPushes || !device.pushToken) {
      return;
    }
    if (isWebPushSubscription(device.pushToken)) {
      await sendWebPush(device, payload);
      return;
    }
    const push = { deviceId: device.deviceId, payload };
    if (device.platform === 'ios') {
      push.apnsRequest = prepareApnsRequest(device, payload);
    }
    listeners.forEach(listener => listener(push));
  }

  async function sendAlertPush(alert, { ring }) {
    const deliveries = devices.listDevices().map(device => {
      const payload = buildAlertPush({ ...createIds(device), alert, ring });
      lastAlertPushesByDevice.set(device, payload);
      return deliverPush(device, payload);
    });
    await Promise.all(deliveries);
  }

  // APNs keeps only the last push for an offline phone, so an update could
  // displace an alert there.
  async function sendUpdatePush(alert, { excludedDevice } = {}) {
    const deliveries = devices
      .listDevices()
      .filter(device => device.platform === 'android')
      .filter(device => device !== excludedDevice)
      .map(device =>
        deliverPush(device, buildUpdatePush({ ...createIds(device), alert })),
      );
    await Promise.all(deliveries);
  }

  async function repeatLastPush() {
    const deliveries = devices
      .listDevices()
      .filter(device => lastAlertPushesByDevice.has(device))
      .map(device => deliverPush(device, lastAlertPushesByDevice.get(device)));
    if (deliveries.length === 0) {
      throw new Error('No alert push has been sent to a paired device.');
    }
    await Promise.all(deliveries);
  }

  function onPush(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {
    sendAlertPush,
    sendUpdatePush,
    sendTestPush: device =>
      deliverPush(device, buildTestPush(createIds(device))),
    repeatLastPush,
    onPush,
  };
}

function createIds({ deviceId }) {
  return { deviceId, pushId: `p-${randomUUID()}` };
}

// A subscription is a JSON object; an APNs token is hexadecimal.
function isWebPushSubscription(pushToken) {
  return pushToken.startsWith('{');
}
