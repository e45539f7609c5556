import { isManager } from '@fanlight/contracts/roles';
import { SOCKET_EVENTS } from '@fanlight/contracts/socketEvents';
import { mapPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { NotFoundError } from '../../errors.js';
import { emitRecordChange } from '../../realtime/recordChanges.js';
import { BUILDING_ROOM } from '../../realtime/rooms.js';
import { markTargetNotificationsRead } from '../notifications/inboxService.js';
import {
  deleteTargetNotifications,
  updateTargetNotifications,
  notifyBuilding,
} from '../notifications/notificationService.js';
import { serializeUserSummary } from '../profiles/userSummary.js';
import { signPhotoUrl, signThumbnailUrl } from '../uploads/photoUrls.js';
import { attachUploads, detachUploads } from '../uploads/uploadService.js';
import * as updateQueries from './updateQueries.js';

const EDITABLE_FIELD_NAMES = ['title', 'body', 'urgent', 'imageId'];

function assertUpdateExists(update) {
  if (!update) {
    throw new NotFoundError('This update is no longer available.');
  }
}

/** The fields that are the same for every reader. */
function serializeSharedFields(context, update) {
  return {
    id: update.id,
    authorId: update.authorId,
    author: serializeUserSummary(context, update.author),
    title: update.title,
    body: update.body,
    urgent: update.urgent,
    isPinned: update.isPinned,
    imageId: update.imageId,
    imageUrl: signPhotoUrl(context, update.imageId),
    thumbnailUrl: signThumbnailUrl(context, update.imageId),
    createdAt: update.createdAt,
    editedAt: update.editedAt,
  };
}

/** `readBy` never names anyone but `user`. Only a manager gets `readCount`. */
function serializeUpdate(context, user, update) {
  return {
    ...serializeSharedFields(context, update),
    isRead: update.isRead,
    readBy: update.isRead ? [user.id] : [],
    readCount: isManager(user) ? update.readCount : undefined,
  };
}

function notifyOfUpdate(context, transaction, manager, { id, title, body, urgent }) {
  return notifyBuilding(context, transaction, {
    category: 'updates',
    title,
    body,
    urgent,
    targetType: 'update',
    targetId: id,
    actorId: manager.id,
  });
}

export async function listUpdates(context, user, page) {
  const updatePage = await updateQueries.listUpdates(context.pool, { userId: user.id, page });
  return mapPage(updatePage, (update) => serializeUpdate(context, user, update));
}

export async function listLatestUpdates(context, user, limit) {
  const updates = await updateQueries.listLatestUpdates(context.pool, { userId: user.id, limit });
  return updates.map((update) => serializeUpdate(context, user, update));
}

export async function getUpdate(context, user, updateId) {
  const update = await updateQueries.findUpdateById(context.pool, { updateId, userId: user.id });
  assertUpdateExists(update);
  return serializeUpdate(context, user, update);
}

export function createUpdate(context, manager, input) {
  const { pool, clock, realtime } = context;
  return runInTransaction(pool, async (transaction) => {
    await attachUploads(transaction, {
      ownerId: manager.id,
      fieldName: 'imageId',
      uploadIds: [input.imageId],
    });
    const { id } = await updateQueries.insertUpdate(transaction, {
      ...input,
      authorId: manager.id,
      now: clock.now(),
    });
    const update = await updateQueries.findUpdateById(transaction, { updateId: id, userId: manager.id });
    const unreadUpdate = { ...serializeSharedFields(context, update), isRead: false, readBy: [] };
    transaction.afterCommit(() =>
      realtime.emitToRooms([BUILDING_ROOM], SOCKET_EVENTS.updateNew, unreadUpdate),
    );
    await notifyOfUpdate(context, transaction, manager, update);
    return serializeUpdate(context, manager, update);
  });
}

/** An update that becomes urgent is pinned and alerts again. Any other edit only corrects the inbox text. */
export async function editUpdate(context, manager, updateId, changes) {
  await runInTransaction(context.pool, async (transaction) => {
    const update = await updateQueries.findUpdateForUpdate(transaction, updateId);
    assertUpdateExists(update);
    const editedUpdate = { ...update, ...changes };
    if (EDITABLE_FIELD_NAMES.every((name) => editedUpdate[name] === update[name])) {
      return;
    }
    const becameUrgent = editedUpdate.urgent && !update.urgent;
    await attachUploads(transaction, {
      ownerId: manager.id,
      fieldName: 'imageId',
      uploadIds: [editedUpdate.imageId],
      previousIds: [update.imageId],
    });
    await updateQueries.updateContent(transaction, {
      ...editedUpdate,
      isPinned: becameUrgent || (editedUpdate.urgent && update.isPinned),
      editedAt: context.clock.now(),
    });

    if (becameUrgent) {
      await deleteTargetNotifications(transaction, updateId);
      await notifyOfUpdate(context, transaction, manager, editedUpdate);
    } else {
      await updateTargetNotifications(transaction, updateId, editedUpdate);
    }
    transaction.afterCommit(() => emitRecordChange(context, [BUILDING_ROOM], 'update'));
  });
  return getUpdate(context, manager, updateId);
}

export async function unpinUpdate(context, manager, updateId) {
  await updateQueries.unpinUpdate(context.pool, updateId);
  emitRecordChange(context, [BUILDING_ROOM], 'update');
  return getUpdate(context, manager, updateId);
}

export function deleteUpdate(context, updateId) {
  return runInTransaction(context.pool, async (transaction) => {
    const update = await updateQueries.deleteUpdate(transaction, updateId);
    assertUpdateExists(update);
    await detachUploads(transaction, [update.imageId]);
    await deleteTargetNotifications(transaction, updateId);
    transaction.afterCommit(() => emitRecordChange(context, [BUILDING_ROOM], 'update'));
  });
}

export async function markUpdateRead(context, user, updateId) {
  await runInTransaction(context.pool, async (transaction) => {
    await updateQueries.insertUpdateRead(transaction, { updateId, userId: user.id });
    await markTargetNotificationsRead(context, transaction, { userId: user.id, targetId: updateId });
  });
  return getUpdate(context, user, updateId);
}
