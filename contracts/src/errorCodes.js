/** Codes that any route can return. A domain's own codes are in its contract file. */
export const ERROR_CODES = {
  malformedRequest: 'malformed_request',
  unauthenticated: 'unauthenticated',
  accountPending: 'account_pending',
  accountSuspended: 'account_suspended',
  accountDeleted: 'account_deleted',
  forbidden: 'forbidden',
  notFound: 'not_found',
  tooLarge: 'too_large',
  validationFailed: 'validation_failed',
  uploadNotFound: 'upload_not_found',
  rateLimited: 'rate_limited',
  internalError: 'internal_error',
  serviceUnavailable: 'service_unavailable',
};
