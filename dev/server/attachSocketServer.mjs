import { Server } from 'socket.io';
import { LOOPBACK_ORIGIN_PATTERN } from './loopbackOrigin.mjs';

// engine.io closes its sessions when `httpServer` emits 'close'.
export function attachSocketServer(
  httpServer,
  { authenticateDevice, changes },
) {
  const io = new Server(httpServer, {
    cors: { origin: LOOPBACK_ORIGIN_PATTERN },
    serveClient: false,
  });

  io.use((socket, next) => {
    const device = authenticateDevice(socket.handshake.auth.token);
    if (device) {
      socket.join(device.deviceId);
      next();
    } else {
      next(new Error('unauthorized'));
    }
  });

  changes.on('alert', (eventName, { id, updatedAt }) =>
    io.emit(eventName, { alertId: id, updatedAt }),
  );
  changes.on('deviceRemoval', deviceId =>
    io.in(deviceId).disconnectSockets(true),
  );
}
