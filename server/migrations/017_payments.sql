CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  booking_id uuid NOT NULL UNIQUE REFERENCES bookings,
  payer_id uuid NOT NULL REFERENCES users,
  -- The payer's unit at the time of the charge. A refund credits this unit, also after a move.
  unit_id uuid NOT NULL REFERENCES units,
  amount_cents integer NOT NULL CHECK (amount_cents > 0),
  currency text NOT NULL,
  description text NOT NULL,
  refund_status text CHECK (refund_status IN ('pending', 'refunded')),
  created_at timestamptz(3) NOT NULL
);

-- The ledger of the unit-account gateway. A charge is positive and a refund is negative.
CREATE TABLE account_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  idempotency_key text NOT NULL UNIQUE,
  booking_id uuid NOT NULL REFERENCES bookings,
  payer_id uuid NOT NULL REFERENCES users,
  unit_id uuid NOT NULL REFERENCES units,
  amount_cents integer NOT NULL CHECK (amount_cents <> 0),
  currency text NOT NULL,
  description text NOT NULL,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX account_entries_payer_index ON account_entries (payer_id, created_at, id);
CREATE INDEX account_entries_time_index ON account_entries (created_at, id) INCLUDE (amount_cents);
