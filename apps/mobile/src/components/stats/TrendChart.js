import { clampNumber } from '@pipit/domain/common';
import PropTypes from 'prop-types';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { FONTS, useTheme } from '../../design-system/index.js';
import { formatDate } from '../../utils/dates.js';
import { trendPropType } from './propTypes.js';

const CHART_HEIGHT = 168;
const MAX_DOT_COUNT = 40;
const MAX_TAP_MOVEMENT = 10;
const YEAR_MS = 365 * 24 * 60 * 60 * 1000;

/** With this margin the axis spans at least four strokes, so its labels are whole numbers. */
const MARGIN_STROKES = 2;

/** The score of each round in `trend`. Tapping a point calls `onOpenRound` with its `roundId`. */
export function TrendChart({ trend, onOpenRound }) {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState();
  const plotRef = useRef(null);

  // The chart's own selection reads `locationX`, which on iOS is relative to the touched SVG group.
  function findNearestIndex({ x }) {
    const fraction = (x - plotRef.current.x) / plotRef.current.width;
    return Math.round(clampNumber(fraction, 0, 1) * (trend.length - 1));
  }

  const tapGesture = useTapGesture({
    maxDistance: MAX_TAP_MOVEMENT,
    onBegin: (touch) => setTouchedIndex(findNearestIndex(touch)),
    onActivate: (touch) => onOpenRound(trend[findNearestIndex(touch)].roundId),
    onFinalize: () => setTouchedIndex(undefined),
    testID: 'trend-gesture',
  });

  const handleChartLayout = ({ rects }) => {
    plotRef.current = rects.find((rect) => rect.kind === 'plot');
  };

  const scores = trend.map((point) => point.strokes);
  const spanMs = Date.parse(trend.at(-1).startedAt) - Date.parse(trend[0].startedAt);
  const datePattern = spanMs > YEAR_MS ? 'MMM yyyy' : 'MMM d';

  return (
    <GestureDetector gesture={tapGesture} touchAction="pan-y">
      <View
        testID="trend-chart"
        collapsable={false}
        style={{ height: CHART_HEIGHT, marginHorizontal: -10 }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {width > 0 && (
          <LineChart
            accessibilityLabel={`Scores of ${trend.length} rounds, from ${scores[0]} to ${scores.at(-1)}`}
            data={trend}
            xKey="roundId"
            series={[{ yKey: 'strokes', color: colors.primary, strokeWidth: 2.5 }]}
            width={width}
            height={CHART_HEIGHT}
            area
            areaFill={{
              fromColor: colors.accent,
              toColor: colors.accent,
              fromOpacity: 0.26,
              toOpacity: 0.06,
            }}
            dots={{
              visible: trend.length <= MAX_DOT_COUNT,
              radius: 4,
              fill: 'series',
              stroke: 'background',
              strokeWidth: 1.5,
            }}
            yDomain={[Math.min(...scores) - MARGIN_STROKES, Math.max(...scores) + MARGIN_STROKES]}
            showHorizontalGridLines
            labelStrategy="skip"
            labelMinGap={32}
            formatXLabel={(roundId, index) => formatDate(trend[index].startedAt, datePattern)}
            selectedIndex={touchedIndex}
            onLayoutDebug={handleChartLayout}
            theme={{
              background: colors.surface,
              plotBackground: colors.surface,
              grid: colors.surfaceMuted,
              axis: colors.surfaceMuted,
              text: colors.textSecondary,
              mutedText: colors.textSecondary,
              typography: { fontFamily: FONTS.medium, axisLabelSize: 12 },
            }}
          />
        )}
      </View>
    </GestureDetector>
  );
}

TrendChart.propTypes = { trend: trendPropType.isRequired, onOpenRound: PropTypes.func.isRequired };
