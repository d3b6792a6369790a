import { resolveOrigin } from '@pipit/domain/caddie';
import { calculateDistanceM } from '@pipit/domain/geometry';
import { useEffect, useMemo, useState } from 'react';
import { useSession } from '../../context/AuthContext.js';
import { clipLine, fitCamera } from '../../utils/mapCamera.js';

const DEPTH_STEP_M = 100;
const DEPTH_HYSTERESIS_M = 15;
const GREEN_VIEW_DEPTH_M = 55;

/** Returns `depthM` while it suits `position`, so that GPS jitter at a step does not move the map. */
function chooseDepthM(depthM, { hole, teeSet }, position) {
  const distanceM = calculateDistanceM(
    resolveOrigin(hole, teeSet, position).point,
    hole.greenCenter,
  );
  const fittedDepthM = Math.ceil((distanceM + DEPTH_HYSTERESIS_M) / DEPTH_STEP_M) * DEPTH_STEP_M;
  return distanceM >= depthM || fittedDepthM < depthM ? fittedDepthM : depthM;
}

/** Returns the camera for `layout`. It closes in by steps as the player walks toward the green. */
export function useHoleCamera({ layout, size, padding, isGreenView }) {
  const { store } = useSession().locationTracker;
  const [depthM, setDepthM] = useState(() => chooseDepthM(0, layout, store.getState().position));

  useEffect(
    () =>
      store.subscribe(({ position }) => {
        const nextDepthM = chooseDepthM(depthM, layout, position);
        if (nextDepthM !== depthM) {
          setDepthM(nextDepthM);
        }
      }),
    [store, layout, depthM],
  );

  return useMemo(
    () =>
      fitCamera(
        clipLine(layout.lineOfPlay, isGreenView ? GREEN_VIEW_DEPTH_M : depthM),
        size,
        padding,
      ),
    [layout, size, padding, isGreenView, depthM],
  );
}
