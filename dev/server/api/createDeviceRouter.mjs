import express from 'express';
import { sendError } from './sendError.mjs';
import { validateRequest } from './validateRequest.mjs';

const validateDeviceBody = validateRequest('body', {
  required: ['pushToken', 'platform', 'permission', 'ringEnabled'],
  properties: {
    pushToken: { type: ['string', 'null'] },
    platform: { enum: ['ios', 'android'] },
    permission: { enum: ['granted', 'denied', 'undetermined'] },
    ringEnabled: { type: 'boolean' },
  },
});

export function createDeviceRouter({ devices, pushSender }) {
  function updateDevice(request, response) {
    const { pushToken, platform, permission, ringEnabled } = request.body;
    const { device } = response.locals;
    Object.assign(device, { pushToken, platform, permission, ringEnabled });
    response.status(204).end();
  }

  function unpairDevice(request, response) {
    devices.removeDevice(response.locals.device.deviceId);
    response.status(204).end();
  }

  async function sendTestPush(request, response) {
    const { device } = response.locals;
    if (!device.pushToken) {
      sendError(response, 409, 'no_push_token');
      return;
    }
    response.status(202).end();
    await pushSender.sendTestPush(device);
  }

  return express
    .Router()
    .put('/device', validateDeviceBody, updateDevice)
    .delete('/device', unpairDevice)
    .post('/device/test-push', sendTestPush);
}
