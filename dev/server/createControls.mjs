import { createAlertControls } from './alertControls.mjs';

// The operations that the preview's panel, the profile page and tests use.
export function createControls(context, { url, initialAlerts, closeSignal }) {
  const { alertStore, devices, pushSender, requestLog, switches } = context;

  function issuePairingToken() {
    const token = devices.issuePairingToken();
    return { url, token, qrPayload: JSON.stringify({ v: 1, url, token }) };
  }

  function getState() {
    return {
      devices: devices.listDevices().map(device => ({ ...device })),
      switches: { ...switches },
      requestLog: [...requestLog],
    };
  }

  function revokeDevices({ deviceId } = {}) {
    devices
      .listDevices()
      .filter(device => !deviceId || device.deviceId === deviceId)
      .forEach(device => devices.removeDevice(device.deviceId));
  }

  function setSwitches(changes = {}) {
    const unknownName = Object.keys(changes).find(
      name => !Object.hasOwn(switches, name),
    );
    if (unknownName) {
      throw new Error(`There is no switch named ${unknownName}.`);
    }
    Object.assign(switches, changes);
  }

  return {
    ...createAlertControls({
      alertStore,
      pushSender,
      initialAlerts,
      closeSignal,
    }),
    issuePairingToken,
    getState,
    revokeDevices,
    setSwitches,
    repeatLastPush: pushSender.repeatLastPush,
  };
}
