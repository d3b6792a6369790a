import { sumBy } from '@pipit/domain/common';
import { calculateHoleLengthM, DEFAULT_TEE_SET, getTeePoint } from '@pipit/domain/courses';

/**
 * Returns `{ teeSets, holes }` with `namedTeeSets` longest first, or the default tee set when there
 * is none. Each mapped hole gets one tee point a set, at the start of its line if it has no other.
 */
export function assignTeeSets(holes, namedTeeSets) {
  const measureLengthM = ({ name }) =>
    sumBy(holes, (hole) => calculateHoleLengthM(hole, name) ?? 0);
  const teeSets = (namedTeeSets.length > 0 ? namedTeeSets : [DEFAULT_TEE_SET]).toSorted(
    (a, b) =>
      measureLengthM(b) - measureLengthM(a) || (b.courseRating ?? 0) - (a.courseRating ?? 0),
  );
  const listTeePoints = (hole) =>
    teeSets.map(({ name }) => ({ teeSet: name, ...getTeePoint(hole, name) }));

  return {
    teeSets,
    holes: holes.map((hole) =>
      hole.greenCenter ? { ...hole, teePoints: listTeePoints(hole) } : hole,
    ),
  };
}
