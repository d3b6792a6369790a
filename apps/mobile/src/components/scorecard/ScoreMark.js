import { classifyScore } from '@pipit/domain/rounds';
import PropTypes from 'prop-types';
import { StyleSheet, View } from 'react-native';
import { Figure, RADII, useTheme } from '../../design-system/index.js';
import { holePropType } from '../propTypes.js';

/** The size at which ring insets, widths and radii are given. */
const BASE_SIZE = 26;

const MARKS = {
  eagle: { color: 'success', background: 'successMuted', ringInsets: [0, 2.5], isRound: true },
  birdie: { color: 'success', background: 'successMuted', ringInsets: [0], isRound: true },
  par: { color: 'text', ringInsets: [] },
  bogey: { color: 'warning', ringInsets: [0] },
  double: { color: 'error', ringInsets: [0, 2.5] },
  pickedUp: { color: 'textSecondary', ringInsets: [0], borderStyle: 'dashed' },
};

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute' },
  struck: { textDecorationLine: 'line-through' },
});

/** A hole's strokes, circled under par, boxed over par, and struck through when picked up. */
export function ScoreMark({ hole, size = BASE_SIZE, ...textProps }) {
  const scale = size / BASE_SIZE;
  const { colors } = useTheme();
  if (hole.strokes === null) {
    return <View style={{ width: size, height: size }} />;
  }

  const { color, background, ringInsets, isRound, borderStyle } =
    MARKS[hole.isPickedUp ? 'pickedUp' : classifyScore(hole)];
  return (
    <View style={[styles.mark, { width: size, height: size }]}>
      {ringInsets.map((inset) => (
        <View
          key={inset}
          style={[
            styles.ring,
            {
              inset: inset * scale,
              borderWidth: 1.2 * scale,
              borderStyle,
              borderColor: colors[color],
              backgroundColor: colors[background],
              borderRadius: isRound ? RADII.pill : (5 - inset) * scale,
            },
          ]}
        />
      ))}
      <Figure
        size={size * 0.62}
        color={color}
        style={hole.isPickedUp && styles.struck}
        {...textProps}
      >
        {hole.strokes}
      </Figure>
    </View>
  );
}

ScoreMark.propTypes = { hole: holePropType.isRequired, size: PropTypes.number };
