import { LONG_TITLE, pairDevice } from './steps.mjs';

function createCallState(fields, count = 1) {
  return async (app, server) => {
    await pairDevice(app);
    await server.triggerAlerts({ ring: true, fields, count });
    await app.waitForText(count > 1 ? `+${count - 1} more` : 'Incoming alert');
  };
}

export const INCOMING_CALL_STATES = {
  'call-critical': createCallState({ severity: 'critical' }),
  'call-high': createCallState({ severity: 'high' }),
  'call-medium': createCallState({ severity: 'medium' }),
  'call-low': createCallState({ severity: 'low' }),
  'call-with-counter': createCallState({ severity: 'critical' }, 5),
  'call-long-title': createCallState({ title: LONG_TITLE }),
};
