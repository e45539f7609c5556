CREATE TABLE amenities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  rules text NOT NULL DEFAULT '',
  slot_minutes integer NOT NULL CHECK (slot_minutes BETWEEN 1 AND 1440),
  -- HH:mm in the building's zone. A close_time at or before open_time is on the next day.
  open_time text NOT NULL CHECK (open_time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
  close_time text NOT NULL CHECK (close_time ~ '^([01][0-9]|2[0-3]):[0-5][0-9]$'),
  capacity integer NOT NULL CHECK (capacity > 0),
  fee_cents integer NOT NULL CHECK (fee_cents >= 0),
  max_active_per_user integer NOT NULL CHECK (max_active_per_user > 0),
  cancel_hours integer NOT NULL CHECK (cancel_hours >= 0),
  max_advance_days integer NOT NULL DEFAULT 365 CHECK (max_advance_days > 0),
  -- The built-in illustration, shown when image_id is NULL.
  scene text NOT NULL DEFAULT 'lounge',
  image_id uuid REFERENCES uploads ON DELETE SET NULL,
  archived boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX amenities_order_index ON amenities ((archived::integer), created_at, id);

CREATE TABLE amenity_closures (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  amenity_id uuid NOT NULL REFERENCES amenities,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  reason text,
  CHECK (ends_at > starts_at)
);

CREATE INDEX amenity_closures_amenity_index ON amenity_closures (amenity_id, ends_at);

CREATE TABLE bookings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  amenity_id uuid NOT NULL REFERENCES amenities,
  user_id uuid NOT NULL REFERENCES users,
  unit_id uuid REFERENCES units,
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  -- A pending_payment row past hold_expires_at is read as cancelled.
  status text NOT NULL CHECK (status IN ('pending_payment', 'confirmed', 'cancelled')),
  hold_expires_at timestamptz(3),
  -- Copied from the amenity, so that a later edit does not change the terms.
  fee_cents integer NOT NULL CHECK (fee_cents >= 0),
  cancel_deadline timestamptz(3) NOT NULL,
  cancel_cause text CHECK (cancel_cause IN ('user', 'management')),
  cancel_reason text,
  created_at timestamptz(3) NOT NULL,
  -- Overlap queries rely on the maximum duration to bound their index scan on starts_at.
  CHECK (ends_at > starts_at AND ends_at - starts_at <= interval '24 hours'),
  CHECK ((status = 'pending_payment') = (hold_expires_at IS NOT NULL))
);

CREATE INDEX bookings_amenity_index ON bookings (amenity_id, starts_at, id) WHERE status <> 'cancelled';
CREATE INDEX bookings_time_index ON bookings (starts_at, id) WHERE status <> 'cancelled';
CREATE INDEX bookings_user_index ON bookings (user_id, starts_at, id);
CREATE INDEX bookings_unconfirmed_index ON bookings (user_id, starts_at, id) WHERE status <> 'confirmed';
