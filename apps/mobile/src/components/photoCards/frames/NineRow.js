import { sumHoleField } from '@pipit/domain/rounds';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import { colorPropType, Row, stylePropType } from '../../../design-system/index.js';
import { holePropType } from '../../propTypes.js';
import { ScoreMark } from '../../scorecard/ScoreMark.js';
import { CardText } from './CardText.js';
import { useCardStyles } from './cardUnits.js';

const STYLES = { cell: { flex: 1, alignItems: 'center' }, mark: { width: 24 } };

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
          {isStrokes ? (
            <ScoreMark hole={hole} size={styles.mark.width} allowFontScaling={false} />
          ) : (
            <CardText {...textProps}>{hole[field]}</CardText>
          )}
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
