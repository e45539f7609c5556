import { describe, expect, it } from 'vitest';
import { connectSocket, flushSocketEvents, recordEvents, waitForEvent } from '../../test/socketFixtures.js';
import { getContext, setUpTestServer } from '../../test/testServer.js';
import { createResident } from '../../test/userFixtures.js';

setUpTestServer();

describe('socket server', () => {
  it('refuses a handshake without a token', async () => {
    await expect(connectSocket({})).rejects.toMatchObject({ data: { status: 401 } });
  });

  it('refuses the handshake of a pending account', async () => {
    const resident = await createResident({ status: 'pending' });

    await expect(connectSocket(resident)).rejects.toMatchObject({
      data: { status: 403, error: { code: 'account_pending' } },
    });
  });

  it('disconnects the socket of a session that signs out', async () => {
    const resident = await createResident();
    const disconnection = waitForEvent(await connectSocket(resident), 'disconnect');

    await resident.client.post('/auth/logout', { refreshToken: resident.refreshToken });

    await expect(disconnection).resolves.toBe('io server disconnect');
  });

  it('emits to no socket when userIds is empty', async () => {
    const socket = await connectSocket(await createResident());
    const payloads = recordEvents(socket, 'message:new');

    getContext().realtime.emitToUsers([], 'message:new', { text: 'private' });
    await flushSocketEvents(socket);

    expect(payloads).toEqual([]);
  });
});
