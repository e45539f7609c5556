import { describe, expect, it } from 'vitest';
import { listChargeAmounts } from '../bookingFixtures.js';
import { buildMessageInput, createDirectConversation } from '../conversationFixtures.js';
import { buildRequestInput } from '../requestFixtures.js';
import { getContext } from '../testServer.js';
import { createResident, PASSWORD } from '../userFixtures.js';
import { startDatabaseProxy } from './databaseProxy.js';
import { setUpFaultTests, startServerProcess, waitUntil } from './faultFixtures.js';
import { FEE_CENTS, startBlockedRefund } from './writeFixtures.js';

setUpFaultTests();

const UNAVAILABLE_RESPONSE = { status: 503, body: { error: { code: 'service_unavailable' } } };

async function startServerBehindProxy() {
  const proxy = await startDatabaseProxy(getContext().config.databaseUrl);
  return { proxy, server: await startServerProcess({ databaseUrl: proxy.databaseUrl }) };
}

describe('without a database', () => {
  it('returns 503 for HTTP requests', async () => {
    const { proxy, server } = await startServerBehindProxy();
    const resident = await createResident();
    const client = server.createClient(resident);

    proxy.refuseConnections();
    const responses = await Promise.all([
      client.get('/home'),
      client.post('/requests', buildRequestInput()),
      client.post('/auth/refresh', { refreshToken: resident.refreshToken }),
      client.post('/auth/login', { email: resident.email, password: PASSWORD }),
    ]);

    expect(responses).toMatchObject(responses.map(() => UNAVAILABLE_RESPONSE));
  });

  it('refuses a socket handshake with 503', async () => {
    const { proxy, server } = await startServerBehindProxy();
    const resident = await createResident();

    proxy.refuseConnections();

    await expect(server.connectSocket(resident)).rejects.toMatchObject({ data: { status: 503 } });
  });

  it('acknowledges a message on an open socket with 503', async () => {
    const { proxy, server } = await startServerBehindProxy();
    const { sender, conversation } = await createDirectConversation();
    const socket = await server.connectSocket(sender);
    // The round trip outlasts the session check that follows a handshake, which would close the socket.
    await socket.emitWithAck('message:send', buildMessageInput(conversation));

    proxy.refuseConnections();

    expect(await socket.emitWithAck('message:send', buildMessageInput(conversation))).toMatchObject({
      status: 503,
    });
  });

  it('returns 503 when the database hangs', async () => {
    const { proxy, server } = await startServerBehindProxy();
    const client = server.createClient(await createResident());
    // Leaves an idle connection in the pool, so that the query times out and not the connection attempt.
    await client.get('/me');

    proxy.discardTraffic();

    expect(await client.get('/me')).toMatchObject(UNAVAILABLE_RESPONSE);
  });

  it('exits cleanly on SIGTERM', async () => {
    const { proxy, server } = await startServerBehindProxy();
    const connectionLoss = server.waitForLogEntry('database connection lost');
    proxy.refuseConnections();
    await connectionLoss;

    expect(await server.kill('SIGTERM')).toBe(0);
  });
});

describe('when the database returns', () => {
  it('accepts a refresh token that was sent during the outage', async () => {
    const { proxy, server } = await startServerBehindProxy();
    const { refreshToken } = await createResident();
    const refreshSession = () => server.createClient().post('/auth/refresh', { refreshToken });
    proxy.refuseConnections();
    expect(await refreshSession()).toMatchObject(UNAVAILABLE_RESPONSE);

    proxy.forwardTraffic();

    await waitUntil(async () => expect((await refreshSession()).status).toBe(200));
  });

  it('completes a refund whose failure could not be recorded', async () => {
    const { proxy, server } = await startServerBehindProxy();
    const { resident, unlockTable } = await startBlockedRefund();
    const restartFailure = server.waitForLogEntry('job runner restart failed');
    proxy.refuseConnections();
    await restartFailure;
    await unlockTable();

    proxy.forwardTraffic();

    await waitUntil(async () => expect(await listChargeAmounts(resident)).toEqual([FEE_CENTS, -FEE_CENTS]));
  });
});
