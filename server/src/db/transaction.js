/**
 * Runs `operation(transaction)` under READ COMMITTED and returns its result.
 * `transaction.afterCommit(callback)` defers a synchronous side effect, such as a socket emit,
 * until the commit has succeeded.
 *
 * `operation` must query through `transaction` only: waiting for a second connection can exhaust the pool.
 */
export async function runInTransaction(pool, operation) {
  const client = await pool.connect();
  const commitCallbacks = [];
  const transaction = {
    query: (...parameters) => client.query(...parameters),
    afterCommit: (callback) => commitCallbacks.push(callback),
  };

  let result;
  try {
    await client.query('BEGIN');
    result = await operation(transaction);
    await client.query('COMMIT');
  } catch (error) {
    await rollBackTransaction(client);
    throw error;
  }

  client.release();
  commitCallbacks.forEach((callback) => callback());
  return result;
}

async function rollBackTransaction(client) {
  try {
    await client.query('ROLLBACK');
    client.release();
  } catch (rollbackError) {
    // Releasing with an error destroys the connection instead of returning it to the pool.
    client.release(rollbackError);
  }
}
