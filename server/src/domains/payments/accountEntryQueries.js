import { ID_TIEBREAK, queryPage, TIME_DESCENDING } from '../../db/pagination.js';
import { executeStatement, queryRow, queryRows } from '../../db/query.js';

const SELECT_ENTRIES = `
  SELECT entries.id, entries.booking_id, bookings.starts_at AS booking_start, entries.payer_id,
         payers.name AS payer_name, entries.unit_id, units.label AS unit_label, entries.amount_cents,
         entries.currency, entries.description, entries.created_at
  FROM account_entries entries
  JOIN bookings ON bookings.id = entries.booking_id
  JOIN users payers ON payers.id = entries.payer_id
  JOIN units ON units.id = entries.unit_id`;

const LATEST_FIRST = { createdAt: TIME_DESCENDING, id: ID_TIEBREAK };

export function insertAccountEntry(database, { now, ...entry }) {
  return executeStatement(
    database,
    `INSERT INTO account_entries (idempotency_key, booking_id, payer_id, unit_id, amount_cents, currency,
                                  description, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (idempotency_key) DO NOTHING`,
    [
      entry.idempotencyKey,
      entry.bookingId,
      entry.payerId,
      entry.unitId,
      entry.amountCents,
      entry.currency,
      entry.description,
      now,
    ],
  );
}

export function listPayerEntries(database, { payerId, page }) {
  return queryPage(
    database,
    `${SELECT_ENTRIES}
     WHERE entries.payer_id = $1 AND (entries.created_at, entries.id) < ($2, $3)
     ORDER BY entries.created_at DESC, entries.id DESC
     LIMIT $4`,
    [payerId],
    { keyset: LATEST_FIRST, page },
  );
}

export function listPeriodEntries(database, { period, page }) {
  return queryPage(
    database,
    `${SELECT_ENTRIES}
     WHERE entries.created_at >= $1 AND entries.created_at < $2
       AND (entries.created_at, entries.id) < (least($3, $2), $4)
     ORDER BY entries.created_at DESC, entries.id DESC
     LIMIT $5`,
    [period.start, period.end],
    { keyset: LATEST_FIRST, page },
  );
}

/** The sums are cast to float8 because pg returns a bigint as a string. */
export function sumPeriodEntries(database, period) {
  return queryRow(
    database,
    `SELECT coalesce(sum(amount_cents) FILTER (WHERE amount_cents > 0), 0)::float8 AS charged_cents,
            coalesce(-sum(amount_cents) FILTER (WHERE amount_cents < 0), 0)::float8 AS refunded_cents,
            coalesce(sum(amount_cents), 0)::float8 AS net_cents
     FROM account_entries
     WHERE created_at >= $1 AND created_at < $2`,
    [period.start, period.end],
  );
}

export function listAllPeriodEntries(database, period) {
  return queryRows(
    database,
    `${SELECT_ENTRIES}
     WHERE entries.created_at >= $1 AND entries.created_at < $2
     ORDER BY entries.created_at, entries.amount_cents DESC`,
    [period.start, period.end],
  );
}
