import { SOCKET_EVENTS } from '@fanlight/contracts/socketEvents';

/**
 * Makes the open phones in `rooms` refetch, after a committed change that sends them no notification.
 * `targetType` is one of a notification's target types.
 */
export function emitRecordChange({ realtime }, rooms, targetType) {
  realtime.emitToRooms(rooms, SOCKET_EVENTS.recordChanged, { targetType });
}
