import { issueKeyCard } from '../../src/domains/keycards/keyCardService.js';
import { createReader } from '../keyCardFixtures.js';
import { openSocket } from '../socketFixtures.js';
import { createApiClient, getContext, getSuccessBody } from '../testServer.js';
import { createManager, createResident, createStaff, createUnit } from '../userFixtures.js';

export const ACTIVE_CALLER_NAMES = ['neighbor', 'owner', 'staff', 'manager'];

/** Creates one caller for each column of the access table. */
export async function createCallers() {
  const activeCallers = {
    neighbor: await createResident(),
    owner: await createResident({ unit: await createUnit({ label: 'Tower 12B' }), phone: '+1 212 555 0111' }),
    staff: await createStaff(),
    manager: await createManager(),
  };
  for (const user of Object.values(activeCallers)) {
    await issueKeyCard(getContext(), getContext().pool, user.id);
  }
  const { manager } = activeCallers;
  // The highest role, so that only the status can be the reason for a refusal.
  const suspended = await createManager();
  await getSuccessBody(manager.client.post(`/users/${suspended.id}/suspend`));
  const reader = await createReader({ manager });
  return {
    anonymous: { client: createApiClient() },
    reader: { client: reader.client, getAccessToken: () => reader.token },
    pending: await createResident({ status: 'pending' }),
    suspended,
    ...activeCallers,
  };
}

async function emitSocketEvent(caller, eventName, payload) {
  let socket;
  try {
    socket = await openSocket(caller);
  } catch (handshakeError) {
    return handshakeError.data;
  }
  const acknowledgement = await socket.emitWithAck(eventName, payload);
  socket.close();
  return acknowledgement;
}

/**
 * Sends `request` to the route or socket event of `rule`, and resolves to `{ status, body }`.
 * A request is `{ id?, url?, query?, body?, file?, token? }`. `id` fills the path parameter, and `token`
 * replaces the caller's bearer token.
 */
export async function sendRequest(caller, { method, path }, request) {
  if (method === 'SOCKET') {
    const body = await emitSocketEvent(caller, path, request.body);
    return { status: body.status, body };
  }
  const client = request.token ? createApiClient(request.token) : caller.client;
  const url = request.url ?? path.replace(/:\w+/, request.id);
  const httpRequest = client[method.toLowerCase()](url).query(request.query ?? {});
  const { status, body } = await (request.file
    ? httpRequest.attach('file', request.file, 'upload')
    : httpRequest.send(request.body));
  return { status, body };
}
