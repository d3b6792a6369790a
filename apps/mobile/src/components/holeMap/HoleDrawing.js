import PropTypes from 'prop-types';
import { memo, useId } from 'react';
import Svg, { Defs, G, Path, Pattern, Rect } from 'react-native-svg';
import { COURSE_COLORS } from '../../design-system/index.js';
import { createScreenProjection } from '../../utils/mapCamera.js';
import { buildLinePath, buildSmoothRingPath } from '../../utils/svgPaths.js';
import { cameraPropType, holePropType } from '../propTypes.js';

const CORNER_RADIUS_M = 14;
const ROUGH_WIDTH_M = 52;
const STRIPE_WIDTH_M = 9;

/** In drawing order. `edgeM` is the width of the first cut, fringe or bank around a shape. */
const LAYERS = [
  { type: 'fairway', edge: '#559650', edgeM: 5 },
  { type: 'water', edge: '#8CC4E8', edgeM: 1.2 },
  { type: 'tee', edge: '#559650', edgeM: 1.5 },
  { type: 'green', edge: COURSE_COLORS.tee, edgeM: 2.5 },
  { type: 'bunker', edge: '#D9C78F', edgeM: 0.6 },
];

function isInView(ring, { width, height }) {
  return (
    ring.some(({ x }) => x > 0) &&
    ring.some(({ x }) => x < width) &&
    ring.some(({ y }) => y > 0) &&
    ring.some(({ y }) => y < height)
  );
}

function buildShapes(outlines, hole, camera) {
  const { projectPoint } = createScreenProjection(camera);
  return outlines
    .map(({ type, holeNumbers, rings }, index) => ({
      key: index,
      type,
      isOnHole: holeNumbers.includes(hole.number),
      rings: rings.map((ring) => ring.map(([lng, lat]) => projectPoint({ lat, lng }))),
    }))
    .filter(({ rings }) => isInView(rings[0], camera))
    .map((shape) => ({
      ...shape,
      path: shape.rings
        .map((ring) => buildSmoothRingPath(ring, CORNER_RADIUS_M / camera.metersPerPoint))
        .join(''),
    }));
}

/** The course drawn from its outlines, with `hole` in full color and its neighbors dimmed. */
function HoleDrawingView({ hole, outlines, camera }) {
  const stripesId = useId().replace(/\W/g, '');
  const { width, height, metersPerPoint } = camera;
  const shapes = buildShapes(outlines, hole, camera);
  const holeShapes = shapes.filter((shape) => shape.isOnHole);
  const linePath = buildLinePath(hole.line.map(createScreenProjection(camera).projectPoint));
  const roughPath =
    linePath +
    holeShapes
      .filter((shape) => ['fairway', 'green'].includes(shape.type))
      .map((shape) => `${buildLinePath(shape.rings[0])}Z`)
      .join('');
  const stripeWidth = STRIPE_WIDTH_M / metersPerPoint;

  const renderShapes = (layerShapes) =>
    LAYERS.flatMap(({ type, edge, edgeM }) =>
      layerShapes
        .filter((shape) => shape.type === type)
        .map((shape) => (
          <Path
            key={shape.key}
            d={shape.path}
            fill={type === 'fairway' && shape.isOnHole ? `url(#${stripesId})` : COURSE_COLORS[type]}
            fillRule="evenodd"
            stroke={edge}
            strokeWidth={edgeM / metersPerPoint}
          />
        )),
    );

  return (
    <Svg width={width} height={height} aria-hidden>
      <Defs>
        <Pattern
          id={stripesId}
          width={stripeWidth * 2}
          height={stripeWidth * 2}
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(-35)"
        >
          <Rect width={stripeWidth * 2} height={stripeWidth * 2} fill={COURSE_COLORS.fairway} />
          <Rect width={stripeWidth * 2} height={stripeWidth} fill={COURSE_COLORS.stripe} />
        </Pattern>
      </Defs>
      <Rect width={width} height={height} fill={COURSE_COLORS.surround} />
      <Path
        d={roughPath}
        fill="none"
        stroke={COURSE_COLORS.rough}
        strokeWidth={ROUGH_WIDTH_M / metersPerPoint}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <G opacity={0.3}>{renderShapes(shapes.filter((shape) => !shape.isOnHole))}</G>
      {renderShapes(holeShapes)}
    </Svg>
  );
}

HoleDrawingView.propTypes = {
  hole: holePropType.isRequired,
  outlines: PropTypes.arrayOf(PropTypes.shape({})).isRequired,
  camera: cameraPropType.isRequired,
};

export const HoleDrawing = memo(HoleDrawingView);
