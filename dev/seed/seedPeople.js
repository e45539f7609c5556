import { hashPassword } from '@fanlight/server/src/domains/sessions/passwords.js';
import { subHours } from 'date-fns';
import { DEMO_PASSWORD, DEMO_PEOPLE, getDemoEmail } from './demoPeople.js';

export const DEMO_TIME_ZONE = 'America/New_York';
const DEFAULT_ACCOUNT_AGE_HOURS = 200 * 24;

async function insertBuildingAndUnits(pool, now) {
  await pool.query(
    `UPDATE building SET name = 'The Alder', time_zone = $1, desk_phone = '+1 212 555 0100', configured_at = $2`,
    [DEMO_TIME_ZONE, now],
  );
  await pool.query(
    `INSERT INTO units (label, floor)
     SELECT floor || letter, floor FROM generate_series(2, 14) floor, unnest(ARRAY['A', 'B', 'C', 'D']) letter`,
  );
}

/** Inserts the building, its units and its people. Returns `{ id, unitId }` by person key. */
export async function seedPeople(pool, now) {
  await insertBuildingAndUnits(pool, now);
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  const people = {};
  for (const [personKey, person] of Object.entries(DEMO_PEOPLE)) {
    const { name, role = 'resident', status = 'active', unitLabel, phone, isUnitVisible = false } = person;
    const createdAt = subHours(now, person.accountAgeHours ?? DEFAULT_ACCOUNT_AGE_HOURS);
    const { rows } = await pool.query(
      `INSERT INTO users (email, password_hash, name, role, status, unit_id, phone, is_unit_visible, created_at)
       VALUES ($1, $2, $3, $4, $5, (SELECT id FROM units WHERE label = $6), $7, $8, $9)
       RETURNING id, unit_id AS "unitId"`,
      [getDemoEmail(personKey), passwordHash, name, role, status, unitLabel, phone, isUnitVisible, createdAt],
    );
    people[personKey] = rows[0];
  }
  return people;
}
