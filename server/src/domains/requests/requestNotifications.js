import { STAFF_ROLES } from '@fanlight/contracts/roles';
import { SOCKET_EVENTS } from '@fanlight/contracts/socketEvents';
import { getUserRoom, STAFF_ROOM } from '../../realtime/rooms.js';
import { notifyRoles, notifyUsers } from '../notifications/notificationService.js';
import * as requestUserQueries from './requestUserQueries.js';

const PHRASES_BY_STATUS = {
  in_progress: 'is in progress',
  on_hold: 'is on hold',
  completed: 'is completed',
  cancelled: 'was cancelled',
};

function buildNotification({ request, actor, title, body = request.description }) {
  return {
    category: 'requests',
    title,
    body,
    targetType: 'request',
    targetId: request.id,
    actorId: actor.id,
  };
}

/** Returns the resident and the assignee, unless the assignee has since been suspended or left the staff. */
async function listParticipantIds(transaction, { residentId, assigneeId }) {
  const hasActiveAssignee =
    assigneeId !== null && (await requestUserQueries.isActiveStaffMember(transaction, assigneeId));
  return hasActiveAssignee ? [residentId, assigneeId] : [residentId];
}

function emitStatus({ realtime }, transaction, { id, number, status, residentId }) {
  transaction.afterCommit(() =>
    realtime.emitToRooms([getUserRoom(residentId), STAFF_ROOM], SOCKET_EVENTS.requestStatus, {
      id,
      number,
      status,
    }),
  );
}

export async function notifyOfNewRequest(context, transaction, { request, actor }) {
  emitStatus(context, transaction, request);
  if (request.residentId !== actor.id) {
    const title = `${actor.name} filed request #${request.number} for you`;
    await notifyUsers(
      context,
      transaction,
      [request.residentId],
      buildNotification({ request, actor, title }),
    );
  }
  if (request.priority === 'urgent') {
    const title = request.unitLabel ? `Urgent request in unit ${request.unitLabel}` : 'Urgent request';
    await notifyRoles(context, transaction, STAFF_ROLES, buildNotification({ request, actor, title }));
  }
}

export async function notifyOfStatusChange(context, transaction, { request, actor }) {
  emitStatus(context, transaction, request);
  const title = `Request #${request.number} ${PHRASES_BY_STATUS[request.status]}`;
  const participantIds = await listParticipantIds(transaction, request);
  await notifyUsers(context, transaction, participantIds, buildNotification({ request, actor, title }));
}

export async function notifyOfAssignment(context, transaction, { request, actor }) {
  emitStatus(context, transaction, request);
  if (request.assigneeId) {
    const title = `Request #${request.number} was assigned to you`;
    await notifyUsers(
      context,
      transaction,
      [request.assigneeId],
      buildNotification({ request, actor, title }),
    );
  }
}

export async function notifyOfComment(context, transaction, { request, actor, text }) {
  const title = `${actor.name} commented on request #${request.number}`;
  const content = buildNotification({ request, actor, title, body: text });
  const participantIds = await listParticipantIds(transaction, request);
  if (participantIds.some((userId) => userId !== actor.id)) {
    await notifyUsers(context, transaction, participantIds, content);
  } else {
    // With no assignee, the resident's comment would otherwise reach no one.
    await notifyRoles(context, transaction, STAFF_ROLES, content);
  }
}
