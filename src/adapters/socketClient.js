import { io } from 'socket.io-client';
import { URL } from 'whatwg-url-minimum';

const REFUSED_RECONNECT_DELAY_MS = 10_000;

export function createSocketClient(socketOptions) {
  /** Stays connected until the returned function is called. */
  function connect({
    serverUrl,
    accessToken,
    onConnect,
    onDisconnect,
    onAlertEvent,
  }) {
    // socket.io reads the path of its URL argument as a namespace.
    const { origin, pathname } = new URL(`${serverUrl}/socket.io`);
    const socket = io(origin, {
      path: pathname,
      auth: { token: accessToken },
      transports: ['websocket', 'polling'],
      tryAllTransports: true,
      forceNew: true,
      ...socketOptions,
    });
    let reconnectTimer;

    function handleDisconnect() {
      // socket.io does not reconnect after the server refuses or closes it.
      if (!socket.active) {
        reconnectTimer = setTimeout(
          () => socket.connect(),
          REFUSED_RECONNECT_DELAY_MS,
        );
      }
      onDisconnect();
    }

    socket.on('connect', onConnect);
    socket.on('connect_error', handleDisconnect);
    socket.on('disconnect', handleDisconnect);
    socket.on('alert.created', onAlertEvent);
    socket.on('alert.updated', onAlertEvent);

    return function disconnect() {
      clearTimeout(reconnectTimer);
      socket.off();
      socket.disconnect();
    };
  }

  return { connect };
}
