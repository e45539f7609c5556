CREATE TABLE audit_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL for an action taken on the command line.
  actor_id uuid REFERENCES users,
  action text NOT NULL,
  target_id uuid,
  -- No foreign key, because an entry outlives a rejected account. Names are joined when the log is read.
  subject_user_id uuid,
  detail text,
  created_at timestamptz(3) NOT NULL
);

CREATE INDEX audit_entries_time_index ON audit_entries (created_at, id);

CREATE FUNCTION reject_row_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only, got %', TG_TABLE_NAME, TG_OP;
END;
$$;

CREATE TRIGGER audit_entries_append_only
  BEFORE UPDATE OR DELETE ON audit_entries
  FOR EACH ROW EXECUTE FUNCTION reject_row_change();
