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
