import { getDayRange } from '@fanlight/contracts/buildingTime';
import { canUndoCheckIn, CHECK_IN_UNDO_MINUTES } from '@fanlight/contracts/visitors';
import { addHours } from 'date-fns';
import { runInTransaction } from '../../db/transaction.js';
import { ConflictError } from '../../errors.js';
import { recordAuditEntry } from '../audit/auditService.js';
import { notifyUsers } from '../notifications/notificationService.js';
import { resolveUnit } from '../units/unitService.js';
import * as visitorQueries from './visitorQueries.js';
import { assertVisitorExpected, issuePass, lockVisitor } from './visitorService.js';

const WALK_IN_WINDOW_HOURS = 1;

/** Returns `{ expected, checkedIn }` for today. */
export function countDeskVisitors({ pool, clock }, user, search = '') {
  const now = clock.now();
  return visitorQueries.countDeskVisitors(pool, { now, day: getDayRange(now, user.timeZone), search });
}

export async function listDeskVisitors(context, user, { search, status, ...page }) {
  const now = context.clock.now();
  const day = getDayRange(now, user.timeZone);
  const [visitorPage, counts] = await Promise.all([
    visitorQueries.listDeskVisitors(context.pool, { now, day, search, status, page }),
    countDeskVisitors(context, user, search),
  ]);
  if (visitorPage.items.length > 0 || !search || status !== 'all') {
    return { ...visitorPage, counts };
  }
  // A whole code also finds a pass for a later day, so that the desk can tell the visitor when it starts.
  const passCode = search.replaceAll(' ', '');
  const laterVisitor = await visitorQueries.findExpectedVisitorByCode(context.pool, { passCode, now });
  return { ...visitorPage, items: laterVisitor ? [laterVisitor] : [], counts };
}

/** A walk-in has no host and no pass to open, so the residents of its unit get the text alone. */
async function notifyHosts(context, transaction, visitor, { title, body }) {
  const content = { category: 'visitors', title, body };
  if (visitor.hostId) {
    const target = { targetType: 'visitor', targetId: visitor.id };
    await notifyUsers(context, transaction, [visitor.hostId], { ...content, ...target });
    return;
  }
  const { residentIds } = await resolveUnit(transaction, visitor.unitId);
  await notifyUsers(context, transaction, residentIds, content);
}

function auditDeskAction(context, transaction, { user, visitor, action }) {
  return recordAuditEntry(context, transaction, {
    actorId: user.id,
    action,
    targetId: visitor.id,
    subjectUserId: visitor.hostId,
    detail: visitor.unitLabel && `Unit ${visitor.unitLabel}`,
  });
}

async function recordCheckIn(context, transaction, user, visitorId) {
  const now = context.clock.now();
  const visitor = await lockVisitor(transaction, user, { visitorId, now });
  assertVisitorExpected(visitor);
  if (visitor.windowStart >= getDayRange(now, user.timeZone).end) {
    throw new ConflictError('pass_not_today', 'This pass is for another day.');
  }

  const checkIn = { status: 'checked_in', checkedInBy: user.id, checkedInAt: now };
  await visitorQueries.updateVisitorStatus(transaction, { visitorId, ...checkIn });
  await auditDeskAction(context, transaction, { user, visitor, action: 'visitor.checked_in' });
  await notifyHosts(context, transaction, visitor, {
    title: `${visitor.name} has arrived`,
    body: 'Checked in at the front desk.',
  });
  return { ...visitor, ...checkIn };
}

export function checkInVisitor(context, user, visitorId) {
  return runInTransaction(context.pool, (transaction) =>
    recordCheckIn(context, transaction, user, visitorId),
  );
}

export function checkInWalkIn(context, user, input) {
  const now = context.clock.now();
  return runInTransaction(context.pool, async (transaction) => {
    await resolveUnit(transaction, input.unitId);
    const visitorId = await issuePass(transaction, {
      ...input,
      hostId: null,
      windowStart: now,
      windowEnd: addHours(now, WALK_IN_WINDOW_HOURS),
      now,
    });
    return recordCheckIn(context, transaction, user, visitorId);
  });
}

export function undoCheckIn(context, user, visitorId) {
  const now = context.clock.now();
  return runInTransaction(context.pool, async (transaction) => {
    const activeHost = await visitorQueries.findActiveHostForShare(transaction, visitorId);
    const visitor = await lockVisitor(transaction, user, { visitorId, now });
    if (!canUndoCheckIn(visitor, now)) {
      throw new ConflictError(
        'undo_unavailable',
        `A check-in can only be undone within ${CHECK_IN_UNDO_MINUTES} minutes.`,
      );
    }

    // A walk-in had no pass, and the pass of a host suspended since the check-in must not work again.
    const status = activeHost ? 'expected' : 'cancelled';
    await visitorQueries.updateVisitorStatus(transaction, { visitorId, status });
    await auditDeskAction(context, transaction, { user, visitor, action: 'visitor.check_in_undone' });
    await notifyHosts(context, transaction, visitor, {
      title: `${visitor.name} has not arrived`,
      body: 'The front desk checked them in by mistake.',
    });
    return visitorQueries.findVisitorById(transaction, { visitorId, now });
  });
}
