import { signThumbnailUrl } from '../uploads/photoUrls.js';

/** Converts `user_summaries.summary` to the API's `{ id, name, role, unitLabel, avatarUrl }`. Keeps null. */
export function serializeUserSummary(context, summary) {
  if (!summary) {
    return null;
  }
  const { id, name, role, unitLabel, avatarId } = summary;
  return { id, name, role, unitLabel, avatarUrl: signThumbnailUrl(context, avatarId) };
}

/** A summary for staff, who see the unit even when the user hides it from neighbors. Keeps null. */
export function serializeUserSummaryWithUnit(context, summary, unitLabel) {
  return summary && { ...serializeUserSummary(context, summary), unitLabel };
}
