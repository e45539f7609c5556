const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
// SQLSTATE classes: 08 connection, 40 deadlock or serialization failure, 53 resources, 57 shutdown.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)[0-9A-Z]{3}$/;
const NETWORK_ERROR_CODES = [
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'EHOSTUNREACH',
  'ENETUNREACH',
  'ENOTFOUND',
  'EAI_AGAIN',
];
// pg reports these conditions with a message and no code.
const CONNECTION_ERROR_MESSAGES = [
  'Connection terminated',
  'timeout exceeded when trying to connect',
  'not queryable',
  'Query read timeout',
  'Cannot use a pool after calling end',
];

export function isUniqueViolation(error, constraintName) {
  return error.code === UNIQUE_VIOLATION && error.constraint === constraintName;
}

export function isForeignKeyViolation(error) {
  return error.code === FOREIGN_KEY_VIOLATION;
}

export function isDatabaseUnavailable(error) {
  return (
    TRANSIENT_SQLSTATE_PATTERN.test(error.code) ||
    NETWORK_ERROR_CODES.includes(error.code) ||
    CONNECTION_ERROR_MESSAGES.some((message) => error.message?.includes(message))
  );
}
