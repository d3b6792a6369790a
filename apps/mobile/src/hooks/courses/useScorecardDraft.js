import { createRange } from '@pipit/domain/common';
import { hasStrokeIndexes, scorecardSchema } from '@pipit/domain/courses';
import { useState } from 'react';
import { AppError } from '../../services/errors.js';

/** Returns the pars and stroke indexes that a player is typing in, starting from `knownHoles`. */
export function useScorecardDraft(knownHoles = []) {
  const [holeCount, setHoleCount] = useState(knownHoles.length || 18);
  const [changesByHole, setChangesByHole] = useState({});
  const holes = createRange(1, holeCount).map((number) => {
    const { par = 4, strokeIndex = null } = knownHoles[number - 1] ?? {};
    return { number, par, strokeIndex, ...changesByHole[number] };
  });

  return {
    holes,
    isEdited: Object.keys(changesByHole).length > 0,
    setHoleCount,
    changeHole: (number, changes) =>
      setChangesByHole((current) => ({ ...current, [number]: { ...current[number], ...changes } })),

    /** Returns the holes, or throws an `AppError` that says what to correct. */
    validateHoles({ needsStrokeIndexes = false } = {}) {
      if (!scorecardSchema.safeParse({ holes }).success) {
        throw new AppError(
          'INVALID_STROKE_INDEXES',
          'Each strokeIndex must be unique and from 1 to 18',
        );
      }
      if (needsStrokeIndexes && !hasStrokeIndexes(holes)) {
        throw new AppError('STROKE_INDEXES_REQUIRED', 'strokeIndex must not be null');
      }
      return holes;
    },
  };
}
