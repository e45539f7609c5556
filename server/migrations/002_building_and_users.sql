CREATE TABLE building (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  name text NOT NULL DEFAULT 'Fanlight',
  time_zone text NOT NULL DEFAULT 'UTC',
  currency text NOT NULL DEFAULT 'USD',
  desk_phone text,
  -- NULL until a manager first saves the settings.
  configured_at timestamptz(3),
  setup_dismissed_at timestamptz(3)
);

INSERT INTO building DEFAULT VALUES;

CREATE TABLE units (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  label text NOT NULL,
  floor integer NOT NULL
);

CREATE UNIQUE INDEX units_label_key ON units (lower(label));
CREATE INDEX units_order_index ON units (floor, length(label), label);
CREATE INDEX units_search_index ON units USING gin (normalize_search_text(label) gin_trgm_ops) WITH (fastupdate = off);

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text UNIQUE,
  -- NULL until an invited user redeems a one-time code, and after the account is deleted.
  password_hash text,
  name text NOT NULL,
  role text NOT NULL CHECK (role IN ('resident', 'staff', 'manager')),
  status text NOT NULL CHECK (status IN ('pending', 'active', 'suspended')),
  unit_id uuid REFERENCES units,
  avatar_id uuid,
  phone text,
  is_unit_visible boolean NOT NULL DEFAULT false,
  muted_categories text[] NOT NULL DEFAULT '{}',
  created_at timestamptz(3) NOT NULL,
  deleted_at timestamptz(3),
  CHECK ((email IS NULL) = (deleted_at IS NOT NULL))
);

CREATE INDEX users_unit_index ON users (unit_id, status);
CREATE INDEX users_search_index ON users
  USING gin (normalize_search_text(name) gin_trgm_ops, normalize_search_text(email) gin_trgm_ops)
  WITH (fastupdate = off);

-- What any active user may know about another. Join it wherever a record names a person.
CREATE VIEW user_summaries AS
SELECT
  users.id,
  users.name AS sort_name,
  json_build_object(
    'id', users.id,
    'name', users.name,
    'role', users.role,
    'avatarId', users.avatar_id,
    'unitLabel', CASE WHEN users.is_unit_visible THEN (SELECT label FROM units WHERE units.id = users.unit_id) END
  ) AS summary
FROM users;
