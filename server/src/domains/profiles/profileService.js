import { signThumbnailUrl } from '../uploads/photoUrls.js';
import * as profileQueries from './profileQueries.js';

/** Returns the user's own record, with the building settings that the phone needs offline. */
export async function getProfile(context, database, userId) {
  const profile = await profileQueries.findProfile(database, userId);
  return { ...profile, avatarUrl: signThumbnailUrl(context, profile.avatarId) };
}
