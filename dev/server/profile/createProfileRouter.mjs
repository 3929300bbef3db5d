import { X509Certificate } from 'node:crypto';
import express from 'express';
import QRCode from 'qrcode';
import { renderProfilePage } from './renderProfilePage.mjs';

export function createProfileRouter({ controls, caCertificate }) {
  async function showProfile(request, response) {
    const { url, token, qrPayload } = controls.issuePairingToken();
    response.send(
      renderProfilePage({
        url,
        token,
        qrImageUrl: await QRCode.toDataURL(qrPayload),
        devices: controls.getState().devices,
        caFingerprint: new X509Certificate(caCertificate).fingerprint256,
      }),
    );
  }

  function revokeDevice(request, response) {
    controls.revokeDevices({ deviceId: request.params.deviceId });
    response.redirect(303, '/profile');
  }

  return express
    .Router()
    .get('/', (request, response) => response.redirect('/profile'))
    .get('/profile', showProfile)
    .post('/profile/devices/:deviceId/revoke', revokeDevice);
}
