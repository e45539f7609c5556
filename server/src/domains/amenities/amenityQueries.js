import { ID_TIEBREAK, INTEGER_ASCENDING, mapPage, queryPage, TIME_ASCENDING } from '../../db/pagination.js';
import { queryRow, queryRows } from '../../db/query.js';

const AMENITY_COLUMNS = `
  id, name, rules, slot_minutes, open_time, close_time, capacity, fee_cents, max_active_per_user,
  cancel_hours, max_advance_days, scene, image_id, archived, created_at`;
const CLOSURE_COLUMNS = 'id, amenity_id, starts_at AS start, ends_at AS "end", reason';

function listEditableValues(amenity) {
  return [
    amenity.name,
    amenity.rules,
    amenity.slotMinutes,
    amenity.openTime,
    amenity.closeTime,
    amenity.capacity,
    amenity.feeCents,
    amenity.maxActivePerUser,
    amenity.cancelHours,
    amenity.maxAdvanceDays,
    amenity.scene,
    amenity.imageId,
  ];
}

export async function listAmenities(database, { includeArchived, page }) {
  const rankedPage = await queryPage(
    database,
    `SELECT ${AMENITY_COLUMNS}, archived::integer AS archive_rank
     FROM amenities
     WHERE ($1 OR NOT archived) AND (archived::integer, created_at, id) > ($2, $3, $4)
     ORDER BY archived::integer, created_at, id
     LIMIT $5`,
    [includeArchived],
    { keyset: { archiveRank: INTEGER_ASCENDING, createdAt: TIME_ASCENDING, id: ID_TIEBREAK }, page },
  );
  return mapPage(rankedPage, ({ archiveRank, ...amenity }) => amenity);
}

export function findAmenityById(database, amenityId) {
  return queryRow(database, `SELECT ${AMENITY_COLUMNS} FROM amenities WHERE id = $1`, [amenityId]);
}

export function findAmenityForUpdate(transaction, amenityId) {
  return queryRow(transaction, `SELECT ${AMENITY_COLUMNS} FROM amenities WHERE id = $1 FOR NO KEY UPDATE`, [
    amenityId,
  ]);
}

export function insertAmenity(database, { now, ...amenity }) {
  return queryRow(
    database,
    `INSERT INTO amenities (name, rules, slot_minutes, open_time, close_time, capacity, fee_cents,
                            max_active_per_user, cancel_hours, max_advance_days, scene, image_id, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
     RETURNING ${AMENITY_COLUMNS}`,
    [...listEditableValues(amenity), now],
  );
}

export function updateAmenity(database, amenity) {
  return queryRow(
    database,
    `UPDATE amenities
     SET name = $1, rules = $2, slot_minutes = $3, open_time = $4, close_time = $5, capacity = $6,
         fee_cents = $7, max_active_per_user = $8, cancel_hours = $9, max_advance_days = $10,
         scene = $11, image_id = $12
     WHERE id = $13
     RETURNING ${AMENITY_COLUMNS}`,
    [...listEditableValues(amenity), amenity.id],
  );
}

export function updateArchivedFlag(database, { amenityId, archived }) {
  return queryRow(database, `UPDATE amenities SET archived = $2 WHERE id = $1 RETURNING ${AMENITY_COLUMNS}`, [
    amenityId,
    archived,
  ]);
}

export function listUpcomingClosures(database, { amenityId, now }) {
  return queryRows(
    database,
    `SELECT ${CLOSURE_COLUMNS}
     FROM amenity_closures
     WHERE amenity_id = $1 AND ends_at > $2
     ORDER BY starts_at, id`,
    [amenityId, now],
  );
}

export function insertClosure(database, { amenityId, start, end, reason }) {
  return queryRow(
    database,
    `INSERT INTO amenity_closures (amenity_id, starts_at, ends_at, reason)
     VALUES ($1, $2, $3, $4)
     RETURNING ${CLOSURE_COLUMNS}`,
    [amenityId, start, end, reason],
  );
}

/** Returns `{ id }`, or null when there is no such closure. */
export function deleteClosure(database, closureId) {
  return queryRow(database, 'DELETE FROM amenity_closures WHERE id = $1 RETURNING id', [closureId]);
}
