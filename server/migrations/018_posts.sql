CREATE TABLE posts (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES users,
  text text NOT NULL,
  image_ids uuid[] NOT NULL DEFAULT '{}' CHECK (cardinality(image_ids) <= 4),
  -- Stored so that a feed page counts no likes. Updated by the statements that change post_likes.
  like_count integer NOT NULL DEFAULT 0 CHECK (like_count >= 0),
  -- True while the post awaits a manager's review.
  hidden boolean NOT NULL DEFAULT false,
  created_at timestamptz(3) NOT NULL,
  CHECK (text <> '' OR cardinality(image_ids) > 0)
);

CREATE INDEX posts_feed_index ON posts (created_at, id);
CREATE INDEX posts_author_index ON posts (author_id);

CREATE TABLE post_likes (
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (post_id, user_id)
);

CREATE INDEX post_likes_user_index ON post_likes (user_id);

CREATE TABLE post_comments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  post_id uuid NOT NULL REFERENCES posts ON DELETE CASCADE,
  author_id uuid NOT NULL REFERENCES users,
  text text NOT NULL CHECK (text <> ''),
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX post_comments_post_index ON post_comments (post_id, created_at, id) INCLUDE (author_id);
CREATE INDEX post_comments_author_index ON post_comments (author_id);
