import { isDeepStrictEqual } from 'node:util';
import { formatInstant } from '@fanlight/contracts/buildingTime';
import { findEventTimeErrors, hasEventEnded } from '@fanlight/contracts/events';
import { SOCKET_EVENTS } from '@fanlight/contracts/socketEvents';
import { mapPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { ConflictError, NotFoundError, ValidationError } from '../../errors.js';
import { emitRecordChange } from '../../realtime/recordChanges.js';
import { BUILDING_ROOM } from '../../realtime/rooms.js';
import { notifyBuilding, notifyUsers } from '../notifications/notificationService.js';
import * as eventQueries from './eventQueries.js';

// A change of capacity does not affect those who already have a spot.
const NOTIFIED_FIELD_NAMES = ['title', 'place', 'description', 'start', 'end'];

export function serializeEvent(event, user) {
  return { ...event, isAttending: event.rsvpIds.includes(user.id) };
}

function assertEventExists(event) {
  if (!event) {
    throw new NotFoundError('This event is no longer available.');
  }
}

export function assertEventOpen(event, now) {
  if (event.cancelledAt) {
    throw new ConflictError('event_cancelled', 'This event was cancelled.');
  }
  if (hasEventEnded(event, now)) {
    throw new ConflictError('event_ended', 'This event has ended.');
  }
}

function assertValidTimes(event, now) {
  const fieldErrors = findEventTimeErrors(event, now);
  if (fieldErrors) {
    throw new ValidationError(fieldErrors);
  }
}

function assertCapacityCoversRsvps({ capacity, rsvpCount }) {
  if (capacity !== null && capacity < rsvpCount) {
    const message = `${rsvpCount} people are already going. Allow at least that many.`;
    throw new ConflictError('capacity_below_rsvp_count', message, { capacity: message });
  }
}

function buildNotification(event, manager, titlePrefix) {
  return {
    category: 'community',
    title: `${titlePrefix}: ${event.title}`,
    body: `${formatInstant(event.start, manager.timeZone)} · ${event.place}`,
    targetType: 'event',
    targetId: event.id,
    actorId: manager.id,
  };
}

export async function lockEvent(transaction, user, eventId) {
  const event = await eventQueries.findEventForUpdate(transaction, { eventId, viewer: user });
  assertEventExists(event);
  return event;
}

export async function listEvents({ pool, clock }, user, { period, ...page }) {
  const criteria = { viewer: user, now: clock.now(), page };
  const eventPage = await (period === 'past'
    ? eventQueries.listPastEvents(pool, criteria)
    : eventQueries.listUpcomingEvents(pool, criteria));
  return mapPage(eventPage, (event) => serializeEvent(event, user));
}

export async function getEvent(context, user, eventId, database = context.pool) {
  const event = await eventQueries.findEventById(database, { eventId, viewer: user });
  assertEventExists(event);
  return serializeEvent(event, user);
}

export function createEvent(context, manager, input) {
  const now = context.clock.now();
  assertValidTimes(input, now);
  return runInTransaction(context.pool, async (transaction) => {
    const { id } = await eventQueries.insertEvent(transaction, { ...input, now });
    const event = await getEvent(context, manager, id, transaction);
    await notifyBuilding(context, transaction, buildNotification(event, manager, 'New event'));
    return event;
  });
}

export function updateEvent(context, manager, eventId, changes) {
  const now = context.clock.now();
  return runInTransaction(context.pool, async (transaction) => {
    const event = await lockEvent(transaction, manager, eventId);
    assertEventOpen(event, now);
    const updatedEvent = { ...event, ...changes };
    assertValidTimes(updatedEvent, now);
    assertCapacityCoversRsvps(updatedEvent);

    const attendance = await eventQueries.updateEventDetails(transaction, updatedEvent);
    transaction.afterCommit(() =>
      context.realtime.emitToRooms([BUILDING_ROOM], SOCKET_EVENTS.eventRsvp, attendance),
    );
    if (NOTIFIED_FIELD_NAMES.some((name) => !isDeepStrictEqual(updatedEvent[name], event[name]))) {
      await notifyUsers(
        context,
        transaction,
        updatedEvent.rsvpIds,
        buildNotification(updatedEvent, manager, 'Event changed'),
      );
      transaction.afterCommit(() => emitRecordChange(context, [BUILDING_ROOM], 'event'));
    }
    return serializeEvent({ ...updatedEvent, revision: attendance.revision }, manager);
  });
}

export function cancelEvent(context, manager, eventId) {
  const now = context.clock.now();
  return runInTransaction(context.pool, async (transaction) => {
    const event = await lockEvent(transaction, manager, eventId);
    if (event.cancelledAt) {
      return serializeEvent(event, manager);
    }
    assertEventOpen(event, now);
    await eventQueries.markEventCancelled(transaction, { eventId, now });
    await notifyUsers(
      context,
      transaction,
      event.rsvpIds,
      buildNotification(event, manager, 'Event cancelled'),
    );
    transaction.afterCommit(() => emitRecordChange(context, [BUILDING_ROOM], 'event'));
    return serializeEvent({ ...event, cancelledAt: now }, manager);
  });
}
