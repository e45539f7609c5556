import { executeStatement } from '../db/query.js';

/**
 * Returns `sendNotify(channel, payload)`, which resolves once PostgreSQL has accepted the payload.
 * One statement is in flight at a time, and carries every payload queued before it started. So payloads keep
 * their order, and a burst takes one connection. PostgreSQL delivers equal payloads of one statement once.
 */
export function createNotifyQueue(database) {
  let queuedItems = [];
  let latestStatement = Promise.resolve();

  function sendQueuedItems() {
    const channels = queuedItems.map((item) => item.channel);
    const payloads = queuedItems.map((item) => item.payload);
    queuedItems = [];
    return executeStatement(database, 'SELECT pg_notify(unnest($1::text[]), unnest($2::text[]))', [
      channels,
      payloads,
    ]);
  }

  return function sendNotify(channel, payload) {
    if (queuedItems.length === 0) {
      latestStatement = latestStatement.then(sendQueuedItems, sendQueuedItems);
    }
    queuedItems.push({ channel, payload });
    return latestStatement;
  };
}
