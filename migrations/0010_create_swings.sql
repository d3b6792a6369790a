CREATE TABLE swings (
  id text PRIMARY KEY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  status text NOT NULL DEFAULT 'analyzing',
  failure_code text,
  camera_view text,
  handedness text,
  tempo json,
  video json,
  phases json NOT NULL DEFAULT '[]',
  created_at timestamptz(3) NOT NULL DEFAULT now(),
  CONSTRAINT swings_status_valid CHECK (status IN ('analyzing', 'done', 'failed')),
  CONSTRAINT swings_camera_view_valid CHECK (camera_view IN ('face-on', 'down-the-line')),
  CONSTRAINT swings_handedness_valid CHECK (handedness IN ('right', 'left')),
  CONSTRAINT swings_failure_code_matches_status
    CHECK ((status = 'failed') = (failure_code IS NOT NULL)),
  CONSTRAINT swings_video_matches_status CHECK ((status = 'done') = (video IS NOT NULL))
);

CREATE INDEX swings_user_history_index ON swings (user_id, created_at DESC, id DESC);

COMMENT ON COLUMN swings.tempo IS '{ backswingMs, downswingMs, ratio }';
COMMENT ON COLUMN swings.video IS '{ width, height, durationMs, frameRate } of the rendition';
COMMENT ON COLUMN swings.phases IS '[{ name, frameMs, issues, checks }], with times in the rendition';
COMMENT ON COLUMN swings.created_at IS 'In milliseconds, the precision of a list cursor';
