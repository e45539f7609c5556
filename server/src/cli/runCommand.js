import { SetupError } from '../config.js';
import { isDatabaseUnavailable } from '../db/databaseErrors.js';

// SQLSTATE classes: 28 invalid authorization, 3D unknown database.
const REJECTED_CONNECTION_PATTERN = /^(28|3D)[0-9A-Z]{3}$/;

function describeFailure(error) {
  if (error instanceof SetupError || error.code === 'EADDRINUSE') {
    return error.message;
  }
  if (isDatabaseUnavailable(error) || REJECTED_CONNECTION_PATTERN.test(error.code)) {
    return `Cannot connect to the database in DATABASE_URL: ${error.message || error.code}`;
  }
  return error.stack;
}

/** Runs an entry point. A failure that the operator can fix is printed without a stack trace. */
export async function runCommand(command) {
  try {
    await command();
  } catch (error) {
    console.error(describeFailure(error));
    process.exit(1);
  }
}
