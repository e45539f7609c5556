import { INTEGER_ASCENDING, queryPage, TEXT_ASCENDING } from '../../db/pagination.js';
import { queryRow } from '../../db/query.js';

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
         OR id IN (SELECT unit_id FROM users WHERE status = 'active' AND contains_search_text(name, $1))
       )
       AND (floor, length(label), label) > ($2, $3, $4)
     ORDER BY floor, length(label), label
     LIMIT $5`,
    [search],
    { keyset: { floor: INTEGER_ASCENDING, labelLength: INTEGER_ASCENDING, label: TEXT_ASCENDING }, page },
  );
}
