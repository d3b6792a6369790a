CREATE TABLE chat_messages (
  event_id text NOT NULL REFERENCES events ON DELETE CASCADE,
  id text NOT NULL,
  sequence_number integer NOT NULL,
  user_id text REFERENCES users ON DELETE SET NULL,
  role text NOT NULL,
  text text,
  sent_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (event_id, id),
  CONSTRAINT chat_messages_sequence_number_unique UNIQUE (event_id, sequence_number),
  CONSTRAINT chat_messages_role_valid CHECK (role IN ('player', 'gallery')),
  CONSTRAINT chat_messages_text_length CHECK (char_length(text) BETWEEN 1 AND 500)
);

CREATE INDEX chat_messages_user_id_index ON chat_messages (user_id);
CREATE INDEX chat_messages_tombstones_index ON chat_messages (event_id) WHERE text IS NULL;

COMMENT ON COLUMN chat_messages.sequence_number IS 'Counts from 1 in each event, in commit order and without gaps';
COMMENT ON COLUMN chat_messages.role IS 'The author''s role when the message was sent';
COMMENT ON COLUMN chat_messages.text IS 'Null in the tombstone of a deleted message';

CREATE TABLE chat_reports (
  event_id text NOT NULL,
  message_id text NOT NULL,
  reporter_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (event_id, message_id, reporter_id),
  FOREIGN KEY (event_id, message_id) REFERENCES chat_messages ON DELETE CASCADE
);

CREATE INDEX chat_reports_reporter_id_index ON chat_reports (reporter_id);

CREATE TABLE user_blocks (
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (user_id, blocked_user_id),
  CONSTRAINT user_blocks_users_differ CHECK (user_id <> blocked_user_id)
);

CREATE INDEX user_blocks_blocked_user_id_index ON user_blocks (blocked_user_id);

COMMENT ON TABLE user_blocks IS 'user_id receives no messages of blocked_user_id, in any event';

CREATE TABLE socket_io_attachments (
  id bigserial PRIMARY KEY,
  created_at timestamptz NOT NULL DEFAULT now(),
  payload bytea
);

COMMENT ON TABLE socket_io_attachments IS 'Notifications too large for NOTIFY, in the layout that @socket.io/postgres-adapter requires';
