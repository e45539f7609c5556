import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

const DEFAULT_POSTGRES_PORT = 5432;

/** A loopback TCP proxy in front of `databaseUrl` that lasts for one test. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port } = new URL(databaseUrl);
  const openSockets = new Set();
  let mode = 'forward';

  function forwardData(source, target) {
    openSockets.add(source);
    source.on('data', (chunk) => {
      if (mode === 'forward') {
        target.write(chunk);
      }
    });
    source.on('error', () => target.destroy());
    source.on('close', () => {
      openSockets.delete(source);
      target.destroy();
    });
  }

  const proxyServer = createServer({ noDelay: true }, (clientSocket) => {
    if (mode === 'refuse') {
      clientSocket.destroy();
      return;
    }
    const databaseSocket = connect({ host: hostname, port: port || DEFAULT_POSTGRES_PORT, noDelay: true });
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(proxyServer.listen(0, '127.0.0.1'), 'listening');

  function refuseConnections() {
    mode = 'refuse';
    openSockets.forEach((socket) => socket.destroy());
  }

  onTestFinished(() => {
    refuseConnections();
    proxyServer.close();
  });

  const proxyUrl = new URL(databaseUrl);
  proxyUrl.host = `127.0.0.1:${proxyServer.address().port}`;
  return {
    databaseUrl: proxyUrl.href,
    /** A database that is down. */
    refuseConnections,
    /** A database that hangs: connections stay open, and nothing passes through them. */
    discardTraffic() {
      mode = 'discard';
    },
    forwardTraffic() {
      mode = 'forward';
    },
  };
}
