import { calculateDistanceM } from '@pipit/domain/geometry';
import { buildPage } from '../lib/pagination.js';
import { COURSE_SUMMARY_COLUMNS, IS_COURSE_VISIBLE_SQL } from './courses.read.service.js';

const PAGE_SIZE = 20;
const MAX_WORD_COUNT = 6;

/** Words that golfers add to or omit from a course's name. They do not narrow a search. */
const GENERIC_WORDS = ['the', 'and', 'at', 'golf', 'club', 'course', 'country', 'gc', 'cc'];

const buildWordsSql = (parameter) => `(SELECT split_search_words(${parameter}))`;

/** The position of a word's start in the course's name, or 0 when the name lacks it. */
const buildNamePositionSql = (parameter) =>
  `strpos(search_name, (SELECT join_search_words(${parameter})))`;

const buildPrefixCondition = (parameter) =>
  `list_word_prefixes(search_words) @> ${buildWordsSql(parameter)}`;

// How a word is matched. A broad search matches so many courses that reading them in order of
// distance or name fills a page sooner than finding and ranking them all.
const BROAD_MATCH = {
  isRanked: false,
  buildCondition: (parameter) => `${buildNamePositionSql(parameter)} <> 0`,
};
const PREFIX_MATCH = { isRanked: true, buildCondition: buildPrefixCondition };
const TYPO_MATCH = {
  isRanked: true,
  buildCondition: (parameter) => `(${buildPrefixCondition(parameter)}
    OR list_typo_variants(search_words) && list_typo_variants(${buildWordsSql(parameter)}))`,
};

function splitWords(text) {
  return (
    text
      .toLowerCase()
      .replaceAll(/['’]/g, '')
      .match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? []
  );
}

/** Returns the `[match, words]` pairs to try, in order, until one finds a course. */
function planAttempts(words) {
  const specificWords = words.filter((word) => !GENERIC_WORDS.includes(word));
  if (specificWords.length === 0) {
    return [[BROAD_MATCH, words]];
  }
  if (specificWords.join('').length === 1) {
    return [[BROAD_MATCH, specificWords]];
  }

  // The last word may be a generic one that is still being typed, as in "heron lakes go".
  const endsGenerically =
    specificWords.length > 1 && GENERIC_WORDS.some((word) => word.startsWith(specificWords.at(-1)));
  return [
    [PREFIX_MATCH, specificWords],
    [TYPO_MATCH, endsGenerically ? specificWords.slice(0, -1) : specificWords],
  ];
}

function queryCourses(database, userId, { position, isPlayed, offset }, [match, words]) {
  const values = [userId];
  const addValue = (value) => `$${values.push(value)}`;
  const wordParameters = words.slice(0, MAX_WORD_COUNT).map(addValue);
  const conditions = [IS_COURSE_VISIBLE_SQL, ...wordParameters.map(match.buildCondition)];
  if (isPlayed) {
    conditions.push('id IN (SELECT course_id FROM rounds WHERE user_id = $1)');
  }

  const namePositions = wordParameters.map(buildNamePositionSql);
  const distanceSql =
    position &&
    `sphere_position <-> (SELECT project_to_unit_sphere(${addValue(position.lat)}, ${addValue(position.lng)}))`;
  const orderSql = match.isRanked
    ? `least(${namePositions.join(', ')}) = 0, ${distanceSql ?? namePositions[0]}, name, id`
    : (distanceSql ?? 'name, id');

  // PostgreSQL plans a statement with an OFFSET parameter on every call, so the first page has none.
  return database.queryRows(
    `SELECT ${COURSE_SUMMARY_COLUMNS} FROM courses
     WHERE ${conditions.join(' AND ')}
     ORDER BY ${orderSql}
     LIMIT ${PAGE_SIZE + 1} OFFSET ${offset === 0 ? 0 : addValue(offset)}`,
    values,
  );
}

/**
 * Returns a page of courses whose name or town has words that begin with those of `search.text`.
 * Matches in the name come first, nearest to `search.position`. When there is no match, one typo
 * in each word is tolerated.
 */
export async function searchCourses({ database }, userId, search) {
  const { text, position, offset } = search;
  const words = splitWords(text);
  const attempts = text !== '' && words.length === 0 ? [] : planAttempts(words);

  for (const attempt of attempts) {
    const courses = await queryCourses(database, userId, search, attempt);
    if (courses.length > 0) {
      const rows = courses.map((course) => ({
        ...course,
        distanceM: position && course.lat !== null ? calculateDistanceM(position, course) : null,
      }));
      return buildPage(rows, PAGE_SIZE, () => [offset + PAGE_SIZE]);
    }
  }
  return { items: [], nextCursor: null };
}
