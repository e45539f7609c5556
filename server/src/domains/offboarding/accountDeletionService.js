import { runInTransaction } from '../../db/transaction.js';
import { ApiError } from '../../errors.js';
import { enqueueJob } from '../../jobs/jobQueries.js';
import { recordAuditEntry } from '../audit/auditService.js';
import { eraseConversationData } from '../conversations/groupService.js';
import { eraseListingData } from '../listings/listingService.js';
import { erasePackageData } from '../packages/packageService.js';
import { erasePostData } from '../posts/postService.js';
import { eraseRequestData } from '../requests/requestOffboardingService.js';
import { verifyPassword } from '../sessions/passwords.js';
import { DELETE_UPLOAD_FILES_JOB, detachUploads } from '../uploads/uploadService.js';
import { applyMoveOut } from './moveOutService.js';
import * as offboardingQueries from './offboardingQueries.js';

const DELETED_USER_NAME = 'Former resident';

class WrongPasswordError extends ApiError {
  constructor() {
    const message = 'That is not your password.';
    super(401, 'invalid_credentials', message, { password: message });
  }
}

async function eraseRecords(context, transaction, userId) {
  await eraseRequestData(context, transaction, userId);
  await erasePostData(context, transaction, userId);
  await eraseListingData(context, transaction, userId);
  await eraseConversationData(context, transaction, userId);
  await erasePackageData(context, transaction, userId);
  await offboardingQueries.clearVisitorNotes(transaction, userId);
  await offboardingQueries.deleteOwnBlocks(transaction, userId);
  await offboardingQueries.deletePersonalNotifications(transaction, userId);
  await offboardingQueries.deleteInbox(transaction, userId);
}

/** Call it last. An upload that is still attached belongs to a building record, such as an update, and stays. */
async function eraseUploads(transaction, userId) {
  const uploadIds = await offboardingQueries.deleteUnattachedUploads(transaction, userId);
  // Files are deleted by a job, so that a rollback loses none.
  await enqueueJob(transaction, DELETE_UPLOAD_FILES_JOB, { uploadIds });
}

/** The user row stays, anonymized, because the building's records and other people's threads refer to it. */
export async function deleteUserAccount(context, { id: userId }, password) {
  const verifiedAccount = await offboardingQueries.findAccount(context.pool, userId);
  if (!(await verifyPassword(verifiedAccount?.passwordHash, password))) {
    throw new WrongPasswordError();
  }

  await runInTransaction(context.pool, async (transaction) => {
    await applyMoveOut(context, transaction, { userId, actorId: userId });
    // The password can change while the hash is being verified.
    const { passwordHash, avatarId } = await offboardingQueries.findAccount(transaction, userId);
    if (passwordHash !== verifiedAccount.passwordHash) {
      throw new WrongPasswordError();
    }

    await eraseRecords(context, transaction, userId);
    await detachUploads(transaction, [avatarId]);
    const now = context.clock.now();
    await offboardingQueries.anonymizeUser(transaction, { userId, name: DELETED_USER_NAME, now });
    await eraseUploads(transaction, userId);
    await recordAuditEntry(context, transaction, {
      actorId: userId,
      action: 'account.deleted',
      targetId: userId,
      subjectUserId: userId,
    });
  });
}
