import { getSessionRoom, getUserRoom } from './rooms.js';

/** What services may do with sockets. Every method reaches the sockets of all server processes. */
export function createRealtime(io) {
  // Socket.IO treats an empty room list as every socket, so each method guards against one.
  function emitToRooms(rooms, eventName, payload, { excludedUserIds = [] } = {}) {
    if (rooms.length > 0) {
      io.to(rooms).except(excludedUserIds.map(getUserRoom)).emit(eventName, payload);
    }
  }

  function disconnectRooms(rooms) {
    if (rooms.length > 0) {
      io.in(rooms).disconnectSockets(true);
    }
  }

  return {
    emitToRooms,
    emitToUsers: (userIds, eventName, payload) => emitToRooms(userIds.map(getUserRoom), eventName, payload),
    disconnectSessions: (sessionIds) => disconnectRooms(sessionIds.map(getSessionRoom)),
    /** A phone with a valid session reconnects, joins the rooms of its current role and refetches. */
    disconnectUser: (userId) => disconnectRooms([getUserRoom(userId)]),
  };
}
