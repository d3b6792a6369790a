import { useNavigation } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { ListGroup, ListRow, Section } from '../../design-system/index.js';

const BOOKINGS = {
  route: 'Bookings',
  icon: 'calendar-outline',
  title: 'Your tee times',
  subtitle: 'Get your next round set up',
};
const MEASURE = {
  route: 'ShotMeasure',
  icon: 'locate-outline',
  title: 'Measure a shot',
  subtitle: 'Learn how far each club goes',
};
const CHECK_IN = {
  route: 'CheckIn',
  icon: 'barcode-outline',
  title: 'Check in',
  subtitle: 'Earn points when you arrive',
};

const FIRST_ROUND_SHORTCUTS = [
  {
    route: 'ClubBag',
    icon: 'golf-outline',
    title: 'Check your bag',
    subtitle: 'Choose the clubs you carry',
  },
  BOOKINGS,
  {
    route: 'JoinEvent',
    icon: 'trophy-outline',
    title: 'Join an event',
    subtitle: 'Play or follow with an event ID',
  },
  MEASURE,
];

export function Shortcuts({ isFirstRound }) {
  const navigation = useNavigation();

  return (
    <Section title={isFirstRound ? 'Before you tee off' : 'At the course'}>
      <ListGroup>
        {(isFirstRound ? FIRST_ROUND_SHORTCUTS : [BOOKINGS, CHECK_IN, MEASURE]).map(
          ({ route, ...row }) => (
            <ListRow key={route} {...row} onPress={() => navigation.navigate(route)} />
          ),
        )}
      </ListGroup>
    </Section>
  );
}

Shortcuts.propTypes = { isFirstRound: PropTypes.bool.isRequired };
