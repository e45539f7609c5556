import { Client } from 'pg';
import { describe, expect, it, onTestFinished } from 'vitest';
import { getContext, setUpTestServer } from '../../test/testServer.js';
import { createNotifyQueue } from './notifyQueue.js';

const CHANNEL = 'queue_test';
const OVERSIZED_PAYLOAD = 'x'.repeat(8000);

setUpTestServer();

async function recordPayloads() {
  const client = new Client(getContext().config.databaseUrl);
  const payloads = [];
  client.on('notification', ({ payload }) => payloads.push(payload));
  await client.connect();
  onTestFinished(() => client.end());
  await client.query(`LISTEN ${CHANNEL}`);
  return payloads;
}

describe('createNotifyQueue', () => {
  it('delivers a burst of payloads in order', async () => {
    const receivedPayloads = await recordPayloads();
    const sendNotify = createNotifyQueue(getContext().pool);
    const payloads = Array.from({ length: 50 }, (_value, index) => JSON.stringify({ index, text: '"\\' }));

    await Promise.all(payloads.map((payload) => sendNotify(CHANNEL, payload)));

    await expect.poll(() => receivedPayloads, { timeout: 10_000 }).toEqual(payloads);
  });

  it('keeps sending after a statement fails', async () => {
    const receivedPayloads = await recordPayloads();
    const sendNotify = createNotifyQueue(getContext().pool);
    await expect(sendNotify(CHANNEL, OVERSIZED_PAYLOAD)).rejects.toThrow('payload string too long');

    await sendNotify(CHANNEL, 'next');

    await expect.poll(() => receivedPayloads, { timeout: 10_000 }).toEqual(['next']);
  });
});
