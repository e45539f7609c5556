import { executeStatement, queryRow, queryRows } from '../../db/query.js';

export function findCredentialsByEmail(database, email) {
  return queryRow(database, 'SELECT id, status, password_hash FROM users WHERE email = $1', [email]);
}

/** Blocks a concurrent password change or suspension until the transaction ends. */
export function findCredentialsForShare(transaction, userId) {
  return queryRow(transaction, 'SELECT status, password_hash FROM users WHERE id = $1 FOR SHARE', [userId]);
}

export function findUserForShare(transaction, userId) {
  return queryRow(transaction, 'SELECT id, status, unit_id FROM users WHERE id = $1 FOR SHARE', [userId]);
}

/** Returns the user with the building's zone and currency, so that no route needs a second query for them. */
export function findSessionUser(database, { userId, sessionId, now }) {
  return queryRow(
    database,
    `SELECT users.id, users.name, users.role, users.status, users.unit_id, users.deleted_at,
            sessions.id AS session_id, building.time_zone, building.currency
     FROM users
     CROSS JOIN building
     LEFT JOIN sessions
       ON sessions.id = $2 AND sessions.user_id = users.id
       AND sessions.revoked_at IS NULL AND sessions.expires_at > $3
     WHERE users.id = $1`,
    [userId, sessionId, now],
  );
}

export function insertSession(database, { userId, now, expiresAt }) {
  return queryRow(
    database,
    'INSERT INTO sessions (user_id, created_at, expires_at) VALUES ($1, $2, $3) RETURNING id',
    [userId, now, expiresAt],
  );
}

export function findSessionByTokenForUpdate(transaction, tokenHash) {
  return queryRow(
    transaction,
    `SELECT id, user_id
     FROM sessions
     WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)
     FOR NO KEY UPDATE`,
    [tokenHash],
  );
}

export function updateSessionExpiry(database, { sessionId, expiresAt }) {
  return executeStatement(database, 'UPDATE sessions SET expires_at = $2 WHERE id = $1', [
    sessionId,
    expiresAt,
  ]);
}

export function revokeSession(database, { sessionId, now }) {
  return executeStatement(
    database,
    'UPDATE sessions SET revoked_at = $2 WHERE id = $1 AND revoked_at IS NULL',
    [sessionId, now],
  );
}

export function revokeUserSessions(database, { userId, excludedSessionId, now }) {
  return queryRows(
    database,
    `UPDATE sessions
     SET revoked_at = $3
     WHERE user_id = $1 AND id IS DISTINCT FROM $2 AND revoked_at IS NULL
     RETURNING id`,
    [userId, excludedSessionId, now],
  );
}

export function deleteExpiredSessions(database, now) {
  return executeStatement(database, 'DELETE FROM sessions WHERE expires_at <= $1', [now]);
}

export function findRefreshToken(database, tokenHash) {
  return queryRow(database, 'SELECT session_id, superseded_at FROM refresh_tokens WHERE token_hash = $1', [
    tokenHash,
  ]);
}

export function insertRefreshToken(database, { tokenHash, sessionId, parentHash }) {
  return executeStatement(
    database,
    'INSERT INTO refresh_tokens (token_hash, session_id, parent_hash) VALUES ($1, $2, $3)',
    [tokenHash, sessionId, parentHash],
  );
}

/** Supersedes every token of the session except `tokenHash` and its direct successors. */
export function supersedeOtherRefreshTokens(database, { sessionId, tokenHash, now }) {
  return executeStatement(
    database,
    `UPDATE refresh_tokens
     SET superseded_at = $3
     WHERE session_id = $1 AND superseded_at IS NULL AND token_hash <> $2 AND parent_hash IS DISTINCT FROM $2`,
    [sessionId, tokenHash, now],
  );
}

export function deleteSupersededRefreshTokens(database, cutoff) {
  return executeStatement(database, 'DELETE FROM refresh_tokens WHERE superseded_at < $1', [cutoff]);
}
