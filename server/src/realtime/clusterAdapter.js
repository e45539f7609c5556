import { EventEmitter, once } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import { createNotifyQueue } from './notifyQueue.js';

// The adapter's default is one byte more than PostgreSQL accepts.
const MAX_NOTIFY_PAYLOAD_BYTES = 7999;

/**
 * The adapter that carries socket events between server processes over LISTEN and NOTIFY.
 * `adapterConnection` resolves when it first listens. Events are lost while its listening connection is down
 * and when one of its queries fails, so `onReconnect` runs after either, once it listens again.
 */
export function createClusterAdapter({ pool, logger, onReconnect }) {
  const events = new EventEmitter();
  const sendNotify = createNotifyQueue(pool);
  let listeningClient = null;

  async function connectListener() {
    const client = await pool.connect();
    // The adapter replaces a closed client without releasing it, which would use up the pool.
    client.once('end', () => client.release(true));
    // The adapter's LISTEN is the only query on this client, so `drain` marks its completion.
    client.once('drain', () => {
      listeningClient = client;
      events.emit('listening');
    });
    return client;
  }

  async function runAdapterQuery(text, values) {
    try {
      return await (text.includes('pg_notify') ? sendNotify(...values) : pool.query(text, values));
    } catch (error) {
      // Logged here, because the adapter's `errorHandler` misses payloads over the NOTIFY size limit.
      logger.warn({ err: error }, 'socket adapter query failed');
      listeningClient?.end();
      listeningClient = null;
      throw error;
    }
  }

  function handleReconnection() {
    logger.info('socket adapter reconnected');
    onReconnect();
  }

  events.once('listening', () => events.on('listening', handleReconnection));
  return {
    adapter: createAdapter(
      { connect: connectListener, query: runAdapterQuery },
      { payloadThreshold: MAX_NOTIFY_PAYLOAD_BYTES },
    ),
    adapterConnection: once(events, 'listening'),
  };
}
