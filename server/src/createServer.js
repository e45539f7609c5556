import { once } from 'node:events';
import { waitForIdlePool } from './db/pool.js';
import { createHttpApp } from './http/createHttpApp.js';
import { createHttpServer } from './http/createHttpServer.js';
import { startJobRunner } from './jobs/jobRunner.js';
import { createRealtime } from './realtime/createRealtime.js';
import { acceptSocketConnections, createSocketServer } from './realtime/socketServer.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

/**
 * Builds the HTTP and Socket.IO server from its dependencies. The caller owns `pool`.
 * `middleware` is Express middleware that runs ahead of the API.
 */
export function createServer({ config, pool, clock, logger, paymentGateway, middleware = [] }) {
  const { io, adapterConnection } = createSocketServer({ pool, logger });
  const context = { config, pool, clock, logger, paymentGateway, realtime: createRealtime(io) };
  const httpServer = createHttpServer(createHttpApp(context, middleware));
  io.attach(httpServer);
  acceptSocketConnections(io, context);
  let jobRunner = null;

  return {
    context,

    /** Resolves to the bound port. */
    async listen() {
      await adapterConnection;
      httpServer.listen(config.port, config.host);
      await once(httpServer, 'listening');
      return httpServer.address().port;
    },

    async startJobs() {
      jobRunner = await startJobRunner(context);
    },

    /** Refuses new connections, then waits for the requests and jobs in flight. */
    async close() {
      const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await Promise.all([io.close(), jobRunner?.stop()]);
      clearTimeout(timeout);
      // A handler whose client has disconnected is still running.
      await waitForIdlePool(pool);
    },
  };
}
