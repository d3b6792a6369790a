import { applyCorrections, mergeCorrections } from './corrections.js';
import { convertDraftToCourse, describeMissingPars } from './drafts.js';
import { isDowngrade, matchCourses } from './matching.js';
import {
  convertScorecardToDraft,
  describeScorecardMismatch,
  findScorecardCourses,
} from './scorecardMatching.js';

/** Returns the drafts of two files, with the more detailed draft of a course that both describe. */
function mergeDrafts(earlierDrafts, laterDrafts) {
  const matches = matchCourses(laterDrafts, earlierDrafts);
  const matchedDrafts = new Set(matches.values());
  const mergedDrafts = laterDrafts.map((draft) => {
    const earlier = matches.get(draft);
    if (!earlier) {
      return draft;
    }
    const [kept, dropped] = isDowngrade(draft, earlier) ? [earlier, draft] : [draft, earlier];
    return { ...kept, town: kept.town ?? dropped.town };
  });
  return [...earlierDrafts.filter((draft) => !matchedDrafts.has(draft)), ...mergedDrafts];
}

/**
 * Combines parsed `files` into one plan, `{ drafts, scorecards, skippedCourses }`. A scorecard that
 * names a draft becomes its corrections, and the others remain for stored courses.
 */
export function planImport(files) {
  const drafts = files.map((file) => file.drafts).reduce(mergeDrafts);
  const skippedCourses = files.flatMap((file) => file.skippedCourses);
  const scorecards = [];

  for (const scorecard of files.flatMap((file) => file.scorecards)) {
    const matches = findScorecardCourses(scorecard, drafts);
    const reason = matches.length > 0 && describeScorecardMismatch(scorecard, matches);
    if (matches.length === 0) {
      scorecards.push(scorecard);
    } else if (reason) {
      skippedCourses.push({ name: scorecard.name, reason });
    } else {
      const [draft] = matches;
      drafts[drafts.indexOf(draft)] = {
        ...draft,
        corrections: mergeCorrections(draft.corrections, scorecard.corrections),
      };
    }
  }
  return { drafts, scorecards, skippedCourses };
}

/** Returns `{ courses, skippedCourses }` as importing `plan` into an empty database would. */
export function previewImport(plan) {
  const courses = [];
  const skippedCourses = [...plan.skippedCourses];

  for (const result of [...plan.drafts, ...plan.scorecards.map(convertScorecardToDraft)]) {
    const draft = applyCorrections(result);
    const reason = result.reason ?? describeMissingPars(draft);
    if (reason) {
      skippedCourses.push({ name: draft.name, reason });
    } else {
      courses.push(convertDraftToCourse(draft));
    }
  }
  return { courses, skippedCourses };
}
