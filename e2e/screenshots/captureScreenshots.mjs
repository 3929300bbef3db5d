import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import { startDevProcess } from '../support/devProcess.mjs';
import { launchChromium } from '../support/launchChromium.mjs';
import { captureState } from './captureState.mjs';
import { ASK_AI_STATES } from './states/askAiStates.mjs';
import { CLOSED_ALERT_STATES } from './states/closedAlertStates.mjs';
import { DETAIL_STATES } from './states/detailStates.mjs';
import { INCOMING_CALL_STATES } from './states/incomingCallStates.mjs';
import { OPEN_ALERT_STATES } from './states/openAlertStates.mjs';
import { PAIRING_STATES } from './states/pairingStates.mjs';
import { SETTINGS_STATES } from './states/settingsStates.mjs';
import { STARTUP_STATES } from './states/startupStates.mjs';

// Each function takes the app from a fresh install to the state that its key names.
const STATES = {
  ...STARTUP_STATES,
  ...PAIRING_STATES,
  ...OPEN_ALERT_STATES,
  ...CLOSED_ALERT_STATES,
  ...DETAIL_STATES,
  ...ASK_AI_STATES,
  ...INCOMING_CALL_STATES,
  ...SETTINGS_STATES,
};
const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];
const OUTPUT_ROOT = path.join(import.meta.dirname, '../../build/screenshots');

function parseOptions() {
  const { values } = parseArgs({
    options: {
      width: { type: 'string', default: '390' },
      filter: { type: 'string', default: '' },
      port: { type: 'string', default: '0' },
    },
  });
  const viewport = VIEWPORTS.find(
    ({ width }) => width === Number(values.width),
  );
  if (!viewport) {
    throw new Error(`--width must be 320, 390 or 430, not "${values.width}".`);
  }
  const stateNames = Object.keys(STATES).filter(name =>
    name.match(values.filter),
  );
  if (stateNames.length === 0) {
    throw new Error(`No state name matches --filter "${values.filter}".`);
  }
  return { viewport, stateNames, port: values.port };
}

async function captureScreenshots({ viewport, stateNames, port }) {
  const outputDirectory = path.join(OUTPUT_ROOT, String(viewport.width));
  const browser = await launchChromium();
  const devProcess = await startDevProcess(['--port', port]);

  await pLimit(Math.min(availableParallelism(), 4)).map(
    stateNames,
    async name => {
      try {
        await captureState({
          name,
          reachState: STATES[name],
          browser,
          previewUrl: devProcess.url,
          viewport,
          outputDirectory,
        });
        console.log(name);
      } catch (error) {
        console.error(`${name} failed: ${error.message}`);
        process.exitCode = 1;
      }
    },
  );

  await Promise.all([browser.close(), devProcess.stop()]);
  console.log(`Screenshots are in ${outputDirectory}`);
}

try {
  await captureScreenshots(parseOptions());
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
