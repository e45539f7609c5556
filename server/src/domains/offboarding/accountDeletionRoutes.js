import { accountDeletionSchema } from '@fanlight/contracts/offboarding';
import { requireSignedInUser } from '../../http/authentication.js';
import { parseInput } from '../../http/validation.js';
import { createRateLimiter } from '../../rateLimits.js';
import * as accountDeletionService from './accountDeletionService.js';

/** Open to a pending account too. */
export function registerAccountDeletionRoutes(router, context) {
  const attemptLimiter = createRateLimiter(context.pool, {
    name: 'delete-account',
    maxCount: 10,
    windowSeconds: 900,
  });

  router.post('/auth/delete-account', requireSignedInUser(context), async (request, response) => {
    const { password } = parseInput(accountDeletionSchema, request.body);
    await attemptLimiter.countAttempt(request.user.id);
    await accountDeletionService.deleteUserAccount(context, request.user, password);
    response.status(204).end();
  });
}
