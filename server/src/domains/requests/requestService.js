import { randomUUID } from 'node:crypto';
import { hasStaffAccess } from '@fanlight/contracts/roles';
import { runInTransaction } from '../../db/transaction.js';
import { ConflictError, ForbiddenError, NotFoundError, ValidationError } from '../../errors.js';
import { lockActiveUser } from '../sessions/sessionService.js';
import { attachUploads } from '../uploads/uploadService.js';
import * as requestActivityQueries from './requestActivityQueries.js';
import { notifyOfComment, notifyOfNewRequest } from './requestNotifications.js';
import * as requestQueries from './requestQueries.js';
import { serializeComment, serializeRequest } from './requestSerializers.js';
import * as requestUserQueries from './requestUserQueries.js';

function assertRequestVisible(request, user) {
  if (!request || (request.residentId !== user.id && !hasStaffAccess(user))) {
    throw new NotFoundError('This request is no longer available.');
  }
}

/** Returns the API's record for the row `request`, with its history and comments. */
export async function getRequestDetails(context, database, request) {
  const history = await requestActivityQueries.listHistoryEntries(database, request.id);
  const comments = await requestActivityQueries.listComments(database, request.id);
  return {
    ...serializeRequest(context, request),
    history,
    comments: comments.map((comment) => serializeComment(context, comment)),
  };
}

export async function getRequest(context, user, requestId) {
  const request = await requestQueries.findRequestById(context.pool, requestId);
  assertRequestVisible(request, user);
  return getRequestDetails(context, context.pool, request);
}

export async function lockRequest(transaction, user, requestId) {
  const request = await requestQueries.findRequestForUpdate(transaction, requestId);
  assertRequestVisible(request, user);
  return request;
}

/** Locks the user whom a new request is for, and returns their `{ id, unitId }`. */
async function lockResident(transaction, user, residentId) {
  if (residentId === null || residentId === user.id) {
    return lockActiveUser(transaction, user.id);
  }
  if (!hasStaffAccess(user)) {
    throw new ForbiddenError();
  }
  const resident = await requestUserQueries.findActiveUserForShare(transaction, residentId);
  if (!resident) {
    throw new ValidationError({ residentId: 'Choose a current resident.' });
  }
  return resident;
}

/** A replay of `input.id` by the same user returns the stored request and changes nothing. */
export function createRequest(context, user, input) {
  const id = input.id ?? randomUUID();
  return runInTransaction(context.pool, async (transaction) => {
    const resident = await lockResident(transaction, user, input.residentId);
    const isNew = await requestQueries.insertRequest(transaction, {
      ...input,
      id,
      residentId: resident.id,
      unitId: resident.unitId,
      createdBy: user.id,
      now: context.clock.now(),
    });
    const request = await requestQueries.findRequestById(transaction, id);
    if (request.createdBy !== user.id) {
      throw new ConflictError('request_id_in_use', 'We could not send this request. Please write it again.');
    }
    assertRequestVisible(request, user);
    if (isNew) {
      await attachUploads(transaction, {
        ownerId: user.id,
        fieldName: 'photoIds',
        uploadIds: input.photoIds,
      });
      await notifyOfNewRequest(context, transaction, { request, actor: user });
    }
    return getRequestDetails(context, transaction, request);
  });
}

export function createComment(context, user, requestId, { text }) {
  return runInTransaction(context.pool, async (transaction) => {
    await lockActiveUser(transaction, user.id);
    const request = await requestQueries.findRequestById(transaction, requestId);
    assertRequestVisible(request, user);
    const comment = await requestActivityQueries.insertComment(transaction, {
      requestId,
      authorId: user.id,
      text,
      now: context.clock.now(),
    });
    await notifyOfComment(context, transaction, { request, actor: user, text });
    return serializeComment(context, comment);
  });
}
