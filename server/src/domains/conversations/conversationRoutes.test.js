import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createBlock } from '../../../test/blockFixtures.js';
import {
  createDirectConversation,
  createListingConversation,
  emitMessage,
  listConversations,
  listMessageTexts,
  startConversation,
} from '../../../test/conversationFixtures.js';
import { createReports } from '../../../test/moderationFixtures.js';
import { connectSocket, flushSocketEvents, recordEvents } from '../../../test/socketFixtures.js';
import { advanceClock, getContext, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident, createUnit } from '../../../test/userFixtures.js';

setUpTestServer();

function setListingStatus(listing, status) {
  return getContext().pool.query('UPDATE listings SET status = $2 WHERE id = $1', [listing.id, status]);
}

describe('GET /neighbors', () => {
  it('lists the other active people by name', async () => {
    const resident = await createResident();
    await createResident({ name: 'Zoe' });
    await createResident({ name: 'émile' });
    await createResident({ status: 'pending' });
    await createResident({ status: 'suspended' });

    const { body } = await resident.client.get('/neighbors');

    expect(body.items.map((person) => person.name)).toEqual(['émile', 'Zoe']);
  });

  it('returns no contact details or hidden unit', async () => {
    const resident = await createResident();
    const { id } = await createResident({ name: 'Sam', phone: '212 555 0100' });

    const { body } = await resident.client.get('/neighbors');

    expect(body.items).toEqual([{ id, name: 'Sam', role: 'resident', unitLabel: null, avatarUrl: null }]);
  });

  it('omits a blocked person', async () => {
    const resident = await createResident();
    await createBlock(resident, await createResident());

    const { body } = await resident.client.get('/neighbors');

    expect(body.items).toEqual([]);
  });

  it('matches a unit only for residents who show it', async () => {
    const resident = await createResident();
    const unit = await createUnit({ label: '7A' });
    const visibleResident = await createResident({ unit });
    await createResident({ unit });
    await visibleResident.client.patch('/me', { isUnitVisible: true });

    const { body } = await resident.client.get('/neighbors', { search: '7a' });

    expect(body.items).toMatchObject([{ id: visibleResident.id, unitLabel: '7A' }]);
  });
});

describe('POST /conversations', () => {
  it('gives two users one conversation when both start it concurrently', async () => {
    const firstResident = await createResident();
    const secondResident = await createResident();

    const conversations = await Promise.all([
      startConversation(firstResident, { memberIds: [secondResident.id] }),
      startConversation(secondResident, { memberIds: [firstResident.id] }),
      startConversation(firstResident, { memberIds: [secondResident.id] }),
    ]);

    expect(new Set(conversations.map(({ id }) => id)).size).toBe(1);
  });

  it.each([
    ['an empty body', () => ({})],
    ['an unknown member', () => ({ memberIds: [randomUUID()] })],
    ['the caller as the member', (resident) => ({ memberIds: [resident.id] })],
    ['memberIds of the wrong type', () => ({ memberIds: 7 })],
    ['null memberIds', () => ({ memberIds: null })],
  ])('returns 422 for %s', async (_description, buildInput) => {
    const resident = await createResident();

    const response = await resident.client.post('/conversations', buildInput(resident));

    expect(response.status).toBe(422);
  });
});

