-- A device token lets a background task read the notifications of one session, and nothing else.
CREATE TABLE push_tokens (
  session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE
);

CREATE INDEX notifications_age_index ON notifications (created_at);
