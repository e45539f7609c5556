import { AUTO_HIDE_REPORT_COUNT } from '@fanlight/contracts/moderation';
import { runInTransaction } from '../../db/transaction.js';
import { ConflictError } from '../../errors.js';
import { notifyAuthorOfHiding, notifyManagersOfReport } from './moderationNotifications.js';
import * as moderationQueries from './moderationQueries.js';
import { lockTarget } from './moderationService.js';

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
