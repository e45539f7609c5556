CREATE TABLE packages (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  unit_id uuid NOT NULL REFERENCES units,
  carrier text NOT NULL,
  storage_location text,
  search_text text GENERATED ALWAYS AS (normalize_search_text(carrier || ' ' || coalesce(storage_location, ''))) STORED,
  photo_id uuid,
  logged_by uuid NOT NULL REFERENCES users,
  created_at timestamptz(3) NOT NULL,
  -- The collector is a recipient, by id, or anyone else, by name.
  collector_id uuid REFERENCES users,
  collector_name text,
  released_by uuid REFERENCES users,
  collected_at timestamptz(3),
  CHECK (collector_id IS NULL OR collector_name IS NULL),
  CHECK ((collected_at IS NULL) = (released_by IS NULL))
);

CREATE INDEX packages_waiting_index ON packages (created_at, id) WHERE collected_at IS NULL;
CREATE INDEX packages_collected_index ON packages (collected_at, id) WHERE collected_at IS NOT NULL;
CREATE INDEX packages_unit_index ON packages (unit_id);
CREATE INDEX packages_search_index ON packages USING gin (search_text gin_trgm_ops) WITH (fastupdate = off);

-- The unit's residents when the package was logged, so that a later occupant never sees it.
CREATE TABLE package_recipients (
  package_id uuid NOT NULL REFERENCES packages ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  -- Copied from the package so that one index serves a resident's lists and counts.
  collected_at timestamptz(3),
  PRIMARY KEY (package_id, user_id)
);

CREATE INDEX package_recipients_user_index ON package_recipients (user_id, collected_at, package_id);
