import { measureShot } from '@pipit/domain/caddie';
import { convertDistance } from '@pipit/domain/geometry';
import { getShotErrorCode } from '@pipit/domain/shots';
import { View } from 'react-native';
import { Badge, Column, Figure, Row, SPACING, Text } from '../../design-system/index.js';
import { useClubsById } from '../../hooks/shots/useClubs.js';
import { useLocation } from '../../hooks/useLocation.js';
import { useUser } from '../../hooks/useUser.js';
import { formatTimestamp } from '../../utils/dates.js';
import { formatDistance, joinDetails } from '../../utils/format.js';
import { ElevationChange } from '../holeMap/ElevationChange.js';
import { useMapStyles } from '../holeMap/mapStyles.js';
import { measurePropType } from './propTypes.js';

export const SHOT_PANEL_WIDTH = 156;

const HINT_WIDTH = SHOT_PANEL_WIDTH - 2 * SPACING.md;
const MAX_SHOWN_DISTANCE = 999;
const UNIT_NAMES = { yd: 'Yards', m: 'Meters' };
const UNSTARTED_SHOT = { distanceM: 0, elevDiffM: null };

function getHint({ step, startedAt }, isTooLong) {
  if (step === 'ready') {
    return 'Stand where you hit from and mark the start.';
  }
  const instruction = isTooLong ? 'Walk back or start over.' : 'Walk to your ball.';
  return `${instruction}\nStarted ${formatTimestamp(startedAt)}`;
}

/** The distance from the marked start to the player, or to the marked landing. */
export function ShotPanel({ measure }) {
  const { step, start, end, terrain, savedClubId } = measure;
  const styles = useMapStyles();
  const { units } = useUser();
  const savedClub = useClubsById()[savedClubId];
  const endPoint = useLocation(({ position }) => end ?? position);
  const isDimmed = useLocation(({ isWeak }) => isWeak && !end);
  const shot = start && endPoint ? measureShot(terrain, start, endPoint) : UNSTARTED_SHOT;
  const distance = convertDistance(shot.distanceM, units);
  const isTooLong = getShotErrorCode(shot.distanceM) === 'SHOT_TOO_LONG';

  return (
    <View style={[styles.panel, { minWidth: SHOT_PANEL_WIDTH }]}>
      <View style={isDimmed && styles.dimmed}>
        <Figure
          size={84}
          color={end ? 'accent' : 'onHero'}
          aria-label={`Shot distance ${endPoint ? formatDistance(shot.distanceM, units) : 'unknown'}`}
        >
          {endPoint && distance <= MAX_SHOWN_DISTANCE ? distance : '–'}
        </Figure>
        <Row justify="space-between">
          <Text variant="label" color="onHero" maxFontSizeMultiplier={1.3}>
            {UNIT_NAMES[units]}
          </Text>
          {shot.elevDiffM !== null && (
            <ElevationChange elevDiffM={shot.elevDiffM} units={units} color="onHero" />
          )}
        </Row>
      </View>
      {step !== 'landed' && <View style={styles.divider} />}
      <Column gap="xs" align="flex-start" style={{ width: HINT_WIDTH }}>
        {isTooLong && <Badge tone="warning" icon="warning" label="Too long" />}
        {step === 'saved' && (
          <Badge
            tone="success"
            icon="checkmark-circle"
            label={joinDetails('Saved', savedClub?.label)}
          />
        )}
        {!end && (
          <Text variant="supporting" color="onHeroSecondary" maxFontSizeMultiplier={1.3}>
            {getHint(measure, isTooLong)}
          </Text>
        )}
      </Column>
    </View>
  );
}

ShotPanel.propTypes = { measure: measurePropType.isRequired };
