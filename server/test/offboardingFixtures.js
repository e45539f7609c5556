import { onTestFinished } from 'vitest';
import { createAmenity, createPaidBooking } from './bookingFixtures.js';
import { createEvent, createRsvp } from './eventFixtures.js';
import { createCredential } from './keyCardFixtures.js';
import { createListing } from './listingFixtures.js';
import { createPackage } from './packageFixtures.js';
import { createRequest } from './requestFixtures.js';
import { getContext } from './testServer.js';
import { createManager, createResident, createUnit } from './userFixtures.js';
import { createVisitor } from './visitorFixtures.js';

/** Creates a resident with one record of each kind that a move-out changes or must keep private. */
export async function createResidentWithRecords() {
  const manager = await createManager();
  const unit = await createUnit({ label: '12B' });
  const resident = await createResident({
    unit,
    name: 'Maya Chen',
    email: 'maya@example.com',
    phone: '+1 212 555 0111',
  });
  return {
    manager,
    unit,
    resident,
    credential: await createCredential(resident),
    visitor: await createVisitor(resident, { note: 'Call me on +1 212 555 0111' }),
    booking: await createPaidBooking(resident, await createAmenity({ feeCents: 4000 })),
    event: await createRsvp(resident, await createEvent(manager)),
    listing: await createListing(resident),
    request: await createRequest(resident),
    parcel: await createPackage(manager, resident),
  };
}

/** Returns every row as text, by table name. Rate limit counters are left out, because any request changes them. */
export async function dumpDatabase() {
  const { pool } = getContext();
  const { rows: tables } = await pool.query(
    `SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'rate_limits'`,
  );
  const rowsByTable = {};
  for (const tableName of [...tables.map((table) => table.tablename), 'graphile_worker.jobs']) {
    const { rows } = await pool.query(
      `SELECT stored_row::text AS text FROM ${tableName} stored_row ORDER BY 1`,
    );
    rowsByTable[tableName] = rows.map((row) => row.text);
  }
  return rowsByTable;
}

/** Until the test ends, inserting an audit entry fails as it would on a full disk. */
export async function failAuditInserts() {
  const { pool } = getContext();
  await pool.query(`
    CREATE FUNCTION raise_disk_full() RETURNS trigger LANGUAGE plpgsql AS 'BEGIN RAISE disk_full; END';
    CREATE TRIGGER fail_inserts BEFORE INSERT ON audit_entries EXECUTE FUNCTION raise_disk_full();
  `);
  onTestFinished(() => pool.query('DROP FUNCTION raise_disk_full CASCADE'));
}
