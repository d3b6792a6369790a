import { customAlphabet } from 'nanoid';
import { applyCorrections, mergeCorrections } from '../course-import/corrections.js';
import { convertDraftToCourse, describeMissingPars } from '../course-import/drafts.js';
import { isDowngrade, matchCourses } from '../course-import/matching.js';
import {
  convertScorecardToDraft,
  describeScorecardMismatch,
  findScorecardCourses,
} from '../course-import/scorecardMatching.js';
import {
  deleteIncompleteCourses,
  getIncompleteDraft,
  listIncompleteCourses,
  addIncompleteDraft,
} from './courses.importIncomplete.service.js';
import {
  fillMissingTowns,
  listCoursesAround,
  listCoursesNamed,
  optimizeCourseSearch,
  saveCourses,
} from './courses.importStore.service.js';
import { getCourse } from './courses.read.service.js';

const BATCH_SIZE = 100;

/** Operators pass course IDs to commands, where a leading hyphen would read as an option. */
const createCourseId = customAlphabet('0123456789abcdefghijklmnopqrstuvwxyz', 16);

/**
 * Returns `{ status, draft, reason? }` for `sourceDraft` and the `storedCourse` that it matches, if
 * any. `status` is added, updated, kept (the stored course has more detail), incomplete or skipped.
 */
function resolveOutcome(sourceDraft, storedCourse) {
  const isCatalogEntry = sourceDraft.holes.length === 0;
  const storedAttribution = isCatalogEntry ? storedCourse?.attribution : null;
  const draft = applyCorrections({
    ...sourceDraft,
    id: storedCourse?.id ?? createCourseId(),
    town: sourceDraft.town ?? storedCourse?.town ?? null,
    osmId: sourceDraft.osmId ?? storedCourse?.osmId ?? null,
    attribution: sourceDraft.attribution ?? storedAttribution ?? null,
    hasCheckin: storedCourse?.hasCheckin ?? false,
    corrections: mergeCorrections(storedCourse?.corrections, sourceDraft.corrections),
  });

  if (isCatalogEntry && storedCourse?.holes.length > 0) {
    return { status: 'kept', draft: { ...sourceDraft, id: draft.id } };
  }
  if (storedCourse && isDowngrade(draft, storedCourse)) {
    return {
      status: 'skipped',
      draft,
      reason: `the file has fewer holes or greens than course ${draft.id}, which is unchanged`,
    };
  }
  const reason = describeMissingPars(draft);
  if (reason) {
    return { status: isCatalogEntry ? 'skipped' : 'incomplete', draft: sourceDraft, reason };
  }
  return { status: storedCourse ? 'updated' : 'added', draft };
}

function selectDrafts(outcomes, ...statuses) {
  return outcomes.filter(({ status }) => statuses.includes(status)).map(({ draft }) => draft);
}

/** Returns `drafts` with the corrections of the incomplete courses that they replace. */
async function replaceIncompleteCourses(dependencies, drafts) {
  const playableDrafts = drafts.filter((draft) => draft.holes.length > 0);
  const matches = matchCourses(playableDrafts, await listIncompleteCourses(dependencies));
  await deleteIncompleteCourses(
    dependencies,
    [...matches.values()].map((course) => course.incompleteId),
  );

  return drafts.map((draft) =>
    matches.has(draft)
      ? {
          ...draft,
          corrections: mergeCorrections(matches.get(draft).corrections, draft.corrections),
        }
      : draft,
  );
}

async function saveOutcomes(dependencies, outcomes, reportProgress) {
  const drafts = selectDrafts(outcomes, 'added', 'updated');
  for (let start = 0; start < drafts.length; start += BATCH_SIZE) {
    const batch = drafts.slice(start, start + BATCH_SIZE);
    await saveCourses(dependencies, batch);
    reportProgress?.(start + batch.length, drafts.length);
  }
  for (const draft of selectDrafts(outcomes, 'incomplete')) {
    await addIncompleteDraft(dependencies, draft);
  }
  await fillMissingTowns(dependencies, selectDrafts(outcomes, 'kept'));
  return outcomes;
}

