import { randomUUID } from 'node:crypto';
import { createListing } from './listingFixtures.js';
import { connectSocket } from './socketFixtures.js';
import { getSuccessBody } from './testServer.js';
import { createResident } from './userFixtures.js';

export function startConversation(user, input) {
  return getSuccessBody(user.client.post('/conversations', input));
}

export async function createDirectConversation() {
  const sender = await createResident({ name: 'Maya Chen' });
  const recipient = await createResident({ name: 'Sam Okafor' });
  return { sender, recipient, conversation: await startConversation(sender, { memberIds: [recipient.id] }) };
}

export async function createGroupConversation() {
  const sender = await createResident({ name: 'Maya Chen' });
  const recipient = await createResident({ name: 'Sam Okafor' });
  const otherRecipient = await createResident({ name: 'Priya Nair' });
  const conversation = await startConversation(sender, {
    name: 'Book club',
    memberIds: [recipient.id, otherRecipient.id],
  });
  return { sender, recipient, otherRecipient, conversation };
}

export async function createListingConversation() {
  const buyer = await createResident();
  const seller = await createResident();
  const listing = await createListing(seller, { title: 'Velvet armchair' });
  return { buyer, seller, listing, conversation: await startConversation(buyer, { listingId: listing.id }) };
}

export function buildMessageInput(conversation, overrides) {
  return { id: randomUUID(), conversationId: conversation.id, text: 'Hello', ...overrides };
}

/** Emits `message:send` on a new socket of `user`, and resolves to the acknowledgement. */
export async function emitMessage(user, conversation, overrides) {
  const socket = await connectSocket(user);
  return socket.emitWithAck('message:send', buildMessageInput(conversation, overrides));
}

/** Returns the texts of the first page, newest first. */
export async function listMessageTexts(user, conversation) {
  const { items } = await getSuccessBody(user.client.get(`/conversations/${conversation.id}/messages`));
  return items.map((message) => message.text);
}

export function listConversations(user, query) {
  return getSuccessBody(user.client.get('/conversations', query));
}
