CREATE TABLE courses (
  id text PRIMARY KEY,
  name text NOT NULL,
  town text,
  lat double precision,
  lng double precision,
  time_zone text,
  hole_count smallint,
  par smallint,
  has_map boolean NOT NULL DEFAULT false,
  has_video boolean NOT NULL DEFAULT false,
  has_checkin boolean NOT NULL DEFAULT false,
  tee_sets json NOT NULL,
  outlines json NOT NULL DEFAULT '[]',
  terrain json,
  attribution text,
  osm_id text,
  name_keys text[],
  corrections json,
  is_user_added boolean NOT NULL DEFAULT false,
  author_id text REFERENCES users ON DELETE SET NULL,
  updated_at timestamptz NOT NULL DEFAULT now(),
  CONSTRAINT courses_position_complete CHECK ((lat IS NULL) = (lng IS NULL)),
  CONSTRAINT courses_lat_range CHECK (lat BETWEEN -90 AND 90),
  CONSTRAINT courses_lng_range CHECK (lng BETWEEN -180 AND 180),
  CONSTRAINT courses_hole_count_valid CHECK (hole_count IN (9, 18))
);

CREATE INDEX courses_author_id_index ON courses (author_id) WHERE author_id IS NOT NULL;
CREATE INDEX courses_name_keys_index ON courses USING gin (name_keys);

COMMENT ON COLUMN courses.hole_count IS 'Null for a catalog entry, which has no holes';
COMMENT ON COLUMN courses.tee_sets IS '[{ name, courseRating, slopeRating }], rated over hole_count holes';
COMMENT ON COLUMN courses.outlines IS '[{ type, holeNumbers, rings }]; a ring is a list of [lng, lat]';
COMMENT ON COLUMN courses.terrain IS '{ south, west, latStep, lngStep, rowCount, columnCount, elevationsDm }';
COMMENT ON COLUMN courses.osm_id IS 'Number of the facility''s OpenStreetMap element, which its courses share';
COMMENT ON COLUMN courses.name_keys IS 'Normalized forms of an imported name, by which a scorecard file finds the course';
COMMENT ON COLUMN courses.corrections IS '{ holes, teeSets } from scorecard files, applied again after each map import';
COMMENT ON COLUMN courses.is_user_added IS 'Visible only to its author and to users who play or follow a round on it';

CREATE TABLE course_holes (
  course_id text NOT NULL REFERENCES courses ON DELETE CASCADE,
  number smallint NOT NULL,
  par smallint NOT NULL,
  stroke_index smallint,
  tee_points json NOT NULL DEFAULT '[]',
  line json NOT NULL DEFAULT '[]',
  green_front json,
  green_center json,
  green_back json,
  video_path text,
  PRIMARY KEY (course_id, number),
  CONSTRAINT course_holes_number_range CHECK (number BETWEEN 1 AND 18),
  CONSTRAINT course_holes_par_range CHECK (par BETWEEN 3 AND 6),
  CONSTRAINT course_holes_stroke_index_range CHECK (stroke_index BETWEEN 1 AND 18)
);

COMMENT ON COLUMN course_holes.line IS '[{ lat, lng }] from the back tee to the green';
COMMENT ON COLUMN course_holes.video_path IS 'Flyover file, relative to MEDIA_DIRECTORY';

CREATE TABLE incomplete_courses (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  summary json NOT NULL,
  draft json NOT NULL
);

COMMENT ON TABLE incomplete_courses IS 'Imported courses that are hidden from players until a scorecard file supplies their missing pars';
COMMENT ON COLUMN incomplete_courses.summary IS 'The draft without its lines and outlines, for matching';

CREATE TABLE player_scorecards (
  course_id text NOT NULL REFERENCES courses ON DELETE CASCADE,
  user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
  holes json NOT NULL,
  PRIMARY KEY (user_id, course_id)
);

COMMENT ON TABLE player_scorecards IS 'Pars or stroke indexes that a player supplied for a course that lacks them';
