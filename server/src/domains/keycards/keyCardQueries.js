import { ID_TIEBREAK, queryPage, TEXT_ASCENDING } from '../../db/pagination.js';
import { executeStatement, queryRow, queryRows } from '../../db/query.js';
import { buildMatchingUnitIds } from '../../db/searchFragments.js';

// In both fragments, $1 is the current time.
const CARD_STATE = `
  CASE
    WHEN key_cards.revoked_at IS NOT NULL THEN 'revoked'
    WHEN key_cards.expires_at <= $1 THEN 'expired'
    ELSE 'active'
  END`;

const SELECT_CARDS = `
  SELECT key_cards.id, key_cards.user_id, ${CARD_STATE} AS state,
         key_cards.issued_at, key_cards.expires_at, key_cards.revoked_at,
         users.name_sort_key, users.status AS holder_status,
         (SELECT summary FROM user_summaries WHERE id = users.id) AS holder,
         (SELECT label FROM units WHERE id = users.unit_id) AS unit_label
  FROM key_cards
  JOIN users ON users.id = key_cards.user_id`;

export function findKeyCardById(database, { cardId, now }) {
  return queryRow(database, `${SELECT_CARDS} WHERE key_cards.id = $2`, [now, cardId]);
}

export function findCurrentKeyCard(database, { userId, now }) {
  return queryRow(database, `${SELECT_CARDS} WHERE key_cards.user_id = $2 AND key_cards.is_current`, [
    now,
    userId,
  ]);
}

export function listCurrentKeyCards(database, { now, state, search, page }) {
  return queryPage(
    database,
    `${SELECT_CARDS}
     WHERE key_cards.is_current AND users.deleted_at IS NULL
       AND ($2 = 'all' OR ${CARD_STATE} = $2)
       AND (contains_search_text(users.name, $3) OR users.unit_id = ANY (${buildMatchingUnitIds('$3')}))
       AND (users.name_sort_key, users.id) > ($4, $5)
     ORDER BY users.name_sort_key, users.id
     LIMIT $6`,
    [now, state, search],
    { keyset: { nameSortKey: TEXT_ASCENDING, userId: ID_TIEBREAK }, page },
  );
}

export function listActiveCardSeeds(database, now) {
  return queryRows(
    database,
    `SELECT id, credential_seed, expires_at
     FROM key_cards
     WHERE is_current AND revoked_at IS NULL AND expires_at > $1`,
    [now],
  );
}

/** Serializes the changes to one user's cards, and blocks a suspension. */
export function findHolderForUpdate(transaction, userId) {
  return queryRow(transaction, 'SELECT id, status FROM users WHERE id = $1 FOR NO KEY UPDATE', [userId]);
}

export function insertKeyCard(database, { userId, seed, now, expiresAt }) {
  return queryRow(
    database,
    `INSERT INTO key_cards (user_id, credential_seed, issued_at, expires_at)
     VALUES ($1, $2, $3, $4)
     RETURNING id`,
    [userId, seed, now, expiresAt],
  );
}

/**
 * Returns the card with its seed, or null when the user has no unrevoked card.
 * The session is checked again, so that a request in flight during a reissue cannot read the new card.
 */
export function updateKeyCardExpiry(database, { userId, sessionId, expiresAt }) {
  return queryRow(
    database,
    `UPDATE key_cards
     SET expires_at = $3
     WHERE user_id = $1 AND is_current AND revoked_at IS NULL
       AND EXISTS (SELECT FROM sessions WHERE sessions.id = $2 AND sessions.revoked_at IS NULL)
     RETURNING id, credential_seed, expires_at`,
    [userId, sessionId, expiresAt],
  );
}

export function updateKeyCardSeed(database, { userId, seed }) {
  return executeStatement(
    database,
    'UPDATE key_cards SET credential_seed = $2 WHERE user_id = $1 AND is_current AND revoked_at IS NULL',
    [userId, seed],
  );
}

export function revokeCurrentKeyCard(database, { userId, now }) {
  return executeStatement(
    database,
    'UPDATE key_cards SET revoked_at = $2 WHERE user_id = $1 AND is_current AND revoked_at IS NULL',
    [userId, now],
  );
}

export function supersedeCurrentKeyCard(database, { userId, now }) {
  return executeStatement(
    database,
    `UPDATE key_cards
     SET is_current = false, revoked_at = coalesce(revoked_at, $2)
     WHERE user_id = $1 AND is_current`,
    [userId, now],
  );
}
