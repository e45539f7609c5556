import { createHmac } from 'node:crypto';
import { issueKeyCard } from '../src/domains/keycards/keyCardService.js';
import { createApiClient, getContext, getSuccessBody } from './testServer.js';
import { createManager, createResident } from './userFixtures.js';

/** Issues a card to `user`, and returns the body of `GET /keycard`. */
export async function createCredential(user) {
  await issueKeyCard(getContext(), getContext().pool, user.id);
  return getSuccessBody(user.client.get('/keycard'));
}

/** Builds the payload that a phone shows at `instant`. It shares no code with the implementation. */
export function buildPayload({ cardId, firstHourIndex, hourKeys }, instant = getContext().clock.now()) {
  const windowIndex = Math.floor(instant.getTime() / 30_000);
  const hourKey = Buffer.from(hourKeys[Math.floor(windowIndex / 120) - firstHourIndex], 'base64url');
  const signedText = `v1.${cardId}.${windowIndex}`;
  return `${signedText}.${createHmac('sha256', hourKey).update(signedText).digest('base64url')}`;
}

/** Enrolls a reader. The result's `client` sends the reader's token. */
export async function createReader({ manager, name = 'Front door' } = {}) {
  const { client } = manager ?? (await createManager());
  const reader = await getSuccessBody(client.post('/readers', { name }));
  return { ...reader, client: createApiClient(reader.token) };
}

export async function createReaderAndCard() {
  const manager = await createManager();
  const resident = await createResident();
  const credential = await createCredential(resident);
  return { manager, resident, credential, reader: await createReader({ manager }) };
}

export function verifyPayload(reader, payload) {
  return getSuccessBody(reader.client.post('/readers/verify', { payload }));
}
