CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- Declared IMMUTABLE, with the dictionary named, so that generated columns and indexes can use it.
-- PL/pgSQL caches its plan, whereas a SQL function that cannot be inlined is planned again by every statement.
-- The schema is named because pg_restore runs with an empty search_path.
-- The high COST keeps the planner from choosing a generic plan that calls it for every row.
CREATE FUNCTION normalize_search_text(input text) RETURNS text
LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE STRICT COST 1000 AS $$
BEGIN
  RETURN lower(public.unaccent('public.unaccent', input));
END;
$$;

-- The LIKE pattern that finds `search` in normalized text. It treats %, _ and \ as text.
CREATE FUNCTION build_search_pattern(search text) RETURNS text
  LANGUAGE sql IMMUTABLE PARALLEL SAFE STRICT
  RETURN '%' || regexp_replace(normalize_search_text(search), '[%_\\]', '\\\&', 'g') || '%';

-- Substring match that ignores case and accents. A trigram index on normalize_search_text(input) serves it.
CREATE FUNCTION contains_search_text(input text, search text) RETURNS boolean
  LANGUAGE sql IMMUTABLE PARALLEL SAFE
  RETURN search = '' OR normalize_search_text(input) LIKE build_search_pattern(search);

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
