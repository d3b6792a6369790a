CREATE TABLE bookings (
  id text PRIMARY KEY,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  course_id text NOT NULL REFERENCES courses,
  tee_time timestamptz NOT NULL,
  time_zone text NOT NULL,
  players smallint NOT NULL,
  status text NOT NULL DEFAULT 'confirmed',
  external_ref text,
  previous_tee_time timestamptz,
  barcode text NOT NULL,
  CONSTRAINT bookings_players_positive CHECK (players > 0),
  CONSTRAINT bookings_status_valid CHECK (status IN ('confirmed', 'cancelled')),
  CONSTRAINT bookings_external_ref_unique UNIQUE (user_id, external_ref),
  CONSTRAINT bookings_barcode_unique UNIQUE (barcode)
);

CREATE INDEX bookings_user_id_index ON bookings (user_id, tee_time);
CREATE INDEX bookings_course_id_index ON bookings (course_id);

COMMENT ON COLUMN bookings.time_zone IS 'The course''s time zone or, if it has none, that of the phone or provider';
COMMENT ON COLUMN bookings.external_ref IS 'The provider''s ID of the booking; null for a manual booking';
COMMENT ON COLUMN bookings.previous_tee_time IS 'The value of tee_time before the provider last moved it';
COMMENT ON COLUMN bookings.barcode IS 'Digits of the check-in pass. They never change, so a stored pass survives an edit';

CREATE TABLE booking_links (
  user_id text PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  account_name text NOT NULL,
  access_token text NOT NULL,
  is_expired boolean NOT NULL DEFAULT false,
  skipped_count smallint NOT NULL DEFAULT 0,
  linked_at timestamptz NOT NULL DEFAULT now(),
  synced_at timestamptz
);

COMMENT ON COLUMN booking_links.access_token IS 'Issued by the provider; never sent to a client';
COMMENT ON COLUMN booking_links.is_expired IS 'The provider no longer accepts access_token';
COMMENT ON COLUMN booking_links.skipped_count IS 'Bookings of the last refresh whose course is unknown';
COMMENT ON COLUMN booking_links.synced_at IS 'Start of the last refresh that was stored';

ALTER TABLE rounds ADD FOREIGN KEY (booking_id) REFERENCES bookings ON DELETE SET NULL;
CREATE INDEX rounds_booking_id_index ON rounds (booking_id) WHERE booking_id IS NOT NULL;
