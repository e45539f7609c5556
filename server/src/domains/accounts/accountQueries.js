import { executeStatement, queryRow, queryRows } from '../../db/query.js';

/** Returns `{ id }`, or null when another account has `email`. */
export function insertAccount(database, { email, passwordHash, name, role, status, unitId, now }) {
  return queryRow(
    database,
    `INSERT INTO users (email, password_hash, name, role, status, unit_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (email) DO NOTHING
     RETURNING id`,
    [email, passwordHash, name, role, status, unitId, now],
  );
}

/** Returns the units whose label matches `unitText` loosely, and blocks their deletion. */
export function listMatchingUnits(transaction, unitText) {
  return queryRows(
    transaction,
    `SELECT id, label, lower(label) = lower($1) AS is_exact_match
     FROM units
     WHERE normalize_unit_label(label) = normalize_unit_label($1)
     FOR KEY SHARE`,
    [unitText],
  );
}

export function findCredentials(database, userId) {
  return queryRow(database, 'SELECT password_hash FROM users WHERE id = $1', [userId]);
}

export function findCredentialsForUpdate(transaction, userId) {
  return queryRow(transaction, 'SELECT password_hash FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

export function updatePasswordHash(database, { userId, passwordHash }) {
  return executeStatement(database, 'UPDATE users SET password_hash = $2 WHERE id = $1', [
    userId,
    passwordHash,
  ]);
}
