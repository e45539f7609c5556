import { describe, expect, it } from 'vitest';
import { buildMessageInput, createDirectConversation } from '../conversationFixtures.js';
import { buildRequestInput } from '../requestFixtures.js';
import { waitForEvent } from '../socketFixtures.js';
import { getSuccessBody } from '../testServer.js';
import { createResident } from '../userFixtures.js';
import { listStoredIds, lockTable, setUpFaultTests, startServerProcess } from './faultFixtures.js';

setUpFaultTests();

describe('on SIGTERM', () => {
  it('responds to a request in flight before it exits', async () => {
    const server = await startServerProcess();
    const client = server.createClient(await createResident());
    const input = buildRequestInput();
    const { waitForBlockedWrite, unlockTable } = await lockTable('service_requests');
    const creation = getSuccessBody(client.post('/requests', input));
    await waitForBlockedWrite();

    const exitCode = server.kill('SIGTERM');
    await server.waitForLogEntry('shutting down');
    await unlockTable();

    expect(await creation).toMatchObject({ id: input.id });
    expect(await exitCode).toBe(0);
  });

  it('finishes a handler whose client has disconnected', async () => {
    const server = await startServerProcess();
    const { sender, conversation } = await createDirectConversation();
    const socket = await server.connectSocket(sender);
    const input = buildMessageInput(conversation);
    const { waitForBlockedWrite, unlockTable } = await lockTable('messages');
    socket.emit('message:send', input);
    await waitForBlockedWrite();

    const exitCode = server.kill('SIGTERM');
    await waitForEvent(socket, 'disconnect');
    await unlockTable();
    await exitCode;

    expect(await listStoredIds('messages')).toEqual([input.id]);
  });
});
