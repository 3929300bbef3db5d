import escapeHtml from 'escape-html';
import { PAIRING_TOKEN_LIFETIME_MINUTES } from '../deviceRegistry.mjs';
import { LOOPBACK_ORIGIN_PATTERN } from '../loopbackOrigin.mjs';
import { RESPONDER } from '../testLogins.mjs';
import { PROFILE_STYLES } from './profileStyles.mjs';
import { renderDeviceList } from './renderDeviceList.mjs';

const LOOPBACK_NOTICE = `
  <p class="notice">Only this computer can reach that URL. To pair a real
    phone, restart with <code>npm run dev -- --host</code>.</p>`;

export function renderProfilePage({
  url,
  token,
  qrImageUrl,
  devices,
  caFingerprint,
}) {
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <title>Profile · Pagebell dev server</title>
        <link rel="icon" href="data:,">
        <style>${PROFILE_STYLES}</style>
      </head>
      <body>
        <header>
          <p class="label">Pagebell dev server</p>
          <h1>${escapeHtml(RESPONDER.userName)} <span class="chip">Test login</span></h1>
          <p>Devices and alerts are kept in memory until the server stops.</p>
        </header>
        <main>
          ${renderPairingCard({ url, token, qrImageUrl })}
          <section><h2>Paired devices</h2>${renderDeviceList(devices)}</section>
          ${renderCertificateCard({ url, caFingerprint })}
        </main>
      </body>
    </html>`;
}

function renderPairingCard({ url, token, qrImageUrl }) {
  return `
    <section class="pairing">
      <img src="${escapeHtml(qrImageUrl)}" alt="Pairing QR code">
      <div>
        <h2>Connect a phone</h2>
        <p>Scan this code in Pagebell, or enter the details by hand. It works
          once, within ${PAIRING_TOKEN_LIFETIME_MINUTES} minutes.</p>
        <dl>
          <dt class="label">Server URL</dt>
          <dd><code>${escapeHtml(url)}</code></dd>
          <dt class="label">Pairing token</dt>
          <dd><code>${escapeHtml(token)}</code></dd>
        </dl>
        <a class="button primary" href="/profile">New code</a>
      </div>
      ${LOOPBACK_ORIGIN_PATTERN.test(url) ? LOOPBACK_NOTICE : ''}
    </section>`;
}

function renderCertificateCard({ url, caFingerprint }) {
  return `
    <section>
      <h2>Trust this server</h2>
      <p>A phone needs the dev CA before it can pair. In the phone’s browser,
        open <code>${escapeHtml(url)}/pagebell-dev-ca.crt</code> and continue
        past the warning. Remove the CA when you have finished testing.</p>
      <dl>
        <dt class="label">iPhone</dt>
        <dd>Install the downloaded profile in Settings, then turn it on under
          General, About, Certificate Trust Settings.</dd>
        <dt class="label">Android</dt>
        <dd>Search Settings for “CA certificate” and choose the downloaded file.</dd>
        <dt class="label">SHA-256 fingerprint</dt>
        <dd><code class="fingerprint">${escapeHtml(caFingerprint)}</code></dd>
      </dl>
      <a class="button" href="/pagebell-dev-ca.crt" download>Download CA certificate</a>
    </section>`;
}
