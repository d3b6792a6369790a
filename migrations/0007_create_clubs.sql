CREATE TABLE clubs (
  id text PRIMARY KEY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  label text NOT NULL,
  type text NOT NULL,
  active boolean NOT NULL DEFAULT true,
  updated_at timestamptz NOT NULL DEFAULT 'epoch',
  CONSTRAINT clubs_type_valid CHECK (type IN ('driver', 'wood', 'hybrid', 'iron', 'wedge', 'putter'))
);

CREATE INDEX clubs_user_id_index ON clubs (user_id);

COMMENT ON COLUMN clubs.active IS 'False for a retired club, which keeps its shots';
COMMENT ON COLUMN clubs.updated_at IS 'Set by the client; the latest value wins. The epoch for an unedited default club';
