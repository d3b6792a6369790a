import { getLineOfPlay } from '@pipit/domain/courses';
import { findCourseHole } from '@pipit/domain/rounds';
import { CREDENTIALS_SECRET_NAME } from '@pipit/mobile/src/services/authService.js';
import { openUserRecords } from '@pipit/mobile/src/services/recordStore.js';
import { useEffect, useState } from 'react';
import { secureStorage, storage } from '../adapters/localData.js';

const POLL_INTERVAL_MS = 300;

async function readCurrentHole(knownHole) {
  const credentials = JSON.parse(await secureStorage.readSecret(CREDENTIALS_SECRET_NAME));
  const records = credentials && openUserRecords(storage, credentials.user.id);
  const [roundId, holeNumber] =
    Object.entries((await records?.readRecord('currentHole')) ?? {})[0] ?? [];
  if (knownHole?.roundId === roundId && knownHole?.holeNumber === holeNumber) {
    return knownHole;
  }

  const round = await records?.readRecord(`round:${roundId}`);
  const course = round && (await records.readRecord(`course:${round.courseId}`));
  return course?.hasMap
    ? {
        roundId,
        holeNumber,
        courseName: course.name,
        lineOfPlay: getLineOfPlay(findCourseHole(course.holes, holeNumber), round.teeSet),
      }
    : null;
}

/** Returns the mapped hole that the app is showing, read from the app's own storage, or null. */
export function useStoredHole() {
  const [hole, setHole] = useState(null);

  useEffect(() => {
    const timer = setInterval(() => readCurrentHole(hole).then(setHole), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [hole]);

  return hole;
}
