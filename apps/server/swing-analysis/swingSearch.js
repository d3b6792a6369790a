import { createRange, sumBy } from '@pipit/domain/common';
import { interpolateNumber } from '@pipit/domain/swings';
import { buildHandPath, interpolateHeight } from './handPath.js';
import { findMaxBy } from './statistics.js';

// A span is the time from the hands passing chest height in the backswing to impact, about 550 ms.
// Every duration of a swing is counted in spans, so slow motion needs no rules of its own.

/** From a quick swing in real time to one that is slowed 16 times. */
const CANDIDATE_SPANS_MS = createRange(0, 12).map((step) => 420 * 1.3 ** step);

/** In spans from impact. The hands are low, high, low and high in these periods of a full swing. */
const PERIODS = {
  setup: [-2.4, -1.5],
  backswing: [-0.85, -0.3],
  strike: [-0.06, 0.06],
  followThrough: [0.35, 0.85],
};

/** The least rise or fall of the hands from one period to the next, in torso lengths. */
const MIN_HEIGHT_CHANGE = 0.4;

/** A match with this fraction of the best match's height change is a swing too. */
const MIN_RELATIVE_HEIGHT_CHANGE = 0.7;

function getPeriodFrame({ lowest, span }, [start, end], fraction) {
  return lowest.frameIndex + interpolateNumber(start, end, fraction) * span;
}

function measureHeightChange(path, match) {
  const [setup, backswing, strike, followThrough] = Object.values(PERIODS).map((period) => {
    const frames = [0, 0.25, 0.5, 0.75, 1].map((fraction) =>
      getPeriodFrame(match, period, fraction),
    );
    return sumBy(frames, (frame) => interpolateHeight(path, frame)) / frames.length;
  });
  return Math.min(backswing - setup, backswing - strike, followThrough - strike);
}

/** Tries each dip of the hands as the impact of a swing of each speed. */
function listMatches(path, frameRate) {
  return path
    .filter(
      ({ height }, index) => height < path[index - 1]?.height && height <= path[index + 1]?.height,
    )
    .flatMap((lowest) =>
      CANDIDATE_SPANS_MS.map((spanMs) => ({ lowest, span: (spanMs * frameRate) / 1000 })),
    )
    .map((match) => ({ ...match, heightChange: measureHeightChange(path, match) }))
    .filter((match) => match.heightChange > 0);
}

/** Returns the best match of the last swing, because practice swings come before the shot. */
function selectMatch(matches) {
  const getHeightChange = (match) => match.heightChange;
  const minHeightChange = MIN_RELATIVE_HEIGHT_CHANGE * Math.max(...matches.map(getHeightChange));
  const lastMatch = matches.findLast((match) => match.heightChange >= minHeightChange);
  const startFrame = getPeriodFrame(lastMatch, PERIODS.setup, 0);
  return findMaxBy(
    matches.filter((match) => match.lowest.frameIndex >= startFrame),
    getHeightChange,
  );
}

/**
 * Returns the part of a track that is most like a swing, or null. The result has the hand `path`,
 * its points `setupPoints`, `highest`, `lowest` and `followThrough`, a rough `span` in frames, and
 * `isComplete`, which is false when the hands move too little for a full swing.
 */
export function findSwing({ clip, samples }) {
  const path = buildHandPath(samples);
  const matches = listMatches(path, clip.frameRate);
  if (matches.length === 0) {
    return null;
  }

  const match = selectMatch(matches);
  const lowestIndex = path.indexOf(match.lowest);

  /** Returns those of `points` that are in `period`, or else the nearest one. */
  function selectPoints(points, period) {
    const [startFrame, middleFrame] = [0, 0.5].map((fraction) =>
      getPeriodFrame(match, period, fraction),
    );
    const getDistance = (point) => Math.abs(point.frameIndex - middleFrame);
    const maxDistance = Math.max(middleFrame - startFrame, Math.min(...points.map(getDistance)));
    return points.filter((point) => getDistance(point) <= maxDistance);
  }
  const findHighest = (points, period) =>
    findMaxBy(selectPoints(points, period), (point) => point.height);

  return {
    path,
    setupPoints: selectPoints(path, PERIODS.setup),
    highest: findHighest(path.slice(0, lowestIndex), PERIODS.backswing),
    lowest: match.lowest,
    followThrough: findHighest(path.slice(lowestIndex + 1), PERIODS.followThrough),
    span: match.span,
    isComplete: match.heightChange >= MIN_HEIGHT_CHANGE,
  };
}
