// `content` is `{ category, title, body, targetType?, targetId?, actorId?, urgent? }`.
// The actor is never a recipient. `urgent` alerts the recipients who muted the category too.
// Rows are written in the caller's transaction, and `notification:new` is emitted after it commits.
import { USER_ROLES } from '@fanlight/contracts/roles';
import { SOCKET_EVENTS } from '@fanlight/contracts/socketEvents';
import { subDays } from 'date-fns';
import { BUILDING_ROOM } from '../../realtime/rooms.js';
import * as inboxQueries from './inboxQueries.js';
import * as notificationQueries from './notificationQueries.js';

const CONTENT_DEFAULTS = { targetType: null, targetId: null, actorId: null, urgent: false };
const MAX_BODY_CODE_POINTS = 160;
const RETENTION_DAYS = 90;

function truncateBody(body) {
  const codePoints = [...body];
  if (codePoints.length <= MAX_BODY_CODE_POINTS) {
    return body;
  }
  return `${codePoints.slice(0, MAX_BODY_CODE_POINTS).join('').trimEnd()}…`;
}

async function deliverNotification({ clock, realtime }, transaction, { userIds, content, emitAlert }) {
  const recipientIds = userIds.filter((userId) => userId !== content.actorId);
  if (recipientIds.length === 0) {
    return;
  }
  const now = clock.now();
  const storedContent = { ...CONTENT_DEFAULTS, ...content, body: truncateBody(content.body) };
  const { id, alertedUserIds, mutedUserIds } = await notificationQueries.insertNotification(transaction, {
    userIds: recipientIds,
    content: storedContent,
    now,
  });

  const { category, title, body, urgent, targetType, targetId } = storedContent;
  const notification = {
    id,
    category,
    title,
    body,
    urgent,
    targetType,
    targetId,
    createdAt: now,
    readAt: null,
  };
  transaction.afterCommit(() => {
    emitAlert({ ...notification, shouldAlert: true }, { alertedUserIds, mutedUserIds });
    realtime.emitToUsers(mutedUserIds, SOCKET_EVENTS.notificationNew, {
      ...notification,
      shouldAlert: false,
    });
  });
}

export function notifyUsers(context, transaction, userIds, content) {
  const emitAlert = (notification, { alertedUserIds }) =>
    context.realtime.emitToUsers(alertedUserIds, SOCKET_EVENTS.notificationNew, notification);
  return deliverNotification(context, transaction, { userIds, content, emitAlert });
}

export async function notifyRoles(context, transaction, roles, content) {
  const userIds = await notificationQueries.listActiveUserIdsByRole(transaction, roles);
  await notifyUsers(context, transaction, userIds, content);
}

/** Notifies every active user with one room broadcast, whatever the size of the building. */
export async function notifyBuilding(context, transaction, content) {
  const userIds = await notificationQueries.listActiveUserIdsByRole(transaction, USER_ROLES);
  const emitAlert = (notification, { mutedUserIds }) =>
    context.realtime.emitToRooms([BUILDING_ROOM], SOCKET_EVENTS.notificationNew, notification, {
      excludedUserIds: [content.actorId, ...mutedUserIds],
    });
  await deliverNotification(context, transaction, { userIds, content, emitAlert });
}

/** Replaces the text and urgency of the notifications about an edited record. No one is alerted again. */
export function updateTargetNotifications(transaction, targetId, { title, body, urgent }) {
  return notificationQueries.updateTargetNotifications(transaction, {
    targetId,
    title,
    body: truncateBody(body),
    urgent,
  });
}

export function deleteTargetNotifications(transaction, targetId) {
  return notificationQueries.deleteTargetNotifications(transaction, targetId);
}

/** Deletes the notifications about a record that quote one text of one actor. */
export function deleteMatchingNotifications(transaction, { targetId, actorId, body }) {
  return notificationQueries.deleteMatchingNotifications(transaction, {
    targetId,
    actorId,
    body: truncateBody(body),
  });
}

/** Takes the notifications that one actor caused about `targetTypes` out of one user's inbox. */
export function deleteUserActorNotifications(transaction, { userId, actorId, targetTypes }) {
  return notificationQueries.deleteUserActorNotifications(transaction, { userId, actorId, targetTypes });
}

/** Takes the notifications about one record out of one user's inbox. */
export function deleteUserTargetNotifications(transaction, { userId, targetId }) {
  return notificationQueries.deleteUserTargetNotifications(transaction, { userId, targetId });
}

export async function eraseNotificationData(transaction, userId) {
  await notificationQueries.deletePersonalNotifications(transaction, userId);
  await inboxQueries.deleteInbox(transaction, userId);
}

export function pruneNotifications({ pool, clock }) {
  return notificationQueries.deleteNotificationsBefore(pool, subDays(clock.now(), RETENTION_DAYS));
}
