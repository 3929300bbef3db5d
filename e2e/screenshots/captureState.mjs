import path from 'node:path';
import { createDevServer } from '../../dev/server/createDevServer.mjs';
import { createAppDriver } from '../support/createAppDriver.mjs';
import { recordPageErrors } from '../support/recordPageErrors.mjs';
import { SERVER_URL } from './states/steps.mjs';

const KEYS_DIRECTORY = path.join(import.meta.dirname, '../../.dev-keys');
const ANIMATION_DURATION_MS = 500;

/** Captures one state in both themes. It has its own dev server, so states can run concurrently. */
export async function captureState({
  name,
  reachState,
  browser,
  previewUrl,
  viewport,
  outputDirectory,
}) {
  const server = await createDevServer({
    httpsPort: 0,
    httpPort: 0,
    keysDirectory: KEYS_DIRECTORY,
  });
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    colorScheme: 'dark',
    locale: 'en-GB',
  });
  const pageErrors = recordPageErrors(page);
  const app = createAppDriver(page);
  const config = {
    runId: name,
    serverUrl: SERVER_URL,
    httpUrl: server.httpUrl,
  };

  try {
    await page.route('**/config.json', route =>
      route.fulfill({ json: config }),
    );
    await page.goto(`${previewUrl}/?frame=screen&paired=false`);
    await app.waitForText('Scan QR code');
    await reachState(app, server.controls);

    for (const colorScheme of ['dark', 'light']) {
      await app.callControl('setColorScheme', colorScheme);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: path.join(outputDirectory, `${name}-${colorScheme}.png`),
      });
    }
  } finally {
    await page.close();
    await server.close();
    // Many states fail a request on purpose.
    pageErrors
      .filter(message => !message.startsWith('Failed to load resource'))
      .forEach(message =>
        console.warn(`${name} logged: ${message.split('\n')[0]}`),
      );
  }
}
