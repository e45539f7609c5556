import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { addMilliseconds, milliseconds } from 'date-fns';
import { runOnce } from 'graphile-worker';
import supertest from 'supertest';
import { afterAll, beforeAll, beforeEach, inject, vi } from 'vitest';
import { readConfig } from '../src/config.js';
import { createServer } from '../src/createServer.js';
import { createPool } from '../src/db/pool.js';
import { createUnitAccountGateway } from '../src/domains/payments/unitAccountGateway.js';
import { buildWorkerOptions } from '../src/jobs/jobRunner.js';
import { createLogger } from '../src/logger.js';
import { generateToken } from '../src/secrets.js';
import { createTestDatabase, dropTestDatabase } from './testDatabase.js';

export const TIME_ZONE = 'America/New_York';
/** The clock at the start of every test: noon on a Friday in TIME_ZONE. */
export const NOW = new Date('2027-01-08T17:00:00Z');

let server;
let serverUrl;
let currentTime = NOW;

export function getContext() {
  return server.context;
}

export function getServerUrl() {
  return serverUrl;
}

export function setClock(instant) {
  currentTime = instant;
}

/** Takes a date-fns duration, such as `{ minutes: 10 }`. */
export function advanceClock(duration) {
  setClock(addMilliseconds(currentTime, milliseconds(duration)));
}

async function resetDatabase(pool) {
  const { rows } = await pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`,
  );
  // One statement empties every table, so foreign keys are checked only once all rows are gone.
  const deletions = rows.map(({ tablename }) => `deleted_${tablename} AS (DELETE FROM ${tablename})`);
  await pool.query(`
    TRUNCATE audit_entries;
    WITH ${deletions.join(', ')} SELECT 1;
    SELECT graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs));
    INSERT INTO building (name, time_zone) VALUES ('The Alder', '${TIME_ZONE}');
  `);
}

/**
 * Runs a server on its own database for the calling test file, and resets the data and the clock before each test.
 * `overrides` replaces dependencies of `createServer`, such as `paymentGateway` or `logger`.
 */
export function setUpTestServer(overrides = {}) {
  beforeAll(async () => {
    const config = readConfig({
      DATABASE_URL: await createTestDatabase(inject('templateUrl')),
      JWT_SECRET: generateToken(),
      HOST: '127.0.0.1',
      PORT: '0',
      UPLOAD_DIRECTORY: await mkdtemp(path.join(tmpdir(), 'fanlight-uploads-')),
    });
    const logger = createLogger('error');
    const pool = createPool(config.databaseUrl, logger);
    const clock = { now: () => currentTime };
    const paymentGateway = createUnitAccountGateway();
    server = createServer({ config, pool, clock, logger, paymentGateway, ...overrides });
    serverUrl = `http://127.0.0.1:${await server.listen()}`;
  });

  beforeEach(async () => {
    setClock(NOW);
    await resetDatabase(getContext().pool);
  });

  afterAll(async () => {
    const { config, pool } = getContext();
    await server.close();
    await pool.end();
    await dropTestDatabase(config.databaseUrl);
    await rm(config.uploadDirectory, { recursive: true });
  });
}

/** Resolves once `statement` returns a row. */
export function waitForRow(statement, values) {
  const countRows = async () => (await getContext().pool.query(statement, values)).rowCount;
  return vi.waitUntil(countRows, { interval: 10, timeout: 20_000 });
}

/** Runs every queued job once, including those that wait for a retry. */
export async function runQueuedJobs() {
  await getContext().pool.query(
    'SELECT graphile_worker.reschedule_jobs(ARRAY(SELECT id FROM graphile_worker.jobs), run_at => now())',
  );
  await runOnce(buildWorkerOptions(getContext()));
  // The worker records an outcome after `runOnce` resolves, and a locked job cannot be rescheduled.
  await waitForRow('SELECT 1 FROM graphile_worker.jobs HAVING count(locked_at) = 0');
}

/** `token` is a bearer token, or a function that returns one for each request. Methods return supertest requests. */
export function createApiClient(token, baseUrl = serverUrl) {
  function startRequest(method, url) {
    const request = supertest(baseUrl)[method](url);
    const bearerToken = typeof token === 'function' ? token() : token;
    return bearerToken ? request.auth(bearerToken, { type: 'bearer' }) : request;
  }

  return {
    get: (url, query = {}) => startRequest('get', url).query(query),
    post: (url, body) => startRequest('post', url).send(body),
    put: (url, body) => startRequest('put', url).send(body),
    patch: (url, body) => startRequest('patch', url).send(body),
    delete: (url) => startRequest('delete', url),
  };
}

/** Returns the body of a fixture's request, and fails at once if the server refused it. */
export async function getSuccessBody(request) {
  const response = await request;
  if (!response.ok) {
    throw new Error(`${request.method} ${request.url} returned ${response.status}: ${response.text}`);
  }
  return response.body;
}
