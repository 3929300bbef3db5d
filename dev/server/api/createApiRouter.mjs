import compression from 'compression';
import express from 'express';
import { createAlertRouter } from './createAlertRouter.mjs';
import { createDeviceRouter } from './createDeviceRouter.mjs';
import { createPairingRouter } from './createPairingRouter.mjs';
import { sendError } from './sendError.mjs';

const MAX_REQUEST_LOG_LENGTH = 1000;

export function createApiRouter(context) {
  const { authenticateDevice, requestLog, switches } = context;

  function logRequest(request, response, next) {
    requestLog.push({ method: request.method, path: request.url });
    if (requestLog.length > MAX_REQUEST_LOG_LENGTH) {
      requestLog.shift();
    }
    next();
  }

  function applyDelaySwitch(request, response, next) {
    const timer = setTimeout(next, switches.delayMs);
    response.on('close', () => clearTimeout(timer));
  }

  function applyFailureSwitch(request, response, next) {
    const { failure } = switches;
    if (failure && new RegExp(failure.pathPattern).test(request.url)) {
      sendError(response, failure.status, 'simulated_failure');
    } else {
      next();
    }
  }

  function requireDevice(request, response, next) {
    const bearerMatch = request.get('Authorization')?.match(/^Bearer (.+)$/);
    response.locals.device = authenticateDevice(bearerMatch?.[1]);
    if (response.locals.device) {
      next();
    } else {
      sendError(response, 401, 'unauthorized');
    }
  }

  return express
    .Router()
    .use(compression(), logRequest, express.json())
    .use(applyDelaySwitch, applyFailureSwitch)
    .use(createPairingRouter(context))
    .use(requireDevice, createDeviceRouter(context), createAlertRouter(context))
    .use((request, response) => sendError(response, 404, 'not_found'))
    .use(handleRequestError);
}

// Express gives an unparsable body or path an error with a 4xx `status`.
function handleRequestError(error, request, response, next) {
  if (error.status < 500) {
    sendError(response, error.status, 'invalid_request');
  } else {
    next(error);
  }
}
