CREATE TABLE bookings (
  id text PRIMARY KEY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  course_id text NOT NULL REFERENCES courses,
  tee_time timestamptz NOT NULL,
  players smallint NOT NULL,
  external_ref text,
  CONSTRAINT bookings_players_positive CHECK (players > 0)
);

CREATE INDEX bookings_user_id_index ON bookings (user_id, tee_time);
CREATE INDEX bookings_course_id_index ON bookings (course_id);

ALTER TABLE rounds ADD FOREIGN KEY (booking_id) REFERENCES bookings ON DELETE SET NULL;
CREATE INDEX rounds_booking_id_index ON rounds (booking_id) WHERE booking_id IS NOT NULL;
