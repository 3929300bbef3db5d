import escapeHtml from 'escape-html';
import moment from 'moment';

const PLATFORM_NAMES = { ios: 'iOS', android: 'Android' };

export function renderDeviceList(devices) {
  if (devices.length === 0) {
    return '<p>No phone is paired. Scan the code above, then reload this page.</p>';
  }
  return `<ul>${devices.map(renderDevice).join('')}</ul>`;
}

function renderDevice(device) {
  const deviceName = escapeHtml(device.deviceName);
  const summary = `${PLATFORM_NAMES[device.platform]} · Paired ${moment(device.pairedAt).fromNow()}`;
  const pushProblem = describePushProblem(device);
  return `
    <li>
      <div><strong>${deviceName}</strong><p>${escapeHtml(summary)}</p></div>
      <span class="chip ${pushProblem ? 'warning' : 'success'}">${escapeHtml(pushProblem ?? 'Push registered')}</span>
      <form method="post" action="/profile/devices/${escapeHtml(device.deviceId)}/revoke">
        <button class="button danger" aria-label="Revoke ${deviceName}">Revoke</button>
      </form>
    </li>`;
}

function describePushProblem({ pushToken, pushError, permission }) {
  if (!pushToken) {
    return 'No push token';
  }
  if (pushError) {
    return `Last push failed: ${pushError}`;
  }
  return permission === 'denied' ? 'Notifications are off' : null;
}
