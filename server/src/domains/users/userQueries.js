import { ID_TIEBREAK, queryPage, TEXT_ASCENDING, TIME_ASCENDING } from '../../db/pagination.js';
import { executeStatement, queryRow, queryRows } from '../../db/query.js';
import { buildMatchingUnitIds } from '../../db/searchFragments.js';

const USER_TABLES = 'users LEFT JOIN units ON units.id = users.unit_id';

const USER_COLUMNS = `
  users.id, users.email, users.name, users.role, users.status, users.phone, users.avatar_id, users.unit_id,
  units.label AS unit_label, users.password_hash IS NOT NULL AS has_password, users.created_at`;

const UNIT_RESIDENT_NAMES = `
  ARRAY(
    SELECT others.name
    FROM users others
    WHERE others.unit_id = users.unit_id AND others.id <> users.id AND others.status = 'active'
    ORDER BY others.name_sort_key
  ) AS unit_resident_names`;

// $1 is the search text.
const MATCHES_NAME_OR_UNIT = `(
  contains_search_text(users.name, $1)
  OR users.unit_id = ANY (${buildMatchingUnitIds('$1')})
  OR users.unit_id = ANY (ARRAY(SELECT id FROM units WHERE normalize_unit_label(label) = normalize_unit_label($1)))
)`;
const MATCHES_USER_SEARCH = `(${MATCHES_NAME_OR_UNIT} OR contains_search_text(users.email, $1))`;

const NAME_ORDER = { nameSortKey: TEXT_ASCENDING, id: ID_TIEBREAK };

export function findUserById(database, userId) {
  return queryRow(
    database,
    `SELECT ${USER_COLUMNS}, ${UNIT_RESIDENT_NAMES}
     FROM ${USER_TABLES}
     WHERE users.id = $1 AND users.deleted_at IS NULL`,
    [userId],
  );
}

export function findUserForUpdate(transaction, userId) {
  return queryRow(
    transaction,
    'SELECT id, role, status, unit_id FROM users WHERE id = $1 AND deleted_at IS NULL FOR NO KEY UPDATE',
    [userId],
  );
}

export function findUserByEmailForUpdate(transaction, email) {
  return queryRow(transaction, 'SELECT id, role, status FROM users WHERE email = $1 FOR NO KEY UPDATE', [
    email,
  ]);
}

/** Locks in id order, so that two overlapping selections cannot deadlock. */
export function listPendingUsersForUpdate(transaction, userIds) {
  return queryRows(
    transaction,
    `SELECT id FROM users WHERE id = ANY($1) AND status = 'pending' ORDER BY id FOR NO KEY UPDATE`,
    [userIds],
  );
}

export function listUsers(database, { search, status, roles, page }) {
  return queryPage(
    database,
    `SELECT ${USER_COLUMNS}, users.name_sort_key
     FROM ${USER_TABLES}
     WHERE users.deleted_at IS NULL AND ${MATCHES_USER_SEARCH}
       AND $2 IN ('all', users.status) AND users.role = ANY($3)
       AND (users.name_sort_key, users.id) > ($4, $5)
     ORDER BY users.name_sort_key, users.id
     LIMIT $6`,
    [search, status, roles],
    { keyset: NAME_ORDER, page },
  );
}

export function countUsers(database) {
  return queryRow(
    database,
    `SELECT (SELECT count(*)::integer FROM users WHERE status = 'active' AND role = 'resident') AS residents,
            (SELECT count(*)::integer FROM users WHERE status = 'active' AND role IN ('staff', 'manager')) AS team,
            (SELECT count(*)::integer FROM users WHERE status = 'pending') AS pending,
            (SELECT count(*)::integer FROM users WHERE status = 'suspended' AND deleted_at IS NULL) AS suspended`,
  );
}

/** Staff and managers who live in a unit are included. */
export function listResidents(database, { search, page }) {
  return queryPage(
    database,
    `SELECT users.id, users.name, users.email, users.phone, users.avatar_id, users.unit_id,
            units.label AS unit_label, users.name_sort_key
     FROM users
     JOIN units ON units.id = users.unit_id
     WHERE users.status = 'active' AND ${MATCHES_NAME_OR_UNIT}
       AND (users.name_sort_key, users.id) > ($2, $3)
     ORDER BY users.name_sort_key, users.id
     LIMIT $4`,
    [search],
    { keyset: NAME_ORDER, page },
  );
}

export function listPendingUsers(database, page) {
  return queryPage(
    database,
    `SELECT ${USER_COLUMNS}, ${UNIT_RESIDENT_NAMES}
     FROM ${USER_TABLES}
     WHERE users.status = 'pending' AND (users.created_at, users.id) > ($1, $2)
     ORDER BY users.created_at, users.id
     LIMIT $3`,
    [],
    { keyset: { createdAt: TIME_ASCENDING, id: ID_TIEBREAK }, page },
  );
}

export function summarizePendingUsers(database) {
  return queryRow(
    database,
    `SELECT count(*)::integer AS count, min(created_at) AS oldest_created_at
     FROM users
     WHERE status = 'pending'`,
  );
}

/** Makes the transactions that remove an active manager run one at a time. */
export function lockManagerRemoval(transaction) {
  return executeStatement(transaction, `SELECT pg_advisory_xact_lock(hashtext('manager_removal'))`);
}

/** An invited manager counts only once they have set a password. */
export async function hasOtherActiveManager(database, userId) {
  const manager = await queryRow(
    database,
    `SELECT id
     FROM users
     WHERE role = 'manager' AND status = 'active' AND password_hash IS NOT NULL AND id <> $1
     LIMIT 1`,
    [userId],
  );
  return manager !== null;
}

export function updateUserStatus(database, { userId, status }) {
  return executeStatement(database, 'UPDATE users SET status = $2 WHERE id = $1', [userId, status]);
}

export function updateUserRole(database, { userId, role }) {
  return executeStatement(database, 'UPDATE users SET role = $2 WHERE id = $1', [userId, role]);
}

export function updateUserUnit(database, { userId, unitId }) {
  return executeStatement(database, 'UPDATE users SET unit_id = $2 WHERE id = $1', [userId, unitId]);
}

export function promoteToActiveManager(database, { userId, name }) {
  return executeStatement(
    database,
    `UPDATE users SET name = $2, role = 'manager', status = 'active' WHERE id = $1`,
    [userId, name],
  );
}

export function deleteUser(database, userId) {
  return executeStatement(database, 'DELETE FROM users WHERE id = $1', [userId]);
}
