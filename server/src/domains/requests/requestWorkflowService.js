import { ERROR_CODES } from '@fanlight/contracts/errorCodes';
import { isClosedStatus, isValidStatusTransition } from '@fanlight/contracts/requests';
import { hasStaffAccess } from '@fanlight/contracts/roles';
import { runInTransaction } from '../../db/transaction.js';
import { ConflictError, ForbiddenError, ValidationError } from '../../errors.js';
import { lockActiveUser } from '../sessions/sessionService.js';
import * as requestActivityQueries from './requestActivityQueries.js';
import { notifyOfAssignment, notifyOfStatusChange } from './requestNotifications.js';
import * as requestQueries from './requestQueries.js';
import { getRequestDetails, lockRequest } from './requestService.js';
import * as requestUserQueries from './requestUserQueries.js';

const MESSAGES_BY_STATUS = {
  submitted: 'Work on this request has not started yet.',
  in_progress: 'Work on this request has already started.',
  on_hold: 'Work on this request has started and is on hold.',
  completed: 'This request is already completed.',
  cancelled: 'This request was cancelled.',
};

function assertStatusChangeAllowed(request, user, status) {
  if (status === 'cancelled' && request.residentId !== user.id) {
    throw new ForbiddenError(ERROR_CODES.forbidden, 'Only the resident can cancel a request.');
  }
  if (status !== 'cancelled' && !hasStaffAccess(user)) {
    throw new ForbiddenError();
  }
  if (!isValidStatusTransition(request.status, status)) {
    throw new ConflictError('invalid_status_transition', MESSAGES_BY_STATUS[request.status]);
  }
}

/** A staff member who works on an unassigned request becomes its assignee. */
export function changeRequestStatus(context, user, requestId, { status }) {
  return runInTransaction(context.pool, async (transaction) => {
    await lockActiveUser(transaction, user.id);
    const request = await lockRequest(transaction, user, requestId);
    assertStatusChangeAllowed(request, user, status);

    const now = context.clock.now();
    const closedAt = isClosedStatus(status) ? now : null;
    await requestQueries.updateRequestStatus(transaction, { requestId, status, closedAt });
    await requestActivityQueries.insertHistoryEntry(transaction, {
      requestId,
      status,
      changedBy: user.id,
      now,
    });
    if (status === 'in_progress' && !request.assigneeId) {
      await requestQueries.updateRequestAssignee(transaction, { requestId, assigneeId: user.id });
    }

    const updatedRequest = await requestQueries.findRequestById(transaction, requestId);
    await notifyOfStatusChange(context, transaction, { request: updatedRequest, actor: user });
    return getRequestDetails(context, transaction, updatedRequest);
  });
}

export async function listAssignees({ pool }) {
  return { items: await requestUserQueries.listAssignees(pool), nextCursor: null };
}

async function lockAssignee(transaction, assigneeId) {
  const assignee = await requestUserQueries.findActiveUserForShare(transaction, assigneeId);
  if (!assignee || !hasStaffAccess(assignee)) {
    throw new ValidationError({ assigneeId: 'Choose a current staff member.' });
  }
}

export function assignRequest(context, user, requestId, { assigneeId }) {
  return runInTransaction(context.pool, async (transaction) => {
    if (assigneeId) {
      await lockAssignee(transaction, assigneeId);
    }
    const request = await lockRequest(transaction, user, requestId);
    if (isClosedStatus(request.status)) {
      throw new ConflictError('request_closed', MESSAGES_BY_STATUS[request.status]);
    }
    if (request.assigneeId === assigneeId) {
      return getRequestDetails(context, transaction, request);
    }

    await requestQueries.updateRequestAssignee(transaction, { requestId, assigneeId });
    const updatedRequest = await requestQueries.findRequestById(transaction, requestId);
    await notifyOfAssignment(context, transaction, { request: updatedRequest, actor: user });
    return getRequestDetails(context, transaction, updatedRequest);
  });
}
