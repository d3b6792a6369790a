import { useNavigation } from '@react-navigation/native';
import { ListGroup, Section } from '../../design-system/index.js';
import { useShots } from '../../hooks/shots/useShots.js';
import { roundPropType } from '../propTypes.js';
import { ShotRow } from './ShotRow.js';

const MAX_ROW_COUNT = 4;

/** The longest measured shots of `round`, or nothing when it has none. */
export function RoundShots({ round }) {
  const navigation = useNavigation();
  const { data: shots = [] } = useShots(round.id);
  if (shots.length === 0) {
    return null;
  }

  const longestShots = [...shots].sort((a, b) => b.distanceM - a.distanceM).slice(0, MAX_ROW_COUNT);
  const hasMore = shots.length > longestShots.length;
  return (
    <Section
      title={hasMore ? 'Longest shots' : 'Measured shots'}
      actionLabel={`See all ${shots.length}`}
      onAction={hasMore ? () => navigation.navigate('Shots', { roundId: round.id }) : undefined}
    >
      <ListGroup>
        {longestShots.map((shot) => (
          <ShotRow key={shot.id} shot={shot} />
        ))}
      </ListGroup>
    </Section>
  );
}

RoundShots.propTypes = { round: roundPropType.isRequired };
