import express from 'express';
import { RESPONDER } from '../testLogins.mjs';
import { sendError } from './sendError.mjs';
import { validateRequest } from './validateRequest.mjs';

const SERVER_VERSION = '1.0.0-dev';

const validatePairingBody = validateRequest('body', {
  required: ['token', 'platform', 'deviceName'],
  properties: {
    token: { type: 'string' },
    pushToken: { type: ['string', 'null'] },
    platform: { enum: ['ios', 'android'] },
    deviceName: { type: 'string' },
  },
});

export function createPairingRouter({ devices, vapidKeys }) {
  function getVersion(request, response) {
    response.json({
      apiVersion: 1,
      serverVersion: SERVER_VERSION,
      vapidPublicKey: vapidKeys.publicKey,
    });
  }

  function pairDevice(request, response) {
    const credentials = devices.pairDevice(request.body);
    if (!credentials) {
      sendError(response, 401, 'invalid_token');
      return;
    }
    response
      .status(201)
      .json({ ...credentials, ...RESPONDER, serverVersion: SERVER_VERSION });
  }

  return express
    .Router()
    .get('/version', getVersion)
    .post('/pair', validatePairingBody, pairDevice);
}
