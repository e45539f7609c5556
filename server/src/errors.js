import { ERROR_CODES } from '@fanlight/contracts/errorCodes';

/** A refusal that is sent to the client. `message` and `fields` are shown to users. */
export class ApiError extends Error {
  constructor(status, code, message, fields) {
    super(message);
    this.status = status;
    this.code = code;
    this.fields = fields;
  }

  toJSON() {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export class MalformedRequestError extends ApiError {
  constructor(message = 'We could not read that request. Please try again.') {
    super(400, ERROR_CODES.malformedRequest, message);
  }
}

export class UnauthenticatedError extends ApiError {
  constructor(code = ERROR_CODES.unauthenticated, message = 'Please sign in again.') {
    super(401, code, message);
  }
}

export class ForbiddenError extends ApiError {
  constructor(code = ERROR_CODES.forbidden, message = 'You do not have access to this.') {
    super(403, code, message);
  }
}

export class NotFoundError extends ApiError {
  constructor(message = 'This is no longer available.') {
    super(404, ERROR_CODES.notFound, message);
  }
}

export class ConflictError extends ApiError {
  constructor(code, message, fields) {
    super(409, code, message, fields);
  }
}

export class TooLargeError extends ApiError {
  constructor(message = 'That is too large to send.') {
    super(413, ERROR_CODES.tooLarge, message);
  }
}

export class ValidationError extends ApiError {
  constructor(fields) {
    super(422, ERROR_CODES.validationFailed, Object.values(fields)[0], fields);
  }
}

export class RateLimitError extends ApiError {
  constructor(retryAfterSeconds) {
    const minuteCount = Math.ceil(retryAfterSeconds / 60);
    const delayText = minuteCount > 1 ? `${minuteCount} minutes` : 'a minute';
    super(429, ERROR_CODES.rateLimited, `Too many attempts. Please try again in ${delayText}.`);
    this.retryAfterSeconds = retryAfterSeconds;
  }
}
