CREATE TABLE events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  title text NOT NULL,
  place text NOT NULL,
  description text,
  -- The built-in illustration.
  scene text NOT NULL DEFAULT 'lounge',
  starts_at timestamptz(3) NOT NULL,
  ends_at timestamptz(3) NOT NULL,
  -- NULL means no limit.
  capacity integer CHECK (capacity > 0),
  rsvp_count integer NOT NULL DEFAULT 0 CHECK (rsvp_count >= 0),
  -- Incremented with each change to rsvp_count or capacity, so that a phone can discard a late socket event.
  revision integer NOT NULL DEFAULT 0,
  cancelled_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  CHECK (ends_at > starts_at),
  CHECK (rsvp_count <= capacity)
);

CREATE INDEX events_end_index ON events (ends_at, id);

CREATE TABLE event_rsvps (
  event_id uuid NOT NULL REFERENCES events,
  user_id uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  PRIMARY KEY (user_id, event_id)
);

CREATE INDEX event_rsvps_event_index ON event_rsvps (event_id, created_at, user_id);
