CREATE TABLE updates (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  author_id uuid NOT NULL REFERENCES users,
  title text NOT NULL,
  body text NOT NULL,
  urgent boolean NOT NULL,
  -- An urgent update starts pinned, and stays urgent after a manager unpins it.
  is_pinned boolean NOT NULL,
  image_id uuid REFERENCES uploads,
  -- The number of update_reads rows, stored so that a list counts nothing.
  read_count integer NOT NULL DEFAULT 0,
  created_at timestamptz(3) NOT NULL,
  edited_at timestamptz(3),
  CHECK (urgent OR NOT is_pinned)
);

CREATE INDEX updates_list_index ON updates ((is_pinned::integer), created_at, id);
CREATE INDEX updates_latest_index ON updates (created_at, id);

CREATE TABLE update_reads (
  update_id uuid NOT NULL REFERENCES updates ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users,
  PRIMARY KEY (update_id, user_id)
);
