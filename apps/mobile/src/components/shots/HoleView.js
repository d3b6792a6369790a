import { getTeePoint } from '@pipit/domain/courses';
import { useMemo } from 'react';
import { useImagery } from '../../hooks/holeMap/useImagery.js';
import { useLocation } from '../../hooks/useLocation.js';
import { createScreenProjection, fitCamera } from '../../utils/mapCamera.js';
import { HoleBackground } from '../holeMap/HoleBackground.js';
import { cameraPropType, holePropType } from '../propTypes.js';
import { measurePropType, pointPropType, viewportPropType } from './propTypes.js';
import { ShotLine } from './ShotLine.js';

/** About 11 m of latitude. The camera follows the player by such steps, not on each GPS update. */
const CAMERA_STEP_DEG = 0.0001;

function snapPosition({ lat, lng }) {
  const snapDegrees = (degrees) => Math.round(degrees / CAMERA_STEP_DEG) * CAMERA_STEP_DEG;
  return { lat: snapDegrees(lat), lng: snapDegrees(lng) };
}

function LiveShotLine({ start, end, camera }) {
  const endPoint = useLocation(({ position }) => end ?? position);
  const { projectPoint } = createScreenProjection(camera);

  return (
    <ShotLine
      startXy={start && projectPoint(start)}
      endXy={endPoint && projectPoint(endPoint)}
      hasLanded={Boolean(end)}
      viewport={camera}
    />
  );
}

LiveShotLine.propTypes = {
  start: pointPropType,
  end: pointPropType,
  camera: cameraPropType.isRequired,
};

/** The shot on the map of `hole`, with its start at the bottom and the green at the top. */
export function HoleView({ measure: { round, course, start, end }, hole, viewport }) {
  const imagery = useImagery();
  const endPoint = useLocation(({ position }) => end ?? (position && snapPosition(position)));
  const camera = useMemo(() => {
    const origin = start ?? endPoint ?? getTeePoint(hole, round.teeSet);
    return fitCamera([origin, endPoint ?? origin, hole.greenCenter], viewport, viewport.padding);
  }, [start, endPoint, hole, round.teeSet, viewport]);

  return (
    <>
      <HoleBackground course={course} hole={hole} camera={camera} imagery={imagery} />
      <LiveShotLine start={start} end={end} camera={camera} />
    </>
  );
}

HoleView.propTypes = {
  measure: measurePropType.isRequired,
  hole: holePropType.isRequired,
  viewport: viewportPropType.isRequired,
};
