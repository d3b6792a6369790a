import { createRange } from '@pipit/domain/common';
import { buildUnmappedHole, DEFAULT_TEE_SET } from '@pipit/domain/courses';
import { locateAlongLine, roundPoint } from './geometry.js';
import { normalizeName } from './names.js';
import { assignTeeSets } from './teeSets.js';

/** Returns `items` and `changes` joined by `getKey`. A change's null field keeps the item's value. */
function overlayItems(items, changes, getKey) {
  const itemsByKey = new Map(items.map((item) => [getKey(item), item]));
  for (const change of changes) {
    const knownFields = Object.entries(change).filter(([, value]) => value !== null);
    const key = getKey(change);
    itemsByKey.set(key, { ...(itemsByKey.get(key) ?? change), ...Object.fromEntries(knownFields) });
  }
  return [...itemsByKey.values()];
}

/** A stroke index that `changes` gives to one hole is taken from the hole that had it. */
function overlayHoles(holes, changes) {
  const claimedIndexes = new Set(changes.map((change) => change.strokeIndex));
  const releasedHoles = holes.map((hole) =>
    claimedIndexes.has(hole.strokeIndex) ? { ...hole, strokeIndex: null } : hole,
  );
  return overlayItems(releasedHoles, changes, (hole) => hole.number);
}

/** A tee set keeps its first spelling, because rounds refer to it by name. */
function resolveTeeSetName(teeSets, name) {
  return teeSets.find((teeSet) => normalizeName(teeSet.name) === normalizeName(name))?.name ?? name;
}

function overlayTeeSets(teeSets, changes) {
  const resolvedChanges = changes.map((change) => ({
    ...change,
    name: resolveTeeSetName(teeSets, change.name),
  }));
  return overlayItems(teeSets, resolvedChanges, (teeSet) => teeSet.name);
}

/** Places the tees of a mapped `hole` on its line, each at its length from the green center. */
function placeTees(hole, teeLengths, teeSets) {
  if (!hole.greenCenter) {
    return hole;
  }

  const lineFromGreen = [hole.greenCenter, ...hole.line.slice(0, -1).reverse()];
  const teePoints = teeLengths
    .filter(({ number }) => number === hole.number)
    .map(({ teeSet, lengthM }) => ({
      teeSet: resolveTeeSetName(teeSets, teeSet),
      ...roundPoint(locateAlongLine(lineFromGreen, lengthM).point),
    }));
  return { ...hole, teePoints: overlayItems(hole.teePoints, teePoints, (point) => point.teeSet) };
}

/** Returns the union of two sets of corrections, `{ holes, teeSets, teeLengths }` or null. */
export function mergeCorrections(earlier, later) {
  if (!earlier || !later) {
    return later ?? earlier ?? null;
  }
  return {
    holes: overlayHoles(earlier.holes, later.holes),
    teeSets: overlayTeeSets(earlier.teeSets, later.teeSets),
    teeLengths: overlayItems(
      earlier.teeLengths,
      later.teeLengths,
      ({ number, teeSet }) => `${number} ${normalizeName(teeSet)}`,
    ),
  };
}

/** Returns 9 or 18 by the holes that `corrections` name, or 0 when they name none. */
export function inferHoleCount(corrections) {
  if (corrections.holes.length === 0) {
    return 0;
  }
  return corrections.holes.some((hole) => hole.number > 9) ? 18 : 9;
}

function buildEmptyHoles(corrections) {
  return createRange(1, inferHoleCount(corrections)).map((number) =>
    buildUnmappedHole({ number, par: null, strokeIndex: null }),
  );
}

/** Returns `draft` with the pars, stroke indexes and tee sets of `draft.corrections`. */
export function applyCorrections(draft) {
  const { corrections } = draft;
  if (!corrections) {
    return draft;
  }

  const draftHoles = draft.holes.length > 0 ? draft.holes : buildEmptyHoles(corrections);
  const namedTeeSets = draft.teeSets.filter((teeSet) => teeSet.name !== DEFAULT_TEE_SET.name);
  const teeSets = overlayTeeSets(namedTeeSets, corrections.teeSets);
  const holes = overlayHoles(
    draftHoles,
    corrections.holes.filter((hole) => hole.number <= draftHoles.length),
  ).map((hole) => placeTees(hole, corrections.teeLengths, teeSets));

  return { ...draft, ...assignTeeSets(holes, teeSets) };
}
