import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import path from 'node:path';
import express from 'express';
import { createConnectMiddleware } from 'metro';
import { createMetroConfig } from './createMetroConfig.mjs';

// Must match the script URL in public/index.html, so that both share one Metro build.
const BUNDLE_PATH = '/dev/preview/index.bundle?platform=web&dev=false';

export async function createPreviewServer({ port, devServer }) {
  const config = {
    runId: randomUUID(),
    serverUrl: devServer.url,
    httpUrl: devServer.httpUrl,
    profileUrl: devServer.profileUrl,
  };
  const app = express();
  app.use(express.static(path.join(import.meta.dirname, 'public')));
  app.use(express.static(path.join(import.meta.dirname, '../../assets')));
  app.get('/config.json', (request, response) => response.json(config));

  const listener = app.listen(port, '127.0.0.1');
  await once(listener, 'listening');
  const url = `http://127.0.0.1:${listener.address().port}`;

  /** Starts Metro, which from then on rebuilds changed files at each page load. */
  async function buildBundle() {
    const metro = await createConnectMiddleware(
      createMetroConfig({
        onBundleError: error => console.error(error.message),
      }),
    );
    app.use(metro.middleware);

    const response = await fetch(url + BUNDLE_PATH, { method: 'HEAD' });
    if (!response.ok) {
      throw new Error('The preview bundle failed to build.');
    }
  }

  return { url, buildBundle };
}
