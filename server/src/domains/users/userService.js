import { isManager, STAFF_ROLES, USER_ROLES } from '@fanlight/contracts/roles';
import { mapPage } from '../../db/pagination.js';
import { ConflictError, NotFoundError } from '../../errors.js';
import { recordAuditEntry } from '../audit/auditService.js';
import { findUserKeyCard } from '../keycards/keyCardService.js';
import { signThumbnailUrl } from '../uploads/photoUrls.js';
import * as userQueries from './userQueries.js';

const ROLES_BY_GROUP = { residents: ['resident'], team: STAFF_ROLES, all: USER_ROLES };

const MESSAGES_BY_STATUS = {
  pending: 'This account is still waiting for approval.',
  active: 'This account has already been approved.',
  suspended: 'This account is suspended.',
};

function assertUserExists(user) {
  if (!user) {
    throw new NotFoundError('This account no longer exists.');
  }
}

export function assertUserStatus(user, allowedStatuses) {
  if (!allowedStatuses.includes(user.status)) {
    throw new ConflictError('account_status_conflict', MESSAGES_BY_STATUS[user.status]);
  }
}

export function isActiveManager(user) {
  return isManager(user) && user.status === 'active';
}

/** Call it before demoting or suspending the locked `user`. */
export async function assertNotLastManager(transaction, user) {
  if (!isActiveManager(user)) {
    return;
  }
  // Without the lock, two managers who remove each other would each see the other as still active.
  await userQueries.lockManagerRemoval(transaction);
  if (!(await userQueries.hasOtherActiveManager(transaction, user.id))) {
    throw new ConflictError(
      'last_manager',
      'The building needs a manager. Make someone else a manager first.',
    );
  }
}

/** Locks the user's row until `transaction` ends, and returns `{ id, role, status, unitId }`. */
export async function lockUser(transaction, userId) {
  const user = await userQueries.findUserForUpdate(transaction, userId);
  assertUserExists(user);
  return user;
}

/** `manager` is null for an action taken on the command line. */
export function auditAccountAction(context, transaction, { manager, userId, action, detail }) {
  return recordAuditEntry(context, transaction, {
    actorId: manager?.id,
    action,
    targetId: userId,
    subjectUserId: userId,
    detail,
  });
}

export function serializeUser(context, { avatarId, nameSortKey, ...user }) {
  return { ...user, avatarUrl: signThumbnailUrl(context, avatarId) };
}

export async function getUser(context, userId, database = context.pool) {
  const user = await userQueries.findUserById(database, userId);
  assertUserExists(user);
  return serializeUser(context, user);
}

export async function getUserWithKeyCard(context, userId) {
  const [user, keyCard] = await Promise.all([getUser(context, userId), findUserKeyCard(context, userId)]);
  return { ...user, keyCard };
}

export async function listUsers(context, { search, status, group, ...page }) {
  const [userPage, counts] = await Promise.all([
    userQueries.listUsers(context.pool, { search, status, roles: ROLES_BY_GROUP[group], page }),
    userQueries.countUsers(context.pool),
  ]);
  return { ...mapPage(userPage, (user) => serializeUser(context, user)), counts };
}

export async function listResidents(context, { search, ...page }) {
  const residentPage = await userQueries.listResidents(context.pool, { search, page });
  return mapPage(residentPage, (resident) => serializeUser(context, resident));
}
