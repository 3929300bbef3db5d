import { createServer } from 'node:net';
import { startListener } from '../../dev/server/startListener.mjs';

export async function findFreePort() {
  const { port, close } = await startListener(createServer(), 0, '127.0.0.1');
  await close();
  return port;
}
