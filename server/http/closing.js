// Closing waits for every connection, and Node ends only those that are idle at that moment. One whose
// answer finishes later, or that a client opened ahead of need, would hold the process for over a minute.
const SWEEP_MS = 100;

export function endIdleConnectionsOnClose(app) {
  const unused = new Set();
  let timer;

  app.server.on('connection', (socket) => {
    unused.add(socket);
    socket.once('close', () => unused.delete(socket));
  });
  app.server.on('request', ({ socket }) => unused.delete(socket));

  app.addHook('preClose', async () => {
    timer = setInterval(() => {
      app.server.closeIdleConnections();
      for (const socket of unused) socket.destroy();
    }, SWEEP_MS);
  });
  app.addHook('onClose', async () => clearInterval(timer));
}
