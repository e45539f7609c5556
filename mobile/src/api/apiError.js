import { ERROR_CODES } from '@fanlight/contracts/errorCodes';
import { captureException } from '@sentry/react-native';
import { isAxiosError } from 'axios';

// An API error is a plain `{ status, code, message, fields? }`. `status` is null when no response arrived.

export const NO_CONNECTION_ERROR = {
  status: null,
  code: 'no_connection',
  message: 'No connection. Check your network and try again.',
};

export const TIMEOUT_ERROR = {
  status: null,
  code: 'timeout',
  message: 'This is taking too long. Please try again.',
};

const UNEXPECTED_ERROR = {
  status: null,
  code: ERROR_CODES.internalError,
  message: 'Something went wrong. Please try again.',
};

const AXIOS_TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

function convertAxiosError({ response, code }) {
  if (response) {
    // A proxy's error page has a status but no error object.
    return { ...UNEXPECTED_ERROR, ...response.data?.error, status: response.status };
  }
  return AXIOS_TIMEOUT_CODES.includes(code) ? TIMEOUT_ERROR : NO_CONNECTION_ERROR;
}

/** Converts anything thrown to an API error whose message can be shown. Programming errors are reported. */
export function normalizeError(error) {
  if (isAxiosError(error)) {
    return convertAxiosError(error);
  }
  if (error.status !== undefined) {
    return error;
  }
  // RTK Query aborts the writes in flight when its state is reset, as at sign-out.
  if (error.name !== 'AbortError') {
    captureException(error);
  }
  return UNEXPECTED_ERROR;
}

/** True when repeating the same call can succeed. */
export function isTransientError(apiError) {
  return apiError.status === null || apiError.status >= 500;
}

/** True when the record is gone or the user may no longer see it. */
export function isUnavailableRecordError(apiError) {
  return apiError?.code === ERROR_CODES.notFound || apiError?.code === ERROR_CODES.forbidden;
}
