import { pino } from 'pino';

// pg errors carry row values in `detail`, and body-parser errors carry the body, so properties are allowlisted.
function serializeError(error) {
  return { type: error.name, code: error.code, message: error.message, stack: error.stack };
}

export function createLogger(level, destination) {
  return pino({ level, serializers: { err: serializeError } }, destination);
}
