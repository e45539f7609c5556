CREATE TABLE reports (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  post_id uuid REFERENCES posts ON DELETE CASCADE,
  listing_id uuid REFERENCES listings,
  target_id uuid GENERATED ALWAYS AS (coalesce(post_id, listing_id)) STORED,
  reporter_id uuid NOT NULL REFERENCES users,
  reason text,
  created_at timestamptz(3) NOT NULL,
  resolved_at timestamptz(3),
  CHECK (num_nonnulls(post_id, listing_id) = 1),
  -- Covers resolved reports too, so the same people cannot hide a restored item again.
  UNIQUE (target_id, reporter_id)
);

CREATE INDEX reports_post_index ON reports (post_id);
CREATE INDEX posts_review_index ON posts (created_at, id) WHERE hidden OR report_count > 0;
CREATE INDEX listings_review_index ON listings (created_at, id)
  WHERE status <> 'removed' AND (hidden OR report_count > 0);

-- Posts and listings in the one shape that a manager reviews.
CREATE VIEW moderation_targets AS
SELECT 'post' AS target_type, id, author_id, NULL::text AS title, NULL::integer AS price_cents, text,
       image_ids AS photo_ids, hidden, report_count, created_at
FROM posts
UNION ALL
SELECT 'listing', id, seller_id, title, price_cents, description, photo_ids, hidden, report_count, created_at
FROM listings
WHERE status <> 'removed';
