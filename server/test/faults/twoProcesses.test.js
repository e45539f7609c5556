import { describe, expect, it } from 'vitest';
import { buildMessageInput, createDirectConversation, listMessageTexts } from '../conversationFixtures.js';
import { waitForEvent } from '../socketFixtures.js';
import { getContext, getSuccessBody } from '../testServer.js';
import { buildUpdateInput } from '../updateFixtures.js';
import { createManager, createResident } from '../userFixtures.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { ADAPTER_RECONNECTED, lockTable, setUpFaultTests, startServerProcess } from './faultFixtures.js';
import { submitMessage } from './writeFixtures.js';

setUpFaultTests();

const MAX_SIGN_IN_ATTEMPT_COUNT = 10;
// 9,000 bytes in UTF-8. A NOTIFY payload holds 8,000.
const LARGE_BODY = '水'.repeat(3000);
// The reason after which a phone reconnects by itself and refetches.
const TRANSPORT_CLOSE = 'transport close';

function startTwoServers(secondServerOptions) {
  return Promise.all([startServerProcess(), startServerProcess(secondServerOptions)]);
}

async function publishUpdate(server, overrides) {
  return getSuccessBody(
    server.createClient(await createManager()).post('/updates', buildUpdateInput(overrides)),
  );
}

describe('two server processes', () => {
  it('deliver a message to a socket of the other process', async () => {
    const [firstServer, secondServer] = await startTwoServers();
    const { sender, recipient, conversation } = await createDirectConversation();
    const delivery = waitForEvent(await secondServer.connectSocket(recipient), 'message:new');

    const message = await submitMessage(
      await firstServer.connectSocket(sender),
      buildMessageInput(conversation),
    );

    expect(await delivery).toEqual(message);
  });

  it.each([
    ['under', 'The water is off.'],
    ['over', LARGE_BODY],
  ])('deliver an update %s the NOTIFY size limit', async (_comparison, body) => {
    const [firstServer, secondServer] = await startTwoServers();
    const delivery = waitForEvent(await secondServer.connectSocket(await createResident()), 'update:new');

    const { id, createdAt } = await publishUpdate(firstServer, { body, urgent: true });

    expect(await delivery).toMatchObject({ id, createdAt, body });
  });

  it('close the socket of a user whom the other process suspends', async () => {
    const [firstServer, secondServer] = await startTwoServers();
    const resident = await createResident();
    const disconnection = waitForEvent(await secondServer.connectSocket(resident), 'disconnect');

    await getSuccessBody(
      firstServer.createClient(await createManager()).post(`/users/${resident.id}/suspend`),
    );

    expect(await disconnection).toBe('io server disconnect');
  });

  it('share the sign-in rate limit', async () => {
    const [firstServer, secondServer] = await startTwoServers();
    const credentials = { email: (await createResident()).email, password: 'incorrect password' };
    for (let index = 0; index < MAX_SIGN_IN_ATTEMPT_COUNT; index += 1) {
      await firstServer.createClient().post('/auth/login', credentials);
    }

    const response = await secondServer.createClient().post('/auth/login', credentials);

    expect(response.status).toBe(429);
  });
});

describe('after the adapter of one process reconnects', () => {
  it('a phone of that process refetches the message that it missed', async () => {
    const proxy = await startDatabaseProxy(getContext().config.databaseUrl);
    const [firstServer, secondServer] = await startTwoServers({ databaseUrl: proxy.databaseUrl });
    const { sender, recipient, conversation } = await createDirectConversation();
    const recipientSocket = await secondServer.connectSocket(recipient);
    await submitMessage(recipientSocket, buildMessageInput(conversation, { text: 'Before' }));
    const disconnection = waitForEvent(recipientSocket, 'disconnect');
    proxy.refuseConnections();
    await submitMessage(
      await firstServer.connectSocket(sender),
      buildMessageInput(conversation, { text: 'Missed' }),
    );

    proxy.forwardTraffic();

    expect(await disconnection).toBe(TRANSPORT_CLOSE);
    const client = secondServer.createClient(recipient);
    expect(await listMessageTexts({ client }, conversation)).toEqual(['Missed', 'Before']);
  });

  it('a phone of the other process is made to reconnect', async () => {
    const [firstServer, secondServer] = await startTwoServers();
    const disconnection = waitForEvent(await firstServer.connectSocket(await createResident()), 'disconnect');

    await secondServer.terminateConnections();

    expect(await disconnection).toBe(TRANSPORT_CLOSE);
  });

  it('events reach that process again', async () => {
    const [firstServer, secondServer] = await startTwoServers();
    const reconnection = secondServer.waitForLogEntry(ADAPTER_RECONNECTED);
    await secondServer.terminateConnections();
    await reconnection;
    const delivery = waitForEvent(await secondServer.connectSocket(await createResident()), 'update:new');

    const { id } = await publishUpdate(firstServer);

    expect(await delivery).toMatchObject({ id });
  });
});

describe('after one process fails to publish an event', () => {
  it('a phone of the other process is made to reconnect', async () => {
    const [firstServer, secondServer] = await startTwoServers();
    const disconnection = waitForEvent(
      await secondServer.connectSocket(await createResident()),
      'disconnect',
    );
    const { waitForBlockedWrite } = await lockTable('socket_io_attachments');
    await publishUpdate(firstServer, { body: LARGE_BODY });

    await getContext().pool.query('SELECT pg_terminate_backend($1)', [await waitForBlockedWrite()]);

    expect(await disconnection).toBe(TRANSPORT_CLOSE);
  });
});
