import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

function findChromium() {
  const executablePath = process.env.PATH.split(path.delimiter)
    .map(directory => path.join(directory, 'chromium'))
    .find(existsSync);
  if (!executablePath) {
    throw new Error(
      'chromium is not on PATH. Install it or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

export function launchChromium() {
  return chromium.launch({
    executablePath: process.env.CHROMIUM_PATH ?? findChromium(),
    // No host name resolves, which keeps the browser's own traffic on loopback.
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--no-proxy-server',
    ],
  });
}
