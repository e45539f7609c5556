import { runInTransaction } from '../../db/transaction.js';
import { ForbiddenError } from '../../errors.js';
import { signThumbnailUrl } from '../uploads/photoUrls.js';
import { attachUploads } from '../uploads/uploadService.js';
import * as profileQueries from './profileQueries.js';

/** Returns the user's own record, with the building settings that the phone needs offline. */
export async function getOwnProfile(context, userId, database = context.pool) {
  const profile = await profileQueries.findProfile(database, userId);
  return { ...profile, avatarUrl: signThumbnailUrl(context, profile.avatarId) };
}

export function updateOwnProfile(context, user, changes) {
  return runInTransaction(context.pool, async (transaction) => {
    // The account can be suspended or deleted after the request was authenticated.
    const profile = await profileQueries.findActiveProfileForUpdate(transaction, user.id);
    if (!profile) {
      throw new ForbiddenError();
    }
    const updatedProfile = { ...profile, ...changes };
    await attachUploads(transaction, {
      ownerId: user.id,
      fieldName: 'avatarId',
      uploadIds: [updatedProfile.avatarId],
      previousIds: [profile.avatarId],
    });
    await profileQueries.updateProfileDetails(transaction, updatedProfile);
    return getOwnProfile(context, user.id, transaction);
  });
}
