CREATE TABLE readers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text NOT NULL,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz(3) NOT NULL,
  last_synced_at timestamptz(3),
  revoked_at timestamptz(3)
);

CREATE INDEX readers_order_index ON readers (created_at, id) WHERE revoked_at IS NULL;

CREATE TABLE access_events (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  reader_id uuid REFERENCES readers,
  -- The staff member who scanned the card with the app instead of a reader.
  scanned_by uuid REFERENCES users,
  -- NULL unless the payload's HMAC was valid, because anyone can put any card id in a payload.
  holder_id uuid REFERENCES users,
  -- NULL when access was granted.
  refusal_reason text,
  created_at timestamptz(3) NOT NULL,
  CHECK (num_nonnulls(reader_id, scanned_by) = 1),
  CHECK (holder_id IS NOT NULL OR refusal_reason IS NOT NULL)
);

CREATE INDEX access_events_time_index ON access_events (created_at, id);
CREATE INDEX access_events_refused_index ON access_events (created_at, id) WHERE refusal_reason IS NOT NULL;
CREATE INDEX access_events_holder_index ON access_events (holder_id, created_at, id);
CREATE INDEX access_events_reader_index ON access_events (reader_id, created_at);

CREATE INDEX audit_entries_category_index ON audit_entries (split_part(action, '.', 1), created_at, id);
