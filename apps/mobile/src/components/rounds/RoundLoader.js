import { useRoute } from '@react-navigation/native';
import PropTypes from 'prop-types';
import { Header, RADII, Screen, Skeleton, StateView } from '../../design-system/index.js';
import { useRound } from '../../hooks/rounds/useRound.js';
import { QueryFallback } from '../common/QueryFallback.js';

/** Renders `children(round)` for the route's `roundId`, or else a loading or error screen. */
export function RoundLoader({ title, children }) {
  const query = useRound(useRoute().params.roundId);
  if (query.data) {
    return children(query.data);
  }

  return (
    <Screen header={<Header title={title} />}>
      {query.error?.code === 'ROUND_DELETED' ? (
        <StateView
          icon="trash-outline"
          title="Round deleted"
          message="This round is no longer in your history."
        />
      ) : (
        <QueryFallback query={query} errorTitle="Can't load this round">
          <Skeleton height={96} radius={RADII.hero} />
          <Skeleton height={76} radius={RADII.card} />
          <Skeleton height={236} radius={RADII.card} />
        </QueryFallback>
      )}
    </Screen>
  );
}

RoundLoader.propTypes = { title: PropTypes.string.isRequired, children: PropTypes.func.isRequired };
