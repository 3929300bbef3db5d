import { randomBytes, randomUUID } from 'node:crypto';

export const PAIRING_TOKEN_LIFETIME_MINUTES = 10;

export function createDeviceRegistry({ onRemove }) {
  const expiryTimesByPairingToken = new Map();
  const devicesByAccessToken = new Map();

  function issuePairingToken() {
    const token = randomBytes(6).toString('hex').match(/.{4}/g).join('-');
    const expiryTime = Date.now() + PAIRING_TOKEN_LIFETIME_MINUTES * 60000;
    expiryTimesByPairingToken.set(token, expiryTime);
    return token;
  }

  // Returns null for a used, expired or unknown `token`.
  function pairDevice({ token, pushToken = null, platform, deviceName }) {
    const expiryTime = expiryTimesByPairingToken.get(token) ?? 0;
    expiryTimesByPairingToken.delete(token);
    if (expiryTime <= Date.now()) {
      return null;
    }
    const deviceId = `d-${randomUUID()}`;
    const accessToken = randomBytes(32).toString('base64url');
    devicesByAccessToken.set(accessToken, {
      deviceId,
      deviceName,
      platform,
      pushToken,
      permission: 'undetermined',
      ringEnabled: true,
      pairedAt: new Date().toISOString(),
      pushError: null,
    });
    return { deviceId, accessToken };
  }

  function removeDevice(deviceId) {
    for (const [accessToken, device] of devicesByAccessToken) {
      if (device.deviceId === deviceId) {
        devicesByAccessToken.delete(accessToken);
        onRemove(deviceId);
      }
    }
  }

  return {
    issuePairingToken,
    pairDevice,
    removeDevice,
    findDevice: accessToken => devicesByAccessToken.get(accessToken),
    listDevices: () => Array.from(devicesByAccessToken.values()),
  };
}
