import { runInTransaction } from '../../db/transaction.js';
import { recordAuditEntry } from '../audit/auditService.js';
import { eraseBlockData } from '../blocks/blockService.js';
import { eraseConversationData } from '../conversations/groupService.js';
import { eraseListingData } from '../listings/listingService.js';
import { eraseNotificationData } from '../notifications/notificationService.js';
import { erasePackageData } from '../packages/packageService.js';
import { erasePostData } from '../posts/postService.js';
import { eraseRequestData } from '../requests/requestOffboardingService.js';
import { verifyPassword, WrongPasswordError } from '../sessions/passwords.js';
import { detachUploads, eraseUploadData } from '../uploads/uploadService.js';
import { eraseVisitorData } from '../visitors/visitorService.js';
import { applyMoveOut } from './moveOutService.js';
import * as offboardingQueries from './offboardingQueries.js';

const DELETED_USER_NAME = 'Former resident';
const WRONG_PASSWORD_FIELDS = { password: 'That is not your password.' };

async function eraseRecords(transaction, userId) {
  await eraseRequestData(transaction, userId);
  await erasePostData(transaction, userId);
  await eraseListingData(transaction, userId);
  await eraseConversationData(transaction, userId);
  await erasePackageData(transaction, userId);
  await eraseVisitorData(transaction, userId);
  await eraseBlockData(transaction, userId);
  await eraseNotificationData(transaction, userId);
}

/** The user row stays, anonymized, because the building's records and other people's threads refer to it. */
export async function deleteUserAccount(context, { id: userId }, password) {
  const verifiedAccount = await offboardingQueries.findAccount(context.pool, userId);
  if (!(await verifyPassword(verifiedAccount?.passwordHash, password))) {
    throw new WrongPasswordError(WRONG_PASSWORD_FIELDS);
  }

  await runInTransaction(context.pool, async (transaction) => {
    await applyMoveOut(context, transaction, { userId, actorId: userId });
    // The password can change while the hash is being verified.
    const { passwordHash, avatarId } = await offboardingQueries.findAccount(transaction, userId);
    if (passwordHash !== verifiedAccount.passwordHash) {
      throw new WrongPasswordError(WRONG_PASSWORD_FIELDS);
    }

    await eraseRecords(transaction, userId);
    await detachUploads(transaction, [avatarId]);
    const now = context.clock.now();
    await offboardingQueries.anonymizeUser(transaction, { userId, name: DELETED_USER_NAME, now });
    // Last, because the steps above detach the uploads.
    await eraseUploadData(transaction, userId);
    await recordAuditEntry(context, transaction, {
      actorId: userId,
      action: 'account.deleted',
      targetId: userId,
      subjectUserId: userId,
    });
  });
}
