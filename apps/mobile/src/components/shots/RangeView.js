import { clampNumber, createRange } from '@pipit/domain/common';
import { calculateDistanceM, convertDistance } from '@pipit/domain/geometry';
import PropTypes from 'prop-types';
import { memo } from 'react';
import Svg, { G, Path, Text as SvgText } from 'react-native-svg';
import { BRAND_COLORS, COURSE_COLORS, FONTS } from '../../design-system/index.js';
import { useLocation } from '../../hooks/useLocation.js';
import { useUser } from '../../hooks/useUser.js';
import { measurePropType, viewportPropType } from './propTypes.js';
import { ShotLine } from './ShotLine.js';

// Depths and distances in this file are in the player's units.
const MARKER_STEP = 50;
const MIN_DEPTH = 250;
const MAX_DEPTH = 500;
const STRIPES_PER_MARKER = 2;
const FAIRWAY_HALF_WIDTH = 66;
const LABEL_OFFSET = 10;

/** Returns the view's point for the start of the shot, and the length of the range in points. */
function layOutRange({ width, height, padding: { top, right, bottom, left } }) {
  return { x: (left + width - right) / 2, y: height - bottom, length: height - top - bottom };
}

/** Returns the path of an arc around the origin, `halfAngle` radians to each side of straight up. */
function buildArcPath(radius, halfAngle) {
  const [x, y] = [radius * Math.sin(halfAngle), -radius * Math.cos(halfAngle)];
  return `M${-x} ${y}A${radius} ${radius} 0 0 1 ${x} ${y}`;
}

function RangeDrawingView({ depth, viewport }) {
  const { x, y, length } = layOutRange(viewport);
  const halfAngle = Math.atan(FAIRWAY_HALF_WIDTH / length);
  const buildSectorPath = (radius) => `${buildArcPath(radius, halfAngle)}L0 0Z`;
  const markerCount = depth / MARKER_STEP;
  const stripeCount = markerCount * STRIPES_PER_MARKER;

  return (
    <Svg
      width={viewport.width}
      height={viewport.height}
      style={{ position: 'absolute' }}
      aria-hidden
    >
      <G transform={`translate(${x} ${y})`}>
        <Path
          d={buildSectorPath(length)}
          stroke={COURSE_COLORS.rough}
          strokeWidth={84}
          strokeLinejoin="round"
        />
        {createRange(0, stripeCount - 1).map((index) => (
          <Path
            key={index}
            d={buildSectorPath(length * (1 - index / stripeCount))}
            fill={index % 2 ? COURSE_COLORS.stripe : COURSE_COLORS.fairway}
          />
        ))}
        {createRange(1, markerCount).map((markerNumber) => {
          const radius = (length * markerNumber) / markerCount;
          return (
            <G key={markerNumber}>
              <Path
                d={buildArcPath(radius, Math.PI / 2)}
                fill="none"
                stroke={BRAND_COLORS.white}
                strokeOpacity={0.22}
              />
              <SvgText
                x={radius * Math.sin(halfAngle) + LABEL_OFFSET}
                y={-radius * Math.cos(halfAngle) - 2}
                fill={BRAND_COLORS.white}
                fontFamily={FONTS.condensed}
                fontSize={15}
              >
                {markerNumber * MARKER_STEP}
              </SvgText>
            </G>
          );
        })}
      </G>
    </Svg>
  );
}

RangeDrawingView.propTypes = {
  depth: PropTypes.number.isRequired,
  viewport: viewportPropType.isRequired,
};

const RangeDrawing = memo(RangeDrawingView);

/** The shot on a drawn practice range, for wherever there is no map of the hole. */
export function RangeView({ measure: { start, end }, viewport }) {
  const { units } = useUser();
  const distance = useLocation(({ position }) =>
    start ? convertDistance(calculateDistanceM(start, end ?? position ?? start), units) : 0,
  );
  const hasEndPoint = useLocation(({ position }) => Boolean(end ?? position));
  const depth = clampNumber(Math.ceil(distance / MARKER_STEP) * MARKER_STEP, MIN_DEPTH, MAX_DEPTH);
  const { x, y, length } = layOutRange(viewport);

  return (
    <>
      <RangeDrawing depth={depth} viewport={viewport} />
      <ShotLine
        startXy={start && { x, y }}
        endXy={hasEndPoint ? { x, y: y - length * Math.min(distance / depth, 1) } : null}
        hasLanded={Boolean(end)}
        viewport={viewport}
      />
    </>
  );
}

RangeView.propTypes = {
  measure: measurePropType.isRequired,
  viewport: viewportPropType.isRequired,
};
