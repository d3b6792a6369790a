import { createRange, hasUniqueValues } from '@pipit/domain/common';
import { hasStrokeIndexes } from '@pipit/domain/courses';
import { formatHoleNumbers } from '../drafts.js';
import { containsName, LAYOUT_SEPARATOR } from '../names.js';
import { findRoutes, isShortCourse } from './routing.js';

/** Returns the layout name that more than half of `holes` have, or null. */
function findLayoutName(holes) {
  const groups = [...Map.groupBy(holes, (hole) => hole.layoutName)];
  return groups.find(([, group]) => group.length > holes.length / 2)?.[0] ?? null;
}

/** Returns the ranges of hole numbers that are each a course or a nine of a route with `holes`. */
function listNumberRanges(holes, minHoleCount) {
  const lastNumber = Math.max(holes.at(-1).number, minHoleCount);
  if (lastNumber <= 9) {
    return [[1, 9]];
  }
  // A hole 19 or 20 with none after it is a spare hole.
  if (lastNumber <= 20) {
    return [[1, 18]];
  }
  if (lastNumber === 27 && holes.length === 27) {
    return [
      [1, 9],
      [10, 18],
      [19, 27],
    ];
  }
  return [
    [1, 18],
    [19, lastNumber <= 27 ? 27 : 36],
  ];
}

/** Splits a route into layouts, `{ label, holes, reason }`. A layout with a `reason` is unplayable. */
function splitRoute({ holes: routeHoles, ambiguousNumber }, minHoleCount) {
  return listNumberRanges(routeHoles, minHoleCount).map(([first, last], _, ranges) => {
    const holes = routeHoles.filter((hole) => hole.number >= first && hole.number <= last);
    const label = findLayoutName(holes) ?? (ranges.length > 1 ? `${first}–${last}` : null);
    const missingNumbers = createRange(first, last).filter(
      (number) => !holes.some((hole) => hole.number === number),
    );

    if (missingNumbers.length > 0) {
      return {
        label,
        holes,
        reason: `incomplete: the file has no line for ${formatHoleNumbers(missingNumbers)}`,
      };
    }
    const reason =
      ambiguousNumber &&
      `several holes are numbered ${ambiguousNumber} and the routing does not separate them; tag them with golf:course:name`;
    return { label, holes, reason };
  });
}

/** Gives a distinct label to each of a facility's `layouts`. Its only unlabelled 18 needs none. */
function labelLayouts(layouts) {
  const describeLayout = ({ label, holes }) =>
    label ?? (holes.length === 18 || layouts.length === 1 ? null : `${holes.length}-hole course`);

  return layouts.map((layout) => {
    const label = describeLayout(layout);
    const duplicates = layouts.filter((other) => describeLayout(other) === label);
    return {
      ...layout,
      label:
        duplicates.length > 1
          ? `${layout.label ?? 'Course'} ${layouts.indexOf(layout) + 1}`
          : label,
    };
  });
}

/** Nines that are each indexed on their own get the odd indexes out and the even indexes in. */
function joinNines(nines) {
  const hasUniqueIndexes = (holes) =>
    hasStrokeIndexes(holes) && hasUniqueValues(holes, (hole) => hole.strokeIndex);
  if (hasUniqueIndexes(nines.flat()) || !nines.every(hasUniqueIndexes)) {
    return nines.flat();
  }

  return nines.flatMap((holes, nineIndex) =>
    holes.map((hole) => {
      const harderHoleCount = holes.filter((other) => other.strokeIndex < hole.strokeIndex).length;
      return { ...hole, strokeIndex: 2 * harderHoleCount + nineIndex + 1 };
    }),
  );
}

/** Replaces two or more full-length nines among `layouts` with one layout for each pair of them. */
function pairNines(layouts) {
  const nines = layouts
    .filter(({ holes, reason }) => !reason && holes.length === 9 && !isShortCourse(holes))
    .sort((a, b) => a.holes[0].number - b.holes[0].number || a.label.localeCompare(b.label, 'en'));
  if (nines.length < 2) {
    return layouts;
  }

  const pairs = nines.flatMap((front, index) =>
    nines.slice(index + 1).map((back) => ({
      label: `${front.label} / ${back.label}`,
      holes: joinNines([front.holes, back.holes]),
      reason: null,
    })),
  );
  return [...pairs, ...layouts.filter((layout) => !nines.includes(layout))];
}

function buildCourseName(facilityName, label, isOnlyLayout) {
  if (!label || (isOnlyLayout && containsName(facilityName, label))) {
    return facilityName;
  }
  return label.startsWith(facilityName) ? label : facilityName + LAYOUT_SEPARATOR + label;
}

/**
 * Returns the courses of a named `facility` as `{ name, holes, reason }`, with holes in playing
 * order. `reason` says why a course cannot be imported, or is null.
 */
export function findLayouts(facility) {
  const routes = findRoutes(facility.holes);
  // An export that holds only the front nine of a declared 18 must not pass as a nine-hole course.
  const minHoleCount = routes.length === 1 && facility.declaredHoleCount === 18 ? 18 : 9;
  const layouts = pairNines(
    labelLayouts(routes.flatMap((route) => splitRoute(route, minHoleCount))),
  );

  return layouts.map(({ label, holes, reason }) => ({
    name: buildCourseName(facility.name, label, layouts.length === 1),
    holes: holes.map((hole, index) => ({ ...hole, number: index + 1 })),
    reason,
  }));
}
