CREATE TABLE listings (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  seller_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  description text NOT NULL DEFAULT '',
  price_cents integer NOT NULL CHECK (price_cents BETWEEN 0 AND 1000000),
  condition text NOT NULL CHECK (condition IN ('new', 'like_new', 'used')),
  photo_ids uuid[] NOT NULL DEFAULT '{}' CHECK (cardinality(photo_ids) <= 6),
  -- A deleted listing keeps its row as 'removed', because its conversations stay readable.
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'sold', 'removed')),
  -- The number of unresolved reports.
  report_count integer NOT NULL DEFAULT 0 CHECK (report_count >= 0),
  -- True while the listing awaits a manager's review.
  hidden boolean NOT NULL DEFAULT false,
  search_text text GENERATED ALWAYS AS (normalize_search_text(title || ' ' || description)) STORED,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX listings_active_index ON listings (created_at, id) WHERE status = 'active';
CREATE INDEX listings_free_index ON listings (created_at, id) WHERE status = 'active' AND price_cents = 0;
CREATE INDEX listings_seller_index ON listings (seller_id, created_at, id);
