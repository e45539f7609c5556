// A target is a post or a listing, and a `targetKey` is its `{ targetType, targetId }`.
import { mapPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { NotFoundError } from '../../errors.js';
import { recordAuditEntry } from '../audit/auditService.js';
import { removeListing } from '../listings/listingService.js';
import { removePost } from '../posts/postService.js';
import { serializeUserSummary } from '../profiles/userSummary.js';
import { signPhotoUrls, signThumbnailUrls } from '../uploads/photoUrls.js';
import {
  notifyAuthorOfHiding,
  notifyAuthorOfRemoval,
  notifyAuthorOfRestoration,
} from './moderationNotifications.js';
import * as moderationQueries from './moderationQueries.js';

function serializeTarget(context, { hiddenRank, ...target }) {
  return {
    ...target,
    author: serializeUserSummary(context, target.author),
    photoUrls: signPhotoUrls(context, target.photoIds),
    thumbnailUrls: signThumbnailUrls(context, target.photoIds),
  };
}

export async function lockTarget(transaction, targetKey) {
  const target = await moderationQueries.findTargetForUpdate(transaction, targetKey);
  if (!target) {
    throw new NotFoundError(`This ${targetKey.targetType} is no longer available.`);
  }
  return target;
}

function auditDecision(context, transaction, { manager, action, target }) {
  return recordAuditEntry(context, transaction, {
    actorId: manager.id,
    action,
    targetId: target.id,
    subjectUserId: target.authorId,
    detail: target.targetType,
  });
}

export async function listReviewQueue(context, page) {
  const targetPage = await moderationQueries.listTargetsNeedingReview(context.pool, page);
  return mapPage(targetPage, (target) => serializeTarget(context, target));
}

/** Returns `{ count, hiddenCount }` for the targets that await review. */
export function getReportSummary({ pool }) {
  return moderationQueries.summarizeTargetsNeedingReview(pool);
}

export function hideTarget(context, manager, targetKey) {
  return runInTransaction(context.pool, async (transaction) => {
    const target = await lockTarget(transaction, targetKey);
    const hiddenTarget = { ...target, hidden: true };
    if (!target.hidden) {
      await moderationQueries.updateReviewState(transaction, hiddenTarget);
      await auditDecision(context, transaction, { manager, action: 'moderation.hidden', target });
      await notifyAuthorOfHiding(context, transaction, target);
    }
    return serializeTarget(context, hiddenTarget);
  });
}

/** Resolves the target's reports, and shows it again if it was hidden. */
export function restoreTarget(context, manager, targetKey) {
  return runInTransaction(context.pool, async (transaction) => {
    const target = await lockTarget(transaction, targetKey);
    const restoredTarget = { ...target, hidden: false, reportCount: 0, reasons: [] };
    if (target.hidden || target.reportCount > 0) {
      await moderationQueries.resolveReports(transaction, { targetId: target.id, now: context.clock.now() });
      await moderationQueries.updateReviewState(transaction, restoredTarget);
      await auditDecision(context, transaction, { manager, action: 'moderation.restored', target });
    }
    if (target.hidden) {
      await notifyAuthorOfRestoration(context, transaction, target);
    }
    return serializeTarget(context, restoredTarget);
  });
}

export function removeTarget(context, manager, targetKey) {
  return runInTransaction(context.pool, async (transaction) => {
    const target = await lockTarget(transaction, targetKey);
    if (target.targetType === 'post') {
      await removePost(transaction, target.id);
    } else {
      await removeListing(transaction, target);
    }
    await auditDecision(context, transaction, { manager, action: 'moderation.removed', target });
    await notifyAuthorOfRemoval(context, transaction, target);
  });
}
