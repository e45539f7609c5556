import { once } from 'node:events';
import net from 'node:net';
import { SetupError } from '@fanlight/server/src/config.js';
import { createTestDatabase, dropTestDatabase } from '@fanlight/server/test/testDatabase.js';
import { describe, expect, inject, it, onTestFinished } from 'vitest';
import { ensureDatabaseExists, hasNoTables } from './developmentDatabase.js';

/** Calls `ensureDatabaseExists` on a local server that closes every connection. Returns `{ host, error }`. */
async function captureConnectionFailure({ password = 'secret' } = {}) {
  const server = net.createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const host = `127.0.0.1:${server.address().port}`;
  const databaseUrl = `postgres://maya:${password}@${host}/fanlight_dev`;
  return { host, error: await ensureDatabaseExists(databaseUrl).catch((error) => error) };
}

describe('ensureDatabaseExists', () => {
  it('creates a missing database', async () => {
    const databaseUrl = await createTestDatabase();
    await dropTestDatabase(databaseUrl);

    await ensureDatabaseExists(databaseUrl);
    onTestFinished(() => dropTestDatabase(databaseUrl));

    expect(await hasNoTables(databaseUrl)).toBe(true);
  });

  it('keeps the tables of an existing database', async () => {
    const databaseUrl = await createTestDatabase(inject('templateUrl'));
    onTestFinished(() => dropTestDatabase(databaseUrl));

    await ensureDatabaseExists(databaseUrl);

    expect(await hasNoTables(databaseUrl)).toBe(false);
  });
});

describe('the error of a failed connection', () => {
  it('is a SetupError, which prints without a stack trace', async () => {
    const { error } = await captureConnectionFailure();

    expect(error).toBeInstanceOf(SetupError);
  });

  it('names the address without the password', async () => {
    const { host, error } = await captureConnectionFailure();

    expect(error.message).toContain(`Cannot open PostgreSQL at maya@${host}/fanlight_dev: `);
  });

  it('names the fix', async () => {
    const { error } = await captureConnectionFailure();

    expect(error.message).toContain('Start PostgreSQL, or set DATABASE_URL');
  });

  it('explains a password that breaks the URL', async () => {
    const { error } = await captureConnectionFailure({ password: 'top/secret' });

    expect(error.message).toContain('percent-encode');
  });
});
