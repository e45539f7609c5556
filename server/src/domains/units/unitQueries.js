import { INTEGER_ASCENDING, queryPage, TEXT_ASCENDING } from '../../db/pagination.js';
import { executeStatement, queryRow, queryRows } from '../../db/query.js';

export function findUnitWithResidents(database, unitId) {
  return queryRow(
    database,
    `SELECT id, label, floor,
            ARRAY(SELECT id FROM users WHERE unit_id = units.id AND status = 'active') AS resident_ids
     FROM units
     WHERE id = $1
     FOR KEY SHARE`,
    [unitId],
  );
}

/** Orders by floor, then by label length so that `2` precedes `10`. */
export function listUnits(database, { search, page }) {
  return queryPage(
    database,
    `SELECT id, label, floor, length(label) AS label_length,
            ARRAY(SELECT name FROM users WHERE unit_id = units.id AND status = 'active' ORDER BY name) AS resident_names
     FROM units
     WHERE (
         contains_search_text(label, $1)
         OR id = ANY (ARRAY(SELECT unit_id FROM users WHERE status = 'active' AND contains_search_text(name, $1)))
       )
       AND (floor, length(label), label) > ($2, $3, $4)
     ORDER BY floor, length(label), label
     LIMIT $5`,
    [search],
    { keyset: { floor: INTEGER_ASCENDING, labelLength: INTEGER_ASCENDING, label: TEXT_ASCENDING }, page },
  );
}

export function countUnits(database) {
  return queryRow(
    database,
    `SELECT (SELECT count(*)::integer FROM units) AS total,
            (SELECT count(*)::integer FROM (SELECT DISTINCT floor FROM units) floors) AS floors,
            (SELECT count(unit_id)::integer
             FROM (SELECT DISTINCT unit_id FROM users WHERE status = 'active') occupied_units) AS occupied`,
  );
}

/** Returns the members of `labels` that a unit already has, ignoring case. */
export async function listExistingLabels(database, labels) {
  const rows = await queryRows(
    database,
    `SELECT candidates.label
     FROM unnest($1::text[]) AS candidates (label)
     JOIN units ON lower(units.label) = lower(candidates.label)`,
    [labels],
  );
  return rows.map((row) => row.label);
}

/** Inserts the units whose labels are free, and returns them. The fixed order keeps concurrent batches from deadlocking. */
export function insertMissingUnits(database, units) {
  return queryRows(
    database,
    `INSERT INTO units (label, floor)
     SELECT label, floor FROM unnest($1::text[], $2::integer[]) AS candidates (label, floor) ORDER BY lower(label)
     ON CONFLICT (lower(label)) DO NOTHING
     RETURNING id, label, floor`,
    [units.map((unit) => unit.label), units.map((unit) => unit.floor)],
  );
}

export function findUnitForUpdate(transaction, unitId) {
  return queryRow(transaction, 'SELECT id, label, floor FROM units WHERE id = $1 FOR NO KEY UPDATE', [
    unitId,
  ]);
}

export function updateUnitDetails(database, { id, label, floor }) {
  return executeStatement(database, 'UPDATE units SET label = $2, floor = $3 WHERE id = $1', [
    id,
    label,
    floor,
  ]);
}

/** Returns `{ id }`, or null when there is no such unit. */
export function deleteUnit(database, unitId) {
  return queryRow(database, 'DELETE FROM units WHERE id = $1 RETURNING id', [unitId]);
}
