import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { buildPayload, createReaderAndCard } from '@fanlight/server/test/keyCardFixtures.js';
import { advanceClock, getContext, getServerUrl, setUpTestServer } from '@fanlight/server/test/testServer.js';
import { addMinutes } from 'date-fns';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { seedPeople } from '../seed/seedPeople.js';
import { createSyncedVerifier } from './verifiers.js';

setUpTestServer();

describe('synced verifier', () => {
  async function createSyncedReader(clock = getContext().clock) {
    const fixtures = await createReaderAndCard();
    const verifier = createSyncedVerifier({ serverUrl: getServerUrl(), token: fixtures.reader.token }, clock);
    await verifier.syncCards();
    return { ...fixtures, verifier };
  }

  it('grants a card 23 hours after the last sync', async () => {
    const { verifier, credential } = await createSyncedReader();

    advanceClock({ hours: 23 });

    expect(verifier.verifyPayload(buildPayload(credential))).toEqual({ granted: true });
  });

  it('corrects a reader clock that is 10 minutes fast', async () => {
    const { verifier, credential } = await createSyncedReader({
      now: () => addMinutes(getContext().clock.now(), 10),
    });

    expect(verifier.verifyPayload(buildPayload(credential))).toEqual({ granted: true });
  });

  it('refuses a revoked card after the next sync', async () => {
    const { verifier, manager, credential } = await createSyncedReader();
    await manager.client.post(`/keycards/${credential.cardId}/revoke`);

    await verifier.syncCards();

    expect(verifier.verifyPayload(buildPayload(credential))).toEqual({
      granted: false,
      reason: 'unknown_card',
    });
  });

  it('keeps its keys when the server is unreachable', async () => {
    const { verifier, credential } = await createSyncedReader();
    const fetchSpy = vi.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('fetch failed'));
    onTestFinished(() => fetchSpy.mockRestore());

    await expect(verifier.syncCards()).rejects.toThrow('Cannot reach the API');

    expect(verifier.verifyPayload(buildPayload(credential))).toEqual({ granted: true });
  });

  it('deletes its keys once the reader is revoked', async () => {
    const { verifier, manager, reader, credential } = await createSyncedReader();
    await manager.client.post(`/readers/${reader.id}/revoke`);

    await expect(verifier.syncCards()).rejects.toThrow('returned 401');

    expect(verifier.verifyPayload(buildPayload(credential)).granted).toBe(false);
  });
});

describe('npm run door-reader', () => {
  /** Resolves to the last line that the simulator prints for `payload`. */
  async function runSimulator(options, payload) {
    const scriptPath = `${import.meta.dirname}/main.js`;
    const execution = promisify(execFile)(process.execPath, [
      scriptPath,
      '--url',
      getServerUrl(),
      ...options,
    ]);
    execution.child.stdin.end(`${payload}\n`);
    return (await execution).stdout.trim().split('\n').at(-1);
  }

  it.each([
    ['online', []],
    ['synced', ['--synced']],
  ])('grants an active card in %s mode', async (_mode, options) => {
    const { reader, credential } = await createReaderAndCard();

    const output = await runSimulator([...options, `--token=${reader.token}`], buildPayload(credential));

    expect(output).toBe('GRANTED');
  });

  it('enrolls in the demo building when no token is given', async () => {
    await seedPeople(getContext().pool, getContext().clock.now());

    expect(await runSimulator([], 'hello')).toBe('REFUSED malformed_payload');
  });
});
