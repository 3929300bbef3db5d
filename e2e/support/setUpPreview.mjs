import { after, afterEach, before } from 'node:test';
import { createAppDriver } from './createAppDriver.mjs';
import { createServerDriver } from './createServerDriver.mjs';
import { startDevProcess } from './devProcess.mjs';
import { launchChromium } from './launchChromium.mjs';
import { recordPageErrors } from './recordPageErrors.mjs';

const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Gives a test file one dev process and browser, and each test a fresh install. */
export function setUpPreview() {
  let browser;
  let devProcess;

  before(async () => {
    browser = await launchChromium();
    devProcess = await startDevProcess();
  });
  afterEach(() =>
    Promise.all(browser.contexts().map(context => context.close())),
  );
  after(() => Promise.all([browser?.close(), devProcess?.stop()]));

  async function openPreview({
    path = '/?frame=off',
    viewport = PHONE_VIEWPORT,
    openAlerts,
  } = {}) {
    const server = await createServerDriver(devProcess.url);
    await server.callControl('revokeDevices');
    await server.callControl('resetAlerts', { openAlerts });
    const page = await browser.newPage({ viewport });
    const pageErrors = recordPageErrors(page);
    await page.goto(devProcess.url + path);
    return { app: createAppDriver(page), page, pageErrors, server };
  }

  async function restartDevProcess() {
    await devProcess.stop();
    devProcess = await startDevProcess([
      '--port',
      new URL(devProcess.url).port,
    ]);
  }

  return { openPreview, restartDevProcess };
}
