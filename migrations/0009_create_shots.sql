CREATE TABLE shots (
  id text PRIMARY KEY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  round_id text REFERENCES rounds ON DELETE CASCADE,
  club_id text REFERENCES clubs ON DELETE CASCADE,
  start_lat double precision NOT NULL,
  start_lng double precision NOT NULL,
  end_lat double precision NOT NULL,
  end_lng double precision NOT NULL,
  distance_m double precision NOT NULL,
  elev_diff_m double precision,
  created_at timestamptz NOT NULL,
  updated_at timestamptz NOT NULL,
  CONSTRAINT shots_distance_range CHECK (round(distance_m) BETWEEN 5 AND 450)
);

CREATE INDEX shots_user_history_index ON shots (user_id, created_at DESC, id DESC);
CREATE INDEX shots_round_id_index ON shots (round_id);
CREATE INDEX shots_club_id_index ON shots (club_id);

COMMENT ON COLUMN shots.club_id IS 'Null for an untagged shot. A club is deleted only with its user';
COMMENT ON COLUMN shots.elev_diff_m IS 'Terrain height at the landing minus at the start; null without terrain';
COMMENT ON COLUMN shots.updated_at IS 'Set by the client; the latest value wins';
