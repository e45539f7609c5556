import { SOCKET_EVENTS } from '@fanlight/contracts/socketEvents';
import { describe, expect, it } from 'vitest';
import { SOCKET_HANDLERS } from '../../src/realtime/socketHandlerRegistry.js';
import { postSignUp } from '../accountFixtures.js';
import { emitMessage, startConversation } from '../conversationFixtures.js';
import { createEvent, createRsvp } from '../eventFixtures.js';
import { createPackage } from '../packageFixtures.js';
import { createRequest } from '../requestFixtures.js';
import { connectSocket, flushSocketEvents, recordEvents } from '../socketFixtures.js';
import { setUpTestServer } from '../testServer.js';
import { createUpdate } from '../updateFixtures.js';
import { createVisitor } from '../visitorFixtures.js';
import { ACTIVE_CALLER_NAMES, createCallers } from './callers.js';
import { POLL_INPUT } from './communityRequests.js';
import { postAs } from './requestBuilders.js';

// Only active users are listed, because the access table shows that no other caller can connect.
const RECIPIENT_TABLE = [
  ['message:new', 'the owner messages the neighbor', ['neighbor', 'owner']],
  ['message:state', 'the owner messages the neighbor', ['neighbor', 'owner']],
  ['message:state', 'the owner reads a conversation', ['owner']],
  ['update:new', 'the manager posts an update', ['neighbor', 'owner', 'staff', 'manager']],
  ['request:status', 'the owner files an urgent request', ['owner', 'staff', 'manager']],
  ['event:rsvp', 'the owner joins an event', ['neighbor', 'owner', 'staff', 'manager']],
  ['poll:votes', 'the owner votes', ['owner']],
  ['poll:votes', 'the manager closes a poll', ['neighbor', 'owner', 'staff', 'manager']],
  ['notification:new', 'the owner messages the neighbor', ['neighbor']],
  ['notification:new', 'the manager posts an update', ['neighbor', 'owner', 'staff']],
  ['notification:new', 'the owner files an urgent request', ['staff', 'manager']],
  ['notification:new', 'staff check in a visitor of the owner', ['owner']],
  ['notification:new', 'staff log a package for the owner', ['owner']],
  ['notification:new', 'someone signs up for the unit of the owner', ['manager']],
  ['record:changed', 'the manager unpins an update', ['neighbor', 'owner', 'staff', 'manager']],
];

const ACTIONS = {
  'the owner messages the neighbor': async ({ owner, neighbor }) =>
    emitMessage(owner, await startConversation(owner, { memberIds: [neighbor.id] })),
  'the owner reads a conversation': async ({ owner, neighbor }) => {
    const conversation = await startConversation(owner, { memberIds: [neighbor.id] });
    await postAs(owner, `/conversations/${conversation.id}/read`);
  },
  'the manager posts an update': ({ manager }) => createUpdate(manager),
  'the manager unpins an update': async ({ manager }) => {
    const update = await createUpdate(manager, { urgent: true });
    await postAs(manager, `/updates/${update.id}/unpin`);
  },
  'the owner files an urgent request': ({ owner }) => createRequest(owner, { priority: 'urgent' }),
  'the owner joins an event': async ({ owner, manager }) => createRsvp(owner, await createEvent(manager)),
  'the owner votes': async ({ owner, manager }) => {
    const poll = await postAs(manager, '/polls', POLL_INPUT);
    await postAs(owner, `/polls/${poll.id}/votes`, { optionId: poll.options[0].id });
  },
  'the manager closes a poll': async ({ manager }) => {
    const poll = await postAs(manager, '/polls', POLL_INPUT);
    await postAs(manager, `/polls/${poll.id}/close`);
  },
  'staff check in a visitor of the owner': async ({ owner, staff }) => {
    const visitor = await createVisitor(owner);
    await postAs(staff, `/visitors/${visitor.id}/check-in`);
  },
  'staff log a package for the owner': ({ owner, staff }) => createPackage(staff, owner),
  'someone signs up for the unit of the owner': ({ owner }) => postSignUp({ unit: owner.unitLabel }),
};

setUpTestServer();

async function listRecipientNames(eventName, runAction) {
  const callers = await createCallers();
  const sockets = await Promise.all(ACTIVE_CALLER_NAMES.map((name) => connectSocket(callers[name])));
  const payloadLists = sockets.map((socket) => recordEvents(socket, eventName));
  await runAction(callers);
  for (const socket of sockets) {
    await flushSocketEvents(socket);
  }
  return ACTIVE_CALLER_NAMES.filter((_name, index) => payloadLists[index].length > 0);
}

describe('the recipient table', () => {
  it('lists every event that the server emits', () => {
    const serverEventNames = Object.values(SOCKET_EVENTS).filter((name) => !(name in SOCKET_HANDLERS));

    expect(new Set(RECIPIENT_TABLE.map(([eventName]) => eventName))).toEqual(new Set(serverEventNames));
  });

  it.each(RECIPIENT_TABLE)('holds for %s when %s', async (eventName, actionName, expectedNames) => {
    expect(await listRecipientNames(eventName, ACTIONS[actionName])).toEqual(expectedNames);
  });
});
