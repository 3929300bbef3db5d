import { createDevServer } from '../../dev/server/createDevServer.mjs';
import { createTemporaryDirectory } from './createTemporaryDirectory';
import { registerCleanup } from './testCleanup';

// Starts the dev server on free loopback ports, with a new CA, for one test.
export async function startDevServer(options) {
  const server = await createDevServer({
    httpsPort: 0,
    httpPort: 0,
    keysDirectory: createTemporaryDirectory(),
    ...options,
  });
  registerCleanup(server.close);
  return server;
}
