import { ERROR_CODES } from '@fanlight/contracts/errorCodes';
import { isDatabaseUnavailable } from '../db/databaseErrors.js';
import { ApiError, MalformedRequestError, TooLargeError } from '../errors.js';

/** Maps any thrown error to the ApiError that the client receives, and logs the unexpected ones. */
export function convertToApiError(error, logger) {
  if (error instanceof ApiError) {
    return error;
  }
  // Express and its body parser mark client errors with `status`.
  if (error.status === 413) {
    return new TooLargeError();
  }
  if (error.status >= 400 && error.status < 500) {
    return new MalformedRequestError();
  }
  if (isDatabaseUnavailable(error)) {
    logger.warn({ err: error }, 'database unavailable');
    return new ApiError(
      503,
      ERROR_CODES.serviceUnavailable,
      'Fanlight is unavailable right now. Please try again in a moment.',
    );
  }
  logger.error({ err: error }, 'unhandled error');
  return new ApiError(500, ERROR_CODES.internalError, 'Something went wrong. Please try again.');
}

export function createErrorHandler(logger) {
  return (error, _request, response, next) => {
    if (response.headersSent) {
      next(error);
      return;
    }
    const apiError = convertToApiError(error, logger);
    if (apiError.retryAfterSeconds) {
      response.set('Retry-After', String(apiError.retryAfterSeconds));
    }
    response.status(apiError.status).json({ error: apiError });
  };
}
