import { executeStatement, queryRow } from '../../db/query.js';

export function upsertCode(database, { userId, codeHash, expiresAt }) {
  return executeStatement(
    database,
    `INSERT INTO one_time_codes (user_id, code_hash, expires_at)
     VALUES ($1, $2, $3)
     ON CONFLICT (user_id) DO UPDATE SET code_hash = $2, expires_at = $3, attempt_count = 0`,
    [userId, codeHash, expiresAt],
  );
}

/** Returns `{ userId, codeHash }`, or null when `email` has no unexpired code with an attempt left. */
export function incrementAttemptCount(database, { email, maxAttemptCount, now }) {
  return queryRow(
    database,
    `UPDATE one_time_codes
     SET attempt_count = attempt_count + 1
     WHERE user_id = (SELECT id FROM users WHERE email = $1) AND attempt_count < $2 AND expires_at > $3
     RETURNING user_id, code_hash`,
    [email, maxAttemptCount, now],
  );
}

/** Returns the deleted `{ codeHash }`, or null when the user had no code. */
export function deleteCode(database, userId) {
  return queryRow(database, 'DELETE FROM one_time_codes WHERE user_id = $1 RETURNING code_hash', [userId]);
}
