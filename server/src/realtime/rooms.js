/** Every connected socket. Only active users can connect. */
export const BUILDING_ROOM = 'building';
/** Staff and managers. */
export const STAFF_ROOM = 'staff';

export function getUserRoom(userId) {
  return `user:${userId}`;
}

export function getSessionRoom(sessionId) {
  return `session:${sessionId}`;
}
