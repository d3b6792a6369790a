import { classifyScore, sumHoleField } from '@pipit/domain/rounds';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { colorPropType, Row, stylePropType, useTheme } from '../../../design-system/index.js';
import { holePropType } from '../../propTypes.js';
import { CardText } from './CardText.js';
import { useCardStyles } from './cardUnits.js';

const MARKS = {
  eagle: { color: 'success', rings: ['circle', 'innerCircle'] },
  birdie: { color: 'success', rings: ['circle'] },
  par: { color: 'text', rings: [] },
  bogey: { color: 'warning', rings: ['square'] },
  double: { color: 'error', rings: ['square', 'innerSquare'] },
  pickedUp: { color: 'textSecondary', rings: ['dashedSquare'] },
};

const STYLES = {
  cell: { flex: 1, alignItems: 'center' },
  mark: { width: 24, height: 24, alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderWidth: 1 },
  circle: { inset: 0, borderRadius: 12 },
  innerCircle: { inset: 2, borderRadius: 10 },
  square: { inset: 0, borderRadius: 5 },
  innerSquare: { inset: 2, borderRadius: 3 },
  dashedSquare: { inset: 0, borderRadius: 5, borderStyle: 'dashed' },
  struck: { textDecorationLine: 'line-through' },
};

/** The scorecard's `ScoreMark`, in card units. */
function CardMark({ hole }) {
  const styles = useCardStyles(STYLES);
  const { colors } = useTheme();
  const { color, rings } = MARKS[hole.isPickedUp ? 'pickedUp' : classifyScore(hole)];

  return (
    <View style={styles.mark}>
      {rings.map((ring) => (
        <View key={ring} style={[styles.ring, styles[ring], { borderColor: colors[color] }]} />
      ))}
      <CardText size={14} color={color} style={hole.isPickedUp && styles.struck}>
        {hole.strokes}
      </CardText>
    </View>
  );
}

CardMark.propTypes = { hole: holePropType.isRequired };

/** One `field` of nine `holes`, then its total. `color` is that of all text outside a score mark. */
export function NineRow({ holes, field, color, style }) {
  const styles = useCardStyles(STYLES);
  const isStrokes = field === 'strokes';
  const textProps = isStrokes ? { color, size: 18 } : { color, size: 9.5, font: 'semibold' };
  const nineName = holes[0].number === 1 ? 'Out' : 'In';

  return (
    <Row style={style}>
      {holes.map((hole) => (
        <View key={hole.number} style={styles.cell}>
          {isStrokes ? <CardMark hole={hole} /> : <CardText {...textProps}>{hole[field]}</CardText>}
        </View>
      ))}
      <View style={styles.cell}>
        <CardText {...textProps}>
          {field === 'number' ? nineName : sumHoleField(holes, field)}
        </CardText>
      </View>
    </Row>
  );
}

NineRow.propTypes = {
  holes: PropTypes.arrayOf(holePropType).isRequired,
  field: PropTypes.oneOf(['number', 'par', 'strokes']).isRequired,
  color: colorPropType.isRequired,
  style: stylePropType,
};
