import { sumHoleField } from '@pipit/domain/rounds';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import {
  createStyleHook,
  Figure,
  Row,
  SPACING,
  Text,
  Touchable,
} from '../../design-system/index.js';
import { formatCount } from '../../utils/format.js';
import { describeStrokesReceived } from '../../utils/scoreText.js';
import { holePropType } from '../propTypes.js';
import { ScoreMark } from './ScoreMark.js';
import { StrokeDots } from './StrokeDots.js';

const ROW_LABELS = {
  number: 'Hole',
  par: 'Par',
  strokes: 'Score',
  netStrokes: 'Net',
  stablefordPoints: 'Pts',
  putts: 'Putts',
};

const useStyles = createStyleHook(({ colors }) => ({
  holeColumn: { flex: 1 },
  currentColumn: { backgroundColor: colors.primaryMuted },
  cell: { height: 26, alignItems: 'center', justifyContent: 'center' },
  number: { height: 28, backgroundColor: colors.surfaceMuted },
  currentNumber: { backgroundColor: colors.primary },
  strokes: { height: 38 },
  labelCell: { alignItems: 'flex-start', paddingLeft: SPACING.sm, paddingRight: 2 },
  totalCell: { minWidth: 36, paddingLeft: 2, paddingRight: 6 },
  dots: { position: 'absolute', top: 0 },
}));

function describeHole({ number, par, strokes, strokesReceived = 0, isPickedUp }) {
  const score = strokes === null ? 'no score' : formatCount(strokes, 'stroke');
  return [
    `Hole ${number}`,
    `par ${par}`,
    score,
    isPickedUp && 'picked up',
    describeStrokesReceived(strokesReceived),
  ]
    .filter(Boolean)
    .join(', ');
}

function CellText(props) {
  return (
    <Text
      variant="caption"
      color="textSecondary"
      maxFontSizeMultiplier={1.3}
      numberOfLines={1}
      {...props}
    />
  );
}

/** Nine card holes as on a paper scorecard. `extraFields` adds rows below the score. */
export function NineGrid({ holes, extraFields = [], currentHoleNumber, onSelectHole }) {
  const styles = useStyles();
  const fields = ['number', 'par', 'strokes', ...extraFields];
  const HoleColumn = onSelectHole ? Touchable : View;

  return (
    <Row align="stretch">
      <View aria-hidden>
        {fields.map((field) => (
          <View key={field} style={[styles.cell, styles[field], styles.labelCell]}>
            <CellText color={field === 'strokes' ? 'text' : 'textSecondary'}>
              {ROW_LABELS[field]}
            </CellText>
          </View>
        ))}
      </View>
      {holes.map((hole) => {
        const isCurrent = hole.number === currentHoleNumber;
        return (
          <HoleColumn
            key={hole.number}
            accessible
            aria-label={describeHole(hole)}
            style={[styles.holeColumn, isCurrent && styles.currentColumn]}
            onPress={onSelectHole && (() => onSelectHole(hole.number))}
          >
            <View style={[styles.cell, styles.number, isCurrent && styles.currentNumber]}>
              <CellText variant="label" color={isCurrent ? 'onPrimary' : 'textSecondary'}>
                {hole.number}
              </CellText>
            </View>
            <View style={styles.cell}>
              <CellText>{hole.par}</CellText>
            </View>
            <View style={[styles.cell, styles.strokes]}>
              <View style={styles.dots}>
                <StrokeDots strokesReceived={hole.strokesReceived} />
              </View>
              <ScoreMark hole={hole} size={25} />
            </View>
            {extraFields.map((field) => (
              <View key={field} style={styles.cell}>
                <CellText>{hole[field]}</CellText>
              </View>
            ))}
          </HoleColumn>
        );
      })}
      <View accessible>
        <View style={[styles.cell, styles.number, styles.totalCell]}>
          <CellText variant="label">{holes[0].number === 1 ? 'Out' : 'In'}</CellText>
        </View>
        {fields.slice(1).map((field) => (
          <View key={field} style={[styles.cell, styles[field], styles.totalCell]}>
            {field === 'strokes' ? (
              <Figure>{sumHoleField(holes, field)}</Figure>
            ) : (
              <CellText>{sumHoleField(holes, field)}</CellText>
            )}
          </View>
        ))}
      </View>
    </Row>
  );
}

NineGrid.propTypes = {
  holes: PropTypes.arrayOf(holePropType).isRequired,
  extraFields: PropTypes.arrayOf(PropTypes.oneOf(Object.keys(ROW_LABELS))),
  currentHoleNumber: PropTypes.number,
  onSelectHole: PropTypes.func,
};
