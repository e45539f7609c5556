import { signThumbnailUrl } from '../uploads/photoUrls.js';

/** Converts `user_summaries.summary` to the API's `{ id, name, role, unitLabel, avatarUrl }`. Keeps null. */
export function serializeUserSummary(context, summary) {
  if (!summary) {
    return null;
  }
  const { id, name, role, unitLabel, avatarId } = summary;
  return { id, name, role, unitLabel, avatarUrl: signThumbnailUrl(context, avatarId) };
}
