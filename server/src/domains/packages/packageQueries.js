import { ID_TIEBREAK, queryPage, TIME_DESCENDING } from '../../db/pagination.js';
import { executeStatement, queryRow, queryRows } from '../../db/query.js';
import { buildMatchingUnitIds, buildMatchingUserIds } from '../../db/searchFragments.js';

const SELECT_PACKAGES = `
  SELECT packages.id, packages.unit_id, packages.carrier, packages.storage_location,
         packages.photo_id, packages.created_at, packages.collected_at, packages.collector_id,
         CASE WHEN packages.collected_at IS NULL THEN 'waiting' ELSE 'collected' END AS status,
         (SELECT label FROM units WHERE id = packages.unit_id) AS unit_label,
         coalesce((SELECT name FROM users WHERE id = packages.collector_id), packages.collector_name) AS collector_name,
         (SELECT name FROM users WHERE id = packages.logged_by) AS logged_by_name,
         (SELECT name FROM users WHERE id = packages.released_by) AS released_by_name,
         (
           SELECT coalesce(json_agg(summary ORDER BY sort_name), '[]')
           FROM package_recipients
           JOIN user_summaries ON user_summaries.id = package_recipients.user_id
           WHERE package_id = packages.id
         ) AS recipients
  FROM packages`;

// $1 is the search text, and $2 holds the ids of the units that match it.
const MATCHES_SEARCH = `(
  $1 = ''
  OR packages.search_text LIKE build_search_pattern($1)
  OR packages.unit_id = ANY ($2)
  OR packages.id = ANY (
    ARRAY(SELECT package_id FROM package_recipients WHERE user_id = ANY (${buildMatchingUserIds('$1')}))
  )
)`;

// $3 is the user's id.
const SELECT_RECIPIENT_PACKAGES = `${SELECT_PACKAGES}
  JOIN package_recipients recipient ON recipient.package_id = packages.id AND recipient.user_id = $3`;

const LATEST_ARRIVAL_FIRST = { createdAt: TIME_DESCENDING, id: ID_TIEBREAK };
const LATEST_COLLECTION_FIRST = { collectedAt: TIME_DESCENDING, id: ID_TIEBREAK };

export function findPackageById(database, packageId) {
  return queryRow(database, `${SELECT_PACKAGES} WHERE packages.id = $1`, [packageId]);
}

export function findPackageForUpdate(transaction, packageId) {
  return queryRow(transaction, `${SELECT_PACKAGES} WHERE packages.id = $1 FOR UPDATE OF packages`, [
    packageId,
  ]);
}

/** Read ahead of the list, so that the planner knows whether few or many packages match. */
async function listMatchingUnitIds(database, search) {
  if (search === '') {
    return [];
  }
  const { unitIds } = await queryRow(database, `SELECT ${buildMatchingUnitIds('$1')} AS unit_ids`, [search]);
  return unitIds;
}

export async function listWaitingPackages(database, { search, page }) {
  return queryPage(
    database,
    `${SELECT_PACKAGES}
     WHERE packages.collected_at IS NULL AND ${MATCHES_SEARCH} AND (packages.created_at, packages.id) < ($3, $4)
     ORDER BY packages.created_at DESC, packages.id DESC
     LIMIT $5`,
    [search, await listMatchingUnitIds(database, search)],
    { keyset: LATEST_ARRIVAL_FIRST, page },
  );
}

export async function listCollectedPackages(database, { search, page }) {
  return queryPage(
    database,
    `${SELECT_PACKAGES}
     WHERE packages.collected_at IS NOT NULL AND ${MATCHES_SEARCH}
       AND (packages.collected_at, packages.id) < ($3, $4)
     ORDER BY packages.collected_at DESC, packages.id DESC
     LIMIT $5`,
    [search, await listMatchingUnitIds(database, search)],
    { keyset: LATEST_COLLECTION_FIRST, page },
  );
}

