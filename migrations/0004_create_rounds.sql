CREATE TABLE rounds (
  id text PRIMARY KEY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  course_id text NOT NULL REFERENCES courses,
  event_id text,
  booking_id text,
  tee_set text NOT NULL,
  start_hole smallint NOT NULL,
  hole_count smallint NOT NULL,
  holes jsonb NOT NULL,
  tee_rating json,
  handicap numeric(3, 1),
  scoring_format text NOT NULL DEFAULT 'stroke',
  allowance_percent smallint NOT NULL DEFAULT 100,
  is_competition_mode boolean NOT NULL DEFAULT false,
  guests jsonb NOT NULL DEFAULT '[]',
  status text NOT NULL DEFAULT 'active',
  totals jsonb,
  score_checksum bigint,
  started_at timestamptz NOT NULL,
  finished_at timestamptz,
  CONSTRAINT rounds_start_hole_valid CHECK (start_hole IN (1, 10)),
  CONSTRAINT rounds_hole_count_valid CHECK (hole_count IN (9, 18)),
  CONSTRAINT rounds_handicap_range CHECK (handicap BETWEEN -10 AND 54),
  CONSTRAINT rounds_scoring_format_valid CHECK (scoring_format IN ('stroke', 'net', 'stableford')),
  CONSTRAINT rounds_allowance_percent_range CHECK (allowance_percent BETWEEN 0 AND 100),
  CONSTRAINT rounds_status_valid CHECK (status IN ('active', 'finished', 'abandoned')),
  CONSTRAINT rounds_totals_match_status CHECK ((status = 'active') = (totals IS NULL))
) WITH (toast_tuple_target = 4096);

CREATE INDEX rounds_user_history_index ON rounds (user_id, started_at DESC, id DESC);
CREATE INDEX rounds_course_id_index ON rounds (course_id, user_id);

COMMENT ON COLUMN rounds.holes IS '[{ number, par, strokeIndex }] in playing order, copied at the start';
COMMENT ON COLUMN rounds.tee_rating IS '{ courseRating, slopeRating } of the holes played, copied at the start';
COMMENT ON COLUMN rounds.guests IS '[{ id, displayName, handicap }] of the players whom the owner scores for';
COMMENT ON COLUMN rounds.totals IS 'Totals of the owner''s card, stored when the round ends so that lists and stats read no scores';
COMMENT ON COLUMN rounds.score_checksum IS 'Stored with totals; a phone compares it with its own copy of the round';

CREATE TABLE hole_scores (
  round_id text NOT NULL REFERENCES rounds ON DELETE CASCADE,
  guest_id text NOT NULL DEFAULT '',
  hole_number smallint NOT NULL,
  strokes smallint,
  putts smallint,
  tee_result text,
  ob_count smallint NOT NULL DEFAULT 0,
  is_picked_up boolean NOT NULL DEFAULT false,
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (round_id, guest_id, hole_number),
  CONSTRAINT hole_scores_hole_number_range CHECK (hole_number BETWEEN 1 AND 18),
  CONSTRAINT hole_scores_strokes_range CHECK (strokes BETWEEN 1 AND 15),
  CONSTRAINT hole_scores_putts_range CHECK (putts BETWEEN 0 AND 10),
  CONSTRAINT hole_scores_putts_within_strokes CHECK (putts <= strokes),
  CONSTRAINT hole_scores_tee_result_valid
    CHECK (tee_result IN ('fairway', 'left', 'right', 'short', 'ob', 'na')),
  CONSTRAINT hole_scores_ob_count_range CHECK (ob_count BETWEEN 0 AND 5)
);

COMMENT ON COLUMN hole_scores.guest_id IS 'An id in rounds.guests, or the empty string for the round''s owner';
COMMENT ON COLUMN hole_scores.updated_at IS 'Set by the client; the latest value wins';

CREATE TABLE tombstones (
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  record_type text NOT NULL,
  record_id text NOT NULL,
  deleted_at timestamptz NOT NULL DEFAULT now(),
  PRIMARY KEY (user_id, record_type, record_id)
);

COMMENT ON TABLE tombstones IS 'IDs of deleted records, so that a late write gets 410 and does not recreate one';
