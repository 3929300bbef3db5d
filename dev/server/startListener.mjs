import { once } from 'node:events';

// Rejects with the listen error. Returns the bound port and a `close` function.
export async function startListener(server, port, host) {
  // closeAllConnections() would miss connections upgraded to WebSocket.
  const sockets = new Set();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });

  async function close() {
    server.close();
    sockets.forEach(socket => socket.destroy());
    await once(server, 'close');
  }

  await once(server.listen(port, host), 'listening');
  return { port: server.address().port, close };
}
