import { createAdapter } from '@socket.io/postgres-adapter';

/**
 * The adapter that carries socket events between server processes over LISTEN and NOTIFY.
 * Events published while its listening connection is down are lost, so `onReconnect` runs when it is back.
 */
export function createClusterAdapter({ pool, logger, onReconnect }) {
  let hasConnected = false;

  async function connectListener() {
    const client = await pool.connect();
    // The adapter replaces a closed client without releasing it, which would use up the pool.
    client.once('end', () => client.release(true));
    if (hasConnected) {
      onReconnect();
    }
    hasConnected = true;
    return client;
  }

  return createAdapter(
    { connect: connectListener, query: (text, values) => pool.query(text, values) },
    { errorHandler: (error) => logger.warn({ err: error }, 'socket adapter query failed') },
  );
}
