import { clampNumber } from '@pipit/domain/common';
import { View } from 'react-native';
import { Column, createStyleHook, RADII, Text, useTheme } from '../../design-system/index.js';
import { checkPropType } from './propTypes.js';
import { describeMeasurement, formatMeasurement } from './swingText.js';

const MARKER_SIZE = 18;
// The share of the track, at each end, that stays free for the marker's label.
const END_PERCENT = 14;
const MAX_RANGE_LABEL_OFFSET_PERCENT = 18;

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    height: 8,
    marginVertical: 6,
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.surfaceMuted,
  },
  range: {
    position: 'absolute',
    height: '100%',
    borderRadius: RADII.pill,
    backgroundColor: colors.success,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADII.pill,
  },
}));

/** The measurement of `check` on a track, against the range that is typical of professionals. */
export function RangeGauge({ check }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { value, range, unit } = check;
  const [low, high] = [Math.min(value, range.min), Math.max(value, range.max)];
  const [valuePercent, minPercent, maxPercent] = [value, range.min, range.max].map(
    (number) => END_PERCENT + ((100 - 2 * END_PERCENT) * (number - low)) / (high - low),
  );
  const rangeLabelOffsetPercent = clampNumber(
    (minPercent + maxPercent) / 2 - 50,
    -MAX_RANGE_LABEL_OFFSET_PERCENT,
    MAX_RANGE_LABEL_OFFSET_PERCENT,
  );
  const color = check.isInRange ? 'text' : 'warning';

  return (
    <Column gap="xs" accessible>
      <Text variant="caption" color="textSecondary">
        {describeMeasurement(check)}
      </Text>
      <View>
        <Text
          variant="label"
          color={color}
          align="center"
          style={{ left: `${valuePercent - 50}%` }}
        >
          {`You ${formatMeasurement(value, unit)}`}
        </Text>
        <View style={styles.track}>
          <View style={[styles.range, { left: `${minPercent}%`, right: `${100 - maxPercent}%` }]} />
          <View
            style={[styles.marker, { left: `${valuePercent}%`, backgroundColor: colors[color] }]}
          />
        </View>
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          style={{ left: `${rangeLabelOffsetPercent}%` }}
        >
          {`Typical range ${formatMeasurement(range.min, unit)} to ${formatMeasurement(range.max, unit)}`}
        </Text>
      </View>
    </Column>
  );
}

RangeGauge.propTypes = { check: checkPropType.isRequired };
