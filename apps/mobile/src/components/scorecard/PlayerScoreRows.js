import { formatToPar } from '@pipit/domain/rounds';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import {
  createStyleHook,
  ListGroup,
  RADII,
  Row,
  SPACING,
  Text,
  Touchable,
  TOUCH_SIZE,
} from '../../design-system/index.js';
import { formatCount } from '../../utils/format.js';
import { describeFormatResult, describeStrokesReceived } from '../../utils/scoreText.js';
import { playerPropType } from '../propTypes.js';
import { ScoreMark } from './ScoreMark.js';
import { StrokeDots } from './StrokeDots.js';

const MARK_SIZE = 34;

const useStyles = createStyleHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
    borderLeftWidth: 4,
    borderLeftColor: 'transparent',
  },
  selectedRow: { backgroundColor: colors.primaryMuted, borderLeftColor: colors.primary },
  name: { flexShrink: 1 },
  emptyMark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    borderRadius: RADII.badge,
    backgroundColor: colors.surfaceMuted,
  },
}));

/** A row for each player on one hole. The keypad enters the selected player's score. */
export function PlayerScoreRows({ players, selectedPlayer, holeIndex, scoringFormat, onSelect }) {
  const styles = useStyles();

  return (
    <ListGroup>
      {players.map((player) => {
        const { holes, totals } = player.card;
        const hole = holes[holeIndex];
        const isSelected = player === selectedPlayer;
        const label = [
          player.name,
          hole.strokes === null ? 'no score' : formatCount(hole.strokes, 'stroke'),
          describeStrokesReceived(hole.strokesReceived),
        ];
        return (
          <Touchable
            key={player.guestId ?? ''}
            role="radio"
            aria-checked={isSelected}
            aria-label={label.filter(Boolean).join(', ')}
            style={[styles.row, isSelected && styles.selectedRow]}
            onPress={() => onSelect(player)}
          >
            <Row gap="sm" isFlexible>
              <Text variant="bodyStrong" numberOfLines={1} style={styles.name}>
                {player.name}
              </Text>
              <StrokeDots strokesReceived={hole.strokesReceived} />
            </Row>
            {totals.playedHoleCount > 0 && (
              <Text variant="label" color="textSecondary">
                {describeFormatResult(totals, scoringFormat) ?? formatToPar(totals.toPar)}
              </Text>
            )}
            {hole.strokes === null ? (
              <View style={styles.emptyMark} />
            ) : (
              <ScoreMark hole={hole} size={MARK_SIZE} />
            )}
          </Touchable>
        );
      })}
    </ListGroup>
  );
}

PlayerScoreRows.propTypes = {
  players: PropTypes.arrayOf(playerPropType).isRequired,
  selectedPlayer: playerPropType.isRequired,
  holeIndex: PropTypes.number.isRequired,
  scoringFormat: PropTypes.string.isRequired,
  onSelect: PropTypes.func.isRequired,
};
