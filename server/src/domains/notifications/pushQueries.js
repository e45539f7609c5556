import { executeStatement, queryRow } from '../../db/query.js';

export function upsertPushToken(database, { sessionId, tokenHash }) {
  return executeStatement(
    database,
    `INSERT INTO push_tokens (session_id, token_hash) VALUES ($1, $2)
     ON CONFLICT (session_id) DO UPDATE SET token_hash = $2`,
    [sessionId, tokenHash],
  );
}

export function findSessionByPushToken(database, tokenHash) {
  return queryRow(
    database,
    `SELECT sessions.id, sessions.user_id, sessions.created_at
     FROM push_tokens
     JOIN sessions ON sessions.id = push_tokens.session_id
     WHERE push_tokens.token_hash = $1`,
    [tokenHash],
  );
}
