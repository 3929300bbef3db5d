import { ASK_AI_STATES } from './askAiStates.mjs';
import { CLOSED_ALERT_STATES } from './closedAlertStates.mjs';
import { DETAIL_STATES } from './detailStates.mjs';
import { INCOMING_CALL_STATES } from './incomingCallStates.mjs';
import { OPEN_ALERT_STATES } from './openAlertStates.mjs';
import { PAIRING_STATES } from './pairingStates.mjs';
import { SETTINGS_STATES } from './settingsStates.mjs';
import { STARTUP_STATES } from './startupStates.mjs';

// Each function takes the app from a fresh install to the state that its key names.
export const STATES = {
  ...STARTUP_STATES,
  ...PAIRING_STATES,
  ...OPEN_ALERT_STATES,
  ...CLOSED_ALERT_STATES,
  ...DETAIL_STATES,
  ...ASK_AI_STATES,
  ...INCOMING_CALL_STATES,
  ...SETTINGS_STATES,
};
