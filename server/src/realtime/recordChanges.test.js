import { addHours } from 'date-fns';
import { describe, expect, it } from 'vitest';
import { createGroupConversation } from '../../test/conversationFixtures.js';
import { createEvent } from '../../test/eventFixtures.js';
import { connectSocket, flushSocketEvents, recordEvents } from '../../test/socketFixtures.js';
import { getSuccessBody, NOW, setUpTestServer } from '../../test/testServer.js';
import { createUpdate } from '../../test/updateFixtures.js';
import { createManager, createResident } from '../../test/userFixtures.js';

setUpTestServer();

/** Returns the `record:changed` payloads that `observer` receives as a result of `sendRequest()`. */
async function collectChanges(observer, sendRequest) {
  const socket = await connectSocket(observer);
  const payloads = recordEvents(socket, 'record:changed');
  await getSuccessBody(sendRequest());
  await flushSocketEvents(socket);
  return payloads;
}

describe('record:changed', () => {
  it.each([
    ['edited', (client, id) => client.patch(`/updates/${id}`, { title: 'Water is back' })],
    ['unpinned', (client, id) => client.post(`/updates/${id}/unpin`)],
    ['deleted', (client, id) => client.delete(`/updates/${id}`)],
  ])('reaches a resident when an update is %s', async (_action, sendRequest) => {
    const manager = await createManager();
    const { id } = await createUpdate(manager, { urgent: true });

    const changes = await collectChanges(await createResident(), () => sendRequest(manager.client, id));

    expect(changes).toEqual([{ targetType: 'update' }]);
  });

  it.each([
    ['edited', (client, id) => client.patch(`/events/${id}`, { place: 'Courtyard' })],
    ['cancelled', (client, id) => client.post(`/events/${id}/cancel`)],
  ])('reaches a resident with no RSVP when an event is %s', async (_action, sendRequest) => {
    const manager = await createManager();
    const { id } = await createEvent(manager);

    const changes = await collectChanges(await createResident(), () => sendRequest(manager.client, id));

    expect(changes).toEqual([{ targetType: 'event' }]);
  });

  it('reaches a resident when a poll is deleted', async () => {
    const { client } = await createManager();
    const input = { question: 'Tea or coffee?', options: ['Tea', 'Coffee'], closesAt: addHours(NOW, 1) };
    const poll = await getSuccessBody(client.post('/polls', input));

    const changes = await collectChanges(await createResident(), () => client.delete(`/polls/${poll.id}`));

    expect(changes).toEqual([{ targetType: 'poll' }]);
  });

  it.each([
    ['renames the group', (client, id) => client.patch(`/conversations/${id}`, { name: 'Readers' })],
    ['leaves', (client, id) => client.post(`/conversations/${id}/leave`)],
    [
      'adds a neighbor',
      async (client, id) =>
        client.post(`/conversations/${id}/members`, { memberIds: [(await createResident()).id] }),
    ],
  ])('reaches a group member when another member %s', async (_action, sendRequest) => {
    const { sender, recipient, conversation } = await createGroupConversation();

    const changes = await collectChanges(recipient, () => sendRequest(sender.client, conversation.id));

    expect(changes).toEqual([{ targetType: 'conversation' }]);
  });

  it('does not reach a resident outside the changed group', async () => {
    const { sender, conversation } = await createGroupConversation();

    const changes = await collectChanges(await createResident(), () =>
      sender.client.patch(`/conversations/${conversation.id}`, { name: 'Readers' }),
    );

    expect(changes).toEqual([]);
  });
});
