import { ACCOUNT_REQUESTS } from './accountRequests.js';
import { COMMUNITY_REQUESTS } from './communityRequests.js';
import { SERVICE_REQUESTS } from './serviceRequests.js';

// By rule name. A builder takes `(callers, caller)`, creates the records that its request needs and returns the
// request. A body holds only the required fields. A rule whose request needs nothing has no builder.
const REQUEST_BUILDERS = { ...ACCOUNT_REQUESTS, ...SERVICE_REQUESTS, ...COMMUNITY_REQUESTS };

/** Returns a request that succeeds if `caller` is allowed. Each call creates new records. */
export async function createValidRequest(rule, callers, caller) {
  return REQUEST_BUILDERS[rule.name]?.(callers, caller) ?? {};
}
