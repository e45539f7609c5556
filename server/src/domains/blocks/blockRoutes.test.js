import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createBlock } from '../../../test/blockFixtures.js';
import {
  createDirectConversation,
  createGroupConversation,
  createListingConversation,
  emitMessage,
  listConversations,
  listMessageTexts,
} from '../../../test/conversationFixtures.js';
import { createComment, createPost } from '../../../test/postFixtures.js';
import { connectSocket, flushSocketEvents, recordEvents } from '../../../test/socketFixtures.js';
import { listNotifications } from '../../../test/storedRecords.js';
import { setUpTestServer } from '../../../test/testServer.js';
import { createUpdate } from '../../../test/updateFixtures.js';
import { createManager, createResident } from '../../../test/userFixtures.js';

setUpTestServer();

describe('PUT /blocks/:userId', () => {
  it('lists a person who is blocked twice once', async () => {
    const { sender, recipient } = await createDirectConversation();
    await createBlock(recipient, sender);
    await createBlock(recipient, sender);

    const { body } = await recipient.client.get('/blocks');

    expect(body.items).toMatchObject([{ blockedId: sender.id, person: { name: 'Maya Chen' } }]);
  });

  it('returns 422 for the caller', async () => {
    const resident = await createResident();

    expect((await resident.client.put(`/blocks/${resident.id}`)).status).toBe(422);
  });

  it('returns 404 for an unknown user', async () => {
    const resident = await createResident();

    expect((await resident.client.put(`/blocks/${randomUUID()}`)).status).toBe(404);
  });
});

describe('a block in direct conversations', () => {
  it('stops the messages of the blocked user', async () => {
    const { sender, recipient, conversation } = await createDirectConversation();
    await createBlock(recipient, sender);

    expect(await emitMessage(sender, conversation)).toMatchObject({ status: 409 });
  });

  it('stops the blocked user from opening a listing conversation', async () => {
    const { buyer, seller, listing } = await createListingConversation();
    await createBlock(seller, buyer);

    expect((await buyer.client.post('/conversations', { listingId: listing.id })).status).toBe(409);
  });

  it('is disclosed to the blocker only', async () => {
    const { sender, recipient, conversation } = await createDirectConversation();
    await createBlock(recipient, sender);

    const responses = await Promise.all(
      [recipient, sender].map(({ client }) => client.get(`/conversations/${conversation.id}`)),
    );

    expect(responses.map(({ body }) => body.closedReason)).toEqual(['blocked', 'unavailable']);
  });

  it('ends with DELETE /blocks/:userId', async () => {
    const { sender, recipient, conversation } = await createDirectConversation();
    await createBlock(recipient, sender);

    await recipient.client.delete(`/blocks/${sender.id}`);

    expect(await emitMessage(sender, conversation)).toMatchObject({ status: 201 });
  });
});

describe('a block in groups', () => {
  it('stops the blocked user from creating a group with the blocker', async () => {
    const { sender, recipient } = await createDirectConversation();
    await createBlock(recipient, sender);

    const response = await sender.client.post('/conversations', { name: 'Group', memberIds: [recipient.id] });

    expect(response.status).toBe(409);
  });

  it('stops the blocked user from adding the blocker', async () => {
    const { sender, conversation } = await createGroupConversation();
    const blocker = await createResident();
    await createBlock(blocker, sender);

    const response = await sender.client.post(`/conversations/${conversation.id}/members`, {
      memberIds: [blocker.id],
    });

    expect(response.status).toBe(409);
  });

  it('hides messages from the blocker', async () => {
    const { sender, recipient, conversation } = await createGroupConversation();
    await createBlock(recipient, sender);

    await emitMessage(sender, conversation);

    expect(await listMessageTexts(recipient, conversation)).toEqual([]);
  });

  it('shows messages to the other members', async () => {
    const { sender, recipient, otherRecipient, conversation } = await createGroupConversation();
    await createBlock(recipient, sender);

    await emitMessage(sender, conversation);

    expect(await listMessageTexts(otherRecipient, conversation)).toEqual(['Hello']);
  });

  it('takes earlier messages out of the conversation list', async () => {
    const { sender, recipient, conversation } = await createGroupConversation();
    await emitMessage(sender, conversation);

    await createBlock(recipient, sender);

    expect((await listConversations(recipient)).items).toMatchObject([{ lastMessage: null, unreadCount: 0 }]);
  });

  it.each(['message:new', 'message:state', 'notification:new'])(
    'withholds %s from the blocker',
    async (eventName) => {
      const { sender, recipient, conversation } = await createGroupConversation();
      await createBlock(recipient, sender);
      const socket = await connectSocket(recipient);
      const payloads = recordEvents(socket, eventName);

      await emitMessage(sender, conversation);
      await flushSocketEvents(socket);

      expect(payloads).toEqual([]);
    },
  );
});

describe('a block in the inbox', () => {
  it('removes an earlier comment', async () => {
    const author = await createResident();
    const commenter = await createResident();
    await createComment(commenter, await createPost(author));

    await createBlock(author, commenter);

    expect(await listNotifications(author)).toEqual([]);
  });

  it('removes an earlier group message', async () => {
    const { sender, recipient, conversation } = await createGroupConversation();
    await emitMessage(sender, conversation);

    await createBlock(recipient, sender);

    expect(await listNotifications(recipient)).toEqual([]);
  });

  it('keeps an earlier group message for the other members', async () => {
    const { sender, recipient, otherRecipient, conversation } = await createGroupConversation();
    await emitMessage(sender, conversation, { text: 'Hello' });

    await createBlock(recipient, sender);

    expect(await listNotifications(otherRecipient)).toContainEqual(
      expect.objectContaining({ body: 'Hello' }),
    );
  });

  it('keeps the update of a blocked manager', async () => {
    const resident = await createResident();
    const manager = await createManager();
    const update = await createUpdate(manager);

    await createBlock(resident, manager);

    expect(await listNotifications(resident)).toMatchObject([{ targetId: update.id }]);
  });
});
