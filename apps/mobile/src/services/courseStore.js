import {
  applyScorecard,
  buildScorecardCourse,
  newCourseSchema,
  scorecardSchema,
} from '@pipit/domain/courses';
import { createStore } from 'zustand/vanilla';
import { STAGES } from './outbox/index.js';

const COURSE_PREFIX = 'course:';
const SUMMARY_PREFIX = 'courseSummary:';

function summarizeCourse({ holes, outlines, terrain, teeSets, ...summary }) {
  return summary;
}

function buildRecords(course) {
  return {
    [COURSE_PREFIX + course.id]: course,
    [SUMMARY_PREFIX + course.id]: summarizeCourse(course),
  };
}

/**
 * Opens the courses stored on this phone, which never expire. `store` holds every course's summary
 * in `summariesById`, and the whole courses loaded so far in `coursesById`.
 */
export async function openCourseStore({ api, recordStore, outbox }) {
  const summaries = await recordStore.readRecords(SUMMARY_PREFIX);
  const store = createStore(() => ({
    summariesById: Object.fromEntries(summaries.map((summary) => [summary.id, summary])),
    coursesById: {},
  }));
  const getLoadedCourse = (courseId) => store.getState().coursesById[courseId];

  function publishCourse(course) {
    store.setState(({ summariesById, coursesById }) => ({
      summariesById: { ...summariesById, [course.id]: summarizeCourse(course) },
      coursesById: { ...coursesById, [course.id]: course },
    }));
  }

  /** Reads a stored course into `store` and returns it, or null when it is not stored. */
  async function loadCourse(courseId) {
    const course =
      getLoadedCourse(courseId) ?? (await recordStore.readRecord(COURSE_PREFIX + courseId));
    // A download may have finished during the read.
    if (course?.holes && !getLoadedCourse(courseId)) {
      publishCourse(course);
    }
    return getLoadedCourse(courseId) ?? null;
  }

  /** Stores the server's copy of a course for offline play, unless the phone has unsent changes to it. */
  async function downloadCourse(courseId) {
    const storedCourse = await loadCourse(courseId);
    if (storedCourse && outbox.hasGroupEntries(courseId)) {
      return;
    }

    const course = await api.get(`/courses/${courseId}`);
    const isUnedited = (getLoadedCourse(courseId) ?? null) === storedCourse;
    if (isUnedited && JSON.stringify(course) !== JSON.stringify(storedCourse)) {
      await recordStore.writeRecords(buildRecords(course));
      publishCourse(course);
    }
  }

  async function writeCourse(course, entry) {
    await outbox.enqueue({
      entries: [
        {
          ...entry,
          key: `${entry.operation}:${course.id}`,
          groupId: course.id,
          label: `The scorecard of ${course.name}`,
        },
      ],
      records: buildRecords(course),
    });
    publishCourse(course);
  }

  /** Adds a scorecard-only course. `input` has a client-generated `id`, so this works offline. */
  function addCourse(input) {
    const data = newCourseSchema.parse(input);
    return writeCourse(buildScorecardCourse(data), {
      operation: 'addCourse',
      stage: STAGES.creation,
      request: { method: 'post', url: '/courses', data },
    });
  }

  /** Supplies the pars or stroke indexes that a loaded course lacks. */
  function saveScorecard(courseId, holes) {
    const data = scorecardSchema.parse({ holes });
    return writeCourse(applyScorecard(getLoadedCourse(courseId), data.holes), {
      operation: 'saveScorecard',
      stage: STAGES.content,
      request: { method: 'put', url: `/courses/${courseId}/scorecard`, data },
    });
  }

  return { store, loadCourse, downloadCourse, addCourse, saveScorecard };
}
