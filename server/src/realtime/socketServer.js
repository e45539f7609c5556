import { hasStaffAccess } from '@fanlight/contracts/roles';
import { Server } from 'socket.io';
import {
  assertActiveUser,
  authenticateAccessToken,
  authenticateSession,
} from '../domains/sessions/sessionService.js';
import { convertToApiError } from '../http/errorHandler.js';
import { createWriteLimiter } from '../rateLimits.js';
import { createClusterAdapter } from './clusterAdapter.js';
import { BUILDING_ROOM, getSessionRoom, getUserRoom, STAFF_ROOM } from './rooms.js';
import { SOCKET_HANDLERS } from './socketHandlerRegistry.js';

const MAX_PACKET_BYTES = 100 * 1024;
const RESYNCHRONIZE_EVENT = 'cluster:resynchronize';

/** Returns `{ io, adapterConnection }`. The promise resolves once `io` receives the events of other processes. */
export function createSocketServer({ pool, logger }) {
  const { adapter, adapterConnection } = createClusterAdapter({
    pool,
    logger,
    onReconnect: resynchronizeCluster,
  });
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_PACKET_BYTES,
    adapter,
  });

  // A phone whose transport closes reconnects, is authenticated again and refetches.
  function closeLocalTransports() {
    io.sockets.sockets.forEach((socket) => socket.conn.close());
  }

  // While this process had no database, it could neither receive events nor publish them.
  function resynchronizeCluster() {
    closeLocalTransports();
    io.serverSideEmit(RESYNCHRONIZE_EVENT);
  }

  io.on(RESYNCHRONIZE_EVENT, closeLocalTransports);
  return { io, adapterConnection };
}

async function authenticateHandshake(context, socket, next) {
  try {
    socket.data.user = await authenticateAccessToken(context, socket.handshake.auth.token);
    assertActiveUser(socket.data.user);
    next();
  } catch (error) {
    const apiError = convertToApiError(error, context.logger);
    next(Object.assign(new Error(apiError.code), { data: { status: apiError.status, error: apiError } }));
  }
}

/** Reads the user again, because the status and the session can change while a socket stays open. */
function authenticateSocket(context, socket) {
  const { id: userId, sessionId } = socket.data.user;
  return authenticateSession(context, { userId, sessionId });
}

function joinRooms(context, socket) {
  const { user } = socket.data;
  socket.join([BUILDING_ROOM, getUserRoom(user.id), getSessionRoom(user.sessionId)]);
  if (hasStaffAccess(user)) {
    socket.join(STAFF_ROOM);
  }
  // A revocation between the handshake and the join found no socket to disconnect.
  authenticateSocket(context, socket).catch(() => socket.disconnect(true));
}

export function acceptSocketConnections(io, context) {
  const writeLimiter = createWriteLimiter(context.pool);

  async function buildAcknowledgement(socket, handleEvent, payload) {
    try {
      const user = await authenticateSocket(context, socket);
      await writeLimiter.countAttempt(user.id);
      return await handleEvent(context, user, payload);
    } catch (error) {
      const apiError = convertToApiError(error, context.logger);
      return { status: apiError.status, error: apiError };
    }
  }

  io.use((socket, next) => authenticateHandshake(context, socket, next));
  io.on('connection', (socket) => {
    joinRooms(context, socket);
    // Events of one socket are handled one at a time, in the order of arrival.
    let previousEvent = Promise.resolve();
    for (const [eventName, handleEvent] of Object.entries(SOCKET_HANDLERS)) {
      socket.on(eventName, (payload, sendAcknowledgement) => {
        previousEvent = previousEvent.then(async () => {
          const acknowledgement = await buildAcknowledgement(socket, handleEvent, payload);
          if (typeof sendAcknowledgement === 'function') {
            sendAcknowledgement(acknowledgement);
          }
        });
      });
    }
  });
}
