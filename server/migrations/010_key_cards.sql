CREATE TABLE key_cards (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users,
  credential_seed bytea NOT NULL CHECK (length(credential_seed) = 32),
  issued_at timestamptz(3) NOT NULL,
  -- Moves forward on each refresh. The state 'expired' is derived from it when a row is read.
  expires_at timestamptz(3) NOT NULL,
  revoked_at timestamptz(3),
  -- False once a newer card has replaced this one.
  is_current boolean NOT NULL DEFAULT true,
  CHECK (is_current OR revoked_at IS NOT NULL)
);

CREATE UNIQUE INDEX key_cards_current_key ON key_cards (user_id) WHERE is_current;
