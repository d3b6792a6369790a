import { convertDistance } from '@pipit/domain/geometry';
import { MIN_AVERAGE_SHOT_COUNT } from '@pipit/domain/shots';
import PropTypes from 'prop-types';
import { View } from 'react-native';
import {
  Card,
  Column,
  createStyleHook,
  Figure,
  RADII,
  Row,
  Text,
} from '../../design-system/index.js';
import { useUser } from '../../hooks/useUser.js';
import { formatCount, formatDistance } from '../../utils/format.js';
import { clubPropType } from '../shots/propTypes.js';

const MAX_SHORT_LABEL_LENGTH = 3;

const useStyles = createStyleHook(({ colors }) => ({
  title: { flex: 1 },
  inlineClub: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  stackedClub: { flex: 1, gap: 2 },
  label: { minWidth: 44 },
  cell: { width: 50 },
  track: { height: 12, borderRadius: RADII.pill, backgroundColor: colors.surfaceMuted },
  bar: { height: 12, borderRadius: RADII.pill, backgroundColor: colors.text },
}));

function describeClub({ label, active, averageDistanceM, maxDistanceM, shotCount }, units) {
  return [
    active ? label : `${label} (retired)`,
    averageDistanceM === null
      ? 'no average yet'
      : `average ${formatDistance(averageDistanceM, units)}`,
    `max ${formatDistance(maxDistanceM, units)}`,
    formatCount(shotCount, 'shot'),
  ].join(', ');
}

function Cell(props) {
  const styles = useStyles();
  return (
    <Text
      variant="supporting"
      color="textSecondary"
      align="right"
      maxFontSizeMultiplier={1.3}
      style={styles.cell}
      {...props}
    />
  );
}

/** The average as a bar on a track that reaches the maximum, or how many shots the average lacks. */
function DistanceBar({ club: { averageDistanceM, maxDistanceM, shotCount }, longestM }) {
  const styles = useStyles();
  if (averageDistanceM === null) {
    return (
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3}>
        {`Needs ${formatCount(MIN_AVERAGE_SHOT_COUNT - shotCount, 'more shot')}`}
      </Text>
    );
  }

  return (
    <View style={[styles.track, { width: `${(100 * maxDistanceM) / longestM}%` }]}>
      <View style={[styles.bar, { width: `${(100 * averageDistanceM) / maxDistanceM}%` }]} />
    </View>
  );
}

DistanceBar.propTypes = { club: clubPropType.isRequired, longestM: PropTypes.number.isRequired };

export function ClubTable({ clubs }) {
  const styles = useStyles();
  const { units } = useUser();
  const longestM = Math.max(...clubs.map((club) => club.maxDistanceM));
  const hasShortLabels = clubs.every(
    (club) => club.active && club.label.length <= MAX_SHORT_LABEL_LENGTH,
  );

  return (
    <Card gap="md">
      <Row>
        <Text variant="bodyStrong" role="heading" style={styles.title}>
          {`Club distances\u00A0·\u00A0${units}`}
        </Text>
        {['Avg', 'Max', 'Shots'].map((heading) => (
          <Cell key={heading} variant="caption" aria-hidden>
            {heading}
          </Cell>
        ))}
      </Row>
      {clubs.map((club) => (
        <Row key={club.id} accessible aria-label={describeClub(club, units)}>
          <View style={hasShortLabels ? styles.inlineClub : styles.stackedClub}>
            <Text variant="bodyStrong" maxFontSizeMultiplier={1.3} style={styles.label}>
              {club.label}
              {!club.active && (
                <Text variant="caption" color="textSecondary">
                  {'  Retired'}
                </Text>
              )}
            </Text>
            <Column isFlexible={hasShortLabels}>
              <DistanceBar club={club} longestM={longestM} />
            </Column>
          </View>
          <Figure size={22} align="right" style={styles.cell}>
            {club.averageDistanceM === null ? '–' : convertDistance(club.averageDistanceM, units)}
          </Figure>
          <Cell>{convertDistance(club.maxDistanceM, units)}</Cell>
          <Cell>{club.shotCount}</Cell>
        </Row>
      ))}
    </Card>
  );
}

ClubTable.propTypes = { clubs: PropTypes.arrayOf(clubPropType).isRequired };
