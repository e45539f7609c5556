import { randomInt } from 'node:crypto';
import { hasStaffAccess } from '@fanlight/contracts/roles';
import { findVisitWindowErrors, PASS_CODE_LENGTH } from '@fanlight/contracts/visitors';
import { subDays } from 'date-fns';
import { runInTransaction } from '../../db/transaction.js';
import { ConflictError, ForbiddenError, NotFoundError, ValidationError } from '../../errors.js';
import { lockActiveUser } from '../sessions/sessionService.js';
import * as visitorQueries from './visitorQueries.js';

const MAX_PASS_CODE_ATTEMPTS = 20;
// Longer than any day, so that a code is unique on the desk's list.
const PASS_CODE_RETENTION_DAYS = 2;

const MESSAGES_BY_STATUS = {
  checked_in: 'This visitor has already checked in.',
  cancelled: 'This pass was cancelled.',
  expired: 'This pass has expired.',
};

function assertVisitorVisible(visitor, user) {
  if (!visitor || (visitor.hostId !== user.id && !hasStaffAccess(user))) {
    throw new NotFoundError('This pass is no longer available.');
  }
}

export function assertVisitorExpected(visitor) {
  if (visitor.status !== 'expected') {
    throw new ConflictError('pass_not_expected', MESSAGES_BY_STATUS[visitor.status]);
  }
}

export async function lockVisitor(transaction, user, { visitorId, now }) {
  const visitor = await visitorQueries.findVisitorForUpdate(transaction, { visitorId, now });
  assertVisitorVisible(visitor, user);
  return visitor;
}

async function lockOwnVisitor(transaction, user, { visitorId, now }) {
  const visitor = await lockVisitor(transaction, user, { visitorId, now });
  if (visitor.hostId !== user.id) {
    throw new ForbiddenError();
  }
  return visitor;
}

function assertValidWindow(visitor, now) {
  const fieldErrors = findVisitWindowErrors(visitor, now);
  if (fieldErrors) {
    throw new ValidationError(fieldErrors);
  }
}

function generatePassCode() {
  return String(randomInt(10 ** PASS_CODE_LENGTH)).padStart(PASS_CODE_LENGTH, '0');
}

/** Inserts `visitor` with an unreserved pass code, and returns its id. */
export async function issuePass(transaction, visitor) {
  for (let attempt = 0; attempt < MAX_PASS_CODE_ATTEMPTS; attempt += 1) {
    const insertedRow = await visitorQueries.insertVisitor(transaction, {
      ...visitor,
      passCode: generatePassCode(),
    });
    if (insertedRow) {
      return insertedRow.id;
    }
  }
  throw new Error(`found no unreserved passCode in ${MAX_PASS_CODE_ATTEMPTS} attempts`);
}

export function listVisitors({ pool, clock }, user, { period, ...page }) {
  const criteria = { hostId: user.id, now: clock.now(), page };
  return period === 'past'
    ? visitorQueries.listPastVisitors(pool, criteria)
    : visitorQueries.listUpcomingVisitors(pool, criteria);
}

export async function getVisitor({ pool, clock }, user, visitorId) {
  const visitor = await visitorQueries.findVisitorById(pool, { visitorId, now: clock.now() });
  assertVisitorVisible(visitor, user);
  return visitor;
}

export function createVisitor({ pool, clock }, user, input) {
  const now = clock.now();
  assertValidWindow(input, now);
  return runInTransaction(pool, async (transaction) => {
    const host = await lockActiveUser(transaction, user.id);
    const visitorId = await issuePass(transaction, {
      ...input,
      hostId: host.id,
      unitId: host.unitId,
      now,
    });
    return visitorQueries.findVisitorById(transaction, { visitorId, now });
  });
}

export function updateVisitor({ pool, clock }, user, visitorId, changes) {
  const now = clock.now();
  return runInTransaction(pool, async (transaction) => {
    const visitor = await lockOwnVisitor(transaction, user, { visitorId, now });
    assertVisitorExpected(visitor);
    const updatedVisitor = { ...visitor, ...changes };
    assertValidWindow(updatedVisitor, now);
    await visitorQueries.updateVisitorDetails(transaction, updatedVisitor);
    return updatedVisitor;
  });
}

export function cancelVisitor({ pool, clock }, user, visitorId) {
  return runInTransaction(pool, async (transaction) => {
    const visitor = await lockOwnVisitor(transaction, user, { visitorId, now: clock.now() });
    if (visitor.status === 'cancelled') {
      return visitor;
    }
    assertVisitorExpected(visitor);
    await visitorQueries.updateVisitorStatus(transaction, { visitorId, status: 'cancelled' });
    return { ...visitor, status: 'cancelled' };
  });
}

export function cancelExpectedVisitors({ clock }, transaction, hostId) {
  return visitorQueries.cancelExpectedVisitors(transaction, { hostId, now: clock.now() });
}

/** Sends the host's expected visitors to the unit that the host has moved to. */
export function transferExpectedVisitors({ clock }, transaction, { hostId, unitId }) {
  return visitorQueries.updateExpectedVisitorsUnit(transaction, { hostId, unitId, now: clock.now() });
}

/** The passes stay as the desk's records. A note goes because it can hold the host's contact details. */
export function eraseVisitorData(transaction, userId) {
  return visitorQueries.clearVisitorNotes(transaction, userId);
}

export function releasePassCodes({ pool, clock }) {
  return visitorQueries.releasePassCodes(pool, subDays(clock.now(), PASS_CODE_RETENTION_DAYS));
}
