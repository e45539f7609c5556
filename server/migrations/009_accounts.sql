-- A user has at most one code, so issuing another replaces it.
CREATE TABLE one_time_codes (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  code_hash text NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0,
  expires_at timestamptz(3) NOT NULL
);

-- Drops a leading word such as "apt", then spaces and punctuation: `Apt. 12-b` and `12B` both become `12b`.
CREATE FUNCTION normalize_unit_label(label text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN regexp_replace(
    normalize_search_text(label),
    '^(apartment|apt|flat|no|room|ste|suite|unit)(?![a-z])|[[:space:][:punct:]]',
    '',
    'g'
  );

CREATE INDEX units_normalized_label_index ON units (normalize_unit_label(label));

-- Truncated, so that no name can exceed the size limit of an index entry.
ALTER TABLE users ADD COLUMN name_sort_key text GENERATED ALWAYS AS (left(normalize_search_text(name), 64)) STORED;

CREATE INDEX users_name_sort_key_index ON users (name_sort_key, id);
CREATE INDEX users_pending_index ON users (created_at, id) WHERE status = 'pending';
CREATE INDEX users_suspended_index ON users (id) WHERE status = 'suspended' AND deleted_at IS NULL;
CREATE INDEX users_active_role_index ON users (role) WHERE status = 'active';
