import { ERROR_CODES } from '@fanlight/contracts/errorCodes';
import { isClosedStatus, isValidStatusTransition } from '@fanlight/contracts/requests';
import { hasStaffAccess } from '@fanlight/contracts/roles';
import { runInTransaction } from '../../db/transaction.js';
import { ConflictError, ForbiddenError, ValidationError } from '../../errors.js';
import { lockActiveUser } from '../sessions/sessionService.js';
import { insertHistoryEntry } from './requestActivityQueries.js';
import { announceAssignment, announceStatusChange } from './requestNotifications.js';
import * as requestQueries from './requestQueries.js';
import { assertRequestVisible, loadRequestDetails } from './requestService.js';
import * as userQueries from './requestUserQueries.js';

const REFUSALS_BY_CURRENT_STATUS = {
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
    throw new ConflictError('invalid_status_transition', REFUSALS_BY_CURRENT_STATUS[request.status]);
  }
}

/** A staff member who works on an unassigned request becomes its assignee. */
export function changeRequestStatus(context, user, requestId, { status }) {
  return runInTransaction(context.pool, async (transaction) => {
    await lockActiveUser(transaction, user.id);
    const request = await requestQueries.findRequestForUpdate(transaction, requestId);
    assertRequestVisible(request, user);
    assertStatusChangeAllowed(request, user, status);

    const now = context.clock.now();
    const closedAt = isClosedStatus(status) ? now : null;
    await requestQueries.updateRequestStatus(transaction, { requestId, status, closedAt });
    await insertHistoryEntry(transaction, { requestId, status, changedBy: user.id, now });
    if (status === 'in_progress' && !request.assigneeId) {
      await requestQueries.updateRequestAssignee(transaction, { requestId, assigneeId: user.id });
    }

    const updatedRequest = await requestQueries.findRequestById(transaction, requestId);
    await announceStatusChange(context, transaction, { request: updatedRequest, actor: user });
    return loadRequestDetails(context, transaction, updatedRequest);
  });
}

export async function listAssignees({ pool }) {
  return { items: await userQueries.listAssignees(pool), nextCursor: null };
}

async function lockAssignee(transaction, assigneeId) {
  const assignee = await userQueries.findActiveUserForShare(transaction, assigneeId);
  if (!assignee || !hasStaffAccess(assignee)) {
    throw new ValidationError({ assigneeId: 'Choose a current staff member.' });
  }
}

export function assignRequest(context, user, requestId, { assigneeId }) {
  return runInTransaction(context.pool, async (transaction) => {
    if (assigneeId) {
      await lockAssignee(transaction, assigneeId);
    }
    const request = await requestQueries.findRequestForUpdate(transaction, requestId);
    assertRequestVisible(request, user);
    if (isClosedStatus(request.status)) {
      throw new ConflictError('request_closed', REFUSALS_BY_CURRENT_STATUS[request.status]);
    }
    if (request.assigneeId === assigneeId) {
      return loadRequestDetails(context, transaction, request);
    }

    await requestQueries.updateRequestAssignee(transaction, { requestId, assigneeId });
    const updatedRequest = await requestQueries.findRequestById(transaction, requestId);
    await announceAssignment(context, transaction, { request: updatedRequest, actor: user });
    return loadRequestDetails(context, transaction, updatedRequest);
  });
}
