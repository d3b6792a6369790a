import { usesHandicap } from '../rounds/index.js';
import { calculateCountbackScore, COUNTBACK_HOLE_COUNTS } from './countback.js';
import { isCardComplete } from './participants.js';

const STABLEFORD_PAR_POINTS = 2;

/** The sections of a leaderboard, in order. Only the first is ranked. */
const TIERS = { scored: 0, unscored: 1, withdrawn: 2 };

/** Returns the figure that orders a live leaderboard; lower is better. `totals` may be a row. */
export function calculateLiveScore(totals, scoringFormat) {
  if (scoringFormat === 'stableford') {
    return STABLEFORD_PAR_POINTS * totals.playedHoleCount - totals.stablefordPoints;
  }
  return scoringFormat === 'net' ? totals.netToPar : totals.toPar;
}

function buildSortKey({ card, isWithdrawn }, { status, scoringFormat, usesCountback }) {
  if (isWithdrawn || card.totals.playedHoleCount === 0) {
    return { tier: isWithdrawn ? TIERS.withdrawn : TIERS.unscored, score: 0, countback: [] };
  }

  const holeCounts = status === 'closed' && usesCountback ? COUNTBACK_HOLE_COUNTS : [];
  return {
    tier: TIERS.scored,
    score: calculateLiveScore(card.totals, scoringFormat),
    // An incomplete card loses every countback.
    countback: holeCounts.map((holeCount) =>
      isCardComplete(card) ? calculateCountbackScore(card, scoringFormat, holeCount) : Infinity,
    ),
  };
}

function compareScores(a, b) {
  return a.tier - b.tier || a.score - b.score;
}

/** Returns the index of the first countback step that separates two equal scores, or -1. */
function findCountbackIndex(a, b) {
  return compareScores(a, b) === 0
    ? a.countback.findIndex((score, index) => score !== b.countback[index])
    : -1;
}

function compareSortKeys(a, b) {
  const index = findCountbackIndex(a, b);
  return index === -1 ? compareScores(a, b) : a.countback[index] - b.countback[index];
}

/** Returns `[{ sortKey, participants }]`, best first. The participants of a group share a rank. */
function groupByRank(event, participants) {
  const countHoles = ({ participant }) => participant.card.totals.playedHoleCount;
  const sortedItems = participants
    .map((participant) => ({ participant, sortKey: buildSortKey(participant, event) }))
    .sort((a, b) => compareSortKeys(a.sortKey, b.sortKey) || countHoles(b) - countHoles(a));

  const groups = [];
  for (const { participant, sortKey } of sortedItems) {
    if (groups.length === 0 || compareSortKeys(groups.at(-1).sortKey, sortKey) !== 0) {
      groups.push({ sortKey, participants: [] });
    }
    groups.at(-1).participants.push(participant);
  }
  return groups;
}

function buildRow(participant, scoringFormat) {
  const { participantId, userId, displayName, isGuest, isWithdrawn, card } = participant;
  const { playedHoleCount, toPar, netToPar, stablefordPoints } = card.totals;
  return {
    participantId,
    userId,
    displayName,
    playedHoleCount,
    toPar,
    ...(usesHandicap(scoringFormat) && { netToPar }),
    ...(scoringFormat === 'stableford' && { stablefordPoints }),
    ...(isGuest && { isGuest }),
    ...(isWithdrawn && { isWithdrawn }),
  };
}

/**
 * Returns the ordered rows of `event`. `participants` are in join order, each with `participantId`,
 * `userId`, `displayName`, `isGuest`, `isWithdrawn` and `card`. To stay small, a row has `isTied`,
 * `isGuest`, `isWithdrawn` and `countbackHoleCount` only where they apply.
 */
export function buildLeaderboardRows(event, participants) {
  const groups = groupByRank(event, participants);
  const rows = [];

  groups.forEach(({ sortKey, participants: tiedParticipants }, index) => {
    const isRanked = sortKey.tier === TIERS.scored;
    const countbackHoleCount = [groups[index + 1], groups[index - 1]]
      .filter(Boolean)
      .map((neighbor) => COUNTBACK_HOLE_COUNTS[findCountbackIndex(sortKey, neighbor.sortKey)])
      .find(Boolean);
    const ranking = {
      rank: isRanked ? rows.length + 1 : null,
      ...(isRanked && tiedParticipants.length > 1 && { isTied: true }),
      ...(countbackHoleCount && { countbackHoleCount }),
    };
    for (const participant of tiedParticipants) {
      rows.push({ ...buildRow(participant, event.scoringFormat), ...ranking });
    }
  });
  return rows;
}

/** Returns a row's position as golfers write it: 3, T4, WD, or a dash before the first score. */
export function formatRank({ rank, isTied, isWithdrawn }) {
  if (rank === null) {
    return isWithdrawn ? 'WD' : '–';
  }
  return isTied ? `T${rank}` : String(rank);
}
