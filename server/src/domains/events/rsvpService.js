import { isEventFull } from '@fanlight/contracts/events';
import { SOCKET_EVENTS } from '@fanlight/contracts/socketEvents';
import { mapPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { ConflictError } from '../../errors.js';
import { BUILDING_ROOM } from '../../realtime/rooms.js';
import { serializeUserSummaryWithUnit } from '../profiles/userSummary.js';
import { lockActiveUser } from '../sessions/sessionService.js';
import { assertEventOpen, getEvent, lockEvent, serializeEvent } from './eventService.js';
import * as rsvpQueries from './rsvpQueries.js';

/** Everyone receives the count. Only the user's own devices learn whose RSVP changed. */
function emitAttendance({ realtime }, transaction, { attendance, userId, isAttending }) {
  transaction.afterCommit(() => {
    realtime.emitToRooms([BUILDING_ROOM], SOCKET_EVENTS.eventRsvp, attendance, { excludedUserIds: [userId] });
    realtime.emitToUsers([userId], SOCKET_EVENTS.eventRsvp, { ...attendance, isAttending });
  });
}

/** The caller must hold the lock of each event. */
async function deleteRsvps(context, transaction, { eventIds, userId }) {
  const attendances = await rsvpQueries.deleteRsvps(transaction, { eventIds, userId });
  for (const attendance of attendances) {
    emitAttendance(context, transaction, { attendance, userId, isAttending: false });
  }
}

export function createRsvp(context, user, eventId) {
  const now = context.clock.now();
  return runInTransaction(context.pool, async (transaction) => {
    await lockActiveUser(transaction, user.id);
    const event = await lockEvent(transaction, user, eventId);
    assertEventOpen(event, now);
    if (event.rsvpIds.includes(user.id)) {
      return serializeEvent(event, user);
    }
    if (isEventFull(event)) {
      throw new ConflictError('event_full', 'Event full');
    }

    const attendance = await rsvpQueries.insertRsvp(transaction, { eventId, userId: user.id, now });
    emitAttendance(context, transaction, { attendance, userId: user.id, isAttending: true });
    const { rsvpCount, revision } = attendance;
    return serializeEvent({ ...event, rsvpCount, revision, rsvpIds: [...event.rsvpIds, user.id] }, user);
  });
}

export function withdrawRsvp(context, user, eventId) {
  return runInTransaction(context.pool, async (transaction) => {
    assertEventOpen(await lockEvent(transaction, user, eventId), context.clock.now());
    await deleteRsvps(context, transaction, { eventIds: [eventId], userId: user.id });
  });
}

/** Withdraws the user from every event that has not ended. */
export async function withdrawFutureRsvps(context, transaction, userId) {
  const eventIds = await rsvpQueries.listAttendedEventIdsForUpdate(transaction, {
    userId,
    now: context.clock.now(),
  });
  await deleteRsvps(context, transaction, { eventIds, userId });
}

export async function listAttendees(context, manager, eventId, page) {
  const event = await getEvent(context, manager, eventId);
  const attendeePage = await rsvpQueries.listAttendees(context.pool, { eventId: event.id, page });
  return mapPage(attendeePage, ({ summary, unitLabel, createdAt }) => ({
    ...serializeUserSummaryWithUnit(context, summary, unitLabel),
    respondedAt: createdAt,
  }));
}
