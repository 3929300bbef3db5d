import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

const START_SCRIPT = path.join(import.meta.dirname, '../../dev/start.mjs');

/** Runs the dev command with arguments that are expected to make it exit. */
export function runDevProcess(args) {
  return spawnSync(process.execPath, [START_SCRIPT, ...args], {
    encoding: 'utf8',
    timeout: 60000,
  });
}

/** Starts the dev command and resolves with the first URL that it prints. */
export async function startDevProcess(args = ['--port', '0']) {
  const child = spawn(process.execPath, [START_SCRIPT, ...args], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitPromise = once(child, 'exit');
  process.once('exit', () => child.kill());

  async function stop() {
    child.kill('SIGINT');
    await exitPromise;
  }

  for await (const line of createInterface({ input: child.stdout })) {
    const url = line.match(/https?:\/\/\S+/)?.[0];
    if (url) {
      return { url, stop };
    }
  }
  throw new Error('The dev process exited before it printed a URL.');
}