export async function listWaitingPackagesByRecipient(database, { userId, search, page }) {
  return queryPage(
    database,
    `${SELECT_RECIPIENT_PACKAGES}
     WHERE recipient.collected_at IS NULL AND ${MATCHES_SEARCH}
       AND (packages.created_at, packages.id) < ($4, $5)
     ORDER BY packages.created_at DESC, packages.id DESC
     LIMIT $6`,
    [search, await listMatchingUnitIds(database, search), userId],
    { keyset: LATEST_ARRIVAL_FIRST, page },
  );
}

export async function listCollectedPackagesByRecipient(database, { userId, search, page }) {
  return queryPage(
    database,
    `${SELECT_RECIPIENT_PACKAGES}
     WHERE ${MATCHES_SEARCH} AND (recipient.collected_at, recipient.package_id) < ($4, $5)
     ORDER BY recipient.collected_at DESC, recipient.package_id DESC
     LIMIT $6`,
    [search, await listMatchingUnitIds(database, search), userId],
    { keyset: LATEST_COLLECTION_FIRST, page },
  );
}

export async function countWaitingPackages(database) {
  const { count } = await queryRow(
    database,
    'SELECT count(*)::integer FROM packages WHERE collected_at IS NULL',
  );
  return count;
}

export function countDeskPackages(database, dayStart) {
  return queryRow(
    database,
    `SELECT (SELECT count(*)::integer FROM packages WHERE collected_at IS NULL) AS waiting,
            (SELECT count(*)::integer FROM packages WHERE collected_at >= $1) AS collected_today`,
    [dayStart],
  );
}

export function countRecipientPackages(database, { userId, dayStart }) {
  return queryRow(
    database,
    `SELECT count(*) FILTER (WHERE collected_at IS NULL)::integer AS waiting,
            count(collected_at)::integer AS collected_today
     FROM package_recipients
     WHERE user_id = $1 AND (collected_at IS NULL OR collected_at >= $2)`,
    [userId, dayStart],
  );
}

export function insertPackage(
  database,
  { unitId, carrier, storageLocation, photoId, loggedBy, recipientIds, now },
) {
  return queryRow(
    database,
    `WITH inserted_package AS (
       INSERT INTO packages (unit_id, carrier, storage_location, photo_id, logged_by, created_at)
       VALUES ($1, $2, $3, $4, $5, $6)
       RETURNING id
     ), inserted_recipients AS (
       INSERT INTO package_recipients (package_id, user_id)
       SELECT id, unnest($7::uuid[]) FROM inserted_package
     )
     SELECT id FROM inserted_package`,
    [unitId, carrier, storageLocation, photoId, loggedBy, now, recipientIds],
  );
}

export function updateCollection(
  database,
  { packageId, collectorId, collectorName, releasedBy, collectedAt },
) {
  return executeStatement(
    database,
    `WITH updated_recipients AS (UPDATE package_recipients SET collected_at = $5 WHERE package_id = $1)
     UPDATE packages SET collector_id = $2, collector_name = $3, released_by = $4, collected_at = $5 WHERE id = $1`,
    [packageId, collectorId, collectorName, releasedBy, collectedAt],
  );
}

export function deletePackage(database, packageId) {
  return executeStatement(database, 'DELETE FROM packages WHERE id = $1', [packageId]);
}

/** Clears the photo and the typed collector name of the user's packages. Returns the former photo ids. */
export async function clearRecipientDetails(transaction, userId) {
  const rows = await queryRows(
    transaction,
    `WITH previous AS (
       SELECT id, photo_id
       FROM packages
       WHERE id IN (SELECT package_id FROM package_recipients WHERE user_id = $1)
       ORDER BY id
       FOR UPDATE
     )
     UPDATE packages SET photo_id = NULL, collector_name = NULL
     FROM previous
     WHERE packages.id = previous.id
     RETURNING previous.photo_id`,
    [userId],
  );
  return rows.map((row) => row.photoId).filter(Boolean);
}
