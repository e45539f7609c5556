CREATE TABLE uploads (
  id uuid PRIMARY KEY,
  owner_id uuid NOT NULL REFERENCES users,
  -- The number of records that show this photo.
  reference_count integer NOT NULL DEFAULT 0 CHECK (reference_count >= 0),
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX uploads_owner_index ON uploads (owner_id);
CREATE INDEX uploads_unattached_index ON uploads (created_at) WHERE reference_count = 0;

ALTER TABLE users ADD FOREIGN KEY (avatar_id) REFERENCES uploads ON DELETE SET NULL;
