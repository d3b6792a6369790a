import { createRange } from '@pipit/domain/common';
import {
  allowsPickUp,
  calculatePickedUpStrokes,
  MAX_OB_COUNT,
  MAX_PUTTS,
  MAX_STROKES,
} from '@pipit/domain/rounds';
import PropTypes from 'prop-types';
import { Row, Section, Stepper, Text } from '../../design-system/index.js';
import { joinDetails, TEE_RESULT_LABELS } from '../../utils/format.js';
import { getScoreName } from '../../utils/scoreText.js';
import { holePropType, playerPropType, roundPropType } from '../propTypes.js';
import { CountKeypad } from './CountKeypad.js';
import { KeyRow } from './KeyRow.js';

const TEE_RESULT_ICONS = {
  left: 'arrow-undo-outline',
  fairway: 'checkmark-circle-outline',
  right: 'arrow-redo-outline',
  short: 'arrow-down',
  ob: 'close-circle-outline',
};

/** The controls for one player's card `hole`. Each tap calls `onChange` with the changed fields. */
export function ScoreKeypad({ round, player, hole, onChange }) {
  const playerName = round.guests.length > 0 && player.name;
  const togglePickedUp = () =>
    onChange(
      hole.isPickedUp
        ? { isPickedUp: false }
        : { strokes: calculatePickedUpStrokes(hole), isPickedUp: true },
    );
  const teeResultKeys = Object.entries(TEE_RESULT_ICONS).map(([teeResult, icon]) => ({
    label: `Tee shot ${TEE_RESULT_LABELS[teeResult]}`,
    icon,
    caption: TEE_RESULT_LABELS[teeResult],
    isSelected: hole.teeResult === teeResult,
    onPress: () => onChange({ teeResult: hole.teeResult === teeResult ? null : teeResult }),
  }));

  return (
    <>
      <Section
        title={joinDetails('Strokes', playerName)}
        isCompact
        actionLabel={hole.isPickedUp ? 'Undo picked up' : 'Picked up'}
        onAction={allowsPickUp(round) ? togglePickedUp : undefined}
      >
        <CountKeypad
          noun="stroke"
          value={hole.strokes}
          usualCounts={createRange(hole.par - 2, hole.par + 4)}
          allCounts={createRange(1, MAX_STROKES)}
          columnCount={4}
          canClear={round.status !== 'finished' || player.guestId !== null}
          getCaption={(strokes) =>
            hole.isPickedUp && strokes === hole.strokes
              ? 'Picked up'
              : getScoreName(strokes, hole.par)
          }
          onChange={(strokes) => onChange({ strokes })}
        />
      </Section>
      <Section title={joinDetails('Putts', playerName)} isCompact>
        <CountKeypad
          noun="putt"
          value={hole.putts}
          usualCounts={createRange(0, 4)}
          allCounts={createRange(0, MAX_PUTTS)}
          columnCount={6}
          onChange={(putts) => onChange({ putts })}
        />
      </Section>
      {hole.par === 3 ? (
        <Row justify="space-between">
          <Text variant="bodyStrong">Tee shot</Text>
          <Text variant="supporting" color="textSecondary">
            N/A on a par 3
          </Text>
        </Row>
      ) : (
        <Section title={joinDetails('Tee shot', playerName)} isCompact>
          <KeyRow keys={teeResultKeys} />
        </Section>
      )}
      <Row justify="space-between">
        <Text variant="bodyStrong">Out of bounds</Text>
        <Stepper
          label="out of bounds"
          value={hole.obCount}
          min={0}
          max={MAX_OB_COUNT}
          onChange={(obCount) => onChange({ obCount })}
        />
      </Row>
    </>
  );
}

ScoreKeypad.propTypes = {
  round: roundPropType.isRequired,
  player: playerPropType.isRequired,
  hole: holePropType.isRequired,
  onChange: PropTypes.func.isRequired,
};
