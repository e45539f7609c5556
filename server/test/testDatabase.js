import { randomBytes } from 'node:crypto';
import { Client, escapeIdentifier } from 'pg';
import { migrateDatabase } from '../src/db/migrations.js';
import { createLogger } from '../src/logger.js';

// Only the server address and the credentials are used. The database that it names is never opened.
const SERVER_URL = process.env.DATABASE_URL ?? 'postgres://postgres:postgres@localhost:5432/postgres';

function buildDatabaseUrl(databaseName) {
  const url = new URL(SERVER_URL);
  url.pathname = databaseName;
  return url.href;
}

function quoteDatabaseName(databaseUrl) {
  return escapeIdentifier(new URL(databaseUrl).pathname.slice(1));
}

async function runMaintenanceStatement(text) {
  const client = new Client(buildDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(text);
  } finally {
    await client.end();
  }
}

/** Creates a throwaway database, empty or copied from `templateUrl`, and returns its URL. */
export async function createTestDatabase(templateUrl = buildDatabaseUrl('template0')) {
  const databaseUrl = buildDatabaseUrl(`fanlight_test_${randomBytes(6).toString('hex')}`);
  await runMaintenanceStatement(
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)} TEMPLATE ${quoteDatabaseName(templateUrl)} ENCODING 'UTF8'`,
  );
  return databaseUrl;
}

export async function createMigratedDatabase() {
  const databaseUrl = await createTestDatabase();
  await migrateDatabase(databaseUrl, createLogger('error'));
  return databaseUrl;
}

export async function dropTestDatabase(databaseUrl) {
  await runMaintenanceStatement(`DROP DATABASE ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`);
}
