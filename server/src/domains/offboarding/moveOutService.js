import { runInTransaction } from '../../db/transaction.js';
import { cancelFutureBookings } from '../bookings/cancellationService.js';
import { withdrawFutureRsvps } from '../events/rsvpService.js';
import { removeUserListings } from '../listings/listingService.js';
import { suspendAccount } from '../users/suspensionService.js';
import { clearUserUnit } from '../users/userAssignmentService.js';
import { assertUserStatus, auditAccountAction, getUser, lockUser } from '../users/userService.js';
import * as offboardingQueries from './offboardingQueries.js';

export async function previewMoveOut(context, userId) {
  const [user, effects] = await Promise.all([
    getUser(context, userId),
    offboardingQueries.countMoveOutEffects(context.pool, { userId, now: context.clock.now() }),
  ]);
  return { user, ...effects };
}

/** Ends the user's access and cancels everything that the user has planned. The caller writes the audit entry. */
export async function applyMoveOut(context, transaction, { userId, actorId }) {
  await suspendAccount(context, transaction, userId);
  await clearUserUnit(transaction, userId);
  await cancelFutureBookings(context, transaction, { userId, actorId });
  await withdrawFutureRsvps(context, transaction, userId);
  await removeUserListings(transaction, userId);
}

export function moveOutUser(context, manager, userId) {
  return runInTransaction(context.pool, async (transaction) => {
    assertUserStatus(await lockUser(transaction, userId), ['active', 'suspended']);
    const { status, unitLabel } = await getUser(context, userId, transaction);
    await applyMoveOut(context, transaction, { userId, actorId: manager.id });

    const isRepeat = status === 'suspended' && unitLabel === null;
    if (!isRepeat) {
      const detail = unitLabel && `Unit ${unitLabel}`;
      await auditAccountAction(context, transaction, {
        manager,
        userId,
        action: 'account.moved_out',
        detail,
      });
    }
    return getUser(context, userId, transaction);
  });
}
