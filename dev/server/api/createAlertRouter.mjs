import express from 'express';
import { CURSOR_PATTERN, DEFAULT_PAGE_SIZE } from '../alertQueries.mjs';
import { composeAnswer } from '../composeAnswer.mjs';
import { RESPONDER, TEAMMATE } from '../testLogins.mjs';
import { sendError } from './sendError.mjs';
import { validateRequest } from './validateRequest.mjs';

const validateListQuery = validateRequest('query', {
  required: ['status'],
  properties: {
    status: { enum: ['open', 'resolved'] },
    since: { type: 'string', format: 'date-time' },
    limit: { type: 'string', pattern: '^[1-9]\\d*$' },
    cursor: { type: 'string', pattern: CURSOR_PATTERN.source },
  },
});
const validateResolveBody = validateRequest('body', {
  properties: { note: { type: ['string', 'null'], maxLength: 500 } },
});
const validateAssistantBody = validateRequest('body', {
  required: ['alertId'],
  properties: { alertId: { type: 'string' } },
});

export function createAlertRouter({ alertStore, pushSender, switches }) {
  function listAlerts(request, response) {
    const { status, since, limit = DEFAULT_PAGE_SIZE, cursor } = request.query;
    response.json(
      status === 'open'
        ? alertStore.listOpenAlerts()
        : alertStore.listResolvedAlerts({
            since,
            limit: Number(limit),
            cursor,
          }),
    );
  }

  function getAlert(request, response) {
    const detail = alertStore.getDetail(request.params.alertId);
    if (detail) {
      response.json(detail);
    } else {
      sendError(response, 404, 'not_found');
    }
  }

  function createActionHandler(action) {
    return async (request, response) => {
      const { alertId } = request.params;
      if (switches.conflict) {
        alertStore.applyAction({ alertId, action, actor: TEAMMATE.userName });
      }
      const { status, body } = alertStore.applyAction({
        alertId,
        action,
        actor: RESPONDER.userName,
        note: action === 'resolve' ? request.body?.note : null,
        idempotencyKey: request.get('Idempotency-Key'),
      });
      response.status(status).json(body);
      if (status === 200) {
        const excludedDevice = response.locals.device;
        await pushSender.sendUpdatePush(body.alert, { excludedDevice });
      }
    };
  }

  function askAssistant(request, response) {
    const detail = alertStore.getDetail(request.body.alertId);
    if (switches.assistantStatus) {
      sendError(response, switches.assistantStatus, 'assistant_unavailable');
    } else if (detail) {
      response.json({ text: composeAnswer(detail) });
    } else {
      sendError(response, 404, 'not_found');
    }
  }

  return express
    .Router()
    .get('/alerts', validateListQuery, listAlerts)
    .get('/alerts/:alertId', getAlert)
    .post('/alerts/:alertId/acknowledge', createActionHandler('acknowledge'))
    .post(
      '/alerts/:alertId/resolve',
      validateResolveBody,
      createActionHandler('resolve'),
    )
    .post('/assistant', validateAssistantBody, askAssistant);
}
