import { executeStatement, queryRow } from '../../db/query.js';

const BUILDING_COLUMNS = 'name, time_zone, currency, desk_phone, configured_at IS NOT NULL AS is_configured';

export function findBuilding(database) {
  return queryRow(database, `SELECT ${BUILDING_COLUMNS} FROM building`);
}

export function updateBuilding(database, { name, timeZone, currency, deskPhone, now }) {
  return queryRow(
    database,
    `UPDATE building
     SET name = $1, time_zone = $2, currency = $3, desk_phone = $4, configured_at = coalesce(configured_at, $5)
     RETURNING ${BUILDING_COLUMNS}`,
    [name, timeZone, currency, deskPhone, now],
  );
}

/** Returns null once the checklist has been dismissed. */
export function findSetupChecklist(database) {
  return queryRow(
    database,
    `SELECT configured_at IS NOT NULL AS building,
            EXISTS (SELECT FROM units) AS units,
            EXISTS (SELECT FROM users WHERE role = 'staff') AS staff,
            EXISTS (SELECT FROM amenities) AS amenities,
            EXISTS (SELECT FROM readers) AS reader
     FROM building
     WHERE setup_dismissed_at IS NULL`,
  );
}

export function dismissSetupChecklist(database, now) {
  return executeStatement(database, 'UPDATE building SET setup_dismissed_at = $1', [now]);
}
