import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { suspendUser } from '../../../test/accountFixtures.js';
import { createBlock } from '../../../test/blockFixtures.js';
import { listSortedStatuses, runConcurrently } from '../../../test/concurrency.js';
import {
  buildMessageInput,
  createDirectConversation,
  createGroupConversation,
  emitMessage,
  listMessageTexts,
} from '../../../test/conversationFixtures.js';
import {
  connectSocket,
  flushSocketEvents,
  recordEvents,
  waitForEvent,
} from '../../../test/socketFixtures.js';
import { listNotifications } from '../../../test/storedRecords.js';
import { getContext, setUpTestServer } from '../../../test/testServer.js';
import { createManager, createResident, signInAs } from '../../../test/userFixtures.js';

setUpTestServer();

describe('message:send', () => {
  it('acknowledges with the stored message', async () => {
    const { sender, conversation } = await createDirectConversation();

    const acknowledgement = await emitMessage(sender, conversation, { text: ' Hi ' });

    expect(acknowledgement).toMatchObject({
      status: 201,
      message: { senderId: sender.id, text: 'Hi', sequence: 1, state: 'sent' },
    });
  });

  it.each(['message:new', 'message:state'])('emits %s to every device of every member', async (eventName) => {
    const { sender, recipient, otherRecipient, conversation } = await createGroupConversation();
    const devices = [await signInAs(sender), recipient, await signInAs(recipient), otherRecipient];
    const sockets = await Promise.all(devices.map((device) => connectSocket(device)));
    const payloads = Promise.all(sockets.map((socket) => waitForEvent(socket, eventName)));

    const { message } = await emitMessage(sender, conversation);

    expect(await payloads).toMatchObject(devices.map(() => ({ id: message.id, state: 'sent' })));
  });

  it('numbers concurrent messages without a gap', async () => {
    const { sender, recipient, conversation } = await createDirectConversation();
    const senders = [sender, recipient, sender, recipient, sender, recipient];

    const acknowledgements = await Promise.all(senders.map((user) => emitMessage(user, conversation)));

    expect(acknowledgements.map(({ message }) => message.sequence).sort()).toEqual([1, 2, 3, 4, 5, 6]);
  });

  it.each([
    ['blank text', { text: '  ' }],
    ['text over the limit', { text: 'a'.repeat(4001) }],
    ['an id that is no UUID', { id: 7 }],
  ])('returns 422 for %s', async (_description, overrides) => {
    const { sender, conversation } = await createDirectConversation();

    expect(await emitMessage(sender, conversation, overrides)).toMatchObject({ status: 422 });
  });
});

describe('replay', () => {
  it('acknowledges one of concurrent replays as new', async () => {
    const { sender, conversation } = await createDirectConversation();
    const id = randomUUID();

    const acknowledgements = await runConcurrently(4, () => emitMessage(sender, conversation, { id }));

    expect(listSortedStatuses(acknowledgements)).toEqual([200, 200, 200, 201]);
  });

  it('stores concurrent replays once', async () => {
    const { sender, conversation } = await createDirectConversation();
    const id = randomUUID();

    await runConcurrently(4, () => emitMessage(sender, conversation, { id }));

    expect(await listMessageTexts(sender, conversation)).toEqual(['Hello']);
  });

  it('emits message:new once', async () => {
    const { sender, recipient, conversation } = await createDirectConversation();
    const socket = await connectSocket(recipient);
    const payloads = recordEvents(socket, 'message:new');
    const { message } = await emitMessage(sender, conversation);

    await emitMessage(sender, conversation, { id: message.id });
    await flushSocketEvents(socket);

    expect(payloads).toEqual([message]);
  });

  it('returns the stored message after the conversation has closed', async () => {
    const { sender, recipient, conversation } = await createDirectConversation();
    const { message } = await emitMessage(sender, conversation);
    await createBlock(recipient, sender);

    expect(await emitMessage(sender, conversation, { id: message.id })).toEqual({ status: 200, message });
  });

  it('returns 409 for the id of a message by another user', async () => {
    const { sender, recipient, conversation } = await createDirectConversation();
    const { message } = await emitMessage(sender, conversation);

    const acknowledgement = await emitMessage(recipient, conversation, { id: message.id });

    expect(acknowledgement).toEqual({
      status: 409,
      error: expect.objectContaining({ code: 'message_id_conflict' }),
    });
  });
});

