import { calculateDistanceM } from '@pipit/domain/geometry';
import { inferHoleCount } from './corrections.js';
import { buildDraft } from './drafts.js';
import { MAX_MATCH_DISTANCE_M } from './matching.js';
import { buildNameKey, LAYOUT_SEPARATOR, listNameKeys, normalizeName } from './names.js';

const MAX_LISTED_COURSE_COUNT = 5;

/** Between the rating of the longest nine and that of the shortest eighteen. */
const MAX_NINE_HOLE_RATING = 45;

const NAME_RULES = [
  (course, name) => normalizeName(course.name) === normalizeName(name),
  (course, name) => normalizeName(course.name.split(LAYOUT_SEPARATOR)[0]) === normalizeName(name),
  (course, name) => listNameKeys(course.name).includes(buildNameKey(name)),
];

function isAtLocation(course, scorecard) {
  if (scorecard.lat !== null) {
    return calculateDistanceM(course, scorecard) <= MAX_MATCH_DISTANCE_M;
  }
  return (
    !scorecard.town || !course.town || normalizeName(course.town) === normalizeName(scorecard.town)
  );
}

/** Returns those of `courses` that `scorecard` names best. It can name a course by its ID. */
export function findScorecardCourses(scorecard, courses) {
  const identifiedCourse = courses.find((course) => course.id === scorecard.name);
  if (identifiedCourse) {
    return [identifiedCourse];
  }

  const localCourses = courses.filter((course) => isAtLocation(course, scorecard));
  const listMatches = (isMatch) => localCourses.filter((course) => isMatch(course, scorecard.name));
  return (
    NAME_RULES.values()
      .map(listMatches)
      .find((matches) => matches.length > 0) ?? []
  );
}

/** A rating for the other number of holes would move every course handicap by about 35 strokes. */
function describeRatingMismatch({ corrections }, holeCount) {
  const getRatedHoleCount = ({ courseRating }) => (courseRating > MAX_NINE_HOLE_RATING ? 18 : 9);
  const misratedTeeSet = corrections.teeSets.find(
    (teeSet) => teeSet.courseRating !== null && getRatedHoleCount(teeSet) !== holeCount,
  );
  return holeCount > 0 && misratedTeeSet
    ? `rating ${misratedTeeSet.courseRating} of tee ${misratedTeeSet.name} is not a rating for the course's ${holeCount} holes`
    : null;
}

/** Returns why `scorecard` cannot correct the `courses` that it names, or null when it can. */
export function describeScorecardMismatch(scorecard, courses) {
  if (courses.length > 1) {
    const descriptions = courses
      .slice(0, MAX_LISTED_COURSE_COUNT)
      .map(({ id, name, town }) => [name, town, id && `ID ${id}`].filter(Boolean).join(', '));
    return `the scorecard fits ${courses.length} courses (${descriptions.join('; ')}); give the full name, a town or the ID`;
  }

  const [{ name, holes }] = courses;
  const extraHole = scorecard.corrections.holes.find((hole) => hole.number > holes.length);
  return holes.length > 0 && extraHole
    ? `the scorecard has hole ${extraHole.number}, but ${name} has ${holes.length} holes`
    : describeRatingMismatch(scorecard, holes.length || inferHoleCount(scorecard.corrections));
}

/** Returns the draft of the new course that `scorecard` describes, or a report if it has no position. */
export function convertScorecardToDraft(scorecard) {
  const reason =
    scorecard.lat === null
      ? 'no course has this name; correct it, or add latitude and longitude columns to create the course'
      : describeRatingMismatch(scorecard, inferHoleCount(scorecard.corrections));
  return reason ? { name: scorecard.name, reason } : buildDraft(scorecard);
}
