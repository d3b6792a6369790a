CREATE TABLE photo_cards (
  id text PRIMARY KEY,
  round_id text NOT NULL REFERENCES rounds ON DELETE CASCADE,
  frame_id text NOT NULL,
  created_at timestamptz NOT NULL,
  CONSTRAINT photo_cards_frame_id_valid
    CHECK (frame_id IN ('mascot', 'classic', 'big-score', 'minimal'))
);

CREATE INDEX photo_cards_round_id_index ON photo_cards (round_id);

COMMENT ON TABLE photo_cards IS 'Each row has one JPEG, named after its id, in its round''s media directory';
COMMENT ON COLUMN photo_cards.created_at IS 'When the phone rendered the card, which can be long before its upload';
