import { MAX_GROUP_SIZE } from '@fanlight/contracts/conversations';
import { describe, expect, it } from 'vitest';
import {
  createDirectConversation,
  createGroupConversation,
  emitMessage,
  listConversations,
  listMessageTexts,
  startConversation,
} from '../../../test/conversationFixtures.js';
import { connectSocket, flushSocketEvents, recordEvents } from '../../../test/socketFixtures.js';
import { listNotifications } from '../../../test/storedRecords.js';
import { getContext, NOW, setUpTestServer } from '../../../test/testServer.js';
import { createResident } from '../../../test/userFixtures.js';
import { eraseConversationData } from './groupService.js';

setUpTestServer();

describe('creating a group', () => {
  it('lists it for the members at once', async () => {
    const { recipient } = await createGroupConversation();

    expect((await listConversations(recipient)).items).toMatchObject([{ type: 'group', name: 'Book club' }]);
  });

  it('notifies the members', async () => {
    const { recipient } = await createGroupConversation();

    expect(await listNotifications(recipient)).toMatchObject([
      { body: 'Maya Chen added you to this group.' },
    ]);
  });

  it('defaults the name', async () => {
    const { sender, recipient, otherRecipient } = await createGroupConversation();

    const group = await startConversation(sender, { memberIds: [recipient.id, otherRecipient.id] });

    expect(group.name).toBe('Group chat');
  });
});

describe('PATCH /conversations/:id', () => {
  it('lets any member rename the group', async () => {
    const { recipient, conversation } = await createGroupConversation();

    const response = await recipient.client.patch(`/conversations/${conversation.id}`, { name: 'Film club' });

    expect(response).toMatchObject({ status: 200, body: { name: 'Film club' } });
  });
});

describe('POST /conversations/:id/members', () => {
  it('shows a new member only the messages sent after joining', async () => {
    const { sender, conversation } = await createGroupConversation();
    const newMember = await createResident();
    await emitMessage(sender, conversation, { text: 'Before' });

    await sender.client.post(`/conversations/${conversation.id}/members`, { memberIds: [newMember.id] });
    await emitMessage(sender, conversation, { text: 'After' });

    expect(await listMessageTexts(newMember, conversation)).toEqual(['After']);
  });

  it('keeps the history of a member who is added again', async () => {
    const { sender, recipient, conversation } = await createGroupConversation();
    await emitMessage(sender, conversation);

    await sender.client.post(`/conversations/${conversation.id}/members`, { memberIds: [recipient.id] });

    expect(await listMessageTexts(recipient, conversation)).toEqual(['Hello']);
  });

  it('returns 409 for a direct conversation', async () => {
    const { sender, conversation } = await createDirectConversation();
    const memberIds = [(await createResident()).id];

    const response = await sender.client.post(`/conversations/${conversation.id}/members`, { memberIds });

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'not_a_group' } } });
  });

  it('returns 409 past MAX_GROUP_SIZE', async () => {
    const { sender, conversation } = await createGroupConversation();
    const { rows } = await getContext().pool.query(
      `INSERT INTO users (email, name, role, status, created_at)
       SELECT number || '@example.com', 'Neighbor', 'staff', 'active', $2 FROM generate_series(1, $1) number
       RETURNING id`,
      [MAX_GROUP_SIZE - conversation.memberIds.length + 1, NOW],
    );

    const response = await sender.client.post(`/conversations/${conversation.id}/members`, {
      memberIds: rows.map(({ id }) => id),
    });

    expect(response).toMatchObject({ status: 409, body: { error: { code: 'group_full' } } });
  });
});

describe('POST /conversations/:id/leave', () => {
  it('stops the messages of the group', async () => {
    const { sender, recipient, conversation } = await createGroupConversation();
    const socket = await connectSocket(recipient);
    const payloads = recordEvents(socket, 'message:new');

    await recipient.client.post(`/conversations/${conversation.id}/leave`);
    await emitMessage(sender, conversation);
    await flushSocketEvents(socket);

    expect(payloads).toEqual([]);
  });

  it('deletes the messages with the last member', async () => {
    const { sender, recipient, otherRecipient, conversation } = await createGroupConversation();
    await emitMessage(sender, conversation);

    await Promise.all(
      [sender, recipient, otherRecipient].map(({ client }) =>
        client.post(`/conversations/${conversation.id}/leave`),
      ),
    );

    expect((await getContext().pool.query('SELECT id FROM messages')).rows).toEqual([]);
  });
});

describe('eraseConversationData', () => {
  it('removes the user from groups', async () => {
    const { sender, recipient } = await createGroupConversation();

    await eraseConversationData(getContext().pool, sender.id);

    expect((await listConversations(recipient)).items[0].memberIds).not.toContain(sender.id);
  });

  it('keeps the messages that others received', async () => {
    const { sender, recipient, conversation } = await createGroupConversation();
    await emitMessage(sender, conversation);

    await eraseConversationData(getContext().pool, sender.id);

    expect(await listMessageTexts(recipient, conversation)).toEqual(['Hello']);
  });
});
