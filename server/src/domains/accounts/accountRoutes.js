import { passwordChangeSchema, passwordResetSchema, signUpSchema } from '@fanlight/contracts/accounts';
import { requireActiveUser, requireSignedInUser } from '../../http/authentication.js';
import { parseInput } from '../../http/validation.js';
import { createRateLimiter } from '../../rateLimits.js';
import * as accountService from './accountService.js';
import * as passwordService from './passwordService.js';

// A whole building can share one address, and can sign up within the hour that the app is announced.
const ADDRESS_LIMIT = { maxCount: 1000, windowSeconds: 3600 };
const PASSWORD_CHANGE_LIMIT = { maxCount: 10, windowSeconds: 900 };

export function registerAccountRoutes(router, context) {
  const { pool } = context;
  const signUpLimiter = createRateLimiter(pool, { name: 'sign-up', ...ADDRESS_LIMIT });
  const resetLimiter = createRateLimiter(pool, { name: 'password-reset', ...ADDRESS_LIMIT });
  const changeLimiter = createRateLimiter(pool, { name: 'password-change', ...PASSWORD_CHANGE_LIMIT });
  const activeUserGuards = [requireSignedInUser(context), requireActiveUser];

  router.post('/auth/signup', async (request, response) => {
    const input = parseInput(signUpSchema, request.body);
    await signUpLimiter.countAttempt(String(request.ip));
    response.status(201).json(await accountService.signUpResident(context, input));
  });

  router.post('/auth/reset-password', async (request, response) => {
    const input = parseInput(passwordResetSchema, request.body);
    await resetLimiter.countAttempt(String(request.ip));
    response.json(await passwordService.resetPassword(context, input));
  });

  router.post('/auth/change-password', activeUserGuards, async (request, response) => {
    const input = parseInput(passwordChangeSchema, request.body);
    await changeLimiter.countAttempt(request.user.id);
    const profile = await passwordService.changePassword(context, request.user, input);
    await changeLimiter.resetAttempts(request.user.id);
    response.json(profile);
  });
}
