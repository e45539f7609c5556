// A target is a post or a listing, and a `targetKey` is its `{ targetType, targetId }`.
import { AUTO_HIDE_REPORT_COUNT } from '@fanlight/contracts/moderation';
import { mapPage } from '../../db/pagination.js';
import { runInTransaction } from '../../db/transaction.js';
import { ConflictError, NotFoundError } from '../../errors.js';
import { recordAuditEntry } from '../audit/auditService.js';
import { removeListing } from '../listings/listingService.js';
import { removePost } from '../posts/postService.js';
import { serializeUserSummary } from '../profiles/userSummary.js';
import { signPhotoUrls, signThumbnailUrls } from '../uploads/photoUrls.js';
import {
  notifyAuthorOfHiding,
  notifyAuthorOfRemoval,
  notifyAuthorOfRestoration,
  notifyManagersOfReport,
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

async function lockTarget(transaction, targetKey) {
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

/** Managers hear of the first report and of the one that hides the target. */
async function applyNewReport(context, transaction, target) {
  const reportCount = target.reportCount + 1;
  const hidden = target.hidden || reportCount >= AUTO_HIDE_REPORT_COUNT;
  const reportedTarget = { ...target, reportCount, hidden };
  await moderationQueries.updateReviewState(transaction, reportedTarget);
  if (target.hidden) {
    return;
  }
  if (hidden) {
    await notifyAuthorOfHiding(context, transaction, reportedTarget);
  }
  if (hidden || reportCount === 1) {
    await notifyManagersOfReport(context, transaction, reportedTarget);
  }
}

/**
 * Returns `{ report, isNew }`; a repeated report returns the stored one.
 * A hidden target is accepted, because the reporter's screen can predate the hiding.
 */
export function createReport(context, user, { targetType, targetId, reason }) {
  return runInTransaction(context.pool, async (transaction) => {
    const target = await lockTarget(transaction, { targetType, targetId });
    if (target.authorId === user.id) {
      throw new ConflictError('own_content', `You cannot report your own ${targetType}.`);
    }
    const storedReport = await moderationQueries.findReport(transaction, { targetId, reporterId: user.id });
    if (storedReport) {
      return { report: { ...storedReport, targetType }, isNew: false };
    }
    const report = await moderationQueries.insertReport(transaction, {
      targetType,
      targetId,
      reporterId: user.id,
      reason,
      now: context.clock.now(),
    });
    await applyNewReport(context, transaction, target);
    return { report: { ...report, targetType }, isNew: true };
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
