import { describe, expect, it, vi } from 'vitest';
import { getContext, setUpTestServer } from '../../test/testServer.js';
import { runInTransaction } from './transaction.js';

setUpTestServer();

function runFailingTransaction(operation) {
  const result = runInTransaction(getContext().pool, async (transaction) => {
    await operation(transaction);
    throw new Error('injected failure');
  });
  return expect(result).rejects.toThrow('injected failure');
}

describe('runInTransaction', () => {
  it('rolls back the writes of an operation that throws', async () => {
    await runFailingTransaction((transaction) =>
      transaction.query(`INSERT INTO units (label, floor) VALUES ('1A', 1)`),
    );

    const { rowCount } = await getContext().pool.query('SELECT id FROM units');
    expect(rowCount).toBe(0);
  });

  it('skips afterCommit callbacks on rollback', async () => {
    const callback = vi.fn();

    await runFailingTransaction((transaction) => transaction.afterCommit(callback));

    expect(callback).not.toHaveBeenCalled();
  });
});
