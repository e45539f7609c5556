import { serializeUserSummary } from '../profiles/userSummary.js';

/** A user summary for staff, who see the unit even when the holder hides it from neighbors. Keeps null. */
export function serializeCardHolder(context, summary, unitLabel) {
  return summary && { ...serializeUserSummary(context, summary), unitLabel };
}