async function importDrafts(dependencies, sourceDrafts, reportProgress) {
  if (sourceDrafts.length === 0) {
    return [];
  }
  const drafts = await replaceIncompleteCourses(dependencies, sourceDrafts);
  const matches = matchCourses(drafts, await listCoursesAround(dependencies, drafts));
  const outcomes = drafts.map((draft) => resolveOutcome(draft, matches.get(draft)));
  return saveOutcomes(dependencies, outcomes, reportProgress);
}

/** Returns the courses that `scorecard` names. An incomplete course stands for its catalog entry. */
async function findStoredScorecardCourses(dependencies, scorecard) {
  const incompleteCourses = await listIncompleteCourses(dependencies);
  const namedCourses = await listCoursesNamed(dependencies, scorecard.name);
  const courses = findScorecardCourses(scorecard, [...incompleteCourses, ...namedCourses]);
  const matches = matchCourses(
    courses.filter((course) => !course.incompleteId),
    incompleteCourses,
  );
  return [...new Set(courses.map((course) => matches.get(course) ?? course))];
}

async function importScorecard(dependencies, scorecard) {
  const courses = await findStoredScorecardCourses(dependencies, scorecard);
  const [course] = courses;
  const newDraft = course ? null : convertScorecardToDraft(scorecard);
  const reason = course ? describeScorecardMismatch(scorecard, courses) : newDraft.reason;
  if (reason) {
    return [{ status: 'skipped', draft: scorecard, reason }];
  }
  if (newDraft) {
    return importDrafts(dependencies, [newDraft]);
  }

  const { corrections } = scorecard;
  if (course.incompleteId) {
    const draft = await getIncompleteDraft(dependencies, course.incompleteId);
    return importDrafts(dependencies, [{ ...draft, corrections }]);
  }
  const draft = { ...(await getCourse(dependencies, null, course.id)), corrections };
  return saveOutcomes(dependencies, [resolveOutcome(draft, course)]);
}

/**
 * Stores the result of `planImport` in one transaction. Returns `{ importedCourses,
 * skippedCourses }`, where an imported course is `{ status, draft }` and `draft.id` is its ID.
 */
export function importCourses({ database }, plan, reportProgress) {
  return database.runTransaction(async (transaction) => {
    const dependencies = { database: transaction };
    // Concurrent imports would each add the courses that the other has not committed.
    await transaction.queryRows(`SELECT pg_advisory_xact_lock(hashtext('course-import'))`);

    const outcomes = await importDrafts(dependencies, plan.drafts, reportProgress);
    for (const scorecard of plan.scorecards) {
      outcomes.push(...(await importScorecard(dependencies, scorecard)));
    }
    // Corrections to a catalog entry apply to the stored course that was kept in its place.
    for (const draft of selectDrafts(outcomes, 'kept').filter(({ corrections }) => corrections)) {
      outcomes.push(...(await importScorecard(dependencies, { ...draft, name: draft.id })));
    }
    if (outcomes.length >= BATCH_SIZE) {
      await optimizeCourseSearch(dependencies);
    }

    const importedOutcomes = outcomes.filter(({ reason }) => !reason);
    const reports = outcomes
      .filter(({ reason }) => reason)
      .map(({ draft, reason }) => ({ name: draft.name, reason }));
    return {
      importedCourses: [
        ...new Map(importedOutcomes.map((outcome) => [outcome.draft.id, outcome])).values(),
      ],
      skippedCourses: [...plan.skippedCourses, ...reports],
    };
  });
}

/** Returns one of the `importedCourses` of `importCourses` in the shape of `GET /courses/:id`. */
export async function getImportedCourse(dependencies, { status, draft }) {
  const isCatalogEntry = status !== 'kept' && draft.holes.length === 0;
  return isCatalogEntry
    ? convertDraftToCourse(draft)
    : { ...(await getCourse(dependencies, null, draft.id)), isOwn: false };
}
