import { Agent } from 'node:https';
// The React Native preset resolves 'axios' to a build without an HTTP adapter.
import nodeAxios from 'axios/dist/node/axios.cjs';
import { createServerClient } from '../../src/adapters/serverClient';
import { createSocketClient } from '../../src/adapters/socketClient';

const sendHttpRequest = nodeAxios.getAdapter('http');

// Returns the real clients, trusting only `caCertificate`. No request leaves
// while the fake `network` is offline.
export function createHttpsClients({ caCertificate, network }) {
  return {
    serverClient: createServerClient({
      async adapter(request) {
        if (!(await network.getIsOnline())) {
          throw new Error('Network is unreachable');
        }
        return sendHttpRequest(request);
      },
      httpsAgent: new Agent({ ca: caCertificate }),
      proxy: false,
    }),
    socketClient: createSocketClient({ ca: caCertificate }),
  };
}
