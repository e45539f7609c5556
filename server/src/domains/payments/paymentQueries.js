import { executeStatement, queryRow } from '../../db/query.js';

export function insertPayment(database, { now, ...payment }) {
  return executeStatement(
    database,
    `INSERT INTO payments (booking_id, payer_id, unit_id, amount_cents, currency, description, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [
      payment.bookingId,
      payment.payerId,
      payment.unitId,
      payment.amountCents,
      payment.currency,
      payment.description,
      now,
    ],
  );
}

/** Returns the payment, or null when the booking is unpaid or its refund was already requested. */
export function markRefundPending(database, bookingId) {
  return queryRow(
    database,
    `UPDATE payments
     SET refund_status = 'pending'
     WHERE booking_id = $1 AND refund_status IS NULL
     RETURNING id, amount_cents`,
    [bookingId],
  );
}

/** Returns the payment, or null when no refund is pending. */
export function markRefundCompleted(database, paymentId) {
  return queryRow(
    database,
    `UPDATE payments
     SET refund_status = 'refunded'
     WHERE id = $1 AND refund_status = 'pending'
     RETURNING booking_id, payer_id, unit_id, amount_cents, currency, description`,
    [paymentId],
  );
}
