import { calculateDistanceM } from '@pipit/domain/geometry';
import { buildPage } from '../lib/pagination.js';
import { COURSE_SUMMARY_COLUMNS, IS_COURSE_VISIBLE_SQL } from './courses.read.service.js';

const PAGE_SIZE = 20;
const MAX_WORD_COUNT = 6;

/** Words that golfers add to or omit from a course's name. They do not narrow a search. */
const GENERIC_WORDS = new Set([
  'the',
  'and',
  'at',
  'golf',
  'club',
  'course',
  'country',
  'gc',
  'cc',
]);

function selectSearchWords(text) {
  const words = text
    .toLowerCase()
    .replaceAll(/['’]/g, '')
    .split(/[^\p{L}\p{M}\p{N}]+/u)
    .filter(Boolean);
  const specificWords = words.filter((word) => !GENERIC_WORDS.has(word));
  return (specificWords.length > 0 ? specificWords : words).slice(0, MAX_WORD_COUNT);
}

function buildPrefixCondition(wordsSql) {
  return `list_word_prefixes(search_words) @> ${wordsSql}`;
}

function buildTypoCondition(wordsSql) {
  return `(${buildPrefixCondition(wordsSql)}
    OR list_typo_variants(search_words) && list_typo_variants(${wordsSql}))`;
}

function queryCourses(database, { userId, words, position, isPlayed, offset }, buildWordCondition) {
  const values = [userId, offset];
  const addValue = (value) => `$${values.push(value)}`;
  const conditions = [IS_COURSE_VISIBLE_SQL];
  const sortKeys = [];

  for (const word of words) {
    conditions.push(buildWordCondition(`(SELECT split_search_words(${addValue(word)}))`));
  }
  if (isPlayed) {
    conditions.push('id IN (SELECT course_id FROM rounds WHERE user_id = $1)');
  }
  if (words.length > 0) {
    // Whole words come before words that only begin with the text.
    sortKeys.push(`search_words @> (SELECT split_search_words(${addValue(words.join(' '))})) DESC`);
  }
  if (position) {
    sortKeys.push(
      `sphere_position <-> (SELECT project_to_unit_sphere(${addValue(position.lat)}, ${addValue(position.lng)}))`,
    );
  }
  // The GiST index serves a nearest-first scan only when distance is the sole sort key.
  if (words.length > 0 || !position) {
    sortKeys.push('name', 'id');
  }

  return database.queryRows(
    `SELECT ${COURSE_SUMMARY_COLUMNS} FROM courses
     WHERE ${conditions.join(' AND ')}
     ORDER BY ${sortKeys.join(', ')}
     LIMIT ${PAGE_SIZE + 1} OFFSET $2`,
    values,
  );
}

/**
 * Returns a page of courses whose name or town has words that begin with those of `text`, nearest
 * to `position` first. When there is none, one typo in each word is tolerated.
 */
export async function searchCourses({ database }, userId, { text, position, isPlayed, offset }) {
  const search = { userId, words: selectSearchWords(text), position, isPlayed, offset };
  if (text !== '' && search.words.length === 0) {
    return { items: [], nextCursor: null };
  }

  let courses = await queryCourses(database, search, buildPrefixCondition);
  if (courses.length === 0 && search.words.length > 0) {
    courses = await queryCourses(database, search, buildTypoCondition);
  }

  const rows = courses.map((course) => ({
    ...course,
    distanceM: position && course.lat !== null ? calculateDistanceM(position, course) : null,
  }));
  return buildPage(rows, PAGE_SIZE, () => [offset + PAGE_SIZE]);
}
