CREATE EXTENSION IF NOT EXISTS cube;
CREATE EXTENSION IF NOT EXISTS unaccent;

-- These functions have SQL-standard bodies, which bind their references at creation. The indexes
-- that use them therefore rebuild under the empty search_path of pg_restore.

CREATE FUNCTION split_search_words(search_text text) RETURNS text[]
  IMMUTABLE STRICT PARALLEL SAFE
  RETURN array_remove(
    regexp_split_to_array(
      replace(lower(unaccent('unaccent'::regdictionary, search_text)), '''', ''),
      '[[:space:][:punct:]]+'
    ),
    ''
  );

CREATE FUNCTION join_search_words(search_text text) RETURNS text
  IMMUTABLE STRICT PARALLEL SAFE
  RETURN ' ' || array_to_string(split_search_words(search_text), ' ');

COMMENT ON FUNCTION join_search_words IS 'A space precedes each word, so a substring search finds word starts';

CREATE FUNCTION list_word_prefixes(words text[]) RETURNS text[]
  IMMUTABLE STRICT PARALLEL SAFE COST 10000
  RETURN ARRAY(
    SELECT left(word, prefix_length)
    FROM unnest(words) AS word, generate_series(1, length(word)) AS prefix_length
  );

CREATE FUNCTION list_typo_variants(words text[]) RETURNS text[]
  IMMUTABLE STRICT PARALLEL SAFE COST 10000
  RETURN words || ARRAY(
    SELECT overlay(word PLACING '' FROM letter_index FOR 1)
    FROM unnest(words) AS word, generate_series(1, length(word)) AS letter_index
    WHERE length(word) >= 4
  );

COMMENT ON FUNCTION list_typo_variants IS
  'Each word and its one-letter deletions. Two words share a variant when one insertion, deletion, substitution or transposition separates them.';

CREATE FUNCTION project_to_unit_sphere(lat double precision, lng double precision) RETURNS cube
  IMMUTABLE STRICT PARALLEL SAFE
  RETURN cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]);

ALTER TABLE courses
  ADD COLUMN search_words text[] NOT NULL
    GENERATED ALWAYS AS (split_search_words(name || ' ' || coalesce(town, ''))) STORED,
  ADD COLUMN search_name text NOT NULL GENERATED ALWAYS AS (join_search_words(name)) STORED,
  ADD COLUMN sphere_position cube
    GENERATED ALWAYS AS (project_to_unit_sphere(lat, lng)) STORED;

COMMENT ON COLUMN courses.sphere_position IS 'Chord distance orders courses as great-circle distance does';

CREATE INDEX courses_name_index ON courses (name, id);
CREATE INDEX courses_sphere_position_index ON courses USING gist (sphere_position);
CREATE INDEX courses_word_prefixes_index ON courses USING gin (list_word_prefixes(search_words));
CREATE INDEX courses_typo_variants_index ON courses USING gin (list_typo_variants(search_words));
