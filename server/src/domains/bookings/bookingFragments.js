// SQL shared by this domain's query files. In every fragment, $1 is the current time.

export const MAX_DURATION = `interval '24 hours'`;

const IS_EXPIRED_HOLD = `(bookings.status = 'pending_payment' AND bookings.hold_expires_at <= $1)`;

/** Confirmed, or held and not yet expired. */
export const IS_ACTIVE = `(bookings.status <> 'cancelled' AND NOT ${IS_EXPIRED_HOLD})`;

/** A booking lasts at most 24 hours, so the redundant bound on starts_at limits the index scan. */
function buildEndsAfterCondition(placeholder) {
  return `bookings.ends_at > ${placeholder}
          AND bookings.starts_at > ${placeholder}::timestamptz - ${MAX_DURATION}`;
}

export const IS_UPCOMING = `(${IS_ACTIVE} AND ${buildEndsAfterCondition('$1')})`;

/** $2 and $3 are the start and end of the period. */
export const OVERLAPS_PERIOD = `(${buildEndsAfterCondition('$2')} AND bookings.starts_at < $3)`;

export const SELECT_BOOKINGS = `
  SELECT bookings.id, bookings.amenity_id, amenities.name AS amenity_name, amenities.scene AS amenity_scene,
         amenities.image_id AS amenity_image_id, bookings.user_id,
         (SELECT summary FROM user_summaries WHERE id = bookings.user_id) AS "user",
         (SELECT label FROM units WHERE id = bookings.unit_id) AS unit_label,
         bookings.starts_at AS start, bookings.ends_at AS "end",
         bookings.fee_cents, bookings.cancel_deadline, bookings.hold_expires_at, bookings.cancel_reason,
         payments.id AS payment_id, payments.refund_status,
         CASE WHEN ${IS_EXPIRED_HOLD} THEN 'cancelled' ELSE bookings.status END AS status,
         CASE WHEN ${IS_EXPIRED_HOLD} THEN 'expired' ELSE bookings.cancel_cause END AS cancel_cause
  FROM bookings
  JOIN amenities ON amenities.id = bookings.amenity_id
  LEFT JOIN payments ON payments.booking_id = bookings.id`;
