import { calculateGreenDistances, isWeakPosition, resolveOrigin } from '../caddie/index.js';
import { convertDistance } from '../geometry/index.js';
import { getElevationM } from '../terrain/index.js';

function resolveStatus(map, { position, isDenied, nowMs }) {
  const isWeak = position === null || isWeakPosition(position, nowMs);
  if (isDenied && isWeak) {
    return 'denied';
  }
  if (position === null) {
    return 'searching';
  }

  const hole = { greenCenter: map.greenCenter, teePoints: [], line: [map.tee] };
  if (resolveOrigin(hole, null, position).isFromTee) {
    return 'fromTee';
  }
  return isWeak ? 'weak' : 'live';
}

/**
 * Returns the distances that a watch shows for a hole's `map`, in whole `units`. With `status`
 * 'denied', 'searching' or 'fromTee' they are from the tee, and with 'weak' or 'live' from
 * `position`. `isDenied` is whether the watch may not use its own GPS.
 */
export function measureHole(map, { position, isDenied, units, nowMs }) {
  const status = resolveStatus(map, { position, isDenied, nowMs });
  const origin = ['weak', 'live'].includes(status) ? position : map.tee;
  const { frontM, centerM, backM } = calculateGreenDistances(map, origin);
  const originElevationM = getElevationM(map.terrain, origin);

  return {
    status,
    front: convertDistance(frontM, units),
    center: convertDistance(centerM, units),
    back: convertDistance(backM, units),
    adjusted:
      originElevationM === null
        ? null
        : convertDistance(Math.max(0, centerM + map.greenElevationM - originElevationM), units),
  };
}
