import { findLandingPoint, isPointAhead } from '@pipit/domain/caddie';
import { clampNumber } from '@pipit/domain/common';
import { calculateDistanceM } from '@pipit/domain/geometry';
import { useMemo, useRef, useState } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { createScreenProjection } from '../../utils/mapCamera.js';

const GRAB_RADIUS = 44;
const EDGE_MARGIN = 12;
const SAME_LIE_RADIUS_M = 30;

/**
 * Returns the `target` and the `gesture` that drags it, or moves it to a touch elsewhere. The
 * target starts at the tee shot's landing point, and moves to the green once the player reaches it.
 */
export function useTarget({ hole, lineOfPlay }, camera, { origin, clubs }) {
  const [placement, setPlacement] = useState(null);
  const grabOffset = useRef({ x: 0, y: 0 });
  const landingPoint = useMemo(
    () => (hole.par > 3 ? findLandingPoint(lineOfPlay, clubs) : null),
    [hole, lineOfPlay, clubs],
  );
  const projection = createScreenProjection(camera);

  const candidate = placement?.point ?? landingPoint;
  const isPlacedFromHere =
    placement && calculateDistanceM(placement.origin, origin) < SAME_LIE_RADIUS_M;
  const target =
    candidate && (isPlacedFromHere || isPointAhead(candidate, origin, hole.greenCenter))
      ? candidate
      : hole.greenCenter;

  function moveTarget(touch) {
    const point = projection.unprojectPoint({
      x: clampNumber(touch.x + grabOffset.current.x, EDGE_MARGIN, camera.width - EDGE_MARGIN),
      y: clampNumber(touch.y + grabOffset.current.y, EDGE_MARGIN, camera.height - EDGE_MARGIN),
    });
    setPlacement({ point, origin });
  }

  function grabTarget(touch) {
    const { x, y } = projection.projectPoint(target);
    const offset = { x: x - touch.x, y: y - touch.y };
    grabOffset.current = Math.hypot(offset.x, offset.y) <= GRAB_RADIUS ? offset : { x: 0, y: 0 };
    moveTarget(touch);
  }

  const gesture = usePanGesture({
    minDistance: 0,
    onBegin: grabTarget,
    onUpdate: moveTarget,
    testID: 'target-gesture',
  });
  return { target, gesture };
}
