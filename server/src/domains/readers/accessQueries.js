import { ID_TIEBREAK, queryPage, TIME_DESCENDING } from '../../db/pagination.js';
import { executeStatement, queryRow } from '../../db/query.js';
import { buildMatchingUnitIds } from '../../db/searchFragments.js';

const SELECT_EVENTS = `
  SELECT access_events.id, access_events.created_at,
         access_events.refusal_reason IS NULL AS granted, access_events.refusal_reason AS reason,
         access_events.reader_id,
         (SELECT name FROM readers WHERE id = reader_id) AS reader_name,
         (SELECT name FROM users WHERE id = scanned_by) AS scanned_by_name,
         (SELECT summary FROM user_summaries WHERE id = holder_id) AS holder,
         (SELECT label FROM units WHERE id = (SELECT unit_id FROM users WHERE id = holder_id)) AS unit_label
  FROM access_events`;

// $1 is `all` or `refused`.
const MATCHES_RESULT = `($1 = 'all' OR access_events.refusal_reason IS NOT NULL)`;

const LATEST_FIRST = { createdAt: TIME_DESCENDING, id: ID_TIEBREAK };

/** Authenticates a reader and reads a card in one round trip. The card's columns are null if there is none. */
export function findReaderWithCard(database, { tokenHash, cardId }) {
  return queryRow(
    database,
    `SELECT readers.id AS reader_id,
            key_cards.user_id, key_cards.credential_seed, key_cards.expires_at, key_cards.revoked_at
     FROM readers
     LEFT JOIN key_cards ON key_cards.id = $2
     WHERE readers.token_hash = $1 AND readers.revoked_at IS NULL`,
    [tokenHash, cardId],
  );
}

export function findCardWithHolder(database, cardId) {
  return queryRow(
    database,
    `SELECT key_cards.user_id, key_cards.credential_seed, key_cards.expires_at, key_cards.revoked_at,
            user_summaries.summary AS holder, units.label AS unit_label
     FROM key_cards
     JOIN users ON users.id = key_cards.user_id
     JOIN user_summaries ON user_summaries.id = users.id
     LEFT JOIN units ON units.id = users.unit_id
     WHERE key_cards.id = $1`,
    [cardId],
  );
}

export function insertAccessEvent(database, { readerId, scannedBy, holderId, reason, now }) {
  return executeStatement(
    database,
    `INSERT INTO access_events (reader_id, scanned_by, holder_id, refusal_reason, created_at)
     VALUES ($1, $2, $3, $4, $5)`,
    [readerId, scannedBy, holderId, reason, now],
  );
}

export function listAccessEvents(database, { result, page }) {
  return queryPage(
    database,
    `${SELECT_EVENTS}
     WHERE ${MATCHES_RESULT} AND (access_events.created_at, access_events.id) < ($2, $3)
     ORDER BY access_events.created_at DESC, access_events.id DESC
     LIMIT $4`,
    [result],
    { keyset: LATEST_FIRST, page },
  );
}

/** Reads one page for each matching holder, so a holder with few events causes no scan of the whole log. */
export function searchAccessEvents(database, { result, search, page }) {
  return queryPage(
    database,
    `${SELECT_EVENTS}
     WHERE access_events.id IN (
       SELECT holder_events.id
       FROM users
       CROSS JOIN LATERAL (
         SELECT id, created_at
         FROM access_events
         WHERE holder_id = users.id AND ${MATCHES_RESULT} AND (created_at, id) < ($3, $4)
         ORDER BY created_at DESC, id DESC
         LIMIT $5
       ) holder_events
       WHERE contains_search_text(users.name, $2) OR users.unit_id = ANY (${buildMatchingUnitIds('$2')})
       ORDER BY holder_events.created_at DESC, holder_events.id DESC
       LIMIT $5
     )
     ORDER BY access_events.created_at DESC, access_events.id DESC`,
    [result, search],
    { keyset: LATEST_FIRST, page },
  );
}
