import PropTypes from 'prop-types';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import {
  Card,
  Column,
  createStyleHook,
  Figure,
  RADII,
  Row,
  SPACING,
  Text,
  useTheme,
} from '../../design-system/index.js';
import { useUser } from '../../hooks/useUser.js';
import { formatTime } from '../../utils/dates.js';
import { MascotBadge } from '../account/MascotBadge.js';
import { formatShortDate } from './bookingText.js';
import { bookingPropType } from './propTypes.js';

const NOTCH_SIZE = 20;

const useStyles = createStyleHook(({ colors }) => ({
  details: { padding: SPACING.lg, paddingBottom: SPACING.xs },
  stub: { padding: SPACING.lg, paddingTop: SPACING.sm },
  perforation: { marginHorizontal: -NOTCH_SIZE / 2 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    backgroundColor: colors.background,
    borderRadius: RADII.pill,
  },
}));

/** A wallet-style pass: the details of `booking` above a perforation, and `children` below it. */
export function PassCard({ booking, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { displayName } = useUser();
  const fields = [
    { label: 'Tee time', value: formatTime(booking.teeTime, booking.timeZone) },
    { label: 'Date', value: formatShortDate(booking.teeTime, booking.timeZone) },
    { label: 'Players', value: booking.players, align: 'flex-end' },
  ];

  return (
    <Card isHero isPadded={false}>
      <Column gap="md" style={styles.details}>
        <Row gap="md" align="flex-start">
          <Column isFlexible>
            <Text variant="label" color="accent" numberOfLines={1}>
              {displayName}
            </Text>
            <Text variant="heading" color="onHero" role="heading" numberOfLines={2}>
              {booking.courseName}
            </Text>
          </Column>
          <MascotBadge size={40} />
        </Row>
        <Row gap="sm" justify="space-between" canWrap>
          {fields.map(({ label, value, align }) => (
            <Column key={label} align={align} accessible aria-label={`${label} ${value}`}>
              <Text variant="caption" color="onHeroSecondary">
                {label}
              </Text>
              <Figure size={27} color="onHero">
                {value}
              </Figure>
            </Column>
          ))}
        </Row>
      </Column>
      <Row gap="sm" style={styles.perforation} aria-hidden>
        <View style={styles.notch} />
        <Column isFlexible>
          <Svg width="100%" height={2}>
            <Line
              x2="100%"
              y1={1}
              y2={1}
              stroke={colors.heroTrack}
              strokeWidth={2}
              strokeDasharray="6 6"
            />
          </Svg>
        </Column>
        <View style={styles.notch} />
      </Row>
      <Column gap="md" style={styles.stub}>
        {children}
      </Column>
    </Card>
  );
}

PassCard.propTypes = { booking: bookingPropType.isRequired, children: PropTypes.node.isRequired };
