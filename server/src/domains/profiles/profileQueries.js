import { executeStatement, queryRow } from '../../db/query.js';

export function findProfile(database, userId) {
  return queryRow(
    database,
    `SELECT users.id, users.email, users.name, users.role, users.status, users.phone, users.avatar_id,
            users.unit_id, units.label AS unit_label, units.floor AS unit_floor, users.is_unit_visible,
            users.muted_categories, users.created_at,
            json_build_object(
              'name', building.name,
              'timeZone', building.time_zone,
              'currency', building.currency,
              'deskPhone', building.desk_phone
            ) AS building
     FROM users
     CROSS JOIN building
     LEFT JOIN units ON units.id = users.unit_id
     WHERE users.id = $1`,
    [userId],
  );
}

export function findActiveProfileForUpdate(transaction, userId) {
  return queryRow(
    transaction,
    `SELECT id, name, phone, avatar_id, is_unit_visible, muted_categories
     FROM users
     WHERE id = $1 AND status = 'active'
     FOR NO KEY UPDATE`,
    [userId],
  );
}

export function updateProfileDetails(
  database,
  { id, name, phone, avatarId, isUnitVisible, mutedCategories },
) {
  return executeStatement(
    database,
    `UPDATE users
     SET name = $2, phone = $3, avatar_id = $4, is_unit_visible = $5, muted_categories = $6
     WHERE id = $1`,
    [id, name, phone, avatarId, isUnitVisible, mutedCategories],
  );
}
