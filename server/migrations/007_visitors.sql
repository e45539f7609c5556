CREATE TABLE visitors (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- NULL for a walk-in, which the desk registers for a unit.
  host_id uuid REFERENCES users,
  unit_id uuid REFERENCES units,
  name text NOT NULL,
  type text NOT NULL CHECK (type IN ('guest', 'delivery')),
  note text,
  window_start timestamptz(3) NOT NULL,
  window_end timestamptz(3) NOT NULL,
  pass_code text NOT NULL CHECK (pass_code ~ '^[0-9]{6}$'),
  -- A code stays reserved after check-in, so that undoing the check-in cannot collide with a newer pass.
  is_code_reserved boolean NOT NULL DEFAULT true,
  -- The status 'expired' is derived from window_end when a row is read.
  status text NOT NULL DEFAULT 'expected' CHECK (status IN ('expected', 'checked_in', 'cancelled')),
  checked_in_by uuid REFERENCES users,
  checked_in_at timestamptz(3),
  created_at timestamptz(3) NOT NULL,
  CHECK (window_end > window_start),
  CHECK ((status = 'checked_in') = (checked_in_at IS NOT NULL))
);

CREATE UNIQUE INDEX visitors_pass_code_key ON visitors (pass_code) WHERE is_code_reserved;
CREATE INDEX visitors_host_index ON visitors (host_id, window_start, id);
CREATE INDEX visitors_expected_index ON visitors (host_id, window_end) WHERE status = 'expected';
CREATE INDEX visitors_window_index ON visitors (window_end, window_start);