describe('listing conversations', () => {
  it('ties the conversation to the listing', async () => {
    const { seller, listing, conversation } = await createListingConversation();

    expect(conversation).toMatchObject({
      listingId: listing.id,
      listing: { title: 'Velvet armchair' },
      peer: { id: seller.id },
    });
  });

  it('returns the same conversation to the same buyer', async () => {
    const { buyer, listing, conversation } = await createListingConversation();

    const response = await buyer.client.post('/conversations', { listingId: listing.id });

    expect(response).toMatchObject({ status: 200, body: { id: conversation.id } });
  });

  it('keeps the plain conversation of the pair separate', async () => {
    const { buyer, seller } = await createListingConversation();

    const response = await buyer.client.post('/conversations', { memberIds: [seller.id] });

    expect(response).toMatchObject({ status: 201, body: { listingId: null } });
  });

  it('returns 409 to the seller', async () => {
    const { seller, listing } = await createListingConversation();

    const response = await seller.client.post('/conversations', { listingId: listing.id });

    expect(response.status).toBe(409);
  });

  it('returns 404 for a hidden listing', async () => {
    const { listing } = await createListingConversation();
    const [reporter] = await createReports({ targetType: 'listing', targetId: listing.id }, 3);

    const response = await reporter.client.post('/conversations', { listingId: listing.id });

    expect(response.status).toBe(404);
  });

  it.each([
    ['sold', 409],
    ['removed', 404],
  ])('refuses a new buyer of a %s listing with %i', async (listingStatus, expectedStatus) => {
    const { listing } = await createListingConversation();
    const resident = await createResident();
    await setListingStatus(listing, listingStatus);

    const response = await resident.client.post('/conversations', { listingId: listing.id });

    expect(response.status).toBe(expectedStatus);
  });

  it.each(['sold', 'removed'])('takes no message once the listing is %s', async (listingStatus) => {
    const { buyer, listing, conversation } = await createListingConversation();
    await setListingStatus(listing, listingStatus);

    const acknowledgement = await emitMessage(buyer, conversation);

    expect(acknowledgement).toMatchObject({ status: 409, error: { code: 'conversation_closed' } });
  });

  it.each(['sold', 'removed'])('stays readable once the listing is %s', async (listingStatus) => {
    const { buyer, listing, conversation } = await createListingConversation();
    await emitMessage(buyer, conversation, { text: 'Before' });

    await setListingStatus(listing, listingStatus);

    expect(await listMessageTexts(buyer, conversation)).toEqual(['Before']);
  });
});

describe('GET /conversations', () => {
  it('omits an empty conversation that the other person started', async () => {
    const { recipient } = await createDirectConversation();

    expect(await listConversations(recipient)).toEqual({ items: [], nextCursor: null, unreadCount: 0 });
  });

  it('puts the conversation with the latest message first', async () => {
    const { sender, conversation } = await createDirectConversation();
    advanceClock({ minutes: 1 });
    await startConversation(sender, { memberIds: [(await createResident()).id] });
    advanceClock({ minutes: 1 });
    await emitMessage(sender, conversation, { text: 'Latest' });

    const { items } = await listConversations(sender);

    expect(items).toMatchObject([{ lastMessage: { text: 'Latest' }, unreadCount: 0 }, { lastMessage: null }]);
  });

  it('totals the unread messages of every page', async () => {
    const { sender, recipient, conversation } = await createDirectConversation();
    const neighbor = await createResident();
    await emitMessage(sender, conversation);
    await emitMessage(neighbor, await startConversation(neighbor, { memberIds: [recipient.id] }));

    const page = await listConversations(recipient, { limit: 1 });

    expect(page).toMatchObject({ unreadCount: 2, items: [{ unreadCount: 1 }] });
  });
});

describe('POST /conversations/:id/read', () => {
  it('leaves the messages after sequence unread', async () => {
    const { sender, recipient, conversation } = await createDirectConversation();
    await emitMessage(sender, conversation);
    await emitMessage(sender, conversation);

    const { body } = await recipient.client.post(`/conversations/${conversation.id}/read`, { sequence: 1 });

    expect(body.unreadCount).toBe(1);
  });

  it('limits sequence to the last message', async () => {
    const { sender, recipient, conversation } = await createDirectConversation();
    await emitMessage(sender, conversation);

    const { body } = await recipient.client.post(`/conversations/${conversation.id}/read`, { sequence: 99 });

    expect(body.lastReadSequence).toBe(1);
  });

  it('emits the read state to the reader only', async () => {
    const { sender, recipient, conversation } = await createDirectConversation();
    const sockets = [await connectSocket(sender), await connectSocket(recipient)];
    const payloads = sockets.map((socket) => recordEvents(socket, 'message:state'));

    await recipient.client.post(`/conversations/${conversation.id}/read`);
    await Promise.all(sockets.map(flushSocketEvents));

    expect(payloads).toEqual([[], [{ conversationId: conversation.id, sequence: 0, state: 'read' }]]);
  });
});

describe('a manager who is no member', () => {
  it.each([
    ['get', ''],
    ['get', '/messages'],
    ['patch', ''],
    ['post', '/read'],
    ['post', '/members'],
    ['post', '/leave'],
  ])('gets 404 from %s /conversations/:id%s', async (method, suffix) => {
    const { sender, conversation } = await createDirectConversation();
    await emitMessage(sender, conversation);
    const manager = await createManager();

    const response = await manager.client[method](`/conversations/${conversation.id}${suffix}`, {
      name: 'Renamed',
      memberIds: [manager.id],
    });

    expect(response.status).toBe(404);
  });
});
