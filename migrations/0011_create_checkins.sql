CREATE TABLE checkin_keys (
  course_id text PRIMARY KEY REFERENCES courses ON DELETE CASCADE,
  key_hash text NOT NULL,
  CONSTRAINT checkin_keys_key_hash_unique UNIQUE (key_hash)
);

COMMENT ON COLUMN checkin_keys.key_hash IS 'SHA-256 of the bearer token of the course''s scanner, in hexadecimal';

CREATE TABLE checkins (
  id text PRIMARY KEY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  course_id text REFERENCES courses ON DELETE SET NULL,
  course_name text NOT NULL,
  local_date date NOT NULL,
  points integer NOT NULL,
  checked_in_at timestamptz NOT NULL,
  CONSTRAINT checkins_points_positive CHECK (points > 0),
  CONSTRAINT checkins_visit_unique UNIQUE (course_id, user_id, local_date)
);

CREATE INDEX checkins_user_history_index ON checkins (user_id, checked_in_at DESC, id DESC);

COMMENT ON TABLE checkins IS 'The points ledger. A row outlives its booking and its course';