describe('GET /conversations/:id/messages', () => {
  it('pages through 45 missed messages without a gap', async () => {
    const { sender, recipient, conversation } = await createDirectConversation();
    const socket = await connectSocket(sender);
    const inputs = Array.from({ length: 45 }, () => buildMessageInput(conversation));
    await Promise.all(inputs.map((input) => socket.emitWithAck('message:send', input)));

    const messageIds = [];
    let cursor;
    do {
      const { body } = await recipient.client.get(`/conversations/${conversation.id}/messages`, { cursor });
      messageIds.push(...body.items.map(({ id }) => id));
      cursor = body.nextCursor;
    } while (cursor);

    expect(messageIds).toEqual(inputs.map(({ id }) => id).reverse());
  });
});

describe('notifications', () => {
  it('notifies once for a burst of messages', async () => {
    const { sender, recipient, conversation } = await createDirectConversation();

    await emitMessage(sender, conversation, { text: 'First' });
    await emitMessage(sender, conversation, { text: 'Second' });

    expect(await listNotifications(recipient)).toMatchObject([
      { category: 'messages', title: 'Maya Chen', body: 'First', targetId: conversation.id },
    ]);
  });

  it('replaces the notification after the recipient has read the conversation', async () => {
    const { sender, recipient, conversation } = await createDirectConversation();
    await emitMessage(sender, conversation, { text: 'First' });
    await recipient.client.post(`/conversations/${conversation.id}/read`);

    await emitMessage(sender, conversation, { text: 'Second' });

    expect(await listNotifications(recipient)).toMatchObject([{ body: 'Second' }]);
  });

  it('keeps the notification of a member who has not read the group', async () => {
    const { sender, recipient, otherRecipient, conversation } = await createGroupConversation();
    await emitMessage(sender, conversation);

    await recipient.client.post(`/conversations/${conversation.id}/read`);

    expect(await listNotifications(otherRecipient)).toContainEqual(
      expect.objectContaining({ title: 'Maya Chen in Book club' }),
    );
  });
});

describe('a non-member', () => {
  it('cannot send', async () => {
    const { conversation } = await createDirectConversation();

    expect(await emitMessage(await createResident(), conversation)).toMatchObject({ status: 404 });
  });

  it.each(['message:new', 'message:state', 'notification:new'])('receives no %s', async (eventName) => {
    const { sender, conversation } = await createDirectConversation();
    const socket = await connectSocket(await createManager());
    const payloads = recordEvents(socket, eventName);

    await emitMessage(sender, conversation);
    await flushSocketEvents(socket);

    expect(payloads).toEqual([]);
  });
});

describe('a suspended member', () => {
  it('cannot send on a socket that is still open', async () => {
    const { sender, conversation } = await createDirectConversation();
    const socket = await connectSocket(sender);
    await flushSocketEvents(socket);
    await getContext().pool.query(`UPDATE users SET status = 'suspended' WHERE id = $1`, [sender.id]);

    const acknowledgement = await socket.emitWithAck('message:send', buildMessageInput(conversation));

    expect(acknowledgement).toMatchObject({ status: 403, error: { code: 'account_suspended' } });
  });

  it('loses the socket that received messages', async () => {
    const { recipient } = await createGroupConversation();
    const disconnection = waitForEvent(await connectSocket(recipient), 'disconnect');

    await suspendUser(recipient);

    await expect(disconnection).resolves.toBe('io server disconnect');
  });

  it('cannot read messages', async () => {
    const { recipient, conversation } = await createDirectConversation();
    await suspendUser(recipient);

    const response = await recipient.client.get(`/conversations/${conversation.id}/messages`);

    expect(response.status).toBe(403);
  });

  it('cannot be messaged directly', async () => {
    const { sender, recipient, conversation } = await createDirectConversation();
    await suspendUser(recipient);

    expect(await emitMessage(sender, conversation)).toMatchObject({ status: 409 });
  });
});
