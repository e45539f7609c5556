import { runInTransaction } from '../../db/transaction.js';
import { ValidationError } from '../../errors.js';
import { notifyUsers } from '../notifications/notificationService.js';
import { withdrawEntryPermission } from '../requests/requestOffboardingService.js';
import { resolveUnit } from '../units/unitService.js';
import { transferExpectedVisitors } from '../visitors/visitorService.js';
import * as userQueries from './userQueries.js';
import { assertNotLastManager, auditAccountAction, getUser, lockUser } from './userService.js';

const NOTIFICATION_BODIES_BY_ROLE = {
  resident: 'You now have a resident account.',
  staff: 'You are now on the staff. Your tools are under More.',
  manager: 'You are now a manager. The console is under More.',
};

async function changeRole(context, transaction, { manager, user, role }) {
  await assertNotLastManager(transaction, user);
  await userQueries.updateUserRole(transaction, { userId: user.id, role });
  await auditAccountAction(context, transaction, {
    manager,
    userId: user.id,
    action: 'account.role_changed',
    detail: `From ${user.role} to ${role}`,
  });
  await notifyUsers(context, transaction, [user.id], {
    category: 'account',
    title: 'Your role has changed',
    body: NOTIFICATION_BODIES_BY_ROLE[role],
  });
}

function formatUnit(unit) {
  return unit ? `unit ${unit.label}` : 'no unit';
}

async function transferUser(context, transaction, { manager, user, unitId }) {
  const previousUnit = user.unitId && (await resolveUnit(transaction, user.unitId));
  const unit = unitId && (await resolveUnit(transaction, unitId));
  await userQueries.updateUserUnit(transaction, { userId: user.id, unitId });
  await withdrawEntryPermission(transaction, user.id);
  await transferExpectedVisitors(context, transaction, { hostId: user.id, unitId });
  await auditAccountAction(context, transaction, {
    manager,
    userId: user.id,
    action: 'account.transferred',
    detail: `From ${formatUnit(previousUnit)} to ${formatUnit(unit)}`,
  });
  await notifyUsers(context, transaction, [user.id], {
    category: 'account',
    title: unit ? `Your unit is now ${unit.label}` : 'You no longer have a unit',
    body: 'Your account and key card stay the same.',
  });
}

/** Applies `changes`, which is `{ role?, unitId? }`. */
export function updateUserAssignment(context, manager, userId, changes) {
  return runInTransaction(context.pool, async (transaction) => {
    const user = await lockUser(transaction, userId);
    const { role, unitId } = { ...user, ...changes };
    if (role === 'resident' && changes.unitId === null) {
      throw new ValidationError({ unitId: 'Choose a unit, or move this resident out.' });
    }
    if (role !== user.role) {
      await changeRole(context, transaction, { manager, user, role });
    }
    if (unitId !== user.unitId) {
      await transferUser(context, transaction, { manager, user, unitId });
    }
    // On reconnecting, the user's phones join the rooms of the current role and refetch the profile.
    transaction.afterCommit(() => context.realtime.disconnectUser(userId));
    return getUser(context, userId, transaction);
  });
}

/** The caller must hold the lock on the user's row, and writes the audit entry. */
export async function clearUserUnit(transaction, userId) {
  await userQueries.updateUserUnit(transaction, { userId, unitId: null });
  await withdrawEntryPermission(transaction, userId);
}
