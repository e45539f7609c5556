import { refreshTokenSchema, signInSchema } from '@fanlight/contracts/sessions';
import { getBearerToken } from '../../http/authentication.js';
import { parseInput, parsePartialInput } from '../../http/validation.js';
import { createRateLimiter } from '../../rateLimits.js';
import { verifyAccessToken } from './accessTokens.js';
import * as sessionService from './sessionService.js';

export function registerSessionRoutes(router, context) {
  const accountLimiter = createRateLimiter(context.pool, {
    name: 'sign-in',
    maxCount: 10,
    windowSeconds: 900,
  });
  // A whole building can share one address, so this limit only bounds the hashing work.
  const addressLimiter = createRateLimiter(context.pool, {
    name: 'sign-in-address',
    maxCount: 3000,
    windowSeconds: 900,
  });

  router.post('/auth/login', async (request, response) => {
    const credentials = parseInput(signInSchema, request.body);
    const attemptKey = `${request.ip} ${credentials.email}`;
    await addressLimiter.countAttempt(String(request.ip));
    // Counted before verification, so that parallel guesses cannot exceed the limit.
    await accountLimiter.countAttempt(attemptKey);
    const session = await sessionService.signInWithPassword(context, credentials);
    await accountLimiter.resetAttempts(attemptKey);
    response.json(session);
  });

  router.post('/auth/refresh', async (request, response) => {
    const { refreshToken } = parseInput(refreshTokenSchema, request.body);
    response.json(await sessionService.refreshSession(context, refreshToken));
  });

  // Either token names the session. The phone sends the refresh token, which outlives the access token.
  router.post('/auth/logout', async (request, response) => {
    const { refreshToken } = parsePartialInput(refreshTokenSchema, request.body);
    if (refreshToken) {
      await sessionService.endSessionByRefreshToken(context, refreshToken);
    } else {
      const { sessionId } = verifyAccessToken(context, getBearerToken(request));
      await sessionService.endSession(context, sessionId);
    }
    response.status(204).end();
  });
}
