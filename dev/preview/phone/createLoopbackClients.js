import axios, { AxiosError } from 'axios';
import { createServerClient } from '../../../src/adapters/serverClient';
import { createSocketClient } from '../../../src/adapters/socketClient';

// A phone reports every transport failure as ERR_NETWORK, with its cause in responseText.
const NATIVE_MESSAGES = {
  offline: 'Network is unreachable',
  untrustedCertificate:
    'CertPathValidatorException: Trust anchor for certification path not found',
};

/**
 * Wraps the real clients. The dev server's HTTPS URL, and no other, maps to its
 * loopback HTTP listener, and the simulated network faults take effect.
 */
export function createLoopbackClients({ config, store }) {
  function mapServerUrl(options) {
    return options.serverUrl === config.serverUrl
      ? { ...options, serverUrl: config.httpUrl }
      : options;
  }

  function assertConnected(request) {
    for (const [faultId, responseText] of Object.entries(NATIVE_MESSAGES)) {
      if (store.getState().faults[faultId]) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request, {
          responseText,
        });
      }
    }
  }

  const serverClient = createServerClient({
    async adapter(request) {
      assertConnected(request);
      // The second check loses the reply of a request that was in flight.
      return axios
        .getAdapter('xhr')(request)
        .finally(() => assertConnected(request));
    },
  });
  const socketClient = createSocketClient();

  function connect(options) {
    let disconnect = null;

    function updateSocket({ faults }) {
      if (!faults.offline) {
        disconnect ??= socketClient.connect(mapServerUrl(options));
      } else if (disconnect) {
        disconnect();
        disconnect = null;
        options.onDisconnect();
      }
    }

    updateSocket(store.getState());
    const unsubscribe = store.subscribe(updateSocket);
    return () => {
      unsubscribe();
      disconnect?.();
    };
  }

  return {
    serverClient: {
      sendRequest: options => serverClient.sendRequest(mapServerUrl(options)),
    },
    socketClient: { connect },
  };
}
