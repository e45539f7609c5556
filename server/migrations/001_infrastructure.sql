CREATE EXTENSION IF NOT EXISTS unaccent;

-- Declared IMMUTABLE, with the dictionary named, so that generated columns and indexes can use it.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN lower(unaccent('unaccent', input));

-- Substring match that ignores case and accents. Unlike LIKE, it treats % and _ as text.
CREATE FUNCTION contains_search_text(input text, search text) RETURNS boolean
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN search = '' OR strpos(normalize_search_text(input), normalize_search_text(search)) > 0;

-- Layout required by rate-limiter-flexible. Unlogged, because a crash only resets the counters.
CREATE UNLOGGED TABLE rate_limits (
  key text PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- Layout required by @socket.io/postgres-adapter for payloads over the NOTIFY size limit.
CREATE UNLOGGED TABLE socket_io_attachments (
  id bigserial UNIQUE,
  created_at timestamptz DEFAULT now(),
  payload bytea
);
