import { useNavigation } from '@react-navigation/native';
import {
  Column,
  Figure,
  Icon,
  ListGroup,
  ListRow,
  FadeIn,
  Text,
} from '../../design-system/index.js';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import { formatTime } from '../../utils/dates.js';
import { joinDetails } from '../../utils/format.js';
import { PassCard } from './PassCard.js';
import { bookingPropType } from './propTypes.js';

/** The pass of `booking` after check-in, with the points that it earned. */
export function ScannedPass({ booking }) {
  const navigation = useNavigation();
  const points = useApiQuery('/points').data;
  const { checkedInAt, pointsAwarded } = booking.pass;

  return (
    <>
      <PassCard booking={booking}>
        <Column align="center">
          <FadeIn>
            <Icon name="checkmark-circle" size={72} color="accent" />
          </FadeIn>
          <Figure size={40} color="onHero" role="heading">
            Checked in
          </Figure>
          <Text variant="bodyStrong" color="onHeroSecondary">
            {joinDetails(formatTime(checkedInAt, booking.timeZone), `+${pointsAwarded} points`)}
          </Text>
        </Column>
      </PassCard>
      <ListGroup>
        <ListRow
          icon="ribbon-outline"
          title="Your points"
          value={points?.balance.toLocaleString()}
          onPress={() => navigation.navigate('Points')}
        />
      </ListGroup>
    </>
  );
}

ScannedPass.propTypes = { booking: bookingPropType.isRequired };
