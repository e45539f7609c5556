import { runInTransaction } from '../../db/transaction.js';
import { ConflictError, ValidationError } from '../../errors.js';
import { notifyRoles } from '../notifications/notificationService.js';
import { hashPassword } from '../sessions/passwords.js';
import { startSession } from '../sessions/sessionService.js';
import * as accountQueries from './accountQueries.js';

/** Inserts `{ email, name, role, status, passwordHash?, unitId? }` and returns the user id. */
export async function createAccount({ clock }, transaction, account) {
  const insertedRow = await accountQueries.insertAccount(transaction, { ...account, now: clock.now() });
  if (!insertedRow) {
    const message = 'There is already an account with this email.';
    throw new ConflictError('email_taken', message, { email: message });
  }
  return insertedRow.id;
}

/** An exact label wins. A loose match counts only when it is the only one. */
async function resolveUnitText(transaction, unitText) {
  const units = await accountQueries.listMatchingUnits(transaction, unitText);
  const exactMatch = units.find((unit) => unit.isExactMatch);
  if (exactMatch) {
    return exactMatch;
  }
  if (units.length === 0) {
    throw new ValidationError({ unit: 'We could not find that unit. Enter it as it appears on your door.' });
  }
  if (units.length > 1) {
    throw new ValidationError({ unit: 'More than one unit matches. Enter it as it appears on your door.' });
  }
  return units[0];
}

export async function signUpResident(context, { email, password, name, unit: unitText }) {
  const passwordHash = await hashPassword(password);
  return runInTransaction(context.pool, async (transaction) => {
    const unit = await resolveUnitText(transaction, unitText);
    const userId = await createAccount(context, transaction, {
      email,
      passwordHash,
      name,
      role: 'resident',
      status: 'pending',
      unitId: unit.id,
    });
    await notifyRoles(context, transaction, ['manager'], {
      category: 'management',
      title: `${name} is waiting for approval`,
      body: `Signed up for unit ${unit.label}.`,
      targetType: 'approvals',
      actorId: userId,
    });
    return startSession(context, transaction, userId);
  });
}
