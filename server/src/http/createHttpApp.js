import { isUuid } from '@fanlight/contracts/fields';
import express, { json, Router } from 'express';
import helmet from 'helmet';
import { NotFoundError } from '../errors.js';
import { createWriteLimiter } from '../rateLimits.js';
import { requireActiveUser, requireSignedInUser } from './authentication.js';
import { createErrorHandler } from './errorHandler.js';
import { registerActiveUserRoutes, registerPublicRoutes } from './routeRegistry.js';

const MAX_JSON_BODY_SIZE = '100kb';
const ID_PARAMETER_NAMES = ['id', 'userId'];
const READ_METHODS = ['GET', 'HEAD'];

/** Logs neither headers nor query strings, which hold tokens, signatures and pass codes. */
function logRequests(logger) {
  return (request, response, next) => {
    const startTime = performance.now();
    response.on('close', () => {
      const durationMs = Math.round(performance.now() - startTime);
      logger.info(
        { method: request.method, path: request.path, status: response.statusCode, durationMs },
        response.writableEnded ? 'request completed' : 'request aborted',
      );
    });
    next();
  };
}

function disableCaching(_request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

function limitWrites(pool) {
  const writeLimiter = createWriteLimiter(pool);
  return async (request, _response, next) => {
    if (!READ_METHODS.includes(request.method)) {
      await writeLimiter.countAttempt(request.user.id);
    }
    next();
  };
}

function parseIdParameter(request, _response, next, value, name) {
  if (!isUuid(value)) {
    throw new NotFoundError();
  }
  request.params[name] = value.toLowerCase();
  next();
}

export function createApiRouter(context) {
  const router = Router();
  ID_PARAMETER_NAMES.forEach((name) => router.param(name, parseIdParameter));

  router.get('/health', (_request, response) => response.status(204).end());
  registerPublicRoutes(router, context);
  router.use(requireSignedInUser(context), requireActiveUser, limitWrites(context.pool));
  registerActiveUserRoutes(router, context);
  return router;
}

export function createHttpApp(context, middleware) {
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);

  app.use(...middleware, logRequests(context.logger), helmet(), disableCaching);
  app.use(json({ limit: MAX_JSON_BODY_SIZE }));
  app.use(createApiRouter(context));
  app.use(() => {
    throw new NotFoundError();
  });
  app.use(createErrorHandler(context.logger));
  return app;
}
