import { measureShot, resolveOrigin, suggestClub } from '@pipit/domain/caddie';
import { useClubDistances } from '../shots/useClubDistances.js';
import { useLocation } from '../useLocation.js';
import { useUser } from '../useUser.js';

/**
 * Returns the point that distances are measured from, and `adviseShot(target)`. It re-renders on
 * each GPS update. In competition mode, advice has only the flat distance.
 */
export function useCaddie({ hole, teeSet, terrain, isCompetitionMode }) {
  const { units } = useUser();
  const clubs = useClubDistances();
  const { position, isWeak } = useLocation((state) => state);
  const { point: origin, isFromTee } = resolveOrigin(hole, teeSet, position);

  function adviseShot(target) {
    const shot = measureShot(isCompetitionMode ? null : terrain, origin, target);
    return { ...shot, club: isCompetitionMode ? null : suggestClub(clubs, shot) };
  }

  return { origin, isFromTee, isDimmed: isWeak && !isFromTee, units, clubs, adviseShot };
}
