import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:tls';
import { registerCleanup } from '../../__tests__/support/testCleanup';
import { waitUntil } from './waitUntil';

// Runs `command` for the current test. Resolves with a function that stops it,
// once it accepts TLS connections on the loopback `port`.
export async function startProgram(command, args, { port, caCertificate }) {
  const child = spawn(command, args, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  await once(child, 'spawn');
  const exitPromise = once(child, 'exit');

  async function stopProgram() {
    child.kill();
    await exitPromise;
  }

  registerCleanup(stopProgram);
  await waitUntil(async () => {
    const socket = connect(port, '127.0.0.1', { ca: caCertificate });
    await once(socket, 'secureConnect');
    await once(socket.end().resume(), 'close');
  });
  return stopProgram;
}
