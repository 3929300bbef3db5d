import path from 'node:path';
import { createDevServer } from '../../dev/server/createDevServer.mjs';
import { createAppDriver } from '../support/createAppDriver.mjs';
import { SERVER_URL } from './states/steps.mjs';

const KEYS_DIRECTORY = path.join(import.meta.dirname, '../../.dev-keys');
const ANIMATION_DURATION_MS = 400;

/** Captures one state in both themes, on a dev server of its own. */
export async function captureState({
  page,
  name,
  reachState,
  previewUrl,
  outputDirectory,
}) {
  const server = await createDevServer({
    httpsPort: 0,
    httpPort: 0,
    keysDirectory: KEYS_DIRECTORY,
  });
  const app = createAppDriver(page);
  // A new runId makes the preview erase what the page's previous state stored.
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

    for (const colorScheme of ['light', 'dark']) {
      await app.callControl('setColorScheme', colorScheme);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({
        path: path.join(outputDirectory, `${name}-${colorScheme}.png`),
      });
    }
  } finally {
    // Leaving for a same-origin URL ends the app and keeps its compiled code cached.
    await page.goto(`${previewUrl}/icon.svg`);
    await page.mouse.up();
    await page.unrouteAll();
    await server.close();
  }
}
