import { availableParallelism } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { startDevProcess } from '../support/devProcess.mjs';
import { launchChromium } from '../support/launchChromium.mjs';
import { recordPageErrors } from '../support/recordPageErrors.mjs';
import { captureState } from './captureState.mjs';
import { STATES } from './states/allStates.mjs';

const PAGE_COUNT = Math.min(availableParallelism(), 4);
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

function printPageErrors(stateName, pageErrors) {
  pageErrors
    // Many states fail a request on purpose.
    .filter(message => !message.startsWith('Failed to load resource'))
    .forEach(message =>
      console.warn(`${stateName} logged: ${message.split('\n')[0]}`),
    );
}

async function captureScreenshots({ viewport, stateNames, port }) {
  const outputDirectory = path.join(OUTPUT_ROOT, String(viewport.width));
  const browser = await launchChromium();
  const devProcess = await startDevProcess(['--port', port]);

  const pendingNames = [...stateNames];

  async function capturePendingStates() {
    const page = await browser.newPage({
      viewport,
      deviceScaleFactor: 2,
      locale: 'en-GB',
    });
    const pageErrors = recordPageErrors(page);
    while (pendingNames.length > 0) {
      const name = pendingNames.shift();
      try {
        await captureState({
          page,
          name,
          reachState: STATES[name],
          previewUrl: devProcess.url,
          outputDirectory,
        });
        console.log(name);
      } catch (error) {
        console.error(`${name} failed: ${error.message}`);
        process.exitCode = 1;
      }
      printPageErrors(name, pageErrors.splice(0));
    }
  }

  await Promise.all(Array.from({ length: PAGE_COUNT }, capturePendingStates));
  await Promise.all([browser.close(), devProcess.stop()]);
  console.log(`Screenshots are in ${outputDirectory}`);
}

try {
  await captureScreenshots(parseOptions());
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
