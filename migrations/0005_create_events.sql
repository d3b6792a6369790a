CREATE TABLE events (
  id text PRIMARY KEY,
  name text NOT NULL,
  date date NOT NULL,
  course_id text NOT NULL REFERENCES courses,
  organizer_id text REFERENCES users ON DELETE SET NULL,
  status text NOT NULL DEFAULT 'open',
  hole_count smallint NOT NULL,
  holes jsonb NOT NULL,
  scoring_format text NOT NULL DEFAULT 'stroke',
  allowance_percent smallint NOT NULL DEFAULT 100,
  requires_competition_mode boolean NOT NULL DEFAULT false,
  uses_countback boolean NOT NULL DEFAULT false,
  revision integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT events_status_valid CHECK (status IN ('open', 'closed')),
  CONSTRAINT events_hole_count_valid CHECK (hole_count IN (9, 18)),
  CONSTRAINT events_scoring_format_valid CHECK (scoring_format IN ('stroke', 'net', 'stableford')),
  CONSTRAINT events_allowance_percent_range CHECK (allowance_percent BETWEEN 0 AND 100)
);

CREATE INDEX events_course_id_index ON events (course_id);
CREATE INDEX events_organizer_id_index ON events (organizer_id);

COMMENT ON COLUMN events.holes IS '[{ number, par, strokeIndex }], fixed when the event is created';
COMMENT ON COLUMN events.revision IS 'Raised by every change to the status, the members or their names';

CREATE TABLE event_members (
  event_id text NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  role text NOT NULL,
  joined_at timestamptz NOT NULL DEFAULT clock_timestamp(),
  PRIMARY KEY (event_id, user_id),
  CONSTRAINT event_members_role_valid CHECK (role IN ('player', 'gallery'))
);

CREATE INDEX event_members_user_id_index ON event_members (user_id);

CREATE TABLE event_removals (
  event_id text NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  PRIMARY KEY (event_id, user_id)
);

CREATE INDEX event_removals_user_id_index ON event_removals (user_id);

COMMENT ON TABLE event_removals IS 'Users whom the organizer removed, who cannot join again';

CREATE TABLE event_entries (
  event_id text NOT NULL REFERENCES events ON DELETE CASCADE,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  round_id text REFERENCES rounds ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
  revision integer NOT NULL DEFAULT 1,
  PRIMARY KEY (event_id, user_id),
  CONSTRAINT event_entries_round_id_unique UNIQUE (round_id)
);

CREATE INDEX event_entries_user_id_index ON event_entries (user_id);

COMMENT ON TABLE event_entries IS 'The one counting round of each player';
COMMENT ON COLUMN event_entries.round_id IS 'Null after a scored round is deleted, which withdraws the player';
COMMENT ON COLUMN event_entries.revision IS 'Incremented by every write to the round or its scores';

ALTER TABLE rounds ADD FOREIGN KEY (event_id) REFERENCES events ON DELETE SET NULL;
CREATE INDEX rounds_event_id_index ON rounds (event_id) WHERE event_id IS NOT NULL;

CREATE TABLE event_results (
  event_id text NOT NULL REFERENCES events ON DELETE CASCADE,
  join_order integer NOT NULL,
  user_id text REFERENCES users ON DELETE SET NULL,
  participants json NOT NULL,
  PRIMARY KEY (event_id, join_order)
);

CREATE INDEX event_results_user_id_index ON event_results (user_id);

COMMENT ON TABLE event_results IS 'The cards of a closed event as they stood at closing, one row for each player';
COMMENT ON COLUMN event_results.user_id IS 'Null after the account is deleted';
COMMENT ON COLUMN event_results.participants IS '[{ guestName, isWithdrawn, card }] of the player and their guests';

-- A leaderboard's version is events.revision plus the sum of its entries' revisions. These triggers
-- keep that number rising with every change that the score and round writes do not count.

CREATE FUNCTION raise_revision_for_member() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE events SET revision = revision + 1 WHERE id = coalesce(NEW.event_id, OLD.event_id);
  RETURN NULL;
END $$;

CREATE TRIGGER event_members_raise_revision AFTER INSERT OR UPDATE OR DELETE ON event_members
  FOR EACH ROW EXECUTE FUNCTION raise_revision_for_member();

CREATE FUNCTION raise_revision_for_deleted_entry() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE events SET revision = revision + OLD.revision + 1 WHERE id = OLD.event_id;
  RETURN NULL;
END $$;

CREATE TRIGGER event_entries_raise_revision AFTER DELETE ON event_entries
  FOR EACH ROW EXECUTE FUNCTION raise_revision_for_deleted_entry();

CREATE FUNCTION raise_revision_for_renamed_user() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  membership record;
BEGIN
  -- Every transaction locks events in ID order, so that no two deadlock.
  FOR membership IN SELECT event_id FROM event_members WHERE user_id = NEW.id ORDER BY event_id LOOP
    UPDATE events SET revision = revision + 1 WHERE id = membership.event_id;
  END LOOP;
  RETURN NULL;
END $$;

CREATE TRIGGER users_raise_event_revisions AFTER UPDATE OF display_name ON users
  FOR EACH ROW WHEN (OLD.display_name <> NEW.display_name)
  EXECUTE FUNCTION raise_revision_for_renamed_user();
